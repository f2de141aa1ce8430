/** Type guards for data from outside: storage, the cloud and the forecast source. */

export type Validator = (value: unknown) => boolean;

export const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export const isString = (value: unknown): value is string => typeof value === 'string';

export const isBoolean = (value: unknown): value is boolean => typeof value === 'boolean';

export const isNumber = (value: unknown): value is number => Number.isFinite(value);

export const inRange =
  (low: number, high: number) =>
  (value: unknown): value is number =>
    typeof value === 'number' && value >= low && value <= high;

const ISO_INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;

/** An ISO time with its offset. Without one, each device would read it in its own zone. */
export const isInstant = (value: unknown): value is string =>
  isString(value) && ISO_INSTANT.test(value) && !Number.isNaN(Date.parse(value));

export const oneOf =
  (options: readonly unknown[]): Validator =>
  (value) =>
    options.includes(value);

export const optional =
  (guard: Validator): Validator =>
  (value) =>
    value === undefined || value === null || guard(value);

export const listOf =
  (guard: Validator, fewest = 0, most = Infinity): Validator =>
  (value) =>
    Array.isArray(value) && value.length >= fewest && value.length <= most && value.every(guard);

/** Unknown fields pass, so that a record gains fields without a new format version. */
export function objectWith<T>(fields: { [K in keyof T]-?: Validator }) {
  const names = Object.keys(fields) as (keyof T & string)[];
  return (value: unknown): value is T =>
    isObject(value) && names.every((name) => fields[name](value[name]));
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
