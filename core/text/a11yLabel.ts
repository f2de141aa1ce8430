/** Rewrites shown text for a screen reader, which would spell out "NNE" and "km/h". */

const LETTERS: Record<string, string> = { N: 'north', E: 'east', S: 'south', W: 'west' };

const UNITS: Record<string, string> = {
  'km/h': 'kilometres an hour',
  mph: 'miles an hour',
  'm/s': 'metres a second',
  kn: 'knots',
  hPa: 'hectopascals',
  inHg: 'inches of mercury',
  '°C': 'degrees Celsius',
  '°F': 'degrees Fahrenheit',
  yd: 'yards',
  m: 'metres',
  km: 'kilometres',
  mi: 'miles',
  h: 'hours',
  min: 'minutes',
};

const UNIT = new RegExp(`(\\d) (${Object.keys(UNITS).join('|')})(?![\\w/])`, 'g');

export const spokenPoint = (point: string) => [...point].map((letter) => LETTERS[letter]).join('-');

export const a11yLabel = (...parts: (string | null | undefined | false)[]) =>
  parts
    .filter(Boolean)
    .join(', ')
    .replace(/\b([NESW]{1,3}) (?=\d+°)/g, (_, point: string) => `${spokenPoint(point)}, `)
    .replace(UNIT, (_, digit: string, unit: string) => `${digit} ${UNITS[unit]}`)
    .replaceAll('°', ' degrees')
    .replaceAll('±', 'plus or minus ')
    .replace(/(\S)–(?=\d)/g, '$1 to ')
    .replaceAll(' –', ' unknown')
    .replaceAll(' ·', ',');
