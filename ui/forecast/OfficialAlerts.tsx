/** Official alerts that are in force or touch the next sit. */
import { View } from 'react-native';
import { nextSit } from '@/core/sits/sits';
import { runText } from '@/core/sits/words';
import { alertTitle, alertsDuring, spanOfAlert } from '@/core/weather/facts';
import { useClock } from '@/state/clock';
import { useEnteredWinds } from '@/state/enteredWinds';
import { usesSampleData } from '@/state/forecasts';
import type { SpotView } from '@/state/spotView';
import { RADIUS } from '@/theme';
import { a11yGroup } from '../components/Box';
import { Icon } from '../components/Icon';
import { makeStyles } from '../components/makeStyles';
import { Text } from '../components/Text';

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
}));

export function OfficialAlerts({ view: { spot, timeline, today, format } }: { view: SpotView }) {
  const styles = useStyles();
  const hasEntered = useEnteredWinds(spot).length > 0;
  const ids = useClock((now) => {
    const sit = nextSit(spot, now);
    const spans = [
      { start: now, end: now + 1 },
      sit && { ...sit, start: Math.max(sit.start, now) },
    ];
    return spans
      .flatMap((span) => (span ? alertsDuring(timeline.cache, span) : []))
      .map(({ id }) => id)
      .join();
  }).split(',');
  // A made-up alert must not stand beside a real wind.
  if (usesSampleData && hasEntered) return null;

  return timeline.cache?.alerts
    .filter(({ id }) => ids.includes(id))
    .map((alert) => {
      const [title, when] = [alertTitle(alert), runText(spanOfAlert(alert), today, format)];
      return (
        <View
          key={alert.id}
          testID="official-alert"
          style={styles.banner}
          {...a11yGroup(title, when)}
        >
          <Icon name="marginal" color="onBanner" />
          <Text kind="small" color="onBanner">
            <Text kind="label" color="onBanner">{`${title}\n`}</Text>
            {when}
          </Text>
        </View>
      );
    });
}
