/** A stand in a ranking: how its wind holds through the sit. A tap opens it at that sit. */
import { links } from '@/core/navigation/links';
import { gradeForSit, openingTime, type RankedStand } from '@/core/sits/ranking';
import { stretchText } from '@/core/sits/words';
import { a11yLabel } from '@/core/text/a11yLabel';
import { useSpotFormat } from '@/state/settings';
import { Column, Row } from '../components/Box';
import { makeStyles } from '../components/makeStyles';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { StaleNote } from '../forecast/SourceNote';
import { goTo } from '../page/navigation';
import { VerdictMark, VerdictPanel } from '../wind/VerdictMark';

const useStyles = makeStyles(() => ({ row: { paddingVertical: 4, paddingHorizontal: 16 } }));

export const openAtSit = (ranked: RankedStand) =>
  goTo(links.stand(ranked.stand.id, openingTime(ranked)));

interface Props {
  ranked: RankedStand;
  /** The answer of its screen, on a tinted panel. */
  main?: boolean;
  /** Goes before the name: "Then". */
  prefix?: string;
  /** Names its spot and score, and says when its data is stale. */
  amongSpots?: boolean;
  onPress?: () => void;
  testID?: string;
}

export function StandPick({ ranked, main, prefix = '', amongSpots, onPress, testID }: Props) {
  const styles = useStyles();
  const { spot, stand, wind, score } = ranked;
  const format = useSpotFormat(spot);
  const course = stretchText(ranked, format);
  const grade = gradeForSit(ranked);
  const where = amongSpots && (score === null ? spot.name : `${spot.name} · score ${score}`);
  const words = (
    <Column grow gap={0}>
      <Text kind="note" color="body" testID={testID}>
        {prefix}
        <Text kind={main ? 'heading' : 'strong'}>{stand.name}</Text>
        {` · ${course}`}
      </Text>
      {!!where && <Text kind="small">{where}</Text>}
      {amongSpots && <StaleNote spot={spot} cache={wind.timeline.cache} hours={wind.hours} />}
    </Column>
  );
  return (
    <Touchable
      label={a11yLabel(prefix + stand.name, course, where)}
      onPress={onPress ?? (() => openAtSit(ranked))}
    >
      {main ? (
        <VerdictPanel grade={grade}>{words}</VerdictPanel>
      ) : (
        <Row gap={12} style={styles.row}>
          <VerdictMark grade={grade} />
          {words}
        </Row>
      )}
    </Touchable>
  );
}
