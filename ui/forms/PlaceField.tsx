/** A position: typed or pasted, pinned on the map, or taken from the device. It shows what it read. */
import { Row } from '../components/Box';
import { Button } from '../components/Button';
import { Field, FieldError } from '../components/Field';
import { Text } from '../components/Text';
import { makeStyles } from '../components/makeStyles';
import type { PlaceInput } from './usePlaceInput';

interface Props {
  input: PlaceInput;
  testID: string;
  error?: string;
}

const useStyles = makeStyles(() => ({ half: { flexGrow: 1 } }));

export function PlaceField({ input, testID, error }: Props) {
  const styles = useStyles();
  const { label, reading, locating, locationError } = input;
  return (
    <>
      <Field
        label={label}
        testID={testID}
        placeholder="Coordinates or link"
        autoCapitalize="none"
        editable={!locating}
        value={input.value}
        error={error}
        onChangeText={input.change}
      />
      {!!reading && (
        <Text kind="note" testID={`${testID}-reading`}>
          {reading}
        </Text>
      )}
      {!!locationError && <FieldError>{locationError}</FieldError>}
      <Row wrap>
        <Button
          icon="locate"
          label={`${label}: use my position`}
          style={styles.half}
          onPress={locating ? null : input.locate}
        >
          {locating ? 'Finding you…' : 'My position'}
        </Button>
        <Button
          icon="pin"
          label={`${label}: set a map pin`}
          style={styles.half}
          onPress={locating ? null : input.openMap}
        >
          Map pin
        </Button>
      </Row>
    </>
  );
}
