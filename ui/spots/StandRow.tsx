/** A stand in its spot's list: the verdict for the selected hour, and the day as a ribbon. */
import { memo } from 'react';
import { links } from '@/core/navigation/links';
import type { Stand } from '@/core/library/records';
import { a11yLabel } from '@/core/text/a11yLabel';
import { LEVEL_WORDS, reasonText } from '@/core/wind/reason';
import { judge } from '@/core/wind/verdict';
import type { SelectedHour } from '@/state/hourSelection';
import type { SpotView } from '@/state/spotView';
import { Row } from '../components/Box';
import { useTile } from '../components/Card';
import { goTo } from '../page/navigation';
import { Touchable } from '../components/Touchable';
import { Text } from '../components/Text';
import { Ribbon } from '../wind/Ribbon';
import { VerdictMark, verdictColor } from '../wind/VerdictMark';

interface Props {
  view: SpotView;
  stand: Stand;
  moment: SelectedHour;
}

const NAME = { flexGrow: 1 };

export const StandRow = memo(function StandRow({
  view: { spot, judged, format },
  stand,
  moment,
}: Props) {
  const { air, locked, entered, picked, date, at } = moment;
  const verdict = air && judge(air.wind, stand.goodSectors);
  const level = verdict?.level ?? null;
  const word = level ? LEVEL_WORDS[level] : locked ? 'Locked' : 'No forecast';
  const reason = verdict && reasonText(verdict, format);
  return (
    <Touchable
      testID={`stand-${stand.id}`}
      label={a11yLabel(stand.name, word, reason)}
      style={useTile().tile}
      onPress={() => goTo(links.stand(stand.id, picked))}
    >
      <Row wrap>
        <Text kind="figure" style={NAME}>{`${stand.name} `}</Text>
        <Row gap={6}>
          <Text kind="figure" color={verdictColor(level)}>{`${word} `}</Text>
          <VerdictMark level={level} />
        </Row>
      </Row>
      {!!reason && <Text kind="note">{reason}</Text>}
      {judged && !locked && !entered && (
        <Ribbon spot={spot} stand={stand} timeline={judged} date={date} at={at} />
      )}
    </Touchable>
  );
});
