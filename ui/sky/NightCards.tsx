/** Moonlight night by night, and the solunar periods. */
import { range } from '@/core/util/numbers';
import { isNightOf, moonlight, moonlightText } from '@/core/sky/moonlight';
import { solunarPeriods } from '@/core/sky/solunar';
import { dateText, spanText, type SpotFormat } from '@/core/time/words';
import { addDays, type Span } from '@/core/time/zone';
import type { SpotView } from '@/state/spotView';
import { useFeature } from '@/state/tier';
import { Column } from '../components/Box';
import { Card, LabeledValue, Heading } from '../components/Card';
import { CacheAge, LoadFailure, SampleNote } from '../forecast/SourceNote';
import { Locked } from '../premium/Locks';
import { Text } from '../components/Text';

const NIGHTS = 7;

interface Props {
  view: SpotView;
  date: string;
}

const spansText = (spans: Span[], date: string, format: SpotFormat) =>
  spans.map((span) => spanText(span, format, date)).join('\n') || 'none';

function Night({ view: { spot, timeline, format }, date, testID }: Props & { testID?: string }) {
  const night = moonlight(spot, date, timeline);
  return (
    <Column gap={0}>
      <LabeledValue
        name={`Night of ${dateText(date)}`}
        value={moonlightText(night)}
        testID={testID}
      />
      <Text kind="note">{`Moon up in the dark: ${spansText(night.spans, date, format)}`}</Text>
    </Column>
  );
}

export function MoonlightCard({ view, date }: Props) {
  const allowed = useFeature('moonlight');
  const eve = addDays(date, -1);
  return (
    <Card testID="moonlight-card">
      <Heading icon="moon" title="Moonlight" />
      {allowed ? (
        <>
          <SampleNote />
          <Column gap={0}>
            <CacheAge cache={view.timeline.cache} />
            <LoadFailure spot={view.spot} />
          </Column>
          {date === view.today && isNightOf(view.spot, eve, view.asOf) && (
            <Night view={view} date={eve} />
          )}
          {range(NIGHTS).map((n) => (
            <Night
              key={n}
              view={view}
              date={addDays(date, n)}
              testID={n ? undefined : 'moonlight'}
            />
          ))}
          <Text kind="note">
            Hours of moon in the dark, weighted by how much of it is lit and by the cloud.
          </Text>
        </>
      ) : (
        <Locked text="Moonlight hours are premium." />
      )}
    </Card>
  );
}

export function SolunarCard({ view: { spot, format }, date }: Props) {
  const allowed = useFeature('solunar');
  const periods = allowed && solunarPeriods(spot, date);
  return (
    <Card>
      <Heading title="Solunar · Tradition" />
      {periods ? (
        <>
          <LabeledValue name="Major" value={spansText(periods.major, date, format)} />
          <LabeledValue name="Minor" value={spansText(periods.minor, date, format)} />
          <Text kind="note">
            Tradition, not a finding. Studies show little or no effect on game.
          </Text>
        </>
      ) : (
        <Locked text="Solunar periods are premium." />
      )}
    </Card>
  );
}
