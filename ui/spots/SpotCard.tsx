/** A spot on the home screen. It answers "where do I sit, and will it hold?" with no tap. */
import { Pressable } from 'react-native';
import type { UnlockedHour } from '@/core/forecast/timeline';
import type { Spot } from '@/core/library/records';
import { links } from '@/core/navigation/links';
import { rankNextSit } from '@/core/sits/ranking';
import { standsInUse } from '@/core/sits/sits';
import { sitName } from '@/core/sits/words';
import { isUsable, rankInWind } from '@/core/wind/verdict';
import { useCompetingStands } from '@/state/library';
import { useSitClock, useSpotData } from '@/state/ranking';
import { useSpotView, type SpotView } from '@/state/spotView';
import { Row } from '../components/Box';
import { Card } from '../components/Card';
import { Icon } from '../components/Icon';
import { makeStyles } from '../components/makeStyles';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { OfficialAlerts } from '../forecast/OfficialAlerts';
import { SourceBar } from '../forecast/SourceBar';
import { goTo } from '../page/navigation';
import { NextSit } from '../sits/NextSit';
import { HuntingHours } from '../sky/HuntingHours';
import type { WindRequest } from '../wind/EnterWindSheet';
import { StrongWindCaution, VerdictBadge } from '../wind/VerdictMark';
import { WindFigures } from '../wind/WindFigures';

const useStyles = makeStyles(({ colors }) => ({
  card: { gap: 8, padding: 11, marginBottom: 14 },
  current: { borderColor: colors.accent },
  title: { marginVertical: -6, paddingHorizontal: 4 },
  name: { flex: 1 },
}));

/** The best stand in a wind that was entered for now, ahead of the next sit. */
function PickForNow({ view, hour }: { view: SpotView; hour: UnlockedHour }) {
  const stands = useCompetingStands(view.spot.id);
  const [best] = rankInWind(hour.wind, standsInUse(view.spot, stands));
  if (!best) return null;
  if (!isUsable(best.verdict.grade) && stands.length > 1)
    return <Text kind="strong">No stand is right for this wind.</Text>;
  return (
    <Touchable testID="pick-now" onPress={() => goTo(links.stand(best.stand.id))}>
      <VerdictBadge verdict={best.verdict} display={view.format} name={`Now: ${best.stand.name}`} />
      <StrongWindCaution hours={[hour]} />
    </Touchable>
  );
}

interface Props {
  spot: Spot;
  /** It is the one shown in the pane beside the list. */
  current: boolean;
  /** Shows the spot beside the list, in place of opening it. */
  onSelect?: (id: string) => void;
  onEnterWind: (request: WindRequest) => void;
}

export function SpotCard({ spot, current, onSelect, onEnterWind }: Props) {
  const styles = useStyles();
  const view = useSpotView(spot);
  const { unlocked, format, asOf, today } = view;
  const data = useSpotData(view);
  const now = useSitClock([data], asOf);
  const ranking = rankNextSit([data], now);

  // Once the card has an entered wind, it shows nothing of the sample.
  const present = unlocked.at(now);
  const all = [...(ranking?.hours ?? []), ...(present ? [present] : [])];
  const hasEntered = all.some(({ origin }) => origin === 'entered');
  const hours = all.filter(({ origin }) => !hasEntered || origin !== 'sample');
  const hour = present && hours.includes(present) ? present : null;
  const sampleHidden = ranking?.hours.some((each) => !hours.includes(each));
  const open = () => (onSelect ? onSelect(spot.id) : goTo(links.spot(spot.id)));

  return (
    // The whole card opens the spot. A screen reader does so by its title, and reads the rest.
    <Pressable testID={`spot-${spot.id}`} accessible={false} tabIndex={-1} onPress={open}>
      <Card style={[styles.card, current && styles.current]}>
        <Touchable onPress={open} style={styles.title}>
          <Row>
            <Text kind="heading" style={styles.name}>
              {spot.name}
            </Text>
            <Icon name="next" size={18} color="muted" />
          </Row>
        </Touchable>
        <SourceBar
          view={view}
          hours={hours}
          at={asOf}
          onEnterWind={() =>
            onEnterWind({
              spot,
              period: ranking ? { date: ranking.date, kind: ranking.kind } : { kind: 'now' },
            })
          }
        />
        <OfficialAlerts view={view} />
        {hour && <WindFigures hour={hour} display={format} label="Now" />}
        {hour?.entry && !ranking?.hours.includes(hour) && <PickForNow view={view} hour={hour} />}
        {!data.stands.length ? (
          <Text kind="strong">
            {view.stands.length
              ? 'Read-only on the free tier. Open it for its verdicts.'
              : 'Add a stand to get a verdict.'}
          </Text>
        ) : ranking && sampleHidden ? (
          <Text
            kind="strong"
            testID="next-sit"
          >{`${sitName(ranking, today)}: enter the wind to get a stand.`}</Text>
        ) : (
          <NextSit ranking={ranking} now={now} />
        )}
        <HuntingHours spot={spot} format={format} now={asOf} />
      </Card>
    </Pressable>
  );
}
