/** The hunting window under way or coming, with its countdown and always its disclaimer. */
import type { Spot } from '@/core/library/records';
import {
  HOURS_DISCLAIMER,
  countdownText,
  currentWindow,
  windowText,
} from '@/core/sky/huntingHours';
import { dayText, type SpotFormat } from '@/core/time/words';
import { dateAt, type Span } from '@/core/time/zone';
import { useClock } from '@/state/clock';
import { Column } from '../components/Box';
import { Text } from '../components/Text';

/** The only part of a screen that the minutes redraw. */
function Countdown({ window, format }: { window: Span; format: SpotFormat }) {
  return (
    <Text kind="figure" color="accent" testID="countdown">
      {useClock((now) => countdownText(window, now, format))}
    </Text>
  );
}

export function HuntingHours({
  spot,
  format,
  now,
}: {
  spot: Spot;
  format: SpotFormat;
  now: number;
}) {
  const window = currentWindow(spot, now);
  const today = dateAt(now, format.zone);
  return (
    <Column gap={0}>
      <Text kind="label">
        {`Your hours · ${dayText(window?.date ?? today, today)} ${windowText(window, format)}`}
      </Text>
      {window && <Countdown window={window} format={format} />}
      <Text kind="note">{HOURS_DISCLAIMER}</Text>
    </Column>
  );
}
