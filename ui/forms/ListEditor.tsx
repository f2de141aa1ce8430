/** A short list in a form, with buttons to add and remove its items. */
import type { ReactNode } from 'react';
import { Row } from '../components/Box';
import { Button, IconButton } from '../components/Button';

interface Props<T> {
  noun: string;
  items: T[];
  blank: T;
  fewest?: number;
  most: number;
  onChange: (items: T[]) => void;
  children: (item: T, index: number, change: (item: T) => void) => ReactNode;
}

export function ListEditor<T>({
  noun,
  items,
  blank,
  fewest = 0,
  most,
  onChange,
  children,
}: Props<T>) {
  return (
    <>
      {items.map((item, index) => (
        <Row key={index} alignEnd>
          <Row grow wrap alignEnd>
            {children(item, index, (changed) => onChange(items.with(index, changed)))}
          </Row>
          <IconButton
            icon="trash"
            label={`Remove ${noun} ${index + 1}`}
            onPress={items.length > fewest ? () => onChange(items.toSpliced(index, 1)) : null}
          />
        </Row>
      ))}
      {items.length < most && (
        <Button icon="plus" onPress={() => onChange([...items, blank])}>{`Add ${noun}`}</Button>
      )}
    </>
  );
}
