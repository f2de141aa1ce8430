/** Which Stand: the wind verdict across all stands and forecast days. */
import { useMemo, useState } from 'react';
import { useTheme } from 'styled-components/native';
import { forecastDates, lastDateOf } from '@/core/forecast/timeline';
import { NO_FORECAST } from '@/core/forecast/types';
import { rankStands, type SpotData } from '@/core/sits/ranking';
import { dateText } from '@/core/time/words';
import { dateAt } from '@/core/time/zone';
import { refreshForecasts } from '@/state/forecasts';

import { useGrounds } from '@/state/ranking';
import { useDisplay } from '@/state/settings';
import { useFeature } from '@/state/tier';
import { Column, Row } from '../components/Box';
import { Button, IconButton } from '../components/Button';

import { SampleNote, withSampleLabel } from '../forecast/SourceNote';
import { Notice } from '../components/Notice';
import { usePanes } from '../page/panes';
import { TabScreen } from '../page/TabScreen';
import { Locked } from '../premium/Locks';
import { useSpotFilter } from '../spots/useSpotFilter';
import { Text } from '../components/Text';
import { BestStand, BestWindows } from './Answers';
import { DAY_WIDTH, StandDays } from './StandDays';

const TITLE = 'Which Stand';

/** More than this would bury the best windows below the matrix. */
const STANDS_AT_FIRST = 12;

/** As many days as fit side by side, and the buttons that turn to the others. */
function useDayPages(grounds: readonly SpotData[], now: number) {
  const perPage = Math.max(
    2,
    Math.floor((usePanes().cardWidth + 12) / (DAY_WIDTH * useTheme().textScale)),
  );
  const [first, setFirst] = useState(0);
  const all = useMemo(() => {
    const [today] = grounds.map(({ spot }) => dateAt(now, spot.timeZone)).sort();
    const end = grounds
      .map(({ spot, timeline }) => lastDateOf(timeline, spot.timeZone))
      .sort()
      .at(-1);
    return today && end ? forecastDates(today, end) : [];
  }, [grounds, now]);
  const last = Math.max(0, all.length - perPage);
  const from = Math.min(first, last);
  return {
    dates: useMemo(() => all.slice(from, from + perPage), [all, from, perPage]),
    earlier: from > 0 ? () => setFirst(Math.max(0, from - perPage)) : null,
    later: from < last ? () => setFirst(from + perPage) : null,
  };
}

function Ranking() {
  const display = useDisplay();
  const { spots, filter } = useSpotFilter();
  const [showAll, setShowAll] = useState(false);
  const { grounds, waiting, now } = useGrounds(spots);
  const ranking = useMemo(() => rankStands(grounds, now), [grounds, now]);
  const { dates, earlier, later } = useDayPages(grounds, now);

  const rows = useMemo(() => {
    // A spot in its polar day has no next sit to rank by, but may have sits on later days.
    const ranked = new Set(ranking.map(({ ground }) => ground));
    const all = [
      ...ranking.map(({ ground, outlook }) => ({ ground, stand: outlook.stand })),
      ...grounds.flatMap((ground) =>
        ranked.has(ground) ? [] : ground.stands.map((stand) => ({ ground, stand })),
      ),
    ];
    return { total: all.length, shown: showAll ? all : all.slice(0, STANDS_AT_FIRST) };
  }, [grounds, ranking, showAll]);
  const [firstDate, lastDate] = [dates[0], dates.at(-1)];

  return (
    <TabScreen
      title={TITLE}
      onPull={() => refreshForecasts('always')}
      rows={{
        items: firstDate ? rows.shown : [],
        first: 1,
        keyOf: ({ stand }) => stand.id,
        render: (row) => (
          <StandDays
            {...row}
            first={row === rows.shown[0]}
            dates={dates}
            now={now}
            display={display}
          />
        ),
      }}
      below={
        rows.shown.length < rows.total && (
          <Button onPress={() => setShowAll(true)}>{`Show all ${rows.total} stands`}</Button>
        )
      }
      aside={
        <>{grounds.length > 0 && <BestWindows grounds={grounds} now={now} display={display} />}</>
      }
    >
      <SampleNote />
      {filter}
      {waiting.length > 0 && (
        <Notice text={`${NO_FORECAST}: ${waiting.map(({ name }) => name).join(', ')}`} />
      )}
      {!grounds.length && !waiting.length && (
        <Text>There are no stands to compare yet. Open a spot and add one.</Text>
      )}
      {grounds.length > 0 && <BestStand ranking={ranking} now={now} display={display} />}
      {!!firstDate && !!lastDate && (
        <Row>
          <IconButton icon="previous" label="Earlier days" onPress={earlier} />
          <Column grow gap={0}>
            <Text
              kind="figure"
              center
              role="heading"
              aria-level={2}
            >{`${dateText(firstDate)} – ${dateText(lastDate)}`}</Text>
            <Text kind="small" center>
              {withSampleLabel('Morning over evening')}
            </Text>
          </Column>
          <IconButton icon="next" label="Later days" onPress={later} />
        </Row>
      )}
    </TabScreen>
  );
}

export function WhichStandScreen() {
  if (useFeature('ranking')) return <Ranking />;
  return (
    <TabScreen title={TITLE}>
      <Locked text="The ranking is premium." testID="locked" />
      <Text>
        It names the best stand for the next sit, sets out the morning and evening of every stand on
        every forecast day, and lists the best windows.
      </Text>
    </TabScreen>
  );
}
