/** Jumps to now, or to a sit of the day on screen. */
import { sitsOn } from '@/core/sits/sits';
import { NIGHT_DISCLAIMER, SIT_NAMES } from '@/core/sits/words';
import { clockText } from '@/core/time/words';
import { HOUR, overlap } from '@/core/time/zone';
import type { HourSelection } from '@/state/hourSelection';
import type { SpotView } from '@/state/spotView';
import { SegmentedControl } from '../components/SegmentedControl';
import { Text } from '../components/Text';

export function SitJump({ view, selection }: { view: SpotView; selection: HourSelection }) {
  const { picked, at, date } = selection.selected;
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
        onChange={(kind) => selection.pick(sits.find((each) => each.kind === kind)?.start ?? null)}
      />
      {sit?.kind === 'night' && (
        <Text kind="small" color="warning" center>
          {NIGHT_DISCLAIMER}
        </Text>
      )}
    </>
  );
}
