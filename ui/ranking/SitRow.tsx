/** One coming sit: its wind, and the two best stands for it. A tap ranks them all. */
import { View } from 'react-native';
import {
  gradeForSit,
  rankSit,
  stretchHours,
  type SitRanking,
  type SpotData,
} from '@/core/sits/ranking';
import type { SitId } from '@/core/sits/sits';
import { isWhollyKnown } from '@/core/sits/stretch';
import { firstWindText, noPickReason, sitName } from '@/core/sits/words';
import { moonlight, moonlightText } from '@/core/sky/moonlight';
import { a11yLabel } from '@/core/text/a11yLabel';
import { useDisplay } from '@/state/settings';
import { RADIUS } from '@/theme';
import { Column, Row } from '../components/Box';
import { makeStyles } from '../components/makeStyles';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { StaleNote, withOrigin } from '../forecast/SourceNote';
import { SitRemarks } from '../sits/NextSit';
import type { WindRequest } from '../wind/EnterWindSheet';
import { StrongWindCaution, VerdictMark } from '../wind/VerdictMark';

const useStyles = makeStyles(({ colors, textScale }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 4,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  answer: { flexGrow: 1, flexShrink: 1, flexBasis: 150 * textScale },
  enter: { paddingHorizontal: 8, borderRadius: RADIUS.tile, backgroundColor: colors.accentTint },
}));

/** Opens Enter the wind on the spots that lack a real wind for some of a sit, if there are any. */
export function windRequestFor({ date, kind, stands, leftOut }: SitRanking): WindRequest | null {
  const lacking = stands.flatMap(({ spot, wind }) =>
    isWhollyKnown(wind) && wind.hours[0]?.origin !== 'sample' ? [] : spot,
  );
  const spots = [...new Set([...lacking, ...leftOut])];
  const [spot] = spots;
  return spot ? { spot, period: { date, kind }, spotIds: spots.map(({ id }) => id) } : null;
}

interface Props extends SitId {
  spots: readonly SpotData[];
  now: number;
  today: string;
  onOpen: (id: SitId) => void;
  onEnterWind: (request: WindRequest) => void;
}

export function SitRow({ spots, date, kind, now, today, onOpen, onEnterWind }: Props) {
  const styles = useStyles();
  const display = useDisplay();
  const ranking = rankSit(spots, { date, kind }, now);
  const [pick, runnerUp] = ranking.picks;
  const best = pick ?? ranking.stands[0];
  if (!best) return null;

  const { spot, wind } = best;
  const name = withOrigin(sitName(ranking, today), wind.hours);
  const names = ranking.picks
    .map(({ stand, spot: own }) => (own === spot ? stand.name : `${stand.name} (${own.name})`))
    .join(', then ');
  const answer = names || noPickReason(best);
  const blowing = [
    firstWindText(pick ? stretchHours(pick) : wind.hours, wind.start, {
      ...display,
      zone: spot.timeZone,
    }),
    spots.length > 1 && wind.hours.length > 0 && spot.name,
    kind === 'night' && `moonlight ${moonlightText(moonlight(spot, date, wind.timeline))}`,
  ]
    .filter(Boolean)
    .join(' · ');
  const request = windRequestFor(ranking);

  return (
    <View testID={`sit-${date}-${kind}`} style={styles.row}>
      <Touchable
        label={a11yLabel(name, answer, blowing)}
        style={styles.answer}
        onPress={() => onOpen({ date, kind })}
      >
        <Row gap={10}>
          <VerdictMark grade={pick ? gradeForSit(pick) : null} />
          <Column grow gap={0}>
            <Text kind="small">
              {`${name}\n`}
              <Text kind="figure">{answer}</Text>
              {!!blowing && <Text kind="note">{`\n${blowing}`}</Text>}
            </Text>
            {pick && <StrongWindCaution hours={wind.hours} />}
            <StaleNote spot={spot} cache={wind.timeline.cache} hours={wind.hours} />
            {runnerUp && runnerUp.spot !== spot && (
              <StaleNote
                named
                spot={runnerUp.spot}
                cache={runnerUp.wind.timeline.cache}
                hours={runnerUp.wind.hours}
              />
            )}
            <SitRemarks {...ranking} />
          </Column>
        </Row>
      </Touchable>
      {request && (
        <Touchable
          testID="enter-wind"
          label={`Enter the wind for ${sitName(ranking, today)}`}
          style={styles.enter}
          onPress={() => onEnterWind(request)}
        >
          <Text kind="small" color="accent" center>
            {'Enter\nthe wind'}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
