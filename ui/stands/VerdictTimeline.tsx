/** A stand hour by hour, on through midnight: each verdict with its wind and reason. */
import { useState } from 'react';
import { View } from 'react-native';
import type { UnlockedHour } from '@/core/forecast/timeline';
import type { Stand } from '@/core/library/records';
import { a11yLabel } from '@/core/text/a11yLabel';
import { dayText, hourText, type SpotFormat } from '@/core/time/words';
import { HOUR, addDays, dateAt, daySpan, instantAt, iso } from '@/core/time/zone';
import { ENTERED_LABEL } from '@/core/wind/entered';
import { LEVEL_WORDS, reasonText } from '@/core/wind/reason';
import { judge } from '@/core/wind/verdict';
import { fullWindText, windText } from '@/core/wind/words';
import { goesWith } from '@/state/hourSelection';
import { RADIUS } from '@/theme';
import { Button } from '../components/Button';
import { Card, Heading } from '../components/Card';
import { makeStyles } from '../components/makeStyles';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import type { StandHourProps } from '../forecast/hourProps';
import { withOrigin } from '../forecast/SourceNote';
import { VerdictMark, verdictColor } from '../wind/VerdictMark';
import { ShiftLine } from '../wind/WindFigures';

/** Enough of today's past to see a shift against. */
const PAST_SHOWN = 3 * HOUR;
/** The list runs on into the next day until this hour, so that a night sit is in one piece. */
const RUNS_ON_TO = 9;

const useStyles = makeStyles(({ colors }) => ({
  rows: { marginHorizontal: -8 },
  row: {
    flexDirection: 'row',
    justifyContent: 'flex-start',
    gap: 10,
    padding: 6,
    borderRadius: RADIUS.field,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  chosen: { backgroundColor: colors.accentTint, borderColor: colors.accent },
  day: { margin: 8, paddingTop: 8, borderTopWidth: 1, borderColor: colors.line },
}));

interface RowProps {
  hour: UnlockedHour;
  stand: Stand;
  format: SpotFormat;
  /** Names the day that this hour opens. */
  day: string | null;
  chosen: boolean;
  onPick: (at: number) => void;
}

function HourVerdict({ hour, stand, format, day, chosen, onPick }: RowProps) {
  const styles = useStyles();
  const { start, wind, entry } = hour;
  const verdict = judge(wind, stand.goodSectors);
  const [time, word] = [hourText(start, format), LEVEL_WORDS[verdict.level]];
  const reason = reasonText(verdict, format) + (entry ? ` · ${ENTERED_LABEL}` : '');
  return (
    <>
      {!!day && (
        <Text kind="section" style={styles.day}>
          {day}
        </Text>
      )}
      <Touchable
        testID={`timeline-${iso(start).slice(0, 13)}`}
        label={a11yLabel(day, time, word, fullWindText(wind, format), reason)}
        style={[styles.row, chosen && styles.chosen]}
        onPress={() => onPick(start)}
      >
        <VerdictMark grade={verdict.grade} />
        <Text kind="note">
          <Text kind="figure">{`${time}  `}</Text>
          <Text kind="figure" color={verdictColor(verdict.grade)}>{`${word}\n`}</Text>
          <Text kind="label">{windText(wind, format, null)}</Text>
          <ShiftLine wind={wind} />
          {`\n${reason}`}
        </Text>
      </Touchable>
    </>
  );
}

export function VerdictTimeline({ stand, selection: { view, selected, pick } }: StandHourProps) {
  const styles = useStyles();
  const [whole, setWhole] = useState(false);
  const { unlocked, format, today, asOf } = view;
  const { date, at } = selected;
  const day = daySpan(date, format.zone);
  const all = unlocked
    .during({ start: day.start, end: instantAt(addDays(date, 1), RUNS_ON_TO, format.zone) })
    .filter((hour) => goesWith(selected, hour));
  const hours =
    whole || date !== today ? all : all.filter(({ end }) => end > Math.min(asOf - PAST_SHOWN, at));
  const opensNextDay = hours.find(({ start }) => start >= day.end);
  if (!hours.length) return null;

  return (
    <Card>
      <Heading
        icon="wind"
        title={withOrigin(`${dayText(date, today)} by hour`, selected.isSample ? hours : [])}
      />
      {hours.length < all.length && (
        <Button onPress={() => setWhole(true)}>Show earlier hours</Button>
      )}
      <View style={styles.rows}>
        {hours.map((hour, index) => (
          <HourVerdict
            key={index}
            hour={hour}
            stand={stand}
            format={format}
            day={hour === opensNextDay ? dayText(dateAt(hour.start, format.zone), today) : null}
            chosen={hour.start === at}
            onPick={pick}
          />
        ))}
      </View>
    </Card>
  );
}
