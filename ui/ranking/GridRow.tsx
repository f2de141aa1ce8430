/** One stand's row of the grid. A cell shows how many of a sit's hours are usable. */
import { View } from 'react-native';
import type { Stand } from '@/core/library/records';
import { links } from '@/core/navigation/links';
import type { SitId } from '@/core/sits/sits';
import { bestStretch, usableMinutes, type SitWind } from '@/core/sits/stretch';
import { sitName } from '@/core/sits/words';
import { DASH } from '@/core/text/units';
import { MINUTE } from '@/core/time/zone';
import { roundTo } from '@/core/util/numbers';
import { TARGET } from '@/theme';
import { makeStyles } from '../components/makeStyles';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { goTo } from '../page/navigation';

export const NAME_WIDTH = 80;
export const CELL_WIDTH = 30;
/** With larger text a name takes a line of its own. */
export const namesFitBeside = (textScale: number) => textScale <= 1.3;

export interface GridColumn extends SitId {
  /** By spot. One that lacks the sit, or is left out of it, has none. */
  winds: ReadonlyMap<string, SitWind>;
}

export const useGridStyles = makeStyles(({ colors, textScale }) => ({
  row: { flexDirection: namesFitBeside(textScale) ? 'row' : 'column' },
  name: namesFitBeside(textScale)
    ? { width: NAME_WIDTH * textScale, paddingRight: 4, alignSelf: 'center' }
    : {},
  cells: { flexGrow: 1, flexDirection: 'row' },
  cell: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    borderWidth: 1,
    borderColor: colors.card,
    backgroundColor: colors.inset,
  },
  opensDay: { marginLeft: 4 },
  good: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.goodFill },
  marginal: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.marginalFill,
  },
}));

interface CellProps {
  stand: Stand;
  column: GridColumn;
  today: string;
  opensDay: boolean;
}

function Cell({ stand, column, today, opensDay }: CellProps) {
  const styles = useGridStyles();
  const { date, kind, winds } = column;
  const wind = winds.get(stand.spotId);
  const skips = stand.skips?.includes(kind);
  const usable = wind?.hours.length && !skips ? usableMinutes(wind, stand) : null;
  const hours = usable && roundTo((usable.good + usable.marginal) / 60, 1);
  const share = (minutes: number) =>
    `${wind ? (100 * minutes * MINUTE) / (wind.end - wind.start) : 0}%` as const;
  const meaning = usable
    ? `${hours} hours usable, ${roundTo(usable.good / 60, 1)} of them Good`
    : skips
      ? 'skipped'
      : 'no wind known';
  const open = (at: SitWind) => {
    const first = at.hours[bestStretch(at, stand)?.from ?? 0];
    goTo(links.stand(stand.id, first?.start ?? at.start));
  };
  return (
    <Touchable
      testID={`cell-${stand.id}-${date}-${kind}`}
      label={`${stand.name}, ${sitName(column, today)}: ${meaning}`}
      style={[styles.cell, opensDay && styles.opensDay]}
      onPress={wind ? () => open(wind) : null}
    >
      {!!usable?.marginal && (
        <View style={[styles.marginal, { height: share(usable.good + usable.marginal) }]} />
      )}
      {!!usable?.good && <View style={[styles.good, { height: share(usable.good) }]} />}
      <Text kind="small" color={hours ? 'heading' : 'muted'} center>
        {hours ?? DASH}
      </Text>
    </Touchable>
  );
}

interface Props {
  stand: Stand;
  columns: readonly GridColumn[];
  today: string;
}

export function GridRow({ stand, columns, today }: Props) {
  const styles = useGridStyles();
  return (
    <View style={styles.row}>
      <Text kind="small" color="heading" style={styles.name}>
        {stand.name}
      </Text>
      <View style={styles.cells}>
        {columns.map((column, index) => (
          <Cell
            key={index}
            stand={stand}
            column={column}
            today={today}
            opensDay={column.date !== columns[index - 1]?.date}
          />
        ))}
      </View>
    </View>
  );
}
