/** A stand's answer: the verdict and its reason, how long it holds, the wind and the day. */
import { View } from 'react-native';
import { holdsText } from '@/core/sits/words';
import { judge } from '@/core/wind/verdict';
import { a11yGroup } from '../components/Box';
import { Card } from '../components/Card';
import { makeStyles } from '../components/makeStyles';
import { Text } from '../components/Text';
import { DayTabs } from '../forecast/HourControls';
import type { StandHourProps } from '../forecast/hourProps';
import { DAY_LOCKED, Locked } from '../premium/Locks';
import { Ribbon, RibbonScale } from '../wind/Ribbon';
import { StrongWindCaution, VerdictBadge, VerdictPanel } from '../wind/VerdictMark';
import { WindFigures } from '../wind/WindFigures';

/** The words keep room for their longest, so that the map's controls stay put from hour to hour. */
const useStyles = makeStyles(({ textScale }) => ({
  answer: { minHeight: 196 * textScale, gap: 4 },
  badge: { flexGrow: 1, paddingVertical: 4 },
  inset: { paddingHorizontal: 6 },
}));

export function VerdictCard({ stand, selection }: StandHourProps) {
  const styles = useStyles();
  const { view, selected, dates, pickDate } = selection;
  const { format, today } = view;
  const { hour, unlocked, locked, date } = selected;
  const holds = unlocked && holdsText(view.unlocked, stand, unlocked, today, format);
  return (
    <Card dense>
      <DayTabs dates={dates} date={date} today={today} onChange={pickDate} />
      <View style={styles.answer}>
        {unlocked ? (
          <VerdictBadge
            verdict={judge(unlocked.wind, stand.goodSectors)}
            display={format}
            testID="verdict"
            style={styles.badge}
          />
        ) : locked ? (
          <Locked text={DAY_LOCKED} testID="locked" />
        ) : (
          <VerdictPanel grade={null} style={styles.badge}>
            <Text kind="strong">Enter the wind to get a verdict.</Text>
          </VerdictPanel>
        )}
        {!!holds && (
          <View style={styles.inset} {...a11yGroup(holds)}>
            <Text kind="label" testID="holds">
              {holds}
            </Text>
          </View>
        )}
        <WindFigures hour={hour} display={format} testID="wind" />
        {hour && (
          <View style={styles.inset}>
            <StrongWindCaution hours={[hour]} />
          </View>
        )}
      </View>
      <View style={styles.inset} testID="ribbon">
        <Ribbon stand={stand} selection={selection} />
        <RibbonScale view={view} date={date} />
      </View>
    </Card>
  );
}
