/** One waypoint to tick, with where it would go. */
import { View } from 'react-native';
import type { Outcome } from '@/core/files/plan';
import type { Waypoint } from '@/core/files/waypoints';
import { waypointNotes } from '@/core/files/words';
import { coordinatesText } from '@/core/geo/coordinates';
import type { Stand } from '@/core/library/records';
import { Column, Row } from '../components/Box';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { makeStyles } from '../components/makeStyles';

interface Props {
  waypoint: Waypoint;
  testID: string;
  known?: Stand;
  /** Absent until it is ticked. */
  outcome?: Outcome;
  onToggle: () => void;
}

const useStyles = makeStyles(({ colors }) => ({
  row: { paddingVertical: 10 },
  box: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  ticked: { backgroundColor: colors.accent, borderColor: colors.accent },
  known: { borderWidth: 0 },
}));

export function WaypointRow({ waypoint, testID, known, outcome, onToggle }: Props) {
  const styles = useStyles();
  const noRoom = typeof outcome === 'string';
  const content = (
    <Row gap={12}>
      <View style={[styles.box, !!outcome && styles.ticked, known && styles.known]}>
        {!!outcome && <Icon name={noRoom ? 'lock' : 'tick'} size={18} color="onAccent" />}
        {known && <Icon name="pin" color="muted" />}
      </View>
      <Column grow gap={0}>
        <Text kind="strong">{waypoint.name}</Text>
        <Text kind="note">{coordinatesText(waypoint)}</Text>
        {waypointNotes(waypoint, known, outcome).map((note) => (
          <Text key={note} kind="note">
            {note}
          </Text>
        ))}
      </Column>
    </Row>
  );
  return known ? (
    <View accessible testID={testID} style={styles.row}>
      {content}
    </View>
  ) : (
    <Touchable
      role="checkbox"
      aria-checked={!!outcome}
      testID={testID}
      style={styles.row}
      onPress={onToggle}
    >
      {content}
    </Touchable>
  );
}
