/** Score Detail: the total, and every factor with its value, its weight and its evidence. */
import { useState } from 'react';
import type { Factor, ScoreProfile, Spot } from '@/core/library/records';
import { links } from '@/core/navigation/links';
import { SCORE_SCOPE, evidenceFor, type FactorEvidence } from '@/core/score/evidence';
import { withWeight } from '@/core/score/presets';
import { NO_WEIGHTS, scorerFor } from '@/core/score/score';
import { judge } from '@/core/wind/verdict';
import { useHourSelection } from '@/state/hourSelection';
import { useSpots } from '@/state/library';
import { saveWeight } from '@/state/profiles';
import { useSpotData } from '@/state/ranking';
import { useFeature } from '@/state/tier';
import { Column } from '../components/Box';
import { Card, LabeledValue } from '../components/Card';
import { Slider } from '../components/Slider';
import { Text } from '../components/Text';
import { HourScreen } from '../forecast/HourScreen';
import { usePanes } from '../page/panes';
import type { StandProps } from '../page/routeParams';
import { Screen } from '../page/Screen';
import { Locked } from '../premium/Locks';
import { VerdictBadge } from '../wind/VerdictMark';
import { Disagreement } from '../wind/WindFigures';
import { PresetCard } from './PresetCard';

interface FactorProps extends FactorEvidence {
  spotId: string;
  /** `weight` follows the finger during a drag, and this does not. */
  savedWeight: number;
  onPreview: (factor: Factor, weight: number | null) => void;
}

function FactorCard(props: FactorProps) {
  const { spotId, factor, name, subscore, weight, savedWeight, reading, support } = props;
  return (
    <Card testID={`factor-${factor}`}>
      <Column gap={2}>
        <LabeledValue name={name} value={`${subscore.toFixed(2)} × weight ${weight}`} />
        <Text kind="label">{reading}</Text>
        <Text kind="note">{support}</Text>
      </Column>
      <Slider
        label={`${name} weight`}
        value={savedWeight}
        valueText={String(savedWeight)}
        most={100}
        step={5}
        onPreview={(to) => props.onPreview(factor, to)}
        onChange={(to) => saveWeight(spotId, factor, to)}
      />
    </Card>
  );
}

/** Says whose scores a slider will change. */
function WeightsNote({ spot, profile }: { spot: Spot; profile: ScoreProfile }) {
  const others = useSpots().filter(({ id, presetId }) => id !== spot.id && presetId === profile.id);
  const names = profile.builtIn ? '' : others.map(({ name }) => name).join(', ');
  return <Text kind="label">{`Weights: ${profile.name}${names && `, shared with ${names}`}`}</Text>;
}

function Score({ spot, stand, at }: StandProps) {
  const selection = useHourSelection(spot, at);
  const saved = useSpotData(selection.view);
  const { profile } = saved;
  const { wide } = usePanes();
  const [draggedFactor, setDraggedFactor] = useState<Factor>('wind');
  const [draggedWeight, setDraggedWeight] = useState<number | null>(null);
  const preview = (factor: Factor, weight: number | null) => {
    setDraggedFactor(factor);
    setDraggedWeight(weight);
  };
  const data =
    draggedWeight === null
      ? saved
      : { ...saved, profile: withWeight(profile, draggedFactor, draggedWeight) };

  const { format } = selection.view;
  const hour = selection.selected.unlocked;
  const verdict = hour && judge(hour.wind, stand.goodSectors);
  const rated = hour &&
    verdict && {
      total: scorerFor(data)(hour)?.[verdict.grade] ?? null,
      factors: evidenceFor(data, hour, verdict, format),
    };
  // It grows when a slider first saves a copy, so it is never above the sliders.
  const presets = <PresetCard spot={spot} profile={profile} />;

  return (
    <HourScreen
      form
      selection={selection}
      stand={stand}
      title={typeof rated?.total === 'number' ? `Score ${rated.total}` : 'Score'}
      caption={`${stand.name} · ${spot.name}`}
      parent={links.stand(stand.id)}
      aside={
        <>
          {rated?.factors.map((evidence) => (
            <FactorCard
              key={evidence.factor}
              {...evidence}
              spotId={spot.id}
              savedWeight={profile.weights[evidence.factor]}
              onPreview={preview}
            />
          ))}
          {!wide && presets}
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
        {hour && <Disagreement hours={[hour]} />}
        <Column gap={2}>
          <WeightsNote spot={spot} profile={profile} />
          <Text kind="note">{SCORE_SCOPE}</Text>
        </Column>
      </Card>
      {wide && presets}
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
