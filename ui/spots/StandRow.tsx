/** A stand in its spot's list: the verdict for the selected hour, and the day as a ribbon. */
import { links } from '@/core/navigation/links';
import { a11yLabel } from '@/core/text/a11yLabel';
import { LEVEL_WORDS, briefReason, reasonText } from '@/core/wind/reason';
import { judge } from '@/core/wind/verdict';
import { Column, Row } from '../components/Box';
import { makeStyles } from '../components/makeStyles';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import type { StandHourProps } from '../forecast/hourProps';
import { goTo } from '../page/navigation';
import { Ribbon } from '../wind/Ribbon';
import { VerdictMark, verdictColor } from '../wind/VerdictMark';

const useStyles = makeStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 3 },
  words: { justifyContent: 'space-between', rowGap: 0 },
}));

export function StandRow({ stand, selection }: StandHourProps) {
  const styles = useStyles();
  const { unlocked, locked, linkAt } = selection.selected;
  const verdict = unlocked && judge(unlocked.wind, stand.goodSectors);
  const grade = verdict?.grade ?? null;
  const word = verdict ? LEVEL_WORDS[verdict.level] : locked ? 'Locked' : 'No wind known';
  const why = verdict && briefReason(verdict);
  return (
    <Touchable
      testID={`stand-${stand.id}`}
      label={a11yLabel(stand.name, word, verdict && reasonText(verdict, selection.view.format))}
      style={styles.row}
      onPress={() => goTo(links.stand(stand.id, linkAt))}
    >
      <VerdictMark grade={grade} />
      <Column grow gap={3}>
        <Row wrap style={styles.words}>
          <Text kind="strong">{`${stand.name} `}</Text>
          <Text kind="small">
            <Text kind="label" color={verdictColor(grade)}>
              {word}
            </Text>
            {!!why && ` · ${why}`}
          </Text>
        </Row>
        {!locked && <Ribbon stand={stand} selection={selection} />}
      </Column>
    </Touchable>
  );
}
