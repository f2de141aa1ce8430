/** Add and Edit Stand. The good winds come first: with a name they are all that a verdict needs. */
import { router } from 'expo-router';
import { useMemo } from 'react';
import { STAND_LABELS, readStandDraft, standDraft } from '@/core/forms/standForm';
import { links } from '@/core/navigation/links';
import { outerRing, standOverlay } from '@/core/map/overlay';
import { LIMITS, type Spot, type Stand } from '@/core/library/records';
import { lengthUnit } from '@/core/text/units';
import { accessToStand, saveStand, useStands } from '@/state/library';
import { useDisplay } from '@/state/settings';
import { Card, Heading } from '../components/Card';
import { Field } from '../components/Field';
import { ListEditor } from '../forms/ListEditor';
import { PlaceField } from '../forms/PlaceField';
import { RecordActions } from '../forms/RecordActions';
import { useForm } from '../forms/useForm';
import { FittedMap } from '../map/FittedMap';
import { goBack } from '../page/navigation';
import { Screen } from '../page/Screen';
import { RequireAccess } from '../premium/Locks';
import { Text } from '../components/Text';
import { SectorPicker } from '../wind/SectorPicker';

interface Props {
  spot: Spot;
  stand?: Stand;
}

function Form({ spot, stand }: Props) {
  const display = useDisplay();
  const { id, draft, change, leave, errorsOf, saveBar } = useForm(stand?.id, () =>
    standDraft(spot, stand, display),
  );
  const { layout, result } = useMemo(
    () => readStandDraft(draft, spot, display, stand),
    [draft, spot, display, stand],
  );
  const overlay = useMemo(() => standOverlay(layout, null, display), [layout, display]);
  const errors = errorsOf(result);
  const stands = useStands(spot.id);
  const known = useMemo(
    () => [spot, ...stands.filter((other) => other.id !== id)],
    [spot, stands, id],
  );
  const { lat, lon } = layout;
  const here = useMemo(() => ({ lat, lon, name: 'this stand' }), [lat, lon]);
  const parent = stand ? links.stand(id) : links.spot(spot.id);
  const unit = lengthUnit(display).label;
  const named = (label: string) => ({ label, error: errors[label] });

  return (
    <Screen
      form
      title={stand ? 'Edit Stand' : 'Add Stand'}
      parent={parent}
      footer={saveBar(
        result,
        (fields) => saveStand(id, spot.id, fields),
        () => (stand ? goBack(parent) : router.replace(links.stand(id))),
      )}
      aside={
        <>
          <Card>
            <PlaceField
              {...named(STAND_LABELS.coordinates)}
              testID="coordinates"
              value={draft.coordinates}
              anchor={spot}
              landmarks={known}
              onChange={(coordinates) => change({ coordinates })}
            />
          </Card>
          <Card>
            <PlaceField
              {...named(STAND_LABELS.approach)}
              testID="approach"
              value={draft.approach}
              anchor={here}
              landmarks={[here, ...known]}
              onChange={(approach) => change({ approach })}
            />
            <Text kind="note">
              Optional. Where your walk in begins, for its bearing and its scent warning.
            </Text>
          </Card>
          <Card>
            <Heading title="Lanes and rings" />
            <FittedMap
              centre={layout}
              radiusM={outerRing(layout)}
              overlay={overlay}
              description="Preview of the lanes, rings and good sectors"
            />
            <ListEditor
              noun="lane"
              items={draft.lanes}
              most={LIMITS.lanes}
              blank={{ bearing: '', length: '' }}
              onChange={(lanes) => change({ lanes })}
            >
              {(lane, index, set) => (
                <>
                  <Field
                    inRow
                    keypad="number"
                    {...named(STAND_LABELS.laneBearing(index))}
                    placeholder="0–360°"
                    value={lane.bearing}
                    onChangeText={(bearing) => set({ ...lane, bearing })}
                  />
                  <Field
                    inRow
                    keypad="number"
                    {...named(STAND_LABELS.laneLength(index))}
                    unit={unit}
                    value={lane.length}
                    onChangeText={(length) => set({ ...lane, length })}
                  />
                </>
              )}
            </ListEditor>
            <ListEditor
              noun="ring"
              items={draft.rings}
              fewest={1}
              most={LIMITS.rings}
              blank=""
              onChange={(rings) => change({ rings })}
            >
              {(ring, index, set) => (
                <Field
                  inRow
                  keypad="number"
                  {...named(STAND_LABELS.ring(index))}
                  unit={unit}
                  value={ring}
                  onChangeText={set}
                />
              )}
            </ListEditor>
          </Card>
          {stand && <RecordActions record={stand} leave={leave} />}
        </>
      }
    >
      <Card>
        <Field
          {...named(STAND_LABELS.name)}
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
    </Screen>
  );
}

export const StandForm = ({ spot, stand }: Props) => (
  <RequireAccess access={() => accessToStand(spot.id, stand)}>
    <Form spot={spot} stand={stand} />
  </RequireAccess>
);
