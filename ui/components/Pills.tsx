/** A choice of one among a few, as pills. */
import { Row } from './Box';
import { Button } from './Button';

interface Props<T> {
  label: string;
  options: readonly { value: T; text: string }[];
  value: T | null;
  onChange: (value: T) => void;
}

export function Pills<T>({ label, options, value, onChange }: Props<T>) {
  return (
    <Row wrap gap={6} role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Button
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          tone={option.value === value ? 'primary' : 'quiet'}
          onPress={() => onChange(option.value)}
        >
          {option.text}
        </Button>
      ))}
    </Row>
  );
}
