/** A day's wind, hour by hour, in a strip between previous and next buttons. */
import { memo } from 'react';
import type { Hour } from '@/core/forecast/timeline';
import { a11yLabel } from '@/core/text/a11yLabel';
import { hourText, type SpotFormat } from '@/core/time/words';
import { daySpan } from '@/core/time/zone';
import { directionText, speedFigures } from '@/core/wind/words';
import type { HourSelection } from '@/state/hourSelection';
import type { SpotView } from '@/state/spotView';
import { RADIUS } from '@/theme';
import { Column } from '../components/Box';
import { Strip } from '../components/Strip';
import { Touchable } from '../components/Touchable';
import { Text } from '../components/Text';
import { makeStyles } from '../components/makeStyles';
import { DownwindArrow, windSpoken } from '../wind/WindFigures';
import { withSampleLabel } from './SourceNote';

const useStyles = makeStyles(({ colors }) => ({
  cell: {
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 3,
    paddingVertical: 6,
    borderRadius: RADIUS.tile,
    borderWidth: 1.5,
    borderColor: colors.card,
  },
  chosen: { backgroundColor: colors.accentTint, borderColor: colors.accent },
}));

interface CellProps {
  hour: Hour;
  format: SpotFormat;
  width: number;
  chosen: boolean;
  onPick: (at: number) => void;
}

const Cell = memo(function Cell({
  hour: { start, wind },
  format,
  width,
  chosen,
  onPick,
}: CellProps) {
  const styles = useStyles();
  const { speed, gust, unit } = speedFigures(wind, format);
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      label={a11yLabel(hourText(start, format), windSpoken(wind, format))}
      style={[styles.cell, { width }, chosen && styles.chosen]}
      onPress={() => onPick(start)}
    >
      <Text kind="label" center>
        {hourText(start, format)}
      </Text>
      <DownwindArrow wind={wind} />
      <Text kind="small" color="heading" center>
        {`${directionText(wind).replace(/ (?=\d)/, '\n')}\n${speed} ${unit}\ngust ${gust}`}
        {wind.shift && (
          <Text kind="small" color="warning">
            {'\n◆ Shift'}
          </Text>
        )}
      </Text>
    </Touchable>
  );
});

export function HourStrip({
  view: { forecast, format },
  choice,
}: {
  view: SpotView;
  choice: HourSelection;
}) {
  const { moment, pick, stepper } = choice;
  const hours = forecast?.during(daySpan(moment.date, format.zone)) ?? [];
  const index = hours.findIndex((hour) => hour === moment.hour);
  return (
    <Column>
      {moment.entered && <Text kind="small">{withSampleLabel('Hour by hour')}</Text>}
      <Strip
        role="radiogroup"
        label="Hour"
        index={index}
        leastWidth={66}
        previous={['An hour earlier', stepper(-1)]}
        next={['An hour later', stepper(1)]}
      >
        {(width) =>
          hours.map((hour, n) => (
            <Cell
              key={n}
              hour={hour}
              format={format}
              width={width}
              chosen={hour === moment.hour && !moment.entered}
              onPick={pick}
            />
          ))
        }
      </Strip>
    </Column>
  );
}
