/** Chooses the theme, and carries it to the surfaces that styled-components does not reach. */
import { NavigationBar } from 'expo-navigation-bar';
import { DefaultTheme, ThemeProvider as RouterTheme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { Platform, useColorScheme, useWindowDimensions } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { ownTextScale, applySystemColors } from '@/state/device';
import { useSetting } from '@/state/settings';
import type { Theme } from '@/theme';
import { COLORS } from '@/theme/colors';

export function Themes({ children }: { children: ReactNode }) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const name = useSetting('redMode') ? 'red' : system;
  const { fontScale } = useWindowDimensions();
  const [own] = useState(ownTextScale);

  // Style sheets are cached by the theme's identity.
  const theme = useMemo(
    (): Theme => ({ name, colors: COLORS[name], textScale: fontScale * own, ownTextScale: own }),
    [name, fontScale, own],
  );
  const routerTheme = useMemo(() => {
    const { page, accent, heading, line } = COLORS[name];
    const colors = {
      background: page,
      card: page,
      primary: accent,
      notification: accent,
      text: heading,
      border: line,
    };
    return { ...DefaultTheme, dark: name !== 'light', colors };
  }, [name]);
  useLayoutEffect(() => applySystemColors(theme), [theme]);

  return (
    <ThemeProvider theme={theme}>
      <StatusBar hidden={name === 'red'} style={name === 'light' ? 'dark' : 'light'} />
      {Platform.OS === 'android' && <NavigationBar hidden={name === 'red'} />}
      <RouterTheme value={routerTheme}>{children}</RouterTheme>
    </ThemeProvider>
  );
}
