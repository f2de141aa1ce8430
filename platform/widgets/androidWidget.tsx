/** The Android widget. It is drawn to a bitmap, so it carries its own spoken label. */
import { FlexWidget, TextWidget, type HexColor } from 'react-native-android-widget';
import { a11yLabel } from '@/core/text/a11yLabel';
import type { WidgetContent } from '@/core/widgets/content';
import type { WidgetColors } from './types';

const SHAPES = { good: '● ', marginal: '▲ ', wrongSide: '⊘ ', bad: '■ ', none: '' };
const HEIGHT_FOR_HOURS = 160;

export function androidWidget(content: WidgetContent, colors: WidgetColors, height: number) {
  const wind = [content.direction, content.speed].filter(Boolean).join(', ');
  const roomy = height >= HEIGHT_FOR_HOURS;
  const lines: [text: string, size: number, color: string][] = [
    [content.sample, 11, colors.warning],
    [content.title, 13, colors.text],
    [SHAPES[content.grade] + content.headline, 20, colors.verdict],
    [wind, 13, colors.text],
    [content.age, 11, colors.age],
    [roomy ? content.hours : '', 12, colors.text],
    [roomy ? content.disclaimer : '', 11, colors.muted],
  ];
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: content.url }}
      accessibilityLabel={a11yLabel(
        content.sample,
        content.title,
        content.headline,
        wind,
        content.age,
      )}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'center',
        paddingHorizontal: 14,
        borderRadius: 24,
        backgroundColor: colors.background as HexColor,
      }}
    >
      {lines
        .filter(([text]) => text)
        .map(([text, fontSize, color], index) => (
          <TextWidget
            key={index}
            text={text}
            maxLines={2}
            style={{
              fontSize,
              fontWeight: fontSize > 12 ? '700' : '400',
              color: color as HexColor,
            }}
          />
        ))}
    </FlexWidget>
  );
}
