/** The second step of Import stands: tick the waypoints that are stands. */
import { useState } from 'react';
import { additionsOf, knownStands, planImport } from '@/core/files/plan';
import type { Waypoint, WaypointFile } from '@/core/files/waypoints';
import { countText, unplacedText } from '@/core/files/words';
import { links } from '@/core/navigation/links';
import { startImport, usePlanContext } from '@/state/files';
import { CARD_GAP } from '@/theme';
import { Row } from '../components/Box';
import { Button } from '../components/Button';
import { CardRow } from '../components/Card';
import { Notice } from '../components/Notice';
import { Text } from '../components/Text';
import { makeStyles } from '../components/makeStyles';
import { usePanes } from '../page/panes';
import { ButtonBar } from '../page/Bars';
import { Screen } from '../page/Screen';
import { Allowance, TITLE } from './ImportParts';
import { WaypointRow } from './WaypointRow';

interface Props {
  file: WaypointFile;
  onChooseAnother: () => void;
  onStart: (started: ReturnType<typeof startImport>) => void;
}

const useStyles = makeStyles(() => ({ aboveRows: { marginBottom: CARD_GAP } }));

function buttonText(ticked: number, fitting: number) {
  if (!ticked) return 'Tick your stands';
  if (!fitting) return 'No room for these';
  return `Import ${fitting < ticked ? `${fitting} of ` : ''}${countText(ticked, 'stand')}`;
}

/** A hook of its own, so that the compiler keeps its result from tick to tick. */
function useKnownStands(waypoints: readonly Waypoint[]) {
  const context = usePlanContext();
  return knownStands(waypoints, context);
}

export function WaypointList({ file: { waypoints, unplaced }, onChooseAnother, onStart }: Props) {
  const styles = useStyles();
  const { wide } = usePanes();
  const context = usePlanContext();
  const known = useKnownStands(waypoints);
  const [ticks, setTicks] = useState(() => new Set(waypoints.filter((each) => each.exported)));
  const unknown = waypoints.filter((waypoint) => !known.has(waypoint));
  const ticked = unknown.filter((waypoint) => ticks.has(waypoint));
  const plan = planImport(ticked, context);
  const fitting = additionsOf(plan).length;
  const allTicked = ticked.length === unknown.length;

  // On a phone these go above the rows, since `aside` would follow the last of 5,000.
  const notes = (
    <>
      <Allowance context={context} />
      {unplaced.length > 0 && <Notice text={unplacedText(unplaced)} />}
    </>
  );

  const toggle = (waypoint: Waypoint) =>
    setTicks((before) => {
      const after = new Set(before);
      if (!after.delete(waypoint)) after.add(waypoint);
      return after;
    });

  return (
    <Screen
      title={TITLE}
      parent={links.home}
      rows={{
        items: waypoints,
        first: 8,
        render: (waypoint, index) => (
          <CardRow first={waypoint === waypoints[0]} last={waypoint === waypoints.at(-1)}>
            <WaypointRow
              testID={`waypoint-${index}`}
              waypoint={waypoint}
              known={known.get(waypoint)}
              outcome={plan.get(waypoint)}
              onToggle={() => toggle(waypoint)}
            />
          </CardRow>
        ),
      }}
      aside={wide && notes}
      footer={
        <ButtonBar
          testID="start-import"
          onPress={fitting ? () => onStart(startImport(ticked, context)) : null}
        >
          {unknown.length ? buttonText(ticked.length, fitting) : 'All are stands already'}
        </ButtonBar>
      }
    >
      <Text kind="heading" role="heading" aria-level={2}>
        {countText(waypoints.length, 'waypoint')}
      </Text>
      {!wide && notes}
      <Row wrap style={styles.aboveRows}>
        {unknown.length > 0 && (
          <Button onPress={() => setTicks(new Set(allTicked ? [] : unknown))}>
            {allTicked ? 'Untick all' : 'Tick all'}
          </Button>
        )}
        <Button onPress={onChooseAnother}>Another file</Button>
      </Row>
    </Screen>
  );
}
