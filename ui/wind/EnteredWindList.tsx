/** What has been entered at a spot, to change or remove. */
import { runText } from '@/core/sits/words';
import type { EnteredWind } from '@/core/wind/entered';
import { windView } from '@/core/wind/view';
import { windText } from '@/core/wind/words';
import { removeEnteredWind, useEnteredWinds } from '@/state/enteredWinds';
import type { SpotView } from '@/state/spotView';
import { Column, Row } from '../components/Box';
import { IconButton } from '../components/Button';
import { Card, Heading } from '../components/Card';
import { Text } from '../components/Text';
import { EntryAge } from '../forecast/SourceNote';

interface Props {
  view: SpotView;
  onChange: (entry: EnteredWind) => void;
}

export function EnteredWindList({ view: { spot, today, format }, onChange }: Props) {
  const entries = useEnteredWinds(spot);
  if (!entries.length) return null;
  return (
    <Card testID="entered-winds">
      <Heading title={`Entered at ${spot.name}`} />
      {entries.map((entry) => {
        const when = runText(entry, today, format);
        return (
          <Row key={entry.start}>
            <Column grow gap={0}>
              <Text kind="strong">{when}</Text>
              <Text kind="note" color="body">
                {windText(windView(entry), format)}
              </Text>
              <EntryAge entry={entry} />
            </Column>
            <IconButton icon="edit" label={`Change ${when}`} onPress={() => onChange(entry)} />
            <IconButton
              icon="trash"
              label={`Remove ${when}`}
              onPress={() => removeEnteredWind(entry)}
            />
          </Row>
        );
      })}
    </Card>
  );
}
