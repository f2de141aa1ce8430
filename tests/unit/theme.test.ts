import { describe, expect, it } from 'vitest';
import { COLORS } from '@/theme/colors';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a, b) {
  const [dim, bright] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (bright + 0.05) / (dim + 0.05);
}

const TEXT_COLORS = ['heading', 'body', 'muted', 'accent', 'good', 'marginal', 'bad', 'warning'];
const GROUNDS = [
  'page',
  'card',
  'inset',
  'bar',
  'accentTint',
  'goodTint',
  'marginalTint',
  'badTint',
  'warningTint',
];
const TEXT = [
  ...TEXT_COLORS.flatMap((ink) => GROUNDS.map((ground) => [ink, ground])),
  ['onAccent', 'accent'],
  ['onButton', 'button'],
  ['onBanner', 'banner'],
  ['heading', 'land'],
];

describe.each(Object.entries(COLORS))('the %s theme', (_, colors) => {
  it('keeps all text at a contrast of 4.5 or more', () =>
    expect(TEXT.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < 4.5)).toEqual(
      [],
    ));

  it('keeps the outline of a control at 3 or more', () =>
    expect(contrast(colors.outline, colors.card)).toBeGreaterThanOrEqual(3));
});

it('has no green or blue in the red theme', () => {
  for (const color of Object.values(COLORS.red))
    expect(color).toMatch(/^(#..0000|rgba\(0,0,0,.*|transparent)$/);
});
