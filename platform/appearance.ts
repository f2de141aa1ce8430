/** What lies behind and around the app's own views. */
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { Theme } from '@/theme';

/** A phone scales text by itself. */
export const ownTextScale = () => 1;

export function applySystemColors({ name, colors }: Theme) {
  void setBackgroundColorAsync(colors.page);
  Appearance.setColorScheme(name === 'red' ? 'dark' : 'unspecified');
}
