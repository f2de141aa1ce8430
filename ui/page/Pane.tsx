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
import {
  FlatList,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import { useTheme } from 'styled-components/native';
import { CARD_GAP, GUTTER } from '@/theme';
import { Deferred } from './Deferred';

export interface Rows<T> {
  items: readonly T[];
  keyOf: (item: T) => string;
  render: (item: T) => ReactElement;
  /** How many are drawn in the first frame. */
  first: number;
}

interface Props<T> {
  children?: ReactNode;
  rows?: Rows<T>;
  end?: ReactNode;
  onPull?: () => unknown;
}

const Scrolls = createContext(new Set<() => void>());

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 56 },
  cards: { gap: CARD_GAP },
  row: { paddingTop: 8 },
  end: { gap: CARD_GAP, paddingTop: CARD_GAP },
});

export function Pane<T>({ children, rows, end, onPull }: Props<T>) {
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
    <Scrolls value={listeners}>
      {rows ? (
        <FlatList
          {...scroll}
          data={rows.items}
          keyExtractor={rows.keyOf}
          renderItem={({ item, index }) => (
            <View style={styles.row}>
              {index < rows.first ? (
                rows.render(item)
              ) : (
                <Deferred eager>{rows.render(item)}</Deferred>
              )}
            </View>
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
    </Scrolls>
  );
}

/** Whether a view in a pane is on screen, or within `screensAway` of it. Spread `watch` on the view. */
export function useInView(screensAway = 0) {
  const ref = useRef<View>(null);
  const listeners = useContext(Scrolls);
  const { height } = useWindowDimensions();
  const [inView, setInView] = useState(false);
  const look = () =>
    ref.current?.measureInWindow((_x, y, _width, own) =>
      setInView(own > 0 && y < height * (1 + screensAway) && y + own > -height * screensAway),
    );
  useEffect(() => {
    listeners.add(look);
    return () => void listeners.delete(look);
  });
  return [inView, { ref, onLayout: look, collapsable: false }] as const;
}
