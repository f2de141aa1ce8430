/** The sections of Spot Detail below its stands: light, moon, score and weather. */
import { links } from '@/core/navigation/links';
import { NO_WEIGHTS, scorerFor } from '@/core/score/score';
import { dayText } from '@/core/time/words';
import { weatherFacts } from '@/core/weather/facts';
import { rankInWind } from '@/core/wind/verdict';
import { useSpotData } from '@/state/ranking';
import { useFeature } from '@/state/tier';
import { Card, Heading, LabeledValue, LinkRow } from '../components/Card';
import { Notice } from '../components/Notice';
import { Text } from '../components/Text';
import { dayAndHourText } from '../forecast/HourControls';
import type { HourProps } from '../forecast/hourProps';
import { withOrigin } from '../forecast/SourceNote';
import { goTo } from '../page/navigation';
import { Locked } from '../premium/Locks';
import { LightCard, MoonCard } from '../sky/SkyCards';

function ScoreSection({ selection: { view, selected } }: HourProps) {
  const data = useSpotData(view);
  const allowed = useFeature('score');
  const hour = allowed ? selected.unlocked : null;
  const [best] = hour ? rankInWind(hour.wind, data.stands) : [];
  const score = hour && best && scorerFor(data)(hour)?.[best.verdict.grade];
  return (
    <Card>
      <Heading title={withOrigin('Score', [hour])} />
      {!allowed && <Locked text="The conditions score is premium." />}
      {allowed && !best && <Text kind="note">A score needs a stand and a wind for this hour.</Text>}
      {best && (
        <LinkRow
          title={typeof score === 'number' ? `${score} of 100 at ${best.stand.name}` : NO_WEIGHTS}
          detail={`${dayAndHourText(view, selected.at)} · ${data.profile.name}`}
          onPress={() => goTo(links.score(best.stand.id, selected.linkAt))}
        />
      )}
    </Card>
  );
}

function WeatherSection({ selection: { view, selected } }: HourProps) {
  const { hour, at, isSample } = selected;
  const facts = hour && weatherFacts(hour, view.timeline.cache, view.format);
  return (
    <Card>
      <Heading icon="weather" title={withOrigin('Weather', isSample ? [hour] : [])} />
      <Text kind="note">{facts ? dayAndHourText(view, at) : 'No forecast for this hour.'}</Text>
      {hour?.pressure.likelyFront && <Notice text="Likely front" />}
      {facts && (
        <>
          <LabeledValue name="Pressure" value={`${facts.pressure}, ${facts.trend}`} />
          <LabeledValue
            name="Temperature"
            value={[facts.temperature, facts.againstNormal].filter(Boolean).join(', ')}
          />
          <LabeledValue name="Rain" value={facts.rain} />
          <LabeledValue name="Snow" value={facts.snow} />
          <LabeledValue name="Cloud" value={facts.cloud} />
          <LabeledValue name="Visibility" value={facts.visibility} />
        </>
      )}
    </Card>
  );
}

export function SpotSections({ selection }: HourProps) {
  const { spot, format, today } = selection.view;
  const { date } = selection.selected;
  const day = dayText(date, today);
  return (
    <>
      <LightCard spot={spot} date={date} format={format} day={day} />
      <MoonCard spot={spot} date={date} format={format} day={day} />
      <ScoreSection selection={selection} />
      <WeatherSection selection={selection} />
    </>
  );
}
