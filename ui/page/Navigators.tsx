/** The root of the app. The splash stays up until the stored theme is known, so red mode never flashes. */
import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { useFonts } from 'expo-font';
import { Stack, useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { onAlertOpened } from '@/state/alerts';
import { startApp } from '@/state/lifecycle';
import { useStorageHealth } from '@/state/persistence';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { makeStyles } from '../components/makeStyles';
import { crashFallback } from './ErrorScreens';
import { goTo } from './navigation';
import { Themes } from './Themes';

void preventAutoHideAsync();

const useStyles = makeStyles(() => ({ tab: { flex: 1 }, hidden: { display: 'none' } }));

type Layout = (props: { children: ReactNode }) => React.JSX.Element;

const guarded: Layout = ({ children }) => (
  <ErrorBoundary fallback={crashFallback}>{children}</ErrorBoundary>
);

function Screens() {
  const reducedMotion = useReducedMotion();
  const animation = reducedMotion ? 'none' : 'default';
  useEffect(hide, []);
  useEffect(() => onAlertOpened(goTo), []);
  return <Stack screenLayout={guarded} screenOptions={{ headerShown: false, animation }} />;
}

export function Root() {
  const [fontsLoaded, fontError] = useFonts({
    Figtree_400Regular,
    Figtree_600SemiBold,
    Figtree_700Bold,
  });
  const opened = useStorageHealth((health) => health.opened);
  useEffect(startApp, []);
  if (!opened || !(fontsLoaded || fontError)) return null;
  return (
    <GestureHandlerRootView>
      <Themes>
        <Screens />
      </Themes>
    </GestureHandlerRootView>
  );
}

/** A browser keeps the other tabs under the open one, where the keyboard would still reach them. */
function Tab({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const focused = useIsFocused();
  const hidden = !focused && Platform.OS === 'web';
  return <View style={[styles.tab, hidden && styles.hidden]}>{guarded({ children })}</View>;
}

const tab: Layout = ({ children }) => <Tab>{children}</Tab>;

/** Each tab draws the bar itself, so that on a wide window it keeps to the first pane. */
export const TabNavigator = () => (
  <Tabs tabBar={() => null} screenLayout={tab} screenOptions={{ headerShown: false }} />
);
