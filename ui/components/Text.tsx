/** All text. It reads only the theme, so that no other setting redraws every label. */
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { FONTS, TYPE } from '@/theme';
import type { ColorName } from '@/theme/colors';
import { makeStyles } from './makeStyles';

type Kind = keyof typeof TYPE;

interface Props extends TextProps {
  kind?: Kind;
  color?: ColorName;
  center?: boolean;
}

const CENTER: TextStyle = { textAlign: 'center' };

const mapValues = <K extends string, V>(
  table: Record<K, V>,
  style: (value: V, key: string) => TextStyle,
) =>
  Object.fromEntries(
    Object.entries<V>(table).map(([key, value]) => [key, style(value, key)]),
  ) as Record<K, TextStyle>;

const useKinds = makeStyles(({ colors, ownTextScale }) =>
  mapValues(TYPE, ({ size, font, color, tracking }, kind) => ({
    fontFamily: FONTS[font],
    fontSize: size * ownTextScale,
    lineHeight: Math.round(size * 1.32) * ownTextScale,
    letterSpacing: tracking,
    color: colors[color],
    flexShrink: 1,
    textTransform: kind === 'section' ? 'uppercase' : 'none',
  })),
);

const useColors = makeStyles(({ colors }) => mapValues(colors, (color) => ({ color })));

export function Text({ kind = 'body', color, center, style, ...rest }: Props) {
  const [kinds, colors] = [useKinds(), useColors()];
  return (
    <NativeText {...rest} style={[kinds[kind], color && colors[color], center && CENTER, style]} />
  );
}
