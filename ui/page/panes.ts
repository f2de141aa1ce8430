/** A wide window has two equal panes. Nothing crosses the gutter between them, where a hinge may be. */
import { createContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '@/theme';

const WIDE_FROM = 700;
export const HINGE = 36;

/** True for a screen that is shown inside another's second pane. */
export const InPane = createContext(false);

export function usePanes() {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const wide = width >= WIDE_FROM;
  const paneWidth = wide ? (width - HINGE) / 2 - Math.max(left, right) : width - left - right;
  return { wide, paneWidth, cardWidth: paneWidth - 4 * GUTTER };
}
