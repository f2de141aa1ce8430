/** What the forms share: reading every field, and naming each one that is wrong. */
import { readCoordinates, coordinatesText } from '../geo/coordinates';
import { distanceM } from '../geo/sphere';
import { LIMITS, type Place } from '../library/records';
import { accept, refuse, type Result } from '../util/result';
import { distanceText, type Display } from '../text/units';

/** The units that a bare number is in, and the device's language. */
export interface InputLocale extends Display {
  language?: string;
}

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
    /** `value` is null when a field that it needs could not be read. */
    finish: <T>(value: T | null): FormResult<T> =>
      value === null || Object.keys(errors).length ? { ok: false, errors } : { ok: true, value },
  };
}

/** Untouched text keeps the stored place to its last decimal, so saving moves nothing. */
export const readPlace = (
  text: string,
  { language }: InputLocale,
  stored?: Place | null,
): Result<Place> =>
  stored && text === coordinatesText(stored)
    ? accept({ lat: stored.lat, lon: stored.lon })
    : readCoordinates(text, language);

export const inReach = (a: Place, b: Place) => distanceM(a, b) <= LIMITS.reachM;

export const tooFar = (a: Place, b: Place, from: string, display: Display) =>
  refuse(
    `This is ${distanceText(distanceM(a, b), display)} from ${from}. ` +
      `The limit is ${distanceText(LIMITS.reachM, display)}.`,
  );

/** The record that was made last, which a new one starts from. */
export const newest = <T extends { createdAt: string }>(records: readonly T[]) =>
  records.reduce<T | undefined>(
    (last, each) => (last && Date.parse(last.createdAt) > Date.parse(each.createdAt) ? last : each),
    undefined,
  );
