/** A position: typed or pasted, pinned on the map, or taken from the device. It shows what it read. */
import { useState } from 'react';
import { coordinatesText, hemispheresText, readCoordinates } from '@/core/geo/coordinates';
import { pinFromFix } from '@/core/geo/fix';
import { offsetText, type Landmark } from '@/core/map/overlay';
import { distanceText } from '@/core/text/units';
import { currentFix } from '@/state/device';
import { useDisplay } from '@/state/settings';
import { Row } from '../components/Box';
import { Button } from '../components/Button';
import { Field, FieldError } from '../components/Field';
import { PinSheet } from '../map/PinSheet';
import { Text } from '../components/Text';

interface Props {
  label: string;
  testID: string;
  value: string;
  error?: string;
  /** The place that this one must lie near. */
  anchor?: Landmark;
  landmarks: readonly Landmark[];
  onChange: (text: string) => void;
}

type Search = {
  searching?: true;
  failure?: string;
  found?: { text: string; accuracyM: number | null };
};

const HALF = { flexGrow: 1 };

export function PlaceField({ label, testID, value, error, anchor, landmarks, onChange }: Props) {
  const display = useDisplay();
  const [pinning, setPinning] = useState(false);
  const [{ searching, failure, found }, setSearch] = useState<Search>({});
  const place = readCoordinates(value);

  async function locate() {
    setSearch({ searching: true });
    const fix = pinFromFix(await currentFix(), Date.now(), display);
    if (!fix.ok) return setSearch({ failure: fix.error });
    const text = coordinatesText(fix.value);
    setSearch({ found: { text, accuracyM: fix.value.accuracyM } });
    onChange(text);
  }

  const reading = place.ok && [
    hemispheresText(place.value),
    anchor && offsetText(anchor, place.value, display),
    found?.text === value && `accurate to ±${distanceText(found.accuracyM, display)}`,
  ];
  return (
    <>
      <Field
        label={label}
        testID={testID}
        placeholder="Latitude, longitude"
        autoCapitalize="none"
        editable={!searching}
        value={value}
        error={error}
        onChangeText={onChange}
      />
      {reading && (
        <Text kind="note" testID={`${testID}-reading`}>
          {reading.filter(Boolean).join(' · ')}
        </Text>
      )}
      {!!failure && <FieldError>{failure}</FieldError>}
      <Row wrap>
        <Button
          icon="locate"
          label={`${label}: use my position`}
          style={HALF}
          onPress={searching ? null : locate}
        >
          {searching ? 'Finding you…' : 'My position'}
        </Button>
        <Button
          icon="pin"
          label={`${label}: set a map pin`}
          style={HALF}
          onPress={searching ? null : () => setPinning(true)}
        >
          Map pin
        </Button>
      </Row>
      {pinning && (
        <PinSheet
          title={label}
          start={place.ok ? place.value : null}
          anchor={anchor ?? null}
          landmarks={landmarks}
          onPin={(pin) => onChange(coordinatesText(pin))}
          onClose={() => setPinning(false)}
        />
      )}
    </>
  );
}
