/** Chooses the theme, and carries it to the surfaces that styled-components does not reach. */
import { NavigationBar } from 'expo-navigation-bar';
import { DefaultTheme, ThemeProvider as RouterTheme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, type ReactNode } from 'react';
import { Platform, useColorScheme, useWindowDimensions } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { memoizeBounded } from '@/core/util/collections';
import { ownTextScale, applySystemColors } from '@/state/device';
import { useSetting } from '@/state/settings';
import type { Theme } from '@/theme';
import { COLORS, type ThemeName } from '@/theme/colors';

/** The same objects each time, so that coming back to a theme finds its style sheets made. */
const themesAt = memoizeBounded(1, (fontScale: number) => {
  const own = ownTextScale();
  const scales = { textScale: fontScale * own, ownTextScale: own };
  const theme = (name: ThemeName): Theme => ({ name, colors: COLORS[name], ...scales });
  return { light: theme('light'), dark: theme('dark'), red: theme('red') };
});

const routerTheme = ({ name, colors: { page, accent, heading, line } }: Theme) => ({
  ...DefaultTheme,
  dark: name !== 'light',
  colors: {
    background: page,
    card: page,
    primary: accent,
    notification: accent,
    text: heading,
    border: line,
  },
});

export function Themes({ children }: { children: ReactNode }) {
  const system = useColorScheme();
  const redMode = useSetting('redMode');
  const { fontScale } = useWindowDimensions();
  const name = redMode ? 'red' : system === 'dark' ? 'dark' : 'light';
  const theme = themesAt(fontScale)[name];
  useLayoutEffect(() => applySystemColors(theme), [theme]);

  return (
    <ThemeProvider theme={theme}>
      <StatusBar hidden={name === 'red'} style={name === 'light' ? 'dark' : 'light'} />
      {Platform.OS === 'android' && <NavigationBar hidden={name === 'red'} />}
      <RouterTheme value={routerTheme(theme)}>{children}</RouterTheme>
    </ThemeProvider>
  );
}
