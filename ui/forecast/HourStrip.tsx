/** A day's wind, hour by hour, in a strip between previous and next buttons. */
import { memo } from 'react';
import { ScrollView } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { Hour } from '@/core/forecast/timeline';
import { spoken } from '@/core/speech';
import { hourText, type Voice } from '@/core/time/words';
import { daySpan } from '@/core/time/zone';
import { directionText, speedFigures } from '@/core/wind/words';
import type { HourChoice } from '@/state/hourChoice';
import type { SpotView } from '@/state/spotView';
import { RADIUS } from '@/theme';
import { Column, Row } from '../Box';
import { IconButton } from '../Button';
import { useCentredStrip } from '../Pills';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { themed } from '../themed';
import { WindArrow, windSpoken } from '../wind/WindFigures';
import { sampled } from './SourceNote';

const CELL_WIDTH = 72;

const useStyles = themed(({ colors, textScale }) => ({
  cell: {
    width: CELL_WIDTH * textScale,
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
  chosen: boolean;
  onPick: (at: number) => void;
}

const Cell = memo(function Cell({ hour: { start, wind }, voice, chosen, onPick }: CellProps) {
  const styles = useStyles();
  const { speed, gust, unit } = speedFigures(wind, voice);
  return (
    <Tap
      role="radio"
      aria-checked={chosen}
      label={spoken(hourText(start, voice), windSpoken(wind, voice))}
      style={[styles.cell, chosen && styles.chosen]}
      onPress={() => onPick(start)}
    >
      <Text kind="label" center>
        {hourText(start, voice)}
      </Text>
      <WindArrow wind={wind} />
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
  const strip = useCentredStrip(index, CELL_WIDTH * useTheme().textScale);
  return (
    <Column>
      {moment.entered && <Text kind="small">{sampled('Hour by hour')}</Text>}
      <Row gap={4}>
        <IconButton icon="previous" label="An hour earlier" onPress={stepper(-1)} />
        <ScrollView {...strip} role="radiogroup" aria-label="Hour">
          {hours.map((hour) => (
            <Cell
              key={hour.start}
              hour={hour}
              voice={voice}
              chosen={hour === moment.hour && !moment.entered}
              onPick={pick}
            />
          ))}
        </ScrollView>
        <IconButton icon="next" label="An hour later" onPress={stepper(1)} />
      </Row>
    </Column>
  );
}
