/** A day's wind, hour by hour. An hour of unknown wind keeps its place. */
import { hourStartAt, type Hour } from '@/core/forecast/timeline';
import { a11yLabel } from '@/core/text/a11yLabel';
import { DASH } from '@/core/text/units';
import { hourText, type SpotFormat } from '@/core/time/words';
import { HOUR, daySpan, iso } from '@/core/time/zone';
import { range } from '@/core/util/numbers';
import { directionText, fullWindText, shiftMark, speedFigures } from '@/core/wind/words';
import { goesWith } from '@/state/hourSelection';
import { RADIUS } from '@/theme';
import { makeStyles } from '../components/makeStyles';
import { Strip } from '../components/Strip';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import type { HourProps } from './hourProps';

const useStyles = makeStyles(({ colors, textScale }) => ({
  cell: {
    flexGrow: 1,
    minHeight: 80 * textScale,
    justifyContent: 'flex-start',
    paddingTop: 1,
    borderRadius: RADIUS.field,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  chosen: { backgroundColor: colors.accentTint, borderColor: colors.accent },
  // "from WNW" must fit on one line.
  narrow: { letterSpacing: -0.6 },
}));

interface CellProps {
  start: number;
  hour: Hour | null;
  /** Whether the strip is of sample weather. An hour of the other kind shows only what it is. */
  isSample: boolean;
  format: SpotFormat;
  chosen: boolean;
  onPick: (at: number) => void;
}

function Cell({ start, hour, isSample, format, chosen, onPick }: CellProps) {
  const styles = useStyles();
  const time = hourText(start, format);
  const wind = hour && goesWith({ isSample }, hour) ? hour.wind : null;
  const standIn = !hour ? DASH : isSample ? 'Entered' : 'Sample';
  const figures = wind && speedFigures(wind, format);
  return (
    <Touchable
      role="radio"
      testID={`strip-${iso(start).slice(0, 13)}`}
      aria-checked={chosen}
      label={a11yLabel(time, wind ? fullWindText(wind, format) : ` ${standIn}`)}
      style={[styles.cell, chosen && styles.chosen]}
      onPress={() => onPick(start)}
    >
      <Text kind="tiny" center style={styles.narrow}>
        <Text kind="small">{`${time.replace(':00 ', ' ')}\n`}</Text>
        {wind && figures
          ? `${directionText(wind).replace(/ (?=\d)/, '\n')}\n${figures.speed}${figures.gust === null ? '' : ` G${figures.gust}`}`
          : `\n${standIn}`}
        {wind?.shift && <Text kind="tiny" color="warning">{`\n${shiftMark(wind.shift)}`}</Text>}
      </Text>
    </Touchable>
  );
}

export function HourStrip({ selection }: HourProps) {
  const { timeline, format } = selection.view;
  const { date, at, isSample } = selection.selected;
  const day = daySpan(date, format.zone);
  const starts = range(Math.round((day.end - day.start) / HOUR)).map((n) =>
    hourStartAt(timeline, day.start + n * HOUR + HOUR - 1),
  );
  return (
    <Strip role="radiogroup" label="Hour" index={starts.indexOf(at)} leastWidth={56}>
      {starts.map((start, index) => (
        <Cell
          key={index}
          start={start}
          hour={timeline.at(start)}
          isSample={isSample}
          format={format}
          chosen={start === at}
          onPick={selection.pick}
        />
      ))}
    </Strip>
  );
}
