/** Minutes from sunrise or sunset, typed or stepped, and said back in words. */
import { readOffset } from '@/core/forms/fields';
import { LIMITS } from '@/core/library/records';
import { clamp } from '@/core/util/numbers';
import { Column, Row } from '../components/Box';
import { IconButton } from '../components/Button';
import { Field, FieldError } from '../components/Field';
import { Text } from '../components/Text';

const STEP_MIN = 5;

interface Props {
  label: string;
  event: string;
  value: string;
  error?: string;
  onChange: (text: string) => void;
}

export function OffsetField({ label, event, value, error, onChange }: Props) {
  const read = readOffset(value);
  const minutes = read.ok ? read.value : 0;
  const step = (by: number) => () =>
    onChange(String(clamp(minutes + by, -LIMITS.offsetMin, LIMITS.offsetMin)));
  const meaning = minutes
    ? `${Math.abs(minutes)} min ${minutes < 0 ? 'before' : 'after'} ${event}`
    : `At ${event}`;
  return (
    <Column>
      <Row wrap alignEnd>
        <Field inRow keypad="number" label={label} value={value} onChangeText={onChange} />
        <Row>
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
      </Row>
      {error ? <FieldError>{error}</FieldError> : read.ok && <Text kind="note">{meaning}</Text>}
    </Column>
  );
}
