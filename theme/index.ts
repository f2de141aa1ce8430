/** The theme that styled-components hands to every screen: colours, type and shape. */
import type { Colors, ThemeName } from './colors';

export interface Theme {
  name: ThemeName;
  colors: Colors;
  /** How much larger than usual the user reads text. Layouts make room by it. */
  textScale: number;
  /** The part of `textScale` that the platform does not apply to text by itself. */
  ownTextScale: number;
}

export const FONTS = {
  regular: 'Figtree_400Regular',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
} as const;

export const TYPE = {
  giant: { size: 58, font: 'bold', color: 'heading', tracking: -1.7 },
  title: { size: 28, font: 'bold', color: 'heading', tracking: -0.5 },
  heading: { size: 23, font: 'bold', color: 'heading', tracking: -0.2 },
  figure: { size: 17, font: 'bold', color: 'heading', tracking: 0 },
  body: { size: 16, font: 'regular', color: 'body', tracking: 0 },
  strong: { size: 16, font: 'semibold', color: 'heading', tracking: 0 },
  label: { size: 14, font: 'semibold', color: 'heading', tracking: 0 },
  note: { size: 14, font: 'regular', color: 'muted', tracking: 0 },
  section: { size: 13, font: 'bold', color: 'muted', tracking: 1.4 },
  tiny: { size: 11, font: 'semibold', color: 'heading', tracking: -0.15 },
  small: { size: 12, font: 'semibold', color: 'muted', tracking: 0 },
} as const satisfies Record<
  string,
  { size: number; font: keyof typeof FONTS; color: keyof Colors; tracking: number }
>;

export const RADIUS = { card: 24, tile: 16, field: 10, pill: 999 } as const;

export const GUTTER = 16;
export const CARD_GAP = 14;
/** The least size of anything that can be tapped, for a finger in a glove. */
export const TARGET = 48;
