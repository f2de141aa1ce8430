/** Chooses the theme, and carries it to the surfaces that styled-components does not reach. */
import { NavigationBar } from 'expo-navigation-bar';
import { DefaultTheme, ThemeProvider as RouterTheme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { Platform, useColorScheme, useWindowDimensions } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { ownTextScale, applySystemColors } from '@/state/device';
import { useSetting } from '@/state/settings';
import type { Theme } from '@/theme';
import { COLORS } from '@/theme/colors';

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
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const name = useSetting('redMode') ? 'red' : system;
  const { fontScale } = useWindowDimensions();
  const [own] = useState(ownTextScale);

  const colors = COLORS[name];
  const theme: Theme = { name, colors, textScale: fontScale * own, ownTextScale: own };
  useLayoutEffect(() => applySystemColors({ name, colors }), [name, colors]);

  return (
    <ThemeProvider theme={theme}>
      <StatusBar hidden={name === 'red'} style={name === 'light' ? 'dark' : 'light'} />
      {Platform.OS === 'android' && <NavigationBar hidden={name === 'red'} />}
      <RouterTheme value={routerTheme(theme)}>{children}</RouterTheme>
    </ThemeProvider>
  );
}
