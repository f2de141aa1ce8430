/** A day's wind, hour by hour, in a strip between previous and next buttons. */
import { memo } from 'react';
import type { Hour } from '@/core/forecast/timeline';
import { spoken } from '@/core/speech';
import { hourText, type Voice } from '@/core/time/words';
import { daySpan } from '@/core/time/zone';
import { directionText, speedFigures } from '@/core/wind/words';
import type { HourChoice } from '@/state/hourChoice';
import type { SpotView } from '@/state/spotView';
import { RADIUS } from '@/theme';
import { Column } from '../Box';
import { Strip } from '../Strip';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { themed } from '../themed';
import { DownwindArrow, windSpoken } from '../wind/WindFigures';
import { sampled } from './SourceNote';

const useStyles = themed(({ colors }) => ({
  cell: {
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 3,
    paddingVertical: 6,
    borderRadius: RADIUS.tile,
    borderWidth: 1.5,
    borderColor: colors.card,
  },
  chosen: { backgroundColor: colors.accentWash, borderColor: colors.accent },
}));

interface CellProps {
  hour: Hour;
  voice: Voice;
  width: number;
  chosen: boolean;
  onPick: (at: number) => void;
}

const Cell = memo(function Cell({
  hour: { start, wind },
  voice,
  width,
  chosen,
  onPick,
}: CellProps) {
  const styles = useStyles();
  const { speed, gust, unit } = speedFigures(wind, voice);
  return (
    <Tap
      role="radio"
      aria-checked={chosen}
      label={spoken(hourText(start, voice), windSpoken(wind, voice))}
      style={[styles.cell, { width }, chosen && styles.chosen]}
      onPress={() => onPick(start)}
    >
      <Text kind="label" center>
        {hourText(start, voice)}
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
    </Tap>
  );
});

export function HourStrip({
  view: { forecast, voice },
  choice,
}: {
  view: SpotView;
  choice: HourChoice;
}) {
  const { moment, pick, stepper } = choice;
  const hours = forecast?.during(daySpan(moment.date, voice.zone)) ?? [];
  const index = hours.findIndex((hour) => hour === moment.hour);
  return (
    <Column>
      {moment.entered && <Text kind="small">{sampled('Hour by hour')}</Text>}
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
              voice={voice}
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
