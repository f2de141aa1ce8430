/** Which Stand: the pick for the next sit, then each coming sit, the grid and the best windows. */
import { useState } from 'react';
import { View } from 'react-native';
import { timelineDates } from '@/core/forecast/spotTimeline';
import { NO_FORECAST } from '@/core/forecast/types';
import { rankNextSit, sitKindsAmong, type SitRanking, type SpotData } from '@/core/sits/ranking';
import type { SitId } from '@/core/sits/sits';
import { addDays } from '@/core/time/zone';
import { refreshForecasts } from '@/state/forecasts';
import { useAsOf, useSitClock, useSpotsData } from '@/state/ranking';
import { useSpotView } from '@/state/spotView';
import { useFeature } from '@/state/tier';
import { Button } from '../components/Button';
import { Card, Heading } from '../components/Card';
import { Notice } from '../components/Notice';
import { Text } from '../components/Text';
import { SourceBar } from '../forecast/SourceBar';
import { SampleNote } from '../forecast/SourceNote';
import { TabScreen } from '../page/TabScreen';
import { Locked } from '../premium/Locks';
import { NextSit } from '../sits/NextSit';
import { useSpotFilter } from '../spots/useSpotFilter';
import { EnterWindSheet, type WindRequest } from '../wind/EnterWindSheet';
import { BestWindows } from './BestWindows';
import { SitRankingSheet } from './SitRankingSheet';
import { SitRow, windRequestFor } from './SitRow';
import { StandGrid } from './StandGrid';

const TITLE = 'Which Stand';
/** Today and the seven days after it. */
const DAYS_AT_FIRST = 8;

interface PickProps {
  ranking: SitRanking | null;
  /** Whose source is shown when no stand is ranked. */
  fallback: SpotData;
  now: number;
  onEnterWind: (request: WindRequest) => void;
}

function PickCard({ ranking, fallback, now, onEnterWind }: PickProps) {
  const best = ranking?.picks[0] ?? ranking?.stands[0];
  const spot = best?.spot ?? fallback.spot;
  const view = useSpotView(spot);
  const enter = () =>
    onEnterWind(
      (ranking && windRequestFor(ranking)) ?? { spot, period: best?.wind.sit ?? { kind: 'now' } },
    );
  return (
    <Card dense testID="ranking">
      <NextSit amongSpots ranking={ranking} now={now} />
      <SourceBar view={view} hours={best?.wind.hours ?? []} at={now} onEnterWind={enter} />
    </Card>
  );
}

function Ranking() {
  const { spots: shown, filter } = useSpotFilter();
  const asOf = useAsOf(shown);
  const spots = useSpotsData(shown, asOf);
  const now = useSitClock(spots, asOf);
  const [allDays, setAllDays] = useState(false);
  const [opened, setOpened] = useState<SitId | null>(null);
  const [windRequest, setWindRequest] = useState<WindRequest | null>(null);

  const [first] = spots;
  const ranking = rankNextSit(spots, now);
  const dates = [
    ...new Set(spots.flatMap(({ spot, timeline }) => timelineDates(timeline, spot.timeZone, asOf))),
  ].sort();
  const [today = ''] = dates;
  const kinds = sitKindsAmong(spots);
  const waiting = spots.filter(({ timeline }) => !timeline.cache).map(({ spot }) => spot.name);

  return (
    <>
      <TabScreen
        title={TITLE}
        actions={filter}
        onPull={() => refreshForecasts('always')}
        below={
          first && (
            <>
              <Card>
                <Heading icon="wind" title="Coming sits" />
                <View>
                  {/* Yesterday's night can still be under way. */}
                  {[
                    addDays(today, -1),
                    ...(allDays ? dates : dates.slice(0, DAYS_AT_FIRST)),
                  ].flatMap((date) =>
                    kinds.map((kind) => (
                      <SitRow
                        key={date + kind}
                        spots={spots}
                        date={date}
                        kind={kind}
                        now={date > addDays(today, 1) ? asOf : now}
                        today={today}
                        onOpen={setOpened}
                        onEnterWind={setWindRequest}
                      />
                    )),
                  )}
                </View>
                {!allDays && dates.length > DAYS_AT_FIRST && (
                  <Button onPress={() => setAllDays(true)}>Later sits</Button>
                )}
              </Card>
              <SampleNote />
            </>
          )
        }
        aside={
          first && (
            <>
              <StandGrid spots={spots} nextSit={ranking} dates={dates} now={now} today={today} />
              <BestWindows spots={spots} dates={dates} now={asOf} today={today} />
            </>
          )
        }
      >
        {first ? (
          <PickCard ranking={ranking} fallback={first} now={now} onEnterWind={setWindRequest} />
        ) : (
          <Text>There are no stands to compare yet. Open a spot and add one.</Text>
        )}
        {waiting.length > 0 && spots.length > 1 && (
          <Notice text={`${NO_FORECAST}: ${waiting.join(', ')}`} />
        )}
      </TabScreen>
      {opened && (
        <SitRankingSheet
          spots={spots}
          id={opened}
          now={now}
          today={today}
          onClose={() => setOpened(null)}
        />
      )}
      {windRequest && <EnterWindSheet {...windRequest} onClose={() => setWindRequest(null)} />}
    </>
  );
}

export function WhichStandScreen() {
  if (useFeature('ranking')) return <Ranking />;
  return (
    <TabScreen title={TITLE}>
      <Locked text="The ranking is premium." testID="locked" />
      <Text>
        It names the best stand for every coming sit, sets out each stand on every forecast day, and
        lists the best windows.
      </Text>
    </TabScreen>
  );
}
