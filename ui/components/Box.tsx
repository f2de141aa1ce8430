/** Rows and columns. */
import { View, type ViewProps } from 'react-native';
import { a11yLabel } from '@/core/text/a11yLabel';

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
export const a11yGroup = (...parts: Parameters<typeof a11yLabel>) =>
  ({ accessible: true, role: 'group', 'aria-label': a11yLabel(...parts) }) as const;

/** The same for a drawing. */
export const a11yImage = (...parts: Parameters<typeof a11yLabel>) =>
  ({ ...a11yGroup(...parts), role: 'img' }) as const;
