/**
 * Equal cells that scroll sideways across a dense card, with none cut in half. The chosen cell is
 * kept in the middle, so tapping alone reaches them all. Those out of view paint after the rest.
 */
import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Deferred } from '../page/Deferred';
import { useDenseWidth } from './Card';
import { makeStyles } from './makeStyles';

interface Props {
  role: 'tablist' | 'radiogroup';
  label: string;
  /** The cell that is kept in view. */
  index: number;
  /** Of a cell, at the usual text size. */
  leastWidth: number;
  children: ReactNode[];
}

const useStyles = makeStyles(() => ({ strip: { flexGrow: 0 }, cells: { flexDirection: 'row' } }));

export function Strip({ role, label, index, leastWidth, children }: Props) {
  const styles = useStyles();
  const { textScale } = useTheme();
  const width = useDenseWidth();
  const ref = useRef<ScrollView>(null);
  const inView = Math.max(1, Math.floor(width / (leastWidth * textScale)));
  const cellWidth = width / inView;
  const first = Math.max(
    0,
    Math.min(index - Math.floor((inView - 1) / 2), children.length - inView),
  );
  const x = first * cellWidth;
  const align = () => ref.current?.scrollTo({ x, animated: false });
  // After the paint, because scrolling makes a browser lay the page out there and then.
  useEffect(() => {
    const timer = setTimeout(align);
    return () => clearTimeout(timer);
  });

  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={cellWidth}
      onContentSizeChange={align}
      style={styles.strip}
    >
      <View
        role={role}
        aria-label={label}
        style={[styles.cells, { width: children.length * cellWidth }]}
      >
        {children.map((cell, n) => {
          const shown = n >= first && n < first + inView;
          // A cell takes no room in the row, so it lies in its place before its neighbours are drawn.
          const place = { left: n * cellWidth, width: cellWidth, marginRight: -cellWidth };
          return (
            <Deferred key={n} eager={shown} live={shown}>
              <View style={place}>{cell}</View>
            </Deferred>
          );
        })}
      </View>
    </ScrollView>
  );
}
