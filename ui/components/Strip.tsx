/** A row of equal cells that scrolls sideways between previous and next buttons. No cell is cut in half. */
import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useTheme } from 'styled-components/native';
import { TARGET } from '@/theme';
import { Row } from './Box';
import { IconButton } from './Button';
import { usePanes } from '../page/panes';

const GAP = 4;

type Step = [label: string, onPress: (() => void) | null];

interface Props {
  role: 'tablist' | 'radiogroup';
  label: string;
  /** The cell that is kept in view. */
  index: number;
  /** Of a cell, at the usual text size. */
  leastWidth: number;
  previous: Step;
  next: Step;
  children: (cellWidth: number) => ReactNode;
}

export function Strip({ role, label, index, leastWidth, previous, next, children }: Props) {
  const ref = useRef<ScrollView>(null);
  const room = usePanes().cardWidth - 2 * TARGET - GAP;
  const inView = Math.max(1, Math.floor(room / (leastWidth * useTheme().textScale + GAP)));
  const pitch = room / inView;
  const x = Math.max(0, index - Math.floor((inView - 1) / 2)) * pitch;
  const align = () => ref.current?.scrollTo({ x, animated: false });
  // After the paint, because scrolling makes a browser lay the page out there and then.
  useEffect(() => {
    const timer = setTimeout(align);
    return () => clearTimeout(timer);
  });

  return (
    <Row gap={GAP}>
      <IconButton icon="previous" label={previous[0]} onPress={previous[1]} />
      <ScrollView
        ref={ref}
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={pitch}
        onContentSizeChange={align}
      >
        <Row gap={GAP} role={role} aria-label={label} style={{ alignItems: 'stretch' }}>
          {children(pitch - GAP)}
        </Row>
      </ScrollView>
      <IconButton icon="next" label={next[0]} onPress={next[1]} />
    </Row>
  );
}
