/** One scrolling column of cards. Its list, if it has one, draws only the rows near the screen. */
import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { FlatList, RefreshControl, ScrollView, View, useWindowDimensions } from 'react-native';
import { useTheme } from 'styled-components/native';
import { CARD_GAP, GUTTER } from '@/theme';
import { makeStyles } from '../components/makeStyles';
import { Deferred } from './Deferred';

export interface Rows<T> {
  items: readonly T[];
  /** By default their place, so that other items, or another order, reuse the rows that are drawn. */
  keyOf?: (item: T) => string;
  render: (item: T, index: number) => ReactElement;
  /** How many are drawn in the first frame. */
  first: number;
}

interface Props<T> {
  children?: ReactNode;
  rows?: Rows<T>;
  end?: ReactNode;
  onPull?: () => unknown;
}

/** Who is told when the pane scrolls or its content changes size. */
const ScrollListeners = createContext(new Set<() => void>());

const useStyles = makeStyles(() => ({
  content: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 56 },
  cards: { gap: CARD_GAP },
  end: { gap: CARD_GAP, paddingTop: CARD_GAP },
}));

export function Pane<T>({ children, rows, end, onPull }: Props<T>) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [listeners] = useState(() => new Set<() => void>());
  const moved = () => listeners.forEach((listener) => listener());
  const scroll = {
    tabIndex: 0,
    contentContainerStyle: styles.content,
    keyboardShouldPersistTaps: 'handled',
    showsVerticalScrollIndicator: false,
    scrollEventThrottle: 100,
    onScroll: moved,
    onContentSizeChange: moved,
    // Progress shows beside the data's age, so the spinner leaves as soon as the pull ends.
    refreshControl: onPull && (
      <RefreshControl
        refreshing={false}
        onRefresh={onPull}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.card}
      />
    ),
  } as const;
  const head = <View style={styles.cards}>{children}</View>;
  const foot = <View style={styles.end}>{end}</View>;

  return (
    <ScrollListeners value={listeners}>
      {rows ? (
        <FlatList
          {...scroll}
          data={rows.items}
          keyExtractor={(item, index) => rows.keyOf?.(item) ?? String(index)}
          renderItem={({ item, index }) => (
            <Deferred eager live={index < rows.first}>
              {rows.render(item, index)}
            </Deferred>
          )}
          initialNumToRender={rows.first}
          maxToRenderPerBatch={1}
          updateCellsBatchingPeriod={16}
          windowSize={3}
          removeClippedSubviews={false}
          ListHeaderComponent={head}
          ListFooterComponent={foot}
        />
      ) : (
        <ScrollView {...scroll}>
          {head}
          {foot}
        </ScrollView>
      )}
    </ScrollListeners>
  );
}

/** Whether a view in a pane is on screen, or within `screensAway` of it. Spread `watch` on the view. */
export function useInView(screensAway = 0) {
  const ref = useRef<View>(null);
  const listeners = useContext(ScrollListeners);
  const { height } = useWindowDimensions();
  const [inView, setInView] = useState(false);
  const measure = () =>
    ref.current?.measureInWindow((_x, y, _width, own) =>
      setInView(own > 0 && y < height * (1 + screensAway) && y + own > -height * screensAway),
    );
  useEffect(() => {
    listeners.add(measure);
    return () => void listeners.delete(measure);
  });
  return [inView, { ref, onLayout: measure, collapsable: false }] as const;
}
