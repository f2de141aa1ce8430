/** Jumps to now, or to a sit of the day on screen. */
import { sitsOn } from '@/core/sits/sits';
import { NIGHT_DISCLAIMER, SIT_NAMES } from '@/core/sits/words';
import { clockText } from '@/core/time/words';
import { HOUR, overlap } from '@/core/time/zone';
import { SegmentedControl } from '../components/SegmentedControl';
import { Text } from '../components/Text';
import type { HourProps } from '../forecast/hourProps';

export function SitJump({ selection: { view, selected, pick } }: HourProps) {
  const { picked, at, date } = selected;
  const sits = sitsOn(view.spot, date);
  // An hour that two sits share belongs to the later, which is where a jump to it lands.
  const sit =
    picked === null ? null : sits.findLast((each) => overlap(each, { start: at, end: at + HOUR }));
  return (
    <>
      <SegmentedControl
        label="Sit"
        options={[
          { value: 'now', text: 'Now' },
          ...sits.map(({ kind, start }) => ({
            value: kind,
            text: SIT_NAMES[kind],
            detail: clockText(start, view.format),
          })),
        ]}
        value={picked === null ? 'now' : (sit?.kind ?? null)}
        onChange={(kind) => pick(sits.find((each) => each.kind === kind)?.start ?? null)}
      />
      {sit?.kind === 'night' && (
        <Text kind="small" color="warning" center>
          {NIGHT_DISCLAIMER}
        </Text>
      )}
    </>
  );
}
