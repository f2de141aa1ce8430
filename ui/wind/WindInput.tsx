/** A wind as the hunter dials, taps, types or pastes it. The text field is the one truth. */
import { SPEED_UNITS, type Display } from '@/core/text/units';
import { draftText, withDirection, withSpeed } from '@/core/wind/draft';
import { readWindParts } from '@/core/wind/readText';
import { Field } from '../components/Field';
import { SegmentedControl } from '../components/SegmentedControl';
import { WindDial } from './WindDial';

/** Round figures near the middle of Beaufort 0, 2, 3 and 5, in each unit. */
const SPEEDS = [
  { text: 'Calm', kmh: 0, mph: 0, ms: 0, kn: 0 },
  { text: 'Light', kmh: 8, mph: 5, ms: 2, kn: 5 },
  { text: 'Breezy', kmh: 16, mph: 10, ms: 4, kn: 9 },
  { text: 'Strong', kmh: 32, mph: 20, ms: 9, kn: 18 },
];

interface Props {
  text: string;
  display: Display;
  onChange: (text: string) => void;
}

export function WindInput({ text, display, onChange }: Props) {
  const parts = text ? readWindParts(text, display) : {};
  const unit = SPEED_UNITS[display.windUnit];
  return (
    <>
      <WindDial
        fromDeg={parts.windFromDeg ?? null}
        onChange={(deg) => onChange(draftText(withDirection(parts, deg), display))}
      />
      <SegmentedControl
        label="Speed"
        options={SPEEDS.map((speed) => ({
          text: speed.text,
          detail: `${speed[display.windUnit]} ${unit.label}`,
          value: speed[display.windUnit] * unit.metric,
        }))}
        value={parts.windSpeedKmh ?? null}
        onChange={(kmh) => onChange(draftText(withSpeed(parts, kmh), display))}
      />
      <Field
        label="Or type or paste the wind"
        testID="wind-words"
        placeholder={`NW 10 gusting 20 ${unit.label}`}
        autoCapitalize="none"
        selectTextOnFocus
        value={text}
        onChangeText={onChange}
      />
    </>
  );
}
