/** A choice of one among a few, as pills. */
import { useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Row } from './Box';
import { Button, IconButton } from './Button';

interface Props<T> {
  label: string;
  options: readonly { value: T; text: string }[];
  value: T | null;
  onChange: (value: T) => void;
}

const COMPACT = { flexGrow: 1, paddingHorizontal: 8 };

/** `compact` shares one line among a few short pills. */
export function Pills<T>({
  label,
  options,
  value,
  onChange,
  compact,
}: Props<T> & { compact?: boolean }) {
  return (
    <Row wrap gap={6} role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Button
          key={String(option.value)}
          role="radio"
          style={compact && COMPACT}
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

/** Keeps a sideways strip of equal cells centred on one of them. */
export function useCentredStrip(index: number, pitch: number) {
  const ref = useRef<ScrollView>(null);
  const width = useRef(0);
  const centre = () =>
    ref.current?.scrollTo({
      x: Math.max(0, (index + 0.5) * pitch - width.current / 2),
      animated: false,
    });
  // After the paint, because scrolling makes a browser lay the page out there and then.
  useEffect(() => {
    const timer = setTimeout(centre);
    return () => clearTimeout(timer);
  });
  return {
    ref,
    horizontal: true,
    showsHorizontalScrollIndicator: false,
    onLayout: ({ nativeEvent }: { nativeEvent: { layout: { width: number } } }) => {
      width.current = nativeEvent.layout.width;
      centre();
    },
  };
}

/** Pills in one line that scrolls, between previous and next buttons. `label` names one of them. */
export function PillStrip<T>({ label, options, value, onChange }: Props<T>) {
  const index = options.findIndex((option) => option.value === value);
  const width = 106 * useTheme().textScale;
  const strip = useCentredStrip(index, width + 6);
  const to = (option?: { value: T }) => (option ? () => onChange(option.value) : null);
  return (
    <Row gap={6}>
      <IconButton icon="previous" label={`Previous ${label}`} onPress={to(options[index - 1])} />
      <ScrollView {...strip}>
        <Row gap={6} role="tablist">
          {options.map((option) => (
            <Button
              key={String(option.value)}
              role="tab"
              aria-selected={option.value === value}
              tone={option.value === value ? 'primary' : 'quiet'}
              style={{ width, paddingHorizontal: 4 }}
              onPress={to(option)}
            >
              {option.text}
            </Button>
          ))}
        </Row>
      </ScrollView>
      <IconButton icon="next" label={`Next ${label}`} onPress={to(options[index + 1])} />
    </Row>
  );
}
