/** The two answers of Which Stand: the best stand for the next sit, and the best windows ahead. */
import { useIsFocused } from 'expo-router';
import { links } from '@/core/navigation/links';
import { suggestion, type SpotData, type Ranked } from '@/core/sits/ranking';
import { runText } from '@/core/sits/words';
import { OUTSIDE_HOURS } from '@/core/sky/huntingHours';
import { a11yLabel } from '@/core/text/a11yLabel';
import { dateAt } from '@/core/time/zone';
import type { Display } from '@/core/text/units';
import { LEVEL_WORDS, reasonText } from '@/core/wind/reason';
import { windText } from '@/core/wind/words';
import { useBestWindows } from '@/state/ranking';
import { Row } from '../components/Box';
import { Card, Heading, LinkRow } from '../components/Card';
import { Age, withSampleLabel, spotZoneNote } from '../forecast/SourceNote';
import { goTo } from '../page/navigation';
import { NextSit } from '../sits/NextSit';
import { Touchable } from '../components/Touchable';
import { Text } from '../components/Text';
import { VerdictMark } from '../wind/VerdictMark';

interface Props {
  now: number;
  display: Display;
}

export function BestStand({ ranking, now, display }: Props & { ranking: readonly Ranked[] }) {
  const best = suggestion(ranking);
  const ground = (best ?? ranking[0])?.ground;
  const [hour, verdict] = [best?.outlook.hours[0], best?.outlook.verdicts[0]];
  const zone = ground && spotZoneNote(ground.spot, now);
  return (
    <Card testID="ranking">
      <Heading icon="wind" title="Best for the next sit" />
      <NextSit
        ranking={ranking}
        today={dateAt(now, ground?.spot.timeZone ?? 'UTC')}
        display={display}
      />
      {best && hour && verdict && (
        <LinkRow
          title={`${best.outlook.stand.name} at ${best.ground.spot.name}${best.score === null ? '' : ` · score ${best.score}`}`}
          detail={`Starts ${LEVEL_WORDS[verdict.level]}: ${reasonText(verdict, display)}`}
          onPress={() => goTo(links.stand(best.outlook.stand.id, hour.start))}
        />
      )}
      {!!zone && <Text kind="note">{zone}</Text>}
      {ground && <Age cache={ground.timeline.cache} />}
    </Card>
  );
}

export function BestWindows({ grounds, now, display }: Props & { grounds: readonly SpotData[] }) {
  const windows = useBestWindows(grounds, now, useIsFocused());
  return (
    <Card testID="best-windows">
      <Heading icon="clock" title={withSampleLabel('Best windows')} />
      <Text kind="note">
        {!windows
          ? 'Scoring every hour…'
          : windows.length
            ? 'Two hours or more that score at least 70 on a usable wind.'
            : 'None: no two hours in a row score 70 on a usable wind.'}
      </Text>
      {windows?.map((window) => {
        const {
          ground: { spot },
          stand,
          start,
          score,
          verdict,
          outsideHours,
        } = window;
        const format = { ...display, zone: spot.timeZone };
        const title = `${stand.name} · ${LEVEL_WORDS[verdict.level]} · score ${score}`;
        const when = runText(window, dateAt(now, format.zone), format);
        const notes = [windText(verdict.wind, format), spot.name, spotZoneNote(spot, start)]
          .filter(Boolean)
          .join(' · ');
        const outside = outsideHours && OUTSIDE_HOURS;
        return (
          <Touchable
            key={`${stand.id} ${start}`}
            label={a11yLabel(title, when, outside, notes)}
            onPress={() => goTo(links.stand(stand.id, start))}
          >
            <Row gap={12}>
              <VerdictMark level={verdict.level} />
              <Text kind="note">
                <Text kind="strong">{`${title}\n`}</Text>
                <Text kind="label">{`${when}\n`}</Text>
                {outside && <Text kind="label" color="warning">{`${outside}\n`}</Text>}
                {notes}
              </Text>
            </Row>
          </Touchable>
        );
      })}
    </Card>
  );
}
