import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';
import { oncePer } from '@/core/collections';
import type { Theme } from '@/theme';

/** Styles made once for each theme, for parts that a screen draws by the hundred. */
export function themed<T extends StyleSheet.NamedStyles<T>>(stylesFor: (theme: Theme) => T) {
  const sheetFor = oncePer((theme: Theme) => StyleSheet.create(stylesFor(theme)));
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
