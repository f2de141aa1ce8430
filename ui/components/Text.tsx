/** All text. It reads only the theme, so that no other setting redraws every label. */
import { isValidElement, type ReactNode } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import { withoutEmoji } from '@/core/text/emoji';
import { FONTS, TYPE } from '@/theme';
import type { ColorName } from '@/theme/colors';
import { makeStyles } from './makeStyles';

type Kind = keyof typeof TYPE;

interface Props extends TextProps {
  kind?: Kind;
  color?: ColorName;
  center?: boolean;
}

/** A browser keeps a row as wide as its longest word. That suits every word but one like this. */
const LONG_WORD = /\S{12}/;

function hasLongWord(node: ReactNode): boolean {
  if (typeof node === 'string') return LONG_WORD.test(node);
  if (Array.isArray(node)) return node.some(hasLongWord);
  return isValidElement<Props>(node) && hasLongWord(node.props.children);
}

const mapValues = <K extends string, V>(
  table: Record<K, V>,
  style: (value: V, key: string) => TextStyle,
) =>
  Object.fromEntries(
    Object.entries<V>(table).map(([key, value]) => [key, style(value, key)]),
  ) as Record<K, TextStyle>;

const useStyles = makeStyles(({ colors, ownTextScale }) => ({
  ...mapValues(TYPE, ({ size, font, color, tracking }, kind) => ({
    fontFamily: FONTS[font],
    fontSize: size * ownTextScale,
    lineHeight: Math.round(size * 1.32) * ownTextScale,
    letterSpacing: tracking,
    color: colors[color],
    flexShrink: 1,
    textTransform: kind === 'section' ? 'uppercase' : 'none',
  })),
  center: { textAlign: 'center' },
  breakable: { minWidth: 0, maxWidth: '100%' },
}));

const useColors = makeStyles(({ colors }) => mapValues(colors, (color) => ({ color })));

/** Unlike `Children.map` it leaves the keys alone, so a change of theme mounts nothing anew. */
function inOneColor(node: ReactNode): ReactNode {
  if (Array.isArray(node)) return node.map(inOneColor);
  return typeof node === 'string' ? withoutEmoji(node) : node;
}

export function Text({ kind = 'body', color, center, style, children, ...rest }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const red = useTheme().name === 'red';
  return (
    <NativeText
      {...rest}
      style={[
        styles[kind],
        color && colors[color],
        center && styles.center,
        hasLongWord(children) && styles.breakable,
        style,
      ]}
    >
      {red ? inOneColor(children) : children}
    </NativeText>
  );
}
