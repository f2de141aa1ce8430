/** The parts that a record is declared from. A field knows its valid values and its form in sync. */
import { isObject, listOf, objectWith, optional, type Validator } from '../util/validators';

export interface Field {
  isValid: Validator;
  /** To and from the compact form that sync sends. */
  pack(value: unknown): unknown;
  unpack(packed: unknown): unknown;
}

const unchanged = (value: unknown) => value;

export const plain = (isValid: Validator): Field => ({
  isValid,
  pack: unchanged,
  unpack: unchanged,
});

export const maybe = (field: Field): Field => ({ ...field, isValid: optional(field.isValid) });

/** Packed as its place among the options, so new options go last. */
export const choice = (options: readonly unknown[]): Field => ({
  isValid: (value) => options.includes(value),
  pack: (value) => options.indexOf(value),
  unpack: (index) => options[Number(index)],
});

export const list = (item: Field, fewest?: number, most?: number): Field => ({
  isValid: listOf(item.isValid, fewest, most),
  pack: (values) => (Array.isArray(values) ? values.map(item.pack) : values),
  unpack: (values) => (Array.isArray(values) ? values.map(item.unpack) : values),
});

/** Every field of `T`, the optional ones too, so that leaving one out does not compile. */
export type FieldsOf<T> = { [K in keyof T]-?: Field };

/**
 * Packed as an array of its values, in the order of declaration. A longer array is a later
 * release's, and is refused: writing it back would drop the rest.
 */
export function object<T>(fields: FieldsOf<T>): Field {
  const entries = Object.entries<Field>(fields);
  return {
    isValid: objectWith(Object.fromEntries(entries.map(([name, { isValid }]) => [name, isValid]))),
    pack: (value) => isObject(value) && entries.map(([name, field]) => field.pack(value[name])),
    unpack: (values) =>
      Array.isArray(values) &&
      values.length <= entries.length &&
      Object.fromEntries(
        entries
          .map(([name, field], index) => [name, field.unpack(values[index])])
          .filter(([, value]) => value !== null && value !== undefined),
      ),
  };
}
