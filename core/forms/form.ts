/** What the forms share: reading every field, and naming each one that is wrong. */
import { readCoordinates, coordinatesText } from '../geo/coordinates';
import { distanceM } from '../geo/sphere';
import { LIMITS, type Place } from '../library/records';
import { accept, refuse, type Result } from '../util/result';
import { distanceText, type Display } from '../text/units';

/** Messages by the field's label. */
export type FormErrors = Record<string, string>;

export type FormResult<T> = { ok: true; value: T } | { ok: false; errors: FormErrors };

export function formReader() {
  const errors: FormErrors = {};
  return {
    errors,
    take<T>(label: string, result: Result<T>): T | undefined {
      if (result.ok) return result.value;
      errors[label] = result.error;
      return undefined;
    },
    /** Every `take` has given a value when there is no error, which makes the cast safe. */
    finish: <T>(value: unknown): FormResult<T> =>
      Object.keys(errors).length ? { ok: false, errors } : { ok: true, value: value as T },
  };
}

/** Untouched text keeps the stored place to its last decimal, so saving moves nothing. */
export const readPlace = (text: string, stored?: Place | null): Result<Place> =>
  stored && text === coordinatesText(stored)
    ? accept({ lat: stored.lat, lon: stored.lon })
    : readCoordinates(text);

export const inReach = (a: Place, b: Place) => distanceM(a, b) <= LIMITS.reachM;

export const tooFar = (subject: string, a: Place, b: Place, from: string, display: Display) =>
  refuse(
    `${subject} ${distanceText(distanceM(a, b), display)} from ${from}. ` +
      `The limit is ${distanceText(LIMITS.reachM, display)}.`,
  );
