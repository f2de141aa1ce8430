/** A screen at the top level, with the floating tab bar. */
import { useRoute } from 'expo-router';
import { useTheme } from 'styled-components/native';
import { links } from '@/core/navigation/links';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { Text } from '../components/Text';
import { makeStyles } from '../components/makeStyles';
import { FloatingBar } from './Bars';
import { goTo } from './navigation';
import { Screen, type ScreenProps } from './Screen';

const TABS = [
  { route: 'index', link: links.home, text: 'Spots', icon: 'pin' },
  { route: 'which-stand', link: links.whichStand, text: 'Which Stand', icon: 'grid' },
  { route: 'alerts', link: links.alerts, text: 'Alerts', icon: 'bell' },
  { route: 'settings', link: links.settings, text: 'Settings', icon: 'settings' },
] as const;

const useStyles = makeStyles(({ colors }) => ({
  tab: { flexGrow: 1, alignItems: 'center', paddingVertical: 4, borderRadius: 26 },
  current: { backgroundColor: colors.accentTint },
}));

function TabBar() {
  const styles = useStyles();
  const { name } = useRoute();
  // With larger text the four names no longer fit, and the icons grow in their place.
  const named = useTheme().textScale <= 1.2;
  return (
    <FloatingBar role="tablist">
      {TABS.map(({ route, link, text, icon }) => {
        const current = route === name;
        const color = current ? 'accent' : 'muted';
        return (
          <Touchable
            key={route}
            role="tab"
            label={text}
            aria-selected={current}
            style={[styles.tab, current && styles.current]}
            onPress={() => goTo(link)}
          >
            <Icon
              name={icon}
              size={named ? 23 : 32}
              color={color}
              weight={current ? 'fill' : 'regular'}
            />
            {named && (
              <Text kind="small" color={color}>
                {text}
              </Text>
            )}
          </Touchable>
        );
      })}
    </FloatingBar>
  );
}

export const TabScreen = <T,>(props: ScreenProps<T>) => <Screen {...props} footer={<TabBar />} />;
