/** The hunting window under way or coming, with its countdown and always its disclaimer. */
import type { Spot } from '@/core/library/records';
import {
  HOURS_DISCLAIMER,
  countdownText,
  currentWindow,
  huntingWindow,
  noWindowReason,
  windowText,
} from '@/core/sky/huntingHours';
import { dayText, type SpotFormat } from '@/core/time/words';
import { addDays, dateAt, type Span } from '@/core/time/zone';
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

interface Props {
  spot: Spot;
  format: SpotFormat;
  now: number;
}

export function HuntingHours({ spot, format, now }: Props) {
  // `now` moves in steps, and a window can close between two of them.
  const window = useClock((minute) => currentWindow(spot, minute));
  const today = dateAt(now, format.zone);
  const date = window?.date ?? (huntingWindow(spot, today) ? addDays(today, 1) : today);
  return (
    <Column gap={0}>
      <Text kind="label">{`Your hours · ${dayText(date, today)} ${windowText(window, format)}`}</Text>
      {window ? (
        <Countdown window={window} format={format} />
      ) : (
        <Text kind="note">{noWindowReason(spot, date)}</Text>
      )}
      <Text kind="note">{HOURS_DISCLAIMER}</Text>
    </Column>
  );
}
