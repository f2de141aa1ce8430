/** Says which winds are good for a stand: by tapping points, dragging an edge, or typing degrees. */
import type { FormErrors } from '@/core/forms/form';
import { draftedSector, sectorDraft, type SectorDraft } from '@/core/forms/sectorDraft';
import { STAND_LABELS } from '@/core/forms/standForm';
import { LIMITS } from '@/core/library/records';
import { goodWindLines, togglePoint } from '@/core/wind/sectors';
import { Column, a11yGroup } from '../components/Box';
import { Card } from '../components/Card';
import { Field, FieldError } from '../components/Field';
import { ListEditor } from '../forms/ListEditor';
import { Text } from '../components/Text';
import { SectorRose } from './SectorRose';

interface Props {
  drafts: SectorDraft[];
  errors: FormErrors;
  onChange: (drafts: SectorDraft[]) => void;
}

export function SectorPicker({ drafts, errors, onChange }: Props) {
  const sectors = drafts.map(draftedSector);
  const readable = sectors.filter((sector) => sector !== null);
  const halfTyped = drafts.filter(({ from, to }, index) => !sectors[index] && (from || to));
  const lines = goodWindLines(readable);
  const error = errors[STAND_LABELS.sectors];

  return (
    <Card>
      <Text kind="heading" role="heading" aria-level={2} center>
        Good wind comes from
      </Text>
      <SectorRose
        sectors={sectors}
        onToggle={(deg) => onChange([...togglePoint(readable, deg).map(sectorDraft), ...halfTyped])}
        onDrag={(index, sector) => onChange(drafts.with(index, sectorDraft(sector)))}
      />
      <Column aria-live="polite">
        {lines.map((line) => (
          <Column key={line} {...a11yGroup(line)}>
            <Text kind="strong" center>
              {line}
            </Text>
          </Column>
        ))}
        <Text kind="note" center>
          {lines.length
            ? 'Game should not be where the scent goes.'
            : 'Tap each direction that a good wind blows from.'}
        </Text>
      </Column>
      {!!error && <FieldError>{error}</FieldError>}
      <ListEditor
        noun="sector"
        items={drafts}
        most={LIMITS.sectors}
        blank={{ from: '', to: '' }}
        onChange={onChange}
      >
        {(draft, index, change) =>
          (['from', 'to'] as const).map((edge) => {
            const label = (edge === 'from' ? STAND_LABELS.sectorFrom : STAND_LABELS.sectorTo)(
              index,
            );
            return (
              <Field
                key={edge}
                inRow
                keypad="number"
                label={label}
                placeholder="0–360°"
                error={errors[label]}
                value={draft[edge]}
                onChangeText={(text) => change({ ...draft, [edge]: text })}
              />
            );
          })
        }
      </ListEditor>
    </Card>
  );
}
