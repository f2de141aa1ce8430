/** The sections of Spot Detail below its stands: map, official alerts, light, moon, score, weather. */
import { useMemo } from 'react';
import styled from 'styled-components/native';
import { links } from '@/core/navigation/links';
import { enclosing } from '@/core/map/camera';
import { outerRing, spotOverlay } from '@/core/map/overlay';
import { NO_WEIGHTS, scorerFor } from '@/core/score/score';
import { runText } from '@/core/sits/words';
import { dayText } from '@/core/time/words';
import { alertTitle, alertsDuring, spanOfAlert, weatherFacts } from '@/core/weather/facts';
import { coneText } from '@/core/wind/cone';
import { bestInWind, judge } from '@/core/wind/verdict';
import type { SelectedHour } from '@/state/hourSelection';
import { useProfile } from '@/state/profiles';
import type { SpotView } from '@/state/spotView';
import { useFeature } from '@/state/tier';
import { Row } from '../components/Box';
import { Card, LabeledValue, Heading, LinkRow } from '../components/Card';
import { momentText } from '../forecast/HourControls';
import { withSampleLabel } from '../forecast/SourceNote';
import { Icon } from '../components/Icon';
import { FittedMap } from '../map/FittedMap';
import { Notice } from '../components/Notice';
import { goTo } from '../page/navigation';
import { Locked } from '../premium/Locks';
import { LightCard, MoonCard } from '../sky/SkyCards';
import { Text } from '../components/Text';

interface Props {
  view: SpotView;
  moment: SelectedHour;
}

function StandsMap({ view: { spot, stands }, moment: { air, entered } }: Props) {
  const circle = useMemo(
    () =>
      enclosing(
        spot,
        stands.map((stand) => ({ ...stand, reachM: outerRing(stand) })),
      ),
    [spot, stands],
  );
  const overlay = useMemo(
    () =>
      spotOverlay(
        spot,
        stands,
        (stand) => air && { cone: air.cone, level: judge(air.wind, stand.goodSectors).level },
      ),
    [spot, stands, air],
  );
  const scent = air ? coneText(air.cone) : 'No cones for this hour';
  return (
    <Card>
      <Heading icon="pin" title={entered ? 'Map · Entered wind' : withSampleLabel('Map')} />
      <FittedMap {...circle} overlay={overlay} description={`Map of the stands. ${scent}`} />
      <Text kind="strong">{scent}</Text>
    </Card>
  );
}

const Banner = styled(Card)(({ theme }) => ({ backgroundColor: theme.colors.banner }));

/** Those in force now, or in the selected hour. */
function OfficialAlerts({ view: { forecast, now, today, format }, moment: { at, hour } }: Props) {
  if (!forecast) return null;
  const spans = [{ start: now, end: now + 1 }, hour ?? { start: at, end: at + 1 }];
  return [...new Set(spans.flatMap((span) => alertsDuring(forecast.cache, span)))].map((alert) => (
    <Banner key={alert.id} testID="official-alert">
      <Row>
        <Icon name="marginal" color="onBanner" />
        <Text kind="section" color="onBanner">
          {withSampleLabel('Weather alert')}
        </Text>
      </Row>
      <Text kind="heading" color="onBanner">
        {alertTitle(alert)}
      </Text>
      <Text color="onBanner">{runText(spanOfAlert(alert), today, format)}</Text>
    </Banner>
  ));
}

function ScoreSection({ view, moment }: Props) {
  const { spot, stands, judged } = view;
  const profile = useProfile(spot);
  const unlocked = useFeature('score');
  const hour = unlocked ? judged?.at(moment.at) : null;
  const best = hour && bestInWind(hour.wind, stands);
  const score =
    judged && hour && best && scorerFor({ spot, timeline: judged, profile })(hour)(best.verdict);
  return (
    <Card>
      <Heading title={withSampleLabel('Score')} />
      {!unlocked && <Locked text="The conditions score is premium." />}
      {unlocked && !best && (
        <Text kind="note">A score needs a stand and a forecast for this hour.</Text>
      )}
      {best && (
        <LinkRow
          title={typeof score === 'number' ? `${score} of 100 at ${best.stand.name}` : NO_WEIGHTS}
          detail={`${momentText(view, moment)} · ${profile.name}`}
          onPress={() => goTo(links.score(best.stand.id, moment.picked))}
        />
      )}
    </Card>
  );
}

function WeatherSection({ view, moment }: Props) {
  const { forecast, format } = view;
  const { hour } = moment;
  const facts = forecast && hour && weatherFacts(hour, forecast.cache, format);
  return (
    <Card>
      <Heading icon="weather" title="Weather" />
      <Text kind="note">
        {facts ? withSampleLabel(momentText(view, moment)) : 'No forecast for this hour.'}
      </Text>
      {hour?.pressure.likelyFront && <Notice text="Likely front" />}
      {facts && (
        <>
          <LabeledValue name="Pressure" value={facts.pressure} />
          <LabeledValue name="Temperature" value={facts.temperature} />
          <LabeledValue name="Rain" value={facts.rain} />
          <LabeledValue name="Snow" value={facts.snow} />
          <LabeledValue name="Cloud" value={facts.cloud} />
          <LabeledValue name="Visibility" value={facts.visibility} />
        </>
      )}
    </Card>
  );
}

export function SpotSections(props: Props) {
  const { spot, stands, format, today } = props.view;
  const { date } = props.moment;
  const sky = { spot, date, format, day: dayText(date, today) };
  return (
    <>
      {stands.length > 0 && <StandsMap {...props} />}
      <OfficialAlerts {...props} />
      <LightCard {...sky} />
      <MoonCard {...sky} />
      <ScoreSection {...props} />
      <WeatherSection {...props} />
    </>
  );
}
