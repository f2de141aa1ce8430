/** A day's light and moon. They are worked out on the device and need no forecast. */
import type { Spot } from '@/core/library/records';
import {
  HOURS_DISCLAIMER,
  huntingWindow,
  noWindowReason,
  windowText,
} from '@/core/sky/huntingHours';
import { moonCrossings, moonPhase, moonTransits } from '@/core/sky/moon';
import { daylight, twilight } from '@/core/sky/sun';
import { eventsText, type SpotFormat } from '@/core/time/words';
import { percentText } from '@/core/text/units';
import { Card, Divider, LabeledValue, Heading } from '../components/Card';
import { Text } from '../components/Text';

interface Props {
  spot: Spot;
  date: string;
  format: SpotFormat;
  /** Names the day, on a screen that shows other days too. */
  day?: string;
}

export function LightCard({ spot, date, format, day }: Props) {
  const [sun, light] = [daylight(spot, date), twilight(spot, date)];
  const window = huntingWindow(spot, date);
  const time = (at: number | null) => eventsText(at === null ? [] : [at], date, format);
  return (
    <Card>
      <Heading icon="sun" title={day ? `Light · ${day}` : 'Light'} />
      <LabeledValue name="First light" testID="first-light" value={time(light.up)} />
      <LabeledValue name="Sunrise" testID="sunrise" value={time(sun.up)} />
      <LabeledValue name="Sunset" testID="sunset" value={time(sun.down)} />
      <LabeledValue name="Last light" testID="last-light" value={time(light.down)} />
      <Divider />
      <LabeledValue name="Your hours" testID="hunting-hours" value={windowText(window, format)} />
      {!window && <Text kind="note">{noWindowReason(spot, date)}</Text>}
      <Text kind="note">{HOURS_DISCLAIMER}</Text>
    </Card>
  );
}

export function MoonCard({ spot, date, format, day }: Props) {
  const { name, illumination } = moonPhase(spot, date);
  const { rises, sets } = moonCrossings(spot, date);
  const { overhead, underfoot } = moonTransits(spot, date);
  const times = (events: readonly number[]) => eventsText(events, date, format);
  return (
    <Card>
      <Heading icon="moon" title={day ? `Moon · ${day}` : 'Moon'} />
      <LabeledValue name={name} value={`${percentText(illumination * 100)} lit`} />
      <LabeledValue name="Moonrise" testID="moonrise" value={times(rises)} />
      <LabeledValue name="Moonset" testID="moonset" value={times(sets)} />
      <LabeledValue name="Overhead" testID="moon-overhead" value={times(overhead)} />
      <LabeledValue name="Underfoot" testID="moon-underfoot" value={times(underfoot)} />
    </Card>
  );
}
