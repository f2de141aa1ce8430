/** One stand's row of the grid. A cell shows how many of a sit's hours are usable. */
import { View } from 'react-native';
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
  cells: { flex: namesFitBeside(textScale) ? 1 : undefined, flexDirection: 'row' },
  fills: { position: 'absolute', top: 1, bottom: 1, width: '100%' },
  cell: { flex: 1, minWidth: 0 },
  pressed: { backgroundColor: colors.card },
}));

interface CellData {
  column: GridColumn;
  wind?: SitWind;
  usable: ReturnType<typeof usableMinutes> | null;
}

/** A cell's bars from back to front, each with the share of the sit that it covers. */
function sharesOf({ wind, usable }: CellData) {
  const minutes = wind ? (wind.end - wind.start) / MINUTE : Infinity;
  const { good = 0, marginal = 0 } = usable ?? {};
  return {
    emptyFill: wind ? 1 : 0,
    marginalFill: marginal && (good + marginal) / minutes,
    goodFill: good / minutes,
  };
}

/** The bars behind a row's cells, as one drawing. A cell is one unit wide, and days stand apart. */
function Fills({ cells }: { cells: readonly CellData[] }) {
  const { colors } = useTheme();
  const shares = cells.map(sharesOf);
  const dates = cells.map(({ column }) => column.date);
  const gap = (n: number) => (dates[n] === dates[n - 1] ? 0.03 : 0.09);
  const bar = (n: number, share: number) => `M${n + gap(n)} 1v${-share}H${n + 1 - gap(n + 1)}V1z`;
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${cells.length} 1`} preserveAspectRatio="none">
      {(['emptyFill', 'marginalFill', 'goodFill'] as const).map((name) => {
        const bars = shares.map((share, n) => bar(n, share[name]));
        return <Path key={name} fill={colors[name]} d={bars.join('')} />;
      })}
    </Svg>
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
      pressedStyle={styles.pressed}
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
        <View aria-hidden style={styles.fills}>
          <Fills cells={cells} />
        </View>
        {cells.map((cell, index) => (
          <Cell key={index} {...cell} stand={stand} today={today} />
        ))}
      </View>
    </View>
  );
}
