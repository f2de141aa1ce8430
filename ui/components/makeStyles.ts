import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';
import { memoizeWeak } from '@/core/util/collections';
import type { Theme } from '@/theme';

/** The one way to style: a hook whose style sheet is made once for each theme. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(stylesFor: (theme: Theme) => T) {
  const sheetFor = memoizeWeak((theme: Theme) => StyleSheet.create(stylesFor(theme)));
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
