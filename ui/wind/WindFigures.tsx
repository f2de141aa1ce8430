/** The wind in full: where it comes from, speed and gust, and its shift. */
import { View } from 'react-native';
import styled from 'styled-components/native';
import { downwind } from '@/core/geo/angles';
import type { Display } from '@/core/text/units';
import type { WindView } from '@/core/wind/view';
import { directionText, shiftText, speedFigures, speedText } from '@/core/wind/words';
import { RADIUS } from '@/theme';
import { Row, a11yGroup } from '../components/Box';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';

/** It points downwind, like the cone, and never stands without the words. */
export function DownwindArrow({ wind: { fromDeg }, size = 16 }: { wind: WindView; size?: number }) {
  return (
    <View style={{ transform: [{ rotate: `${fromDeg === null ? 0 : downwind(fromDeg)}deg` }] }}>
      <Icon name={fromDeg === null ? 'unknown' : 'arrow'} size={size} />
    </View>
  );
}

const Disc = styled.View(({ theme }) => ({
  padding: 13,
  borderRadius: RADIUS.pill,
  backgroundColor: theme.colors.accentTint,
}));

export const windSpoken = (wind: WindView, display: Display) =>
  [directionText(wind), speedText(wind, display), wind.shift && shiftText(wind.shift)]
    .filter(Boolean)
    .join(', ');

/** Nested in a text, on a line of its own. */
export const ShiftLine = ({ wind: { shift } }: { wind: WindView }) =>
  shift && <Text kind="label" color="warning">{`\n${shiftText(shift)}`}</Text>;

interface Props {
  wind: WindView;
  display: Display;
  testID?: string;
}

export function WindFigures({ wind, display, testID }: Props) {
  const { speed, gust, unit } = speedFigures(wind, display);
  return (
    <Row gap={12} {...a11yGroup(windSpoken(wind, display))}>
      <Disc>
        <DownwindArrow wind={wind} size={26} />
      </Disc>
      <Text kind="note" testID={testID}>
        <Text kind="heading">{`${directionText(wind)}\n`}</Text>
        <Text kind="figure">{speed}</Text>
        {wind.gustKmh === null ? ` ${unit}, gusts ` : ' gusting '}
        <Text kind="figure">{gust}</Text>
        {wind.gustKmh !== null && ` ${unit}`}
        <ShiftLine wind={wind} />
      </Text>
    </Row>
  );
}
