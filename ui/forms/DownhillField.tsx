/** The way that the ground falls at a stand: typed, or picked from the eight compass points. */
import { useState } from 'react';
import { readDegrees } from '@/core/forms/fields';
import { STAND_LABELS } from '@/core/forms/standForm';
import { bearingText, compassPoint } from '@/core/geo/angles';
import { range } from '@/core/util/numbers';
import { Row } from '../components/Box';
import { Button } from '../components/Button';
import { ChoiceSheet } from '../components/ChoiceSheet';
import { Field, FieldError } from '../components/Field';
import { Text } from '../components/Text';

const OPTIONS = [
  { value: '', text: 'Level ground' },
  ...range(8).map((n) => ({ value: compassPoint(n * 45), text: bearingText(n * 45) })),
];

interface Props {
  value: string;
  error?: string;
  onChange: (text: string) => void;
}

export function DownhillField({ value, error, onChange }: Props) {
  const [picking, setPicking] = useState(false);
  const label = STAND_LABELS.downhill;
  const read = readDegrees(value);
  return (
    <>
      <Row wrap alignEnd>
        <Field
          inRow
          label={label}
          placeholder="NE or 45°"
          autoCapitalize="characters"
          aria-invalid={!!error}
          value={value}
          onChangeText={onChange}
        />
        <Button icon="compass" label={`${label}: pick`} onPress={() => setPicking(true)}>
          Pick
        </Button>
      </Row>
      {!!error && <FieldError>{error}</FieldError>}
      <Text kind="note">
        {read.ok
          ? `The ground falls to ${bearingText(read.value)}.`
          : 'Optional. The way that the ground falls, for thermals.'}
      </Text>
      {picking && (
        <ChoiceSheet
          title="The ground falls to"
          options={OPTIONS}
          value={read.ok ? compassPoint(read.value) : value}
          onChange={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
