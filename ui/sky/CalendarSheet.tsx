/** A month to pick a date from. The system's pickers cannot be drawn in red. */
import { useState } from 'react';
import { View } from 'react-native';
import { range } from '@/core/util/numbers';
import { WEEKDAYS, fullDateText, monthText } from '@/core/time/words';
import { addDays, isDate, monthStart, utcMidnight } from '@/core/time/zone';
import { RADIUS } from '@/theme';
import { Row } from '../components/Box';
import { IconButton } from '../components/Button';
import { Sheet } from '../components/Sheet';
import { Touchable } from '../components/Touchable';
import { Text } from '../components/Text';
import { makeStyles } from '../components/makeStyles';

interface Props {
  date: string;
  onPick: (date: string) => void;
  onClose: () => void;
}

const useStyles = makeStyles(({ colors }) => ({
  period: { flex: 1 },
  week: { minHeight: 48 },
  cell: { flex: 1, minWidth: 0, borderRadius: RADIUS.pill },
  chosen: { backgroundColor: colors.accent },
}));

export function CalendarSheet({ date, onPick, onClose }: Props) {
  const styles = useStyles();
  const [month, setMonth] = useState(monthStart(date, 0));
  const firstCell = addDays(month, -new Date(utcMidnight(month)).getUTCDay());
  const turn = (months: number) =>
    isDate(monthStart(month, months)) ? () => setMonth(monthStart(month, months)) : null;

  const stepper = (unit: string, months: number, text: string) => (
    <Row>
      <IconButton icon="previous" label={`Previous ${unit}`} onPress={turn(-months)} />
      <Text kind="figure" center aria-live="polite" style={styles.period}>
        {text}
      </Text>
      <IconButton icon="next" label={`Next ${unit}`} onPress={turn(months)} />
    </Row>
  );
  const cell = (day: string) =>
    day.slice(0, 7) === month.slice(0, 7) ? (
      <Touchable
        key={day}
        label={fullDateText(day)}
        style={[styles.cell, day === date && styles.chosen]}
        onPress={() => onPick(day)}
      >
        <Text
          kind="label"
          center
          color={day === date ? 'onAccent' : 'heading'}
          maxFontSizeMultiplier={2}
        >
          {Number(day.slice(8))}
        </Text>
      </Touchable>
    ) : (
      <View key={day} style={styles.cell} />
    );

  return (
    <Sheet title="Pick a date" onClose={onClose}>
      {stepper('year', 12, month.slice(0, 4))}
      {stepper('month', 1, monthText(month))}
      <View>
        <Row gap={0} aria-hidden>
          {WEEKDAYS.map((name) => (
            <Text key={name} kind="small" center style={styles.cell}>
              {name.slice(0, 2)}
            </Text>
          ))}
        </Row>
        {range(6).map((week) => (
          <Row key={week} gap={0} style={styles.week}>
            {range(7).map((day) => cell(addDays(firstCell, week * 7 + day)))}
          </Row>
        ))}
      </View>
    </Sheet>
  );
}
