/** The best few windows of each day, soonest first. Those outside the hunting hours are folded away. */
import { useState } from 'react';
import { sitKindsOf } from '@/core/library/records';
import { links } from '@/core/navigation/links';
import { NO_WEIGHTS, hasWeights } from '@/core/score/score';
import { bestWindows, type BestWindow } from '@/core/score/windows';
import type { SpotData } from '@/core/sits/ranking';
import { firstWindText, runText } from '@/core/sits/words';
import { OUTSIDE_HOURS } from '@/core/sky/huntingHours';
import { a11yLabel } from '@/core/text/a11yLabel';
import { dayText, spanText } from '@/core/time/words';
import { daySpan } from '@/core/time/zone';
import { gradeText } from '@/core/wind/reason';
import { useSpotFormat } from '@/state/settings';
import { Column, Row } from '../components/Box';
import { Button } from '../components/Button';
import { Card, Heading } from '../components/Card';
import { Text } from '../components/Text';
import { Toggle } from '../components/Toggle';
import { Touchable } from '../components/Touchable';
import { StaleNote, spotZoneNote, withOrigin } from '../forecast/SourceNote';
import { goTo } from '../page/navigation';
import { StrongWindCaution, VerdictMark } from '../wind/VerdictMark';

const DAYS_AT_A_TIME = 4;

interface Scope {
  spots: readonly SpotData[];
  now: number;
  today: string;
}

type DayScope = Scope & { date: string };

function WindowRow({ window, spots, date, today }: DayScope & { window: BestWindow }) {
  const { spot, stand, start, end, score, grade, hours, outsideHours } = window;
  const format = useSpotFormat(spot);
  const title = `${stand.name} · ${gradeText(grade)} · score ${score}`;
  const sameDay = end <= daySpan(date, format.zone).end;
  const when = withOrigin(
    sameDay ? spanText(window, format) : runText(window, today, format),
    hours,
  );
  const notes = [
    firstWindText(hours, start, format),
    spots.length > 1 && spot.name,
    spotZoneNote(spot, start),
  ]
    .filter(Boolean)
    .join(' · ');
  const outside = outsideHours && OUTSIDE_HOURS;
  const cache = spots.find((data) => data.spot === spot)?.timeline.cache ?? null;
  return (
    <Touchable
      label={a11yLabel(title, when, outside, notes)}
      onPress={() => goTo(links.stand(stand.id, start))}
    >
      <Row gap={10}>
        <VerdictMark grade={grade} />
        <Column grow gap={0}>
          <Text kind="note">
            <Text kind="label">{`${when}\n`}</Text>
            <Text kind="strong">{`${title}\n`}</Text>
            {outside && <Text kind="small" color="warning">{`${outside}\n`}</Text>}
            {notes}
          </Text>
          <StrongWindCaution hours={hours} />
          <StaleNote spot={spot} cache={cache} hours={hours} />
        </Column>
      </Row>
    </Touchable>
  );
}

function Day({ withOutside, ...scope }: DayScope & { withOutside: boolean }) {
  const { spots, date, now, today } = scope;
  const atNight = spots.filter(({ spot }) => withOutside || sitKindsOf(spot).includes('night'));
  const windows = [
    ...bestWindows(spots, date, 'inside', now),
    ...bestWindows(atNight, date, 'outside', now),
  ].sort((a, b) => a.start - b.start);
  return (
    <Column gap={8}>
      <Text kind="figure" role="heading" aria-level={3}>
        {dayText(date, today)}
        {!windows.length && <Text kind="note">{'  none'}</Text>}
      </Text>
      {windows.map((window) => (
        <WindowRow key={`${window.stand.id} ${window.start}`} {...scope} window={window} />
      ))}
    </Column>
  );
}

export function BestWindows(props: Scope & { dates: readonly string[] }) {
  const { spots, dates } = props;
  const [days, setDays] = useState(DAYS_AT_A_TIME);
  const [withOutside, setWithOutside] = useState(false);
  const unweighted = spots.filter(({ profile }) => !hasWeights(profile));
  return (
    <Card testID="best-windows">
      <Heading icon="clock" title="Best windows" />
      {unweighted.length > 0 && (
        <Text kind="label" color="warning">
          {`No score at ${unweighted.map(({ spot }) => spot.name).join(', ')}: ${NO_WEIGHTS}.`}
        </Text>
      )}
      {unweighted.length < spots.length && (
        <>
          <Text kind="note">Two hours or more that score at least 70 on a usable wind.</Text>
          {dates.slice(0, days).map((date) => (
            <Day key={date} {...props} date={date} withOutside={withOutside} />
          ))}
          {days < dates.length && (
            <Button onPress={() => setDays(days + DAYS_AT_A_TIME)}>Later windows</Button>
          )}
          <Toggle title="Also outside your hours" on={withOutside} onChange={setWithOutside} />
        </>
      )}
    </Card>
  );
}
