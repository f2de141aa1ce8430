/**
 * The iOS widget in every family. The function is turned into text and run apart from the app, so
 * it can use nothing from outside itself but the SwiftUI names, and those unaliased.
 */
import { HStack, Image, Text, VStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  foregroundStyle,
  lineLimit,
  minimumScaleFactor,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { WidgetContent } from '@/core/widgets/content';
import type { WidgetColors } from './types';

/** The system's placeholder passes no props at all. */
type Props = Partial<WidgetContent & { light: WidgetColors; dark: WidgetColors }>;

export function AppleWidget(props: Props, environment: WidgetEnvironment) {
  'widget';
  'use no memo';
  const family = environment.widgetFamily;
  const onLockScreen = family.startsWith('accessory');
  const themed = environment.colorScheme === 'dark' ? props.dark : props.light;
  const colors = onLockScreen ? undefined : themed;
  const headline = props.headline ?? 'Open Stand Wind';
  const symbols = {
    good: 'checkmark.circle.fill',
    marginal: 'exclamationmark.triangle.fill',
    wrongSide: 'nosign',
    bad: 'xmark.square.fill',
    none: 'wind',
  } as const;
  const shell = [
    containerBackground(colors?.background ?? 'clear', 'widget'),
    widgetURL(props.url ?? 'standwind://'),
  ];

  const line = (text: string | undefined, size: number, color?: string, lines = 1) =>
    text ? (
      <Text
        modifiers={[
          font({ size, weight: size > 12 ? 'bold' : 'medium' }),
          foregroundStyle(color ?? 'primary'),
          lineLimit(lines),
          minimumScaleFactor(0.5),
        ]}
      >
        {text}
      </Text>
    ) : null;
  const joined = (...parts: (string | undefined)[]) => parts.filter(Boolean).join(' · ');
  const mark = (
    <Image
      systemName={symbols[props.grade ?? 'none']}
      size={onLockScreen ? 12 : 18}
      color={colors?.verdict}
    />
  );

  if (family === 'accessoryInline')
    return (
      <HStack modifiers={shell}>{line(joined(props.tag, headline, props.direction), 13)}</HStack>
    );

  if (family === 'accessoryCircular')
    return (
      <VStack spacing={0} modifiers={shell}>
        {props.tag ? line(props.tag, 10, undefined, 2) : mark}
        {line(headline, 13, undefined, 2)}
        {line(props.direction, 9)}
      </VStack>
    );

  if (family === 'accessoryRectangular')
    return (
      <VStack alignment="leading" spacing={0} modifiers={shell}>
        {line(props.sample, 10)}
        {line(joined(headline, props.title), 14)}
        {line(joined(props.direction, props.speed), 11)}
        {line(props.age, 10)}
      </VStack>
    );

  const small = family === 'systemSmall';
  const large = !small && family !== 'systemMedium';
  const size = large ? 16 : 11;
  return (
    <VStack alignment="leading" spacing={large ? 6 : 1} modifiers={shell}>
      {line(props.sample, size, colors?.warning)}
      {line(props.title, size + 2, colors?.text)}
      <HStack spacing={5}>
        {mark}
        {line(headline, size + 9, colors?.verdict, 2)}
      </HStack>
      {line(
        small ? props.direction : joined(props.direction, props.speed),
        size + 2,
        colors?.text,
        large ? 2 : 1,
      )}
      {small ? line(props.speed, size, colors?.text, 2) : null}
      {large ? line(props.reason, 12, colors?.text, 3) : null}
      {small ? null : line(props.hours, size, colors?.text)}
      {small ? null : line(props.disclaimer, 10, colors?.muted)}
      {line(props.age, 11, colors?.age)}
    </VStack>
  );
}
