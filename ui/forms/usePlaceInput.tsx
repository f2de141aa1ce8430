/**
 * The state of a position field: its search for the device's position, and its map. The form
 * holds it, because the field is mounted anew when two panes become one.
 */
import { useState } from 'react';
import { coordinatesText, hemispheresText, readCoordinates } from '@/core/geo/coordinates';
import { pinFromFix } from '@/core/geo/fix';
import { offsetText, type Landmark } from '@/core/map/overlay';
import { distanceText } from '@/core/text/units';
import { currentFix } from '@/state/device';
import { useInputLocale } from '@/state/settings';
import { PinSheet } from '../map/PinSheet';

interface Options {
  label: string;
  value: string;
  /** The place that this one must lie near. */
  anchor?: Landmark;
  landmarks: readonly Landmark[];
  onChange: (text: string) => void;
}

interface Search {
  locating?: true;
  error?: string;
  accuracyM?: number | null;
}

export function usePlaceInput({ label, value, anchor, landmarks, onChange }: Options) {
  const locale = useInputLocale();
  const [mapOpen, setMapOpen] = useState(false);
  const [{ locating, error, accuracyM }, setSearch] = useState<Search>({});
  const place = readCoordinates(value, locale.language);

  function change(text: string) {
    setSearch({});
    onChange(text);
  }

  async function locate() {
    setSearch({ locating: true });
    const fix = pinFromFix(await currentFix(), Date.now(), locale);
    if (fix.ok) onChange(coordinatesText(fix.value));
    setSearch(fix.ok ? { accuracyM: fix.value.accuracyM } : { error: fix.error });
  }

  const reading = place.ok && [
    hemispheresText(place.value),
    anchor && offsetText(anchor, place.value, locale),
    accuracyM && `accurate to ±${distanceText(accuracyM, locale)}`,
  ];
  return {
    label,
    value,
    change,
    /** What the text was read as, for the user to check. */
    reading: reading && reading.filter(Boolean).join(' · '),
    locate,
    locating,
    locationError: error,
    openMap: () => setMapOpen(true),
    /** To be drawn outside the page's panes. */
    mapSheet: mapOpen && (
      <PinSheet
        title={label}
        start={place.ok ? place.value : null}
        anchor={anchor ?? null}
        landmarks={landmarks}
        onPin={(pin) => change(coordinatesText(pin))}
        onClose={() => setMapOpen(false)}
      />
    ),
  };
}

export type PlaceInput = ReturnType<typeof usePlaceInput>;
