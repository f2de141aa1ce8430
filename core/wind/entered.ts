/** Winds that the hunter felt or read elsewhere, each stored for a run of whole hours at one spot. */
import { distanceM } from '../geo/sphere';
import { LIMITS, type Place, type Spot } from '../library/records';
import { agoText } from '../time/words';
import { HOUR, type Span } from '../time/zone';
import { inRange, isNumber, isObject, isString, objectWith, optional } from '../util/validators';
import type { WindReading } from './view';

export const ENTERED_LABEL = 'Entered wind';
const OLD_AFTER = 12 * HOUR;

/** The place is where the spot then was. Entries from format version 1 have none. */
export interface EnteredWind extends WindReading, Span, Partial<Place> {
  spotId: string;
  enteredAt: number;
}

const orNull = (isValid: (value: unknown) => boolean) => (value: unknown) =>
  value === null || isValid(value);
const isInstant = inRange(0, Date.UTC(2200, 0));
const isSpeed = inRange(0, 1000);

const hasFields = objectWith<EnteredWind>({
  spotId: isString,
  enteredAt: isInstant,
  start: isInstant,
  end: isInstant,
  windFromDeg: orNull(inRange(0, 360)),
  windSpeedKmh: isSpeed,
  gustKmh: orNull(isSpeed),
  lat: optional(isNumber),
  lon: optional(isNumber),
});

/** The longest that can be entered at once is a polar night, of about a day. */
export const isEnteredWind = (value: unknown): value is EnteredWind =>
  hasFields(value) && value.start < value.end && value.end - value.start <= 48 * HOUR;

/** The whole hours that a span touches. */
export const wholeHours = ({ start, end }: Span): Span => ({
  start: Math.floor(start / HOUR) * HOUR,
  end: Math.ceil(end / HOUR) * HOUR,
});

/** This hour and the next. */
export const nowSpan = (now: number) => wholeHours({ start: now, end: now + HOUR + 1 });

/** Version 1 held a wind for "now" only, with no span. */
const addSpans = (data: unknown) =>
  Array.isArray(data)
    ? data.map((entry: unknown) =>
        isObject(entry) && isNumber(entry.enteredAt)
          ? { ...entry, ...nowSpan(entry.enteredAt) }
          : entry,
      )
    : data;

export const ENTERED_WIND_MIGRATIONS = [addSpans];

/** The new entry replaces what its hours held. An earlier one keeps its hours on either side. */
export const withEntry = (entries: readonly EnteredWind[], entry: EnteredWind): EnteredWind[] => [
  ...entries.flatMap((old) =>
    old.spotId === entry.spotId && old.start < entry.end && old.end > entry.start
      ? [
          { ...old, end: entry.start },
          { ...old, start: entry.end },
        ].filter(({ start, end }) => start < end)
      : [old],
  ),
  entry,
];

/** False once the spot has moved away from where the wind was entered. */
export const isEntryFor = ({ spotId, lat, lon }: EnteredWind, spot: Spot) =>
  spotId === spot.id &&
  (typeof lat !== 'number' ||
    typeof lon !== 'number' ||
    distanceM({ lat, lon }, spot) <= LIMITS.reachM);

export const isEntryOld = ({ enteredAt }: EnteredWind, now: number) => now - enteredAt > OLD_AFTER;

/** "Entered wind · 9 h ago" */
export const entryAgeText = (entry: EnteredWind, now: number) =>
  `${ENTERED_LABEL} · ${agoText(now - entry.enteredAt)}${isEntryOld(entry, now) ? ' · old' : ''}`;
