/** Picks a spot's weights, and resets or deletes the user's own. */
import { useState } from 'react';
import type { ScoreProfile, Spot } from '@/core/library/records';
import { PRESETS, presetOf } from '@/core/score/presets';
import { chooseProfile, deleteWeights, resetWeights, useOwnProfiles } from '@/state/profiles';
import { Row } from '../components/Box';
import { Button } from '../components/Button';
import { Card, Divider, Heading } from '../components/Card';
import { Pills } from '../components/Pills';
import { Dialog } from '../components/Sheet';
import { Text } from '../components/Text';

function OwnWeights({ profile }: { profile: ScoreProfile }) {
  const [asking, setAsking] = useState<'Reset' | 'Delete' | null>(null);
  const preset = presetOf(profile.id).name;
  return (
    <>
      <Divider />
      <Text kind="strong">{profile.name}</Text>
      <Row wrap>
        <Button icon="refresh" onPress={() => setAsking('Reset')}>
          Reset weights
        </Button>
        <Button icon="trash" tone="danger" onPress={() => setAsking('Delete')}>
          Delete weights
        </Button>
      </Row>
      {asking && (
        <Dialog
          title={`${asking} "${profile.name}"?`}
          text={
            asking === 'Reset'
              ? `Its weights go back to those of ${preset}, at every spot that uses it.`
              : `Every spot that uses it goes back to ${preset}.`
          }
          confirm={asking}
          cancel="Keep my weights"
          onConfirm={() => (asking === 'Reset' ? resetWeights : deleteWeights)(profile)}
          onClose={() => setAsking(null)}
        />
      )}
    </>
  );
}

export function PresetCard({ spot, profile }: { spot: Spot; profile: ScoreProfile }) {
  const profiles = [...PRESETS, ...useOwnProfiles()];
  return (
    <Card>
      <Heading title="Preset" />
      <Pills
        label="Preset"
        options={profiles.map(({ id, name }) => ({ value: id, text: name }))}
        value={profile.id}
        onChange={(id) => chooseProfile(spot, id)}
      />
      <Text kind="note">
        Presets are starting values chosen by the app. Moving a slider on one saves a copy of your
        own.
      </Text>
      {!profile.builtIn && <OwnWeights profile={profile} />}
    </Card>
  );
}
