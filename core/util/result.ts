/** The outcome of reading something a person typed: a value, or the cause in their words. */
export type Result<T> = { ok: true; value: T } | { ok: false; error: string };

export const accept = <T>(value: T): Result<T> => ({ ok: true, value });
export const refuse = (error: string): Result<never> => ({ ok: false, error });
