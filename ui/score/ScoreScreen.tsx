/** Score Detail: the total, and every factor with its value, its weight and its evidence. */
import { links } from '@/core/navigation/links';
import type { Spot } from '@/core/library/records';
import { SCORE_SCOPE, evidenceFor, type FactorEvidence } from '@/core/score/evidence';
import { PRESETS, withWeights } from '@/core/score/presets';
import { NO_WEIGHTS, scorerFor } from '@/core/score/score';
import { judge } from '@/core/wind/verdict';
import { useHourSelection } from '@/state/hourSelection';
import { chooseProfile, saveWeight, useOwnProfiles } from '@/state/profiles';
import { useSpotData } from '@/state/ranking';
import { useSpotView } from '@/state/spotView';
import { useFeature } from '@/state/tier';
import { Column } from '../components/Box';
import { Card, LabeledValue, Heading } from '../components/Card';
import { HourScreen } from '../forecast/HourScreen';
import type { StandProps } from '../page/routeParams';
import { Screen } from '../page/Screen';
import { Pills } from '../components/Pills';
import { Locked } from '../premium/Locks';
import { Slider } from '../components/Slider';
import { Text } from '../components/Text';
import { VerdictBadge } from '../wind/VerdictMark';

function FactorCard(props: FactorEvidence & { spot: Spot }) {
  const { spot, factor, name, subscore, weight, reading, support } = props;
  return (
    <Card testID={`factor-${factor}`}>
      <Column gap={2}>
        <LabeledValue name={name} value={`${subscore.toFixed(2)} × weight ${weight}`} />
        <Text kind="label">{reading}</Text>
        <Text kind="note">{support}</Text>
      </Column>
      <Slider
        label={`${name} weight`}
        value={weight}
        valueText={String(weight)}
        most={100}
        step={5}
        onChange={(to) => saveWeight(spot, factor, to)}
      />
    </Card>
  );
}

function Score({ spot, stand, at }: StandProps) {
  const view = useSpotView(spot);
  const selection = useHourSelection(view, at);
  const data = useSpotData(view);
  const { profile } = data;
  const profiles = [...PRESETS, ...useOwnProfiles()];
  const { format } = view;
  const hour = selection.selected.unlocked;
  const verdict = hour && judge(hour.wind, stand.goodSectors);
  const rated = hour &&
    verdict && {
      total: scorerFor(data)(hour)?.[verdict.grade] ?? null,
      factors: evidenceFor(data, hour, verdict, format),
    };

  return (
    <HourScreen
      view={view}
      selection={selection}
      stand={stand}
      title={typeof rated?.total === 'number' ? `Score ${rated.total}` : 'Score'}
      caption={`${stand.name} · ${spot.name}`}
      parent={links.stand(stand.id)}
      aside={
        <>
          {rated?.factors.map((evidence) => (
            <FactorCard key={evidence.factor} {...evidence} spot={spot} />
          ))}
        </>
      }
    >
      <Card>
        {rated ? (
          <Text kind="note">
            <Text kind={rated.total === null ? 'heading' : 'giant'} testID="score">
              {rated.total ?? NO_WEIGHTS}
            </Text>
            {rated.total !== null && ' of 100'}
          </Text>
        ) : (
          <Text kind="strong">No wind is known for this hour, so no score.</Text>
        )}
        {verdict && <VerdictBadge verdict={verdict} display={format} name={stand.name} />}
        <Text kind="note">{SCORE_SCOPE}</Text>
      </Card>
      <Card>
        <Heading title="Preset" />
        <Pills
          label="Preset"
          options={profiles.map(({ id, name }) => ({ value: id, text: name }))}
          value={profile.id}
          onChange={(id) => chooseProfile(spot, id)}
        />
        <Text kind="note">
          {`Presets are starting values chosen by the app. Moving a slider saves the weights as "${withWeights(profile, profile.weights).name}".`}
        </Text>
      </Card>
    </HourScreen>
  );
}

export function ScoreScreen(props: StandProps) {
  if (useFeature('score')) return <Score {...props} />;
  return (
    <Screen title="Score" parent={links.stand(props.stand.id)}>
      <Locked text="The conditions score is premium." testID="locked" />
      <Text kind="note">{SCORE_SCOPE}</Text>
    </Screen>
  );
}
