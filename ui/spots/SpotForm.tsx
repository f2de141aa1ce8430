/** Add and Edit Spot. */
import { router } from 'expo-router';
import { useState } from 'react';
import { SPOT_LABELS, draftZone, readSpotDraft, spotDraft } from '@/core/forms/spotForm';
import { links } from '@/core/navigation/links';
import { clamp } from '@/core/util/numbers';
import { LIMITS, type Spot } from '@/core/library/records';
import { HOURS_DISCLAIMER } from '@/core/sky/huntingHours';
import { zoneText } from '@/core/time/words';
import { zoneNames } from '@/core/time/zone';
import { readOffset } from '@/core/forms/fields';
import { useClock } from '@/state/clock';
import { accessToSpot, saveSpot, useSpots, useStands } from '@/state/library';
import { useDisplay } from '@/state/settings';
import { Column, Row } from '../components/Box';
import { IconButton } from '../components/Button';
import { Card, Heading, LinkRow } from '../components/Card';
import { ChoiceSheet } from '../components/ChoiceSheet';
import { Field, FieldError } from '../components/Field';
import { PlaceField } from '../forms/PlaceField';
import { useForm } from '../forms/useForm';
import { goBack } from '../page/navigation';
import { Screen } from '../page/Screen';
import { RequireAccess } from '../premium/Locks';
import { Text } from '../components/Text';

const STEP_MIN = 5;

interface OffsetProps {
  label: string;
  event: string;
  value: string;
  error?: string;
  onChange: (text: string) => void;
}

function OffsetField({ label, event, value, error, onChange }: OffsetProps) {
  const read = readOffset(value);
  const minutes = read.ok ? read.value : 0;
  const step = (by: number) => () =>
    onChange(String(clamp(minutes + by, -LIMITS.offsetMin, LIMITS.offsetMin)));
  const meaning = minutes
    ? `${Math.abs(minutes)} min ${minutes < 0 ? 'before' : 'after'} ${event}`
    : `At ${event}`;
  return (
    <Column>
      <Row wrap style={{ alignItems: 'flex-end' }}>
        <Field inRow keypad="number" label={label} value={value} onChangeText={onChange} />
        <IconButton
          icon="minus"
          label={`${STEP_MIN} minutes earlier at ${event}`}
          onPress={step(-STEP_MIN)}
        />
        <IconButton
          icon="plus"
          label={`${STEP_MIN} minutes later at ${event}`}
          onPress={step(STEP_MIN)}
        />
      </Row>
      {error ? <FieldError>{error}</FieldError> : read.ok && <Text kind="note">{meaning}</Text>}
    </Column>
  );
}

function Form({ spot }: { spot?: Spot }) {
  const { id, draft, change, errorsOf, saveBar } = useForm(spot?.id, () => spotDraft(spot));
  const result = readSpotDraft(draft, useDisplay(), spot, useStands(id));
  const errors = errorsOf(result);
  const spots = useSpots();
  const zone = draftZone(draft);
  const zoneName = useClock((now) => zone && zoneText(zone, now));
  const [pickingZone, setPickingZone] = useState(false);
  const parent = spot ? links.spot(id) : links.home;
  const field = (name: keyof typeof SPOT_LABELS) => ({
    label: SPOT_LABELS[name],
    value: draft[name],
    error: errors[SPOT_LABELS[name]],
  });

  return (
    <Screen
      form
      title={spot ? 'Edit Spot' : 'Add Spot'}
      parent={parent}
      footer={saveBar(
        result,
        (fields) => saveSpot(id, fields),
        () => (spot ? goBack(parent) : router.replace(links.spot(id))),
      )}
      aside={
        <Card>
          <Heading icon="clock" title="Your hunting hours" />
          <OffsetField
            {...field('startOffset')}
            event="sunrise"
            onChange={(startOffset) => change({ startOffset })}
          />
          <OffsetField
            {...field('endOffset')}
            event="sunset"
            onChange={(endOffset) => change({ endOffset })}
          />
          <Text kind="note">{HOURS_DISCLAIMER}</Text>
        </Card>
      }
    >
      <Card>
        <Field
          {...field('name')}
          testID="name"
          placeholder="A farm, lease or wood"
          onChangeText={(name) => change({ name })}
        />
        <PlaceField
          {...field('coordinates')}
          testID="coordinates"
          landmarks={spots}
          onChange={(coordinates) => change({ coordinates })}
        />
        {!!zoneName && (
          <LinkRow
            icon="clock"
            title={`Time zone: ${zoneName}`}
            detail="Check it if the spot lies near a zone's border."
            onPress={() => setPickingZone(true)}
          />
        )}
      </Card>
      {pickingZone && (
        <ChoiceSheet
          title="Time zone"
          options={zoneNames().map((value) => ({ value, text: value.replaceAll('_', ' ') }))}
          value={zone}
          onChange={(picked) =>
            change({ pickedZone: { zone: picked, coordinates: draft.coordinates } })
          }
          onClose={() => setPickingZone(false)}
        />
      )}
    </Screen>
  );
}

export const SpotForm = ({ spot }: { spot?: Spot }) => (
  <RequireAccess access={() => accessToSpot(spot)}>
    <Form spot={spot} />
  </RequireAccess>
);
