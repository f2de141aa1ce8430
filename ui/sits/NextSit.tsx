/** The stand to take for the next sit and the runner-up, or why there is none. */
import { gradeForSit, type RankedStand, type SitRanking } from '@/core/sits/ranking';
import { isWhollyKnown } from '@/core/sits/stretch';
import {
  NIGHT_DISCLAIMER,
  firstWindText,
  noPickReason,
  sitName,
  stretchText,
} from '@/core/sits/words';
import { spanText, type SpotFormat } from '@/core/time/words';
import { dateAt } from '@/core/time/zone';
import { isUsable } from '@/core/wind/verdict';
import { useDisplay } from '@/state/settings';
import { Column, a11yGroup } from '../components/Box';
import { makeStyles } from '../components/makeStyles';
import { Text } from '../components/Text';
import { StrongWindCaution, VerdictPanel } from '../wind/VerdictMark';
import { Disagreement } from '../wind/WindFigures';
import { StandPick } from './StandPick';

const NO_SIT = 'No sit is coming today or tomorrow. Check your hours and sits.';

const useStyles = makeStyles(() => ({ title: { paddingHorizontal: 6 } }));

function noPickDetail(best: RankedStand, isOnlyStand: boolean, format: SpotFormat) {
  const { wind, stand, skips } = best;
  if (skips) return '';
  if (!isWhollyKnown(wind)) return '. Enter the wind to get a stand.';
  return isOnlyStand
    ? `. ${stand.name} is ${stretchText(best, format)}`
    : `. Wind ${firstWindText(wind.hours, wind.start, format)}`;
}

interface Props {
  ranking: SitRanking | null;
  now: number;
  amongSpots?: boolean;
}

export function NextSit({ ranking, now, amongSpots }: Props) {
  const styles = useStyles();
  const display = useDisplay();
  const [pick, runnerUp] = ranking?.picks ?? [];
  const best = pick ?? ranking?.stands[0];
  if (!ranking || !best) return <Text testID="next-sit">{NO_SIT}</Text>;

  const format = { ...display, zone: best.spot.timeZone };
  const { sit } = best.wind;
  const lead = noPickReason(best);
  const rest = noPickDetail(best, ranking.stands.length === 1, format);
  const grade = isWhollyKnown(best.wind) ? gradeForSit(best) : null;
  return (
    <Column>
      <Text kind="label" color="muted" style={styles.title}>
        {`${sitName(sit, dateAt(now, format.zone))} · ${spanText(sit, format)}`}
      </Text>
      {pick ? (
        <StandPick main ranked={pick} amongSpots={amongSpots} testID="next-sit" />
      ) : (
        <VerdictPanel
          grade={grade !== null && isUsable(grade) ? null : grade}
          {...a11yGroup(`${lead}${rest}`)}
        >
          <Text kind="note" color="body" testID="next-sit">
            <Text kind="figure">{lead}</Text>
            {rest}
          </Text>
        </VerdictPanel>
      )}
      {runnerUp && !amongSpots && <StandPick prefix="Then " ranked={runnerUp} testID="runner-up" />}
      {pick && <StrongWindCaution hours={pick.wind.hours} />}
      <SitRemarks {...ranking} />
    </Column>
  );
}

/** What must be said wherever a sit is ranked. */
export const SitRemarks = ({ kind, leftOut, picks, stands }: SitRanking) => (
  <>
    <Disagreement hours={(picks[0] ?? stands[0])?.wind.hours ?? []} />
    {kind === 'night' && (
      <Text kind="small" color="warning">
        {NIGHT_DISCLAIMER}
      </Text>
    )}
    {leftOut.length > 0 && (
      <Text kind="small">{`Left out, with only sample weather: ${leftOut.map(({ name }) => name).join(', ')}`}</Text>
    )}
  </>
);
