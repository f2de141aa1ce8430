/** The matrix of stands by day, a few days at a time. The best stands come first; a sheet has them all. */
import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { SitKind, Stand } from '@/core/library/records';
import { sitKindsAmong, windsForSit, type SitRanking, type SpotData } from '@/core/sits/ranking';
import { sitName } from '@/core/sits/words';
import { dateText } from '@/core/time/words';
import { groupBy } from '@/core/util/collections';
import { ENTERED_LABEL } from '@/core/wind/entered';
import { Column, Row } from '../components/Box';
import { Button, IconButton } from '../components/Button';
import { Card, Heading } from '../components/Card';
import { makeStyles } from '../components/makeStyles';
import { Sheet } from '../components/Sheet';
import { Text } from '../components/Text';
import { StaleNote, withOrigin } from '../forecast/SourceNote';
import { usePanes } from '../page/panes';
import {
  CELL_WIDTH,
  GridRow,
  NAME_WIDTH,
  namesFitBeside,
  useGridStyles,
  type GridColumn,
} from './GridRow';

/** More than this would bury the best windows below the grid. */
const STANDS_AT_FIRST = 12;
const KIND_LABELS: Record<SitKind, string> = {
  morning: 'AM',
  midday: 'Mid',
  evening: 'PM',
  night: 'Nt',
};

const useStyles = makeStyles(() => ({ spot: { paddingTop: 8, paddingBottom: 2 } }));

function GridHeader({ dates, kinds }: { dates: readonly string[]; kinds: readonly SitKind[] }) {
  const grid = useGridStyles();
  return (
    <View aria-hidden style={grid.row}>
      <View style={grid.name} />
      <View style={grid.cells}>
        {dates.map((date, index) => (
          <View key={index} style={grid.cell}>
            <Text kind="small" color="heading" center>
              {dateText(date)
                .slice(0, -4)
                .replace(' ', kinds.length > 1 ? ' ' : '\n')}
            </Text>
            <Row gap={0}>
              {kinds.map((kind) => (
                <Text key={kind} kind="tiny" color="muted" center style={grid.cell}>
                  {KIND_LABELS[kind]}
                </Text>
              ))}
            </Row>
          </View>
        ))}
      </View>
    </View>
  );
}

interface Props {
  spots: readonly SpotData[];
  /** Decides which stands come first. */
  nextSit: SitRanking | null;
  dates: readonly string[];
  now: number;
  today: string;
}

export function StandGrid({ spots, nextSit, dates, now, today }: Props) {
  const styles = useStyles();
  const { cardWidth } = usePanes();
  const { textScale } = useTheme();
  const [first, setFirst] = useState(0);
  const [showAll, setShowAll] = useState(false);

  const kinds = sitKindsAmong(spots);
  const room = cardWidth / textScale - (namesFitBeside(textScale) ? NAME_WIDTH : 0);
  const perPage = Math.max(1, Math.floor(room / (CELL_WIDTH * kinds.length)));
  const last = Math.max(0, dates.length - perPage);
  const from = Math.min(first, last);
  const page = dates.slice(from, from + perPage);
  const columns = page.flatMap((date) =>
    kinds.map((kind): GridColumn => {
      const { winds } = windsForSit(spots, { date, kind }, now);
      return { date, kind, winds: new Map(winds.map(({ data, wind }) => [data.spot.id, wind])) };
    }),
  );
  const hoursOf = (column: GridColumn) => [...column.winds.values()].flatMap(({ hours }) => hours);
  const entered = columns.filter((column) => hoursOf(column).some(({ entry }) => entry));
  const unentered = columns.flatMap(hoursOf).filter(({ entry }) => !entry);

  const all = spots.flatMap(({ stands }) => stands);
  const ranked = nextSit?.stands.slice(0, STANDS_AT_FIRST).map(({ stand }) => stand) ?? [];
  const best = [...new Set([...ranked, ...all.slice(0, STANDS_AT_FIRST)])].slice(
    0,
    STANDS_AT_FIRST,
  );
  const bestBySpot = [...groupBy(best, ({ spotId }) => spotId).values()].flat();

  function rowOf(stand: Stand, before: Stand | undefined) {
    const data =
      before?.spotId === stand.spotId ? null : spots.find(({ spot }) => spot.id === stand.spotId);
    return (
      <View key={stand.id}>
        {data && (
          <Column gap={0} style={styles.spot}>
            {spots.length > 1 && <Text kind="label">{data.spot.name}</Text>}
            <StaleNote
              spot={data.spot}
              cache={data.timeline.cache}
              hours={columns.flatMap(({ winds }) => winds.get(data.spot.id)?.hours ?? [])}
            />
          </Column>
        )}
        <GridRow stand={stand} columns={columns} today={today} />
      </View>
    );
  }
  const header = (
    <>
      <Row>
        <IconButton
          icon="previous"
          label="Earlier days"
          onPress={from > 0 ? () => setFirst(Math.max(0, from - perPage)) : null}
        />
        <Column grow>
          <Text kind="small" center>
            {withOrigin('Usable hours in each sit', unentered)}
            {entered.length > 0 &&
              `\n${ENTERED_LABEL}: ${entered.map((column) => sitName(column, today)).join(', ')}`}
          </Text>
        </Column>
        <IconButton
          icon="next"
          label="Later days"
          onPress={from < last ? () => setFirst(from + perPage) : null}
        />
      </Row>
      <GridHeader dates={page} kinds={kinds} />
    </>
  );

  return (
    <Card testID="stand-grid">
      <Heading icon="grid" title="Stands by day" />
      <View>
        {header}
        {bestBySpot.map((stand, index) => rowOf(stand, bestBySpot[index - 1]))}
      </View>
      <Text kind="small">A cell fills with Good first, then Marginal.</Text>
      {best.length < all.length && (
        <Button onPress={() => setShowAll(true)}>{`Show all ${all.length} stands`}</Button>
      )}
      {showAll && (
        <Sheet fill title="Stands by day" onClose={() => setShowAll(false)}>
          <View>{header}</View>
          <FlatList
            tabIndex={0}
            data={all}
            keyExtractor={({ id }) => id}
            initialNumToRender={6}
            maxToRenderPerBatch={2}
            windowSize={3}
            renderItem={({ item, index }) => rowOf(item, all[index - 1])}
          />
        </Sheet>
      )}
    </Card>
  );
}
