/** The app's idea as a picture: wind in from a good sector, scent out on the other side. */
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { RoseFace, RoseLabel, WindAndCone, useRoseSize, wedgePath } from './rose';

export function WelcomeRose() {
  const { colors } = useTheme();
  const { size, svg, frame } = useRoseSize(230);
  const radius = size / 2 - 24;
  return (
    <View aria-hidden style={frame}>
      <Svg {...svg}>
        <RoseFace radius={radius} />
        <Path d={wedgePath(radius, 270, 90)} fill={colors.good} fillOpacity={0.4} />
        <WindAndCone radius={radius} cone={{ axisDeg: 135, halfAngleDeg: 22, uncertain: false }} />
        <Circle r={5} fill={colors.heading} />
        <RoseLabel radius={radius + 13} deg={0} color={colors.heading}>
          N
        </RoseLabel>
        <RoseLabel radius={radius + 22} deg={315} color={colors.good}>
          wind
        </RoseLabel>
        <RoseLabel radius={radius + 24} deg={135} color={colors.warning}>
          scent
        </RoseLabel>
      </Svg>
    </View>
  );
}
