/** Rows and columns. */
import { View, type ViewProps } from 'react-native';
import { spoken } from '@/core/speech';

interface Props extends ViewProps {
  gap?: number;
  /** Takes the room that is left. */
  grow?: boolean;
}

const GROW = { flex: 1, minWidth: 0 };
const ROW = { flexDirection: 'row', alignItems: 'center' } as const;
const WRAP = { flexWrap: 'wrap' } as const;

export const Column = ({ gap = 4, grow, style, ...rest }: Props) => (
  <View {...rest} style={[{ gap }, grow && GROW, style]} />
);

export const Row = ({ gap = 8, grow, wrap, style, ...rest }: Props & { wrap?: boolean }) => (
  <View {...rest} style={[ROW, { gap }, grow && GROW, wrap && WRAP, style]} />
);

/** Props that make a view one stop for a screen reader, said in whole words. */
export const saying = (...parts: Parameters<typeof spoken>) =>
  ({ accessible: true, role: 'group', 'aria-label': spoken(...parts) }) as const;

/** The same for a drawing. */
export const picturing = (...parts: Parameters<typeof spoken>) =>
  ({ ...saying(...parts), role: 'img' }) as const;
