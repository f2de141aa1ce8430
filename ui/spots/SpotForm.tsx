/** Add and Edit Spot. */
import { router } from 'expo-router';
import { useState } from 'react';
import {
  SPOT_LABELS,
  chooseSpecies,
  draftZone,
  moveStands,
  readSpotDraft,
  spotDraft,
  standLeftBehind,
} from '@/core/forms/spotForm';
import { distanceM } from '@/core/geo/sphere';
import { SIT_KINDS, type Spot } from '@/core/library/records';
import { links } from '@/core/navigation/links';
import { PRESETS } from '@/core/score/presets';
import { HOURS_DISCLAIMER } from '@/core/sky/huntingHours';
import { distanceText } from '@/core/text/units';
import { zoneText } from '@/core/time/words';
import { zoneNames } from '@/core/time/zone';
import { useClock } from '@/state/clock';
import { useSpotAccess, saveSpot, useSpots, useStands } from '@/state/library';
import { useInputLocale } from '@/state/settings';
import { Card, Heading, LinkRow } from '../components/Card';
import { ChoiceSheet } from '../components/ChoiceSheet';
import { Field, FieldError } from '../components/Field';
import { Pills } from '../components/Pills';
import { Text } from '../components/Text';
import { ImportRow } from '../files/FileRows';
import { OffsetField } from '../forms/OffsetField';
import { PlaceField } from '../forms/PlaceField';
import { SaveBar } from '../forms/SaveBar';
import { SitPicker, toggled } from '../forms/SitPicker';
import { useForm } from '../forms/useForm';
import { usePlaceInput } from '../forms/usePlaceInput';
import { goBack, returnTo } from '../page/navigation';
import { Screen } from '../page/Screen';
import { RequireAccess } from '../premium/Locks';

function Form({ spot }: { spot?: Spot }) {
  const locale = useInputLocale();
  const spots = useSpots();
  const form = useForm(spot?.id, () => spotDraft(spot, spots));
  const { draft, change } = form;
  const stands = useStands(form.id);
  const position = usePlaceInput({
    label: SPOT_LABELS.coordinates,
    value: draft.coordinates,
    landmarks: spots,
    onChange: (coordinates) => change({ coordinates }),
  });
  const zone = draftZone(draft, locale.language);
  const zoneName = useClock((now) => zone && zoneText(zone.zone, now));
  const [pickingZone, setPickingZone] = useState(false);
  const result = readSpotDraft(draft, locale, spot);
  const errors = form.errorsOf(result);
  const sitsError = errors[SPOT_LABELS.sits];
  const parent = spot ? links.spot(spot.id) : links.home;
  const field = (name: 'name' | 'startOffset' | 'endOffset') => ({
    label: SPOT_LABELS[name],
    value: draft[name],
    error: errors[SPOT_LABELS[name]],
  });

  const leftBehind = spot && result.ok ? standLeftBehind(spot, result.value, stands) : undefined;
  const question =
    leftBehind && result.ok
      ? {
          title: 'Move its stands too?',
          text: `${leftBehind.name} would be ${distanceText(distanceM(leftBehind, result.value), locale)} from the spot. Moved, each stand keeps its distance and bearing from it.`,
          confirm: 'Move stands',
        }
      : undefined;

  return (
    <Screen
      form
      title={spot ? 'Edit Spot' : 'Add Spot'}
      parent={parent}
      footer={
        <SaveBar
          {...{ form, result, question }}
          places={[position]}
          onSave={(fields) =>
            saveSpot(form.id, fields, spot && leftBehind && moveStands(spot, fields, stands))
          }
          onSaved={() => (spot ? goBack(parent) : router.replace(links.spot(form.id)))}
        />
      }
      aside={
        <>
          <Card>
            <Heading title="What you hunt" />
            <Pills
              label="Species"
              options={PRESETS.map(({ id, name }) => ({ value: id, text: name }))}
              value={draft.species}
              onChange={(species) => change(chooseSpecies(draft, species))}
            />
            <SitPicker
              label={SPOT_LABELS.sits}
              kinds={SIT_KINDS}
              isOn={(kind) => draft.sits.includes(kind)}
              onToggle={(kind) => change({ sits: toggled(draft.sits, kind), nightProposed: false })}
            />
            {!!sitsError && <FieldError>{sitsError}</FieldError>}
          </Card>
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
        </>
      }
    >
      <Card>
        <Field
          {...field('name')}
          testID="name"
          placeholder="A farm, lease or wood"
          onChangeText={(name) => change({ name })}
        />
        <PlaceField input={position} testID="coordinates" error={errors[position.label]} />
        {!!zoneName && (
          <LinkRow
            icon="clock"
            title={`Time zone: ${zoneName}`}
            detail="Check it if the spot lies near a zone's border."
            onPress={() => setPickingZone(true)}
          />
        )}
      </Card>
      {!spot && (
        <Card>
          {/* In place of this form, so that its question about typed text comes now. */}
          <ImportRow onPress={() => returnTo(links.import)} />
        </Card>
      )}
      {position.mapSheet}
      {pickingZone && zone && (
        <ChoiceSheet
          title="Time zone"
          options={zoneNames().map((value) => ({ value, text: value.replaceAll('_', ' ') }))}
          value={zone.zone}
          onChange={(picked) => change({ pickedZone: { ...zone, zone: picked } })}
          onClose={() => setPickingZone(false)}
        />
      )}
    </Screen>
  );
}

export const SpotForm = ({ spot }: { spot?: Spot }) => (
  <RequireAccess access={useSpotAccess(spot)}>
    <Form spot={spot} />
  </RequireAccess>
);
