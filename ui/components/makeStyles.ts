import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';
import { memoizeWeak } from '@/core/util/collections';
import type { Theme } from '@/theme';

/** Styles made once for each theme, for parts that a screen draws by the hundred. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(stylesFor: (theme: Theme) => T) {
  const sheetFor = memoizeWeak((theme: Theme) => StyleSheet.create(stylesFor(theme)));
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
