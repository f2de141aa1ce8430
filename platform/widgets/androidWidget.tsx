/** The Android widget. It is drawn to a bitmap, so it carries its own spoken label. */
import { FlexWidget, TextWidget, type HexColor } from 'react-native-android-widget';
import { spoken } from '@/core/speech';
import type { WidgetFace } from '@/core/widgets/faces';
import type { Inks } from './types';

const SHAPES = { good: '● ', marginal: '▲ ', bad: '■ ', none: '' };
const HEIGHT_FOR_HOURS = 160;

export function androidWidget(face: WidgetFace, inks: Inks, height: number) {
  const wind = [face.direction, face.speed].filter(Boolean).join(', ');
  const roomy = height >= HEIGHT_FOR_HOURS;
  const lines: [text: string, size: number, ink: string][] = [
    [face.sample, 11, inks.warning],
    [face.title, 13, inks.text],
    [SHAPES[face.level] + face.headline, 20, inks.verdict],
    [wind, 13, inks.text],
    [face.age, 11, inks.age],
    [roomy ? face.hours : '', 12, inks.text],
    [roomy ? face.disclaimer : '', 11, inks.muted],
  ];
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: face.url }}
      accessibilityLabel={spoken(face.sample, face.title, face.headline, wind, face.age)}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'center',
        paddingHorizontal: 14,
        borderRadius: 24,
        backgroundColor: inks.ground as HexColor,
      }}
    >
      {lines
        .filter(([text]) => text)
        .map(([text, fontSize, ink], index) => (
          <TextWidget
            key={index}
            text={text}
            maxLines={2}
            style={{ fontSize, fontWeight: fontSize > 12 ? '700' : '400', color: ink as HexColor }}
          />
        ))}
    </FlexWidget>
  );
}
