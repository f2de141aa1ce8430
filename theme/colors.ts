/** Every colour in the app, named by its role. */

const light = {
  page: '#F4EEE3',
  card: '#FFFFFF',
  /** Cards float on a shadow, except in red mode, where only a line can part black from black. */
  cardEdge: 'transparent',
  inset: '#FBF8F3',
  bar: '#FCFAF6',
  shadow: 'rgba(9,28,61,0.16)',
  scrim: 'rgba(10,25,54,0.55)',
  line: 'rgba(12,37,71,0.13)',
  outline: '#7F8FA3',
  heading: '#0C2547',
  body: '#1F3354',
  muted: '#4A627E',
  accent: '#0E6B93',
  onAccent: '#FFFFFF',
  /** A main button. In red mode it is dim, since a bright slab costs night vision. */
  button: '#0E6B93',
  onButton: '#FFFFFF',
  accentTint: '#E8F7FD',
  banner: '#0A1936',
  onBanner: '#FFFFFF',
  good: '#3B6E34',
  goodTint: '#E9F1E7',
  marginal: '#7A6500',
  marginalTint: '#F8F2D8',
  bad: '#B23531',
  badTint: '#FAEAEA',
  warning: '#8A4A08',
  warningTint: '#FBE7C6',
  land: '#E6EEDD',
  water: '#BFD6E4',
  road: '#C9B99A',
  border: '#8E9BAD',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  page: '#0A1936',
  card: '#0C2547',
  cardEdge: 'transparent',
  inset: '#16345C',
  bar: '#15294A',
  shadow: 'rgba(0,0,0,0.30)',
  scrim: 'rgba(2,8,20,0.72)',
  line: 'rgba(255,255,255,0.12)',
  outline: '#7C90AB',
  heading: '#FFFFFF',
  body: '#DCE5F0',
  muted: '#ADBACA',
  accent: '#8FDCF5',
  onAccent: '#0A1936',
  button: '#8FDCF5',
  onButton: '#0A1936',
  accentTint: '#153F66',
  banner: '#1B3F70',
  onBanner: '#FFFFFF',
  good: '#8FCB84',
  goodTint: '#173A44',
  marginal: '#E8D14E',
  marginalTint: '#2B3B45',
  bad: '#F39A96',
  badTint: '#33304E',
  warning: '#F0B562',
  warningTint: '#2C3144',
  land: '#14304F',
  water: '#071328',
  road: '#3F5B7E',
  border: '#6E8199',
};

/** Pure red on black reaches only 5.25:1, so text has one shade and meaning rests on shape. */
const RED = '#FF0000';
const BLACK = '#000000';
const EMBER = '#1C0000';

const red: Colors = {
  page: BLACK,
  card: BLACK,
  cardEdge: '#5C0000',
  inset: EMBER,
  bar: BLACK,
  shadow: 'transparent',
  scrim: 'rgba(0,0,0,0.88)',
  line: '#470000',
  outline: '#C00000',
  heading: RED,
  body: RED,
  muted: RED,
  accent: RED,
  onAccent: BLACK,
  button: '#330000',
  onButton: RED,
  accentTint: '#2B0000',
  banner: EMBER,
  onBanner: RED,
  good: RED,
  goodTint: EMBER,
  marginal: RED,
  marginalTint: EMBER,
  bad: RED,
  badTint: EMBER,
  warning: RED,
  warningTint: EMBER,
  land: '#120000',
  water: BLACK,
  road: '#4D0000',
  border: '#800000',
};

export const COLORS = { light, dark, red };
export type ThemeName = keyof typeof COLORS;
