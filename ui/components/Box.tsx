/** Rows and columns. */
import { View, type ViewProps } from 'react-native';
import { a11yLabel } from '@/core/text/a11yLabel';
import { makeStyles } from './makeStyles';

interface Props extends ViewProps {
  gap?: number;
  /** Takes the room that is left. */
  grow?: boolean;
}

const useStyles = makeStyles(() => ({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
}));

export function Column({ gap = 4, grow, style, ...rest }: Props) {
  const styles = useStyles();
  return <View {...rest} style={[{ gap }, grow && styles.grow, style]} />;
}

export function Row({ gap = 8, grow, wrap, style, ...rest }: Props & { wrap?: boolean }) {
  const styles = useStyles();
  return (
    <View
      {...rest}
      style={[
        styles.row,
        { rowGap: gap, columnGap: gap },
        grow && styles.grow,
        wrap && styles.wrap,
        style,
      ]}
    />
  );
}

/** Props that make a view one stop for a screen reader, said in whole words. */
export const a11yGroup = (...parts: Parameters<typeof a11yLabel>) =>
  ({ accessible: true, role: 'group', 'aria-label': a11yLabel(...parts) }) as const;

/** The same for a drawing. */
export const a11yImage = (...parts: Parameters<typeof a11yLabel>) =>
  ({ ...a11yGroup(...parts), role: 'img' }) as const;
