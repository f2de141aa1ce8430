/** Picks one from a long list, with a filter. */
import { useState } from 'react';
import { FlatList } from 'react-native';
import { LinkRow } from './Card';
import { Field } from './Field';
import { Sheet } from './Sheet';
import { Text } from './Text';

const FILTER_FROM = 12;

interface Props {
  title: string;
  options: readonly { value: string; text: string; detail?: string }[];
  value?: string | null;
  onChange: (value: string) => void;
  onClose: () => void;
}

const searchable = (text: string) => text.toLowerCase().replaceAll('_', ' ').trim();

export function ChoiceSheet({ title, options, value, onChange, onClose }: Props) {
  const [filter, setFilter] = useState('');
  const matches = options.filter(({ text, detail = '' }) =>
    searchable(`${text} ${detail}`).includes(searchable(filter)),
  );
  return (
    <Sheet fill title={title} onClose={onClose}>
      {(closeThen) => (
        <>
          {options.length >= FILTER_FROM && (
            <Field label="Filter" value={filter} onChangeText={setFilter} />
          )}
          <FlatList
            data={matches}
            keyExtractor={(option) => option.value}
            keyboardShouldPersistTaps="handled"
            windowSize={5}
            ListEmptyComponent={<Text>Nothing matches. Try fewer letters.</Text>}
            renderItem={({ item }) => (
              <LinkRow
                title={item.text}
                detail={item.detail}
                chosen={item.value === value}
                onPress={() => closeThen(() => onChange(item.value))}
              />
            )}
          />
        </>
      )}
    </Sheet>
  );
}
