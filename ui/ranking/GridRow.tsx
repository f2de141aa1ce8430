/** One stand's row of the grid. A cell shows how many of a sit's hours are usable. */
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { Stand } from '@/core/library/records';
import { links } from '@/core/navigation/links';
import type { SitId } from '@/core/sits/sits';
import { bestStretch, usableMinutes, type SitWind } from '@/core/sits/stretch';
import { sitName } from '@/core/sits/words';
import { DASH } from '@/core/text/units';
import { MINUTE } from '@/core/time/zone';
import { roundTo } from '@/core/util/numbers';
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
  cell: { flex: 1, minWidth: 0 },
}));

type Usable = ReturnType<typeof usableMinutes>;

interface CellData {
  column: GridColumn;
  wind?: SitWind;
  usable: Usable | null;
}

/** What lies behind a row's cells, as one drawing: each sit, filled by its share of usable minutes. */
function Fills({ cells }: { cells: readonly CellData[] }) {
  const { colors } = useTheme();
  const outline = (minutesOf?: (usable: Usable) => number) =>
    cells
      .map(({ column, wind, usable }, n) => {
        if (!wind) return '';
        const margin = (beside: number) =>
          cells[beside]?.column.date === column.date ? 0.03 : 0.09;
        const share = minutesOf
          ? ((usable ? minutesOf(usable) : 0) * MINUTE) / (wind.end - wind.start)
          : 1;
        return `M${n + margin(n - 1)} 1V${1 - share}H${n + 1 - margin(n + 1)}V1z`;
      })
      .join('');
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${cells.length} 1`} preserveAspectRatio="none">
        <Path fill={colors.inset} d={outline()} />
        <Path fill={colors.marginalFill} d={outline(({ good, marginal }) => good + marginal)} />
        <Path fill={colors.goodFill} d={outline(({ good }) => good)} />
      </Svg>
    </View>
  );
}

function Cell({ stand, today, column, wind, usable }: CellData & Pick<Props, 'stand' | 'today'>) {
  const styles = useGridStyles();
  const hours = usable && roundTo((usable.good + usable.marginal) / 60, 1);
  const unjudged = stand.skips?.includes(column.kind) ? 'skipped' : 'no wind known';
  const meaning = usable
    ? `${hours} hours usable, ${roundTo(usable.good / 60, 1)} of them Good`
    : unjudged;
  const open = (at: SitWind) => {
    const first = at.hours[bestStretch(at, stand)?.from ?? 0];
    goTo(links.stand(stand.id, first?.start ?? at.start));
  };
  return (
    <Touchable
      testID={`cell-${stand.id}-${column.date}-${column.kind}`}
      label={`${stand.name}, ${sitName(column, today)}: ${meaning}`}
      style={styles.cell}
      onPress={wind ? () => open(wind) : null}
    >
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
  const cells = columns.map((column): CellData => {
    const wind = column.winds.get(stand.spotId);
    const isJudged = wind?.hours.length && !stand.skips?.includes(column.kind);
    return { column, wind, usable: isJudged ? usableMinutes(wind, stand) : null };
  });
  return (
    <View style={styles.row}>
      <Text kind="small" color="heading" style={styles.name}>
        {stand.name}
      </Text>
      <View style={styles.cells}>
        <Fills cells={cells} />
        {cells.map((cell, index) => (
          <Cell key={index} {...cell} stand={stand} today={today} />
        ))}
      </View>
    </View>
  );
}
