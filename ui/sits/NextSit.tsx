/** The stand to take for the next sit and how long it holds, or that no stand is right. */
import { suggestion, type Ranked } from '@/core/sits/ranking';
import { NO_STAND_IS_RIGHT, outlookText, sitTitle } from '@/core/sits/words';
import type { Display } from '@/core/text/units';
import { windText } from '@/core/wind/words';
import { Column, a11yGroup } from '../components/Box';
import { Text } from '../components/Text';
import { VerdictPanel } from '../wind/VerdictMark';

interface Props {
  ranking: readonly Ranked[];
  today: string;
  display: Display;
}

function answer(ranking: readonly Ranked[], best: Ranked, display: Display): [string, string] {
  const { outlook, ground } = best;
  const course = outlookText(outlook, { ...display, zone: ground.spot.timeZone });
  const [first] = outlook.hours;
  if (!first) return ['', course];
  if (suggestion([best])) return [outlook.stand.name, ` · ${course}`];
  const cause =
    ranking.length === 1
      ? `${outlook.stand.name} is ${course}`
      : `Wind ${windText(first.wind, display)}`;
  return [NO_STAND_IS_RIGHT, `. ${cause}`];
}

export function NextSit({ ranking, today, display }: Props) {
  const best = suggestion(ranking) ?? ranking[0];
  if (!best)
    return (
      <Text testID="next-sit">No sit is coming: there are no hunting hours today or tomorrow.</Text>
    );

  const [lead, rest] = answer(ranking, best, display);
  const title = sitTitle(best.outlook.sit, today, { ...display, zone: best.ground.spot.timeZone });
  return (
    <Column gap={6} {...a11yGroup(title, lead + rest)}>
      <Text kind="label" color="muted">
        {title}
      </Text>
      <VerdictPanel level={best.outlook.level}>
        <Text testID="next-sit">
          <Text kind="figure">{lead}</Text>
          {rest}
        </Text>
      </VerdictPanel>
    </Column>
  );
}
