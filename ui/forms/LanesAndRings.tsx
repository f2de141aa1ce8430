/** A stand's lanes and distance rings, with a preview of them on the map. */
import type { FormErrors } from '@/core/forms/form';
import { STAND_LABELS, type StandDraft, type readStandDraft } from '@/core/forms/standForm';
import { LIMITS } from '@/core/library/records';
import { outerRing, standOverlay } from '@/core/map/overlay';
import { lengthUnit } from '@/core/text/units';
import { useDisplay } from '@/state/settings';
import { Card, Heading } from '../components/Card';
import { Field } from '../components/Field';
import { FittedMap } from '../map/FittedMap';
import { ListEditor } from './ListEditor';

interface Props {
  draft: StandDraft;
  layout: ReturnType<typeof readStandDraft>['layout'];
  errors: FormErrors;
  onChange: (part: Partial<StandDraft>) => void;
}

export function LanesAndRings({ draft, layout, errors, onChange }: Props) {
  const display = useDisplay();
  const unit = lengthUnit(display).label;
  const numeric = (label: string) =>
    ({ label, error: errors[label], inRow: true, keypad: 'number' }) as const;
  return (
    <Card>
      <Heading title="Lanes and rings" />
      <FittedMap
        centre={layout}
        radiusM={outerRing(layout)}
        overlay={standOverlay(layout, null, display)}
        description="Preview of the lanes, rings and good sectors"
      />
      <ListEditor
        noun="lane"
        items={draft.lanes}
        most={LIMITS.lanes}
        blank={{ bearing: '', length: '' }}
        onChange={(lanes) => onChange({ lanes })}
      >
        {(lane, index, set) => (
          <>
            <Field
              {...numeric(STAND_LABELS.laneBearing(index))}
              placeholder="0–360°"
              value={lane.bearing}
              onChangeText={(bearing) => set({ ...lane, bearing })}
            />
            <Field
              {...numeric(STAND_LABELS.laneLength(index))}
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
        onChange={(rings) => onChange({ rings })}
      >
        {(ring, index, set) => (
          <Field
            {...numeric(STAND_LABELS.ring(index))}
            unit={unit}
            value={ring}
            onChangeText={set}
          />
        )}
      </ListEditor>
    </Card>
  );
}
