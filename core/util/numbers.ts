export const clamp = (value: number, low: number, high: number) =>
  Math.min(high, Math.max(low, value));

/** Never returns -0, which would print with its sign. */
export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  return Math.round(value * scale) / scale || 0;
}

/** Whole tenths, so that a comparison at a threshold cannot flip on a floating-point error. */
export const tenths = (value: number) => Math.round(value * 10);

export const sum = (values: readonly number[]) => values.reduce((total, each) => total + each, 0);

export const range = (length: number) => Array.from({ length }, (_, index) => index);
