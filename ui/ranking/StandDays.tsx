/** One stand's row of the matrix: a morning and an evening sit for each day. */
import { memo } from 'react';
import { View } from 'react-native';
import { links } from '@/core/navigation/links';
import type { Stand } from '@/core/library/records';
import { sitOutlook, sitWeather } from '@/core/sits/outlook';
import type { SpotData } from '@/core/sits/ranking';
import { sitsOn, type Sit } from '@/core/sits/sits';
import { outlookText, sitName } from '@/core/sits/words';
import { a11yLabel } from '@/core/text/a11yLabel';
import { dateText } from '@/core/time/words';
import type { Display } from '@/core/text/units';
import { LEVEL_WORDS } from '@/core/wind/reason';
import { GRADE } from '@/core/wind/verdict';
import { RADIUS } from '@/theme';
import { useTile } from '../components/Card';
import { goTo } from '../page/navigation';
import { Touchable } from '../components/Touchable';
import { Text } from '../components/Text';
import { makeStyles } from '../components/makeStyles';
import { VerdictMark, verdictColor, useVerdictBackgrounds } from '../wind/VerdictMark';

export const DAY_WIDTH = 62;

interface Props {
  ground: SpotData;
  stand: Stand;
  dates: readonly string[];
  /** The other rows draw their cells between frames, which keeps scrolling smooth. */
  first: boolean;
  now: number;
  display: Display;
}

const useStyles = makeStyles(() => ({
  days: { flexDirection: 'row', gap: 3, marginHorizontal: -6 },
  day: { flex: 1, gap: 3 },
  cell: { flexGrow: 1, alignItems: 'center', paddingVertical: 4, borderRadius: RADIUS.field },
}));

function Cell({ ground, stand, now, display, sit }: Omit<Props, 'dates' | 'first'> & { sit: Sit }) {
  const [styles, washes] = [useStyles(), useVerdictBackgrounds()];
  const outlook = sitOutlook(sitWeather(sit, ground.timeline, now), stand);
  const over = sit.end <= now;
  const level = over ? null : outlook.level;
  const verdictWord =
    level && (outlook.grade === GRADE.wrongSide ? 'Wrong side' : LEVEL_WORDS[level]);
  const course = over ? 'over' : outlookText(outlook, { ...display, zone: ground.spot.timeZone });
  return (
    <Touchable
      testID={`cell-${stand.id}-${sit.date}-${sit.part}`}
      label={a11yLabel(stand.name, dateText(sit.date), sitName(sit), course)}
      style={[styles.cell, washes[verdictColor(level)]]}
      onPress={() => goTo(links.stand(stand.id, outlook.hours[0]?.start ?? sit.start))}
    >
      <VerdictMark level={level} size={20} />
      <Text kind="small" color={verdictColor(level)} center>
        {verdictWord ?? (over ? 'Over' : 'No data')}
      </Text>
    </Touchable>
  );
}

export const StandDays = memo(function StandDays({ dates, ...row }: Props) {
  const styles = useStyles();
  const { spot } = row.ground;
  return (
    <View style={useTile().tile}>
      <Text kind="note">
        <Text kind="figure">{row.stand.name}</Text>
        {` · ${spot.name}`}
      </Text>
      <>
        <View style={styles.days}>
          {dates.map((date, index) => {
            const sits = sitsOn(spot, date);
            return (
              <View key={index} style={styles.day}>
                <Text kind="small" center>
                  {dateText(date).slice(0, -4) + (sits.length ? '' : '\nno sits')}
                </Text>
                {sits.map((sit) => (
                  <Cell key={sit.part} {...row} sit={sit} />
                ))}
              </View>
            );
          })}
        </View>
      </>
    </View>
  );
});
