/** One banner for the official alerts that apply. It shows the most severe, and unfolds the rest. */
import { useState } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { a11yLabel } from '@/core/text/a11yLabel';
import { alertTimeText, alertTitle, alertsThatApply } from '@/core/weather/officialAlerts';
import { useClock } from '@/state/clock';
import { useEnteredWinds } from '@/state/enteredWinds';
import { usesSampleData } from '@/state/forecasts';
import type { SpotView } from '@/state/spotView';
import { RADIUS } from '@/theme';
import { Column, a11yGroup } from '../components/Box';
import { Icon } from '../components/Icon';
import { makeStyles } from '../components/makeStyles';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';

const useStyles = makeStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 4,
    paddingHorizontal: 12,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.cardEdge,
    backgroundColor: colors.banner,
  },
  unfolded: { alignItems: 'flex-start', paddingVertical: 8 },
  toggle: { textDecorationLine: 'underline' },
}));

export function OfficialAlerts({ view: { spot, timeline, today, format } }: { view: SpotView }) {
  const styles = useStyles();
  const [unfolded, setUnfolded] = useState(false);
  const hasEntered = useEnteredWinds(spot).length > 0;
  const alerts = useClock(useShallow((now) => alertsThatApply(spot, timeline.cache, now)));
  // A made-up alert must not stand beside a real wind.
  if (!alerts.length || (usesSampleData && hasEntered)) return null;

  const shown = (unfolded ? alerts : alerts.slice(0, 1)).map((alert) => ({
    id: alert.id,
    title: alertTitle(alert),
    when: alertTimeText(alert, today, format),
  }));
  const toggle = alerts.length > 1 && (unfolded ? 'Show less' : `${alerts.length - 1} more`);
  const spoken = shown.flatMap(({ title, when }) => [title, when]);
  const content = (
    <>
      <Icon name="marginal" color="onBanner" />
      <Column grow gap={8}>
        {shown.map(({ id, title, when }, index) => (
          <Text key={id} kind="small" color="onBanner">
            <Text kind="label" color="onBanner">{`${title}\n`}</Text>
            {when}
            {toggle && index === 0 && (
              <>
                {' · '}
                <Text kind="small" color="onBanner" style={styles.toggle}>
                  {toggle.replace(' ', '\u00a0')}
                </Text>
              </>
            )}
          </Text>
        ))}
      </Column>
    </>
  );

  return toggle ? (
    <Touchable
      testID="official-alert"
      label={a11yLabel(...spoken, toggle)}
      aria-expanded={unfolded}
      style={[styles.banner, unfolded && styles.unfolded]}
      onPress={() => setUnfolded(!unfolded)}
    >
      {content}
    </Touchable>
  ) : (
    <View testID="official-alert" style={styles.banner} {...a11yGroup(...spoken)}>
      {content}
    </View>
  );
}
