/** Add and Edit Stand. The good winds come first: with a name they are all that a verdict needs. */
import { router } from 'expo-router';
import {
  STAND_LABELS,
  isLeftOnSpot,
  lastApproach,
  readStandDraft,
  standDraft,
} from '@/core/forms/standForm';
import { sitKindsOf, type Spot, type Stand } from '@/core/library/records';
import { links } from '@/core/navigation/links';
import { useStandAccess, saveStand, useAllStands } from '@/state/library';
import { useInputLocale } from '@/state/settings';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Field } from '../components/Field';
import { Text } from '../components/Text';
import { DownhillField } from '../forms/DownhillField';
import { LanesAndRings } from '../forms/LanesAndRings';
import { PlaceField } from '../forms/PlaceField';
import { RecordActions } from '../forms/RecordActions';
import { SaveBar } from '../forms/SaveBar';
import { SitPicker, toggled } from '../forms/SitPicker';
import { useForm } from '../forms/useForm';
import { usePlaceInput } from '../forms/usePlaceInput';
import { goBack } from '../page/navigation';
import { Screen } from '../page/Screen';
import { RequireAccess } from '../premium/Locks';
import { SectorPicker } from '../wind/SectorPicker';

interface Props {
  spot: Spot;
  stand?: Stand;
}

const ON_SPOT_QUESTION = {
  title: "Save it on the spot's pin?",
  text: 'The stand has no position of its own. Verdicts work, but its map and approach will be centred on the spot.',
  confirm: 'Save here',
};

function Form({ spot, stand }: Props) {
  const locale = useInputLocale();
  const listed = useAllStands();
  const stands = listed.map((each) => each.stand);
  const form = useForm(stand?.id, () => standDraft(spot, stand, locale, stands));
  const { draft, change } = form;
  const parent = stand ? links.stand(stand.id) : links.spot(spot.id);

  const neighbours = stands.filter(({ id, spotId }) => spotId === spot.id && id !== form.id);
  const lastUsed = lastApproach(spot, neighbours);
  const landmarks = [spot, ...neighbours];
  const position = usePlaceInput({
    label: STAND_LABELS.coordinates,
    value: draft.coordinates,
    anchor: spot,
    landmarks,
    onChange: (coordinates) => change({ coordinates }),
  });
  const { layout, result } = readStandDraft(draft, spot, locale, stand);
  const errors = form.errorsOf(result);
  const question = isLeftOnSpot(layout, spot, stand) ? ON_SPOT_QUESTION : undefined;
  const here = { lat: layout.lat, lon: layout.lon, name: 'this stand' };
  const approach = usePlaceInput({
    label: STAND_LABELS.approach,
    value: draft.approach,
    anchor: here,
    landmarks: [here, ...landmarks],
    onChange: (text) => change({ approach: text }),
  });
  const offered = !draft.approach.trim() && !approach.locating && lastUsed;
  const sits = sitKindsOf(spot);

  return (
    <Screen
      form
      title={stand ? 'Edit Stand' : 'Add Stand'}
      parent={parent}
      footer={
        <SaveBar
          {...{ form, result, question }}
          places={[position, approach]}
          onSave={(fields) => saveStand(form.id, spot.id, fields)}
          onSaved={() => (stand ? goBack(parent) : router.replace(links.stand(form.id)))}
        />
      }
      aside={
        <>
          <Card>
            <PlaceField input={position} testID="coordinates" error={errors[position.label]} />
          </Card>
          <Card>
            <PlaceField input={approach} testID="approach" error={errors[approach.label]} />
            {offered && (
              <Button icon="copy" onPress={() => approach.change(offered.text)}>
                {`Same as ${offered.standName}`}
              </Button>
            )}
            <Text kind="note">
              Optional. Where your approach begins, for its bearing and its scent warning.
            </Text>
          </Card>
          <Card>
            <SitPicker
              label="Suggest it for"
              kinds={sits}
              isOn={(kind) => !draft.skips.includes(kind)}
              onToggle={(kind) => change({ skips: toggled(draft.skips, kind) })}
            />
            {sits.every((kind) => draft.skips.includes(kind)) && (
              <Text kind="note">Resting. It keeps its verdicts, but is never suggested.</Text>
            )}
            <DownhillField
              value={draft.downhill}
              error={errors[STAND_LABELS.downhill]}
              onChange={(downhill) => change({ downhill })}
            />
          </Card>
          <LanesAndRings {...{ draft, layout, errors }} onChange={change} />
          {stand && <RecordActions record={stand} leave={form.leave} />}
        </>
      }
    >
      <Card>
        <Field
          label={STAND_LABELS.name}
          error={errors[STAND_LABELS.name]}
          testID="name"
          value={draft.name}
          onChangeText={(name) => change({ name })}
        />
      </Card>
      <SectorPicker
        drafts={draft.sectors}
        errors={errors}
        onChange={(sectors) => change({ sectors })}
      />
      {position.mapSheet}
      {approach.mapSheet}
    </Screen>
  );
}

export const StandForm = ({ spot, stand }: Props) => (
  <RequireAccess access={useStandAccess(spot.id, stand)}>
    <Form spot={spot} stand={stand} />
  </RequireAccess>
);
