/** A stand's day, hour by hour: each verdict with its wind and reason, and a mark where it changes. */
import { memo, useState } from 'react';
import { View } from 'react-native';
import type { Hour } from '@/core/forecast/timeline';
import type { Stand } from '@/core/library/records';
import { a11yLabel } from '@/core/text/a11yLabel';
import { dayText, hourText, type SpotFormat } from '@/core/time/words';
import { HOUR, daySpan, iso } from '@/core/time/zone';
import { LEVEL_WORDS, reasonText } from '@/core/wind/reason';
import { judge, type Level } from '@/core/wind/verdict';
import { directionText, speedText } from '@/core/wind/words';
import type { SpotView } from '@/state/spotView';
import { RADIUS } from '@/theme';
import { Button } from '../components/Button';
import { Card, Heading } from '../components/Card';
import { withSampleLabel } from '../forecast/SourceNote';
import { Touchable } from '../components/Touchable';
import { Text } from '../components/Text';
import { makeStyles } from '../components/makeStyles';
import { VerdictMark } from '../wind/VerdictMark';
import { ShiftLine, windSpoken } from '../wind/WindFigures';

/** Enough of today's past to see a shift against. */
const PAST_SHOWN = 3 * HOUR;

const useStyles = makeStyles(({ colors }) => ({
  rows: { marginHorizontal: -8 },
  row: {
    flexDirection: 'row',
    justifyContent: 'flex-start',
    gap: 10,
    padding: 7,
    borderRadius: RADIUS.field,
    borderWidth: 1.5,
    borderColor: colors.card,
  },
  chosen: { backgroundColor: colors.accentTint, borderColor: colors.accent },
  change: {
    marginHorizontal: 8,
    marginTop: 6,
    paddingTop: 6,
    borderTopWidth: 2,
    borderColor: colors.outline,
  },
}));

interface RowProps {
  hour: Hour;
  stand: Stand;
  format: SpotFormat;
  /** The verdict of the hour before. */
  was: Level | null;
  chosen: boolean;
  onPick: (at: number) => void;
}

const HourVerdict = memo(function HourVerdict({
  hour: { start, wind },
  stand,
  format,
  was,
  chosen,
  onPick,
}: RowProps) {
  const styles = useStyles();
  const verdict = judge(wind, stand.goodSectors);
  const { level } = verdict;
  const [time, word, reason] = [
    hourText(start, format),
    LEVEL_WORDS[level],
    reasonText(verdict, format),
  ];
  return (
    <>
      {was && was !== level && (
        <Text kind="section" color={level} style={styles.change}>
          {`Turns ${word} at ${time}`}
        </Text>
      )}
      <Touchable
        testID={`timeline-${iso(start).slice(0, 13)}`}
        label={a11yLabel(time, word, windSpoken(wind, format), reason)}
        style={[styles.row, chosen && styles.chosen]}
        onPress={() => onPick(start)}
      >
        <VerdictMark level={level} />
        <Text kind="note">
          <Text kind="figure">{`${time}  `}</Text>
          <Text kind="figure" color={level}>{`${word}\n`}</Text>
          <Text kind="label">{`${directionText(wind)}, ${speedText(wind, format)}`}</Text>
          <ShiftLine wind={wind} />
          {`\n${reason}`}
        </Text>
      </Touchable>
    </>
  );
});

interface Props {
  view: SpotView;
  stand: Stand;
  date: string;
  chosen: Hour | null;
  onPick: (at: number) => void;
}

export function VerdictTimeline({
  view: { judged, format, today, now },
  stand,
  date,
  chosen,
  onPick,
}: Props) {
  const styles = useStyles();
  const [whole, setWhole] = useState(false);
  const day = judged?.during(daySpan(date, format.zone)) ?? [];
  const from = Math.min(now - PAST_SHOWN, chosen?.start ?? now);
  const hours = whole || date !== today ? day : day.filter(({ end }) => end > from);
  const levelBefore = ({ start }: Hour) => {
    const before = judged?.at(start - 1);
    return before ? judge(before.wind, stand.goodSectors).level : null;
  };
  return (
    hours.length > 0 && (
      <Card>
        <Heading icon="wind" title={withSampleLabel(`${dayText(date, today)} by hour`)} />
        {hours.length < day.length && (
          <Button onPress={() => setWhole(true)}>Show earlier hours</Button>
        )}
        <View style={styles.rows}>
          {hours.map((hour, index) => (
            <HourVerdict
              key={index}
              hour={hour}
              stand={stand}
              format={format}
              was={levelBefore(hour)}
              chosen={hour === chosen}
              onPick={onPick}
            />
          ))}
        </View>
      </Card>
    )
  );
}
