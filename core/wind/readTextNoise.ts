/** Clears a forecast of the figures and compass words that are not its wind. */
import { normalizeText } from '../forms/fields';
import { SPEED_UNITS } from '../text/units';

const pattern = (source: string) => new RegExp(source, 'g');

export const FIGURE = String.raw`(?:\d+(?:[.,]\d+)?|\.\d+)`;
export const SPEED_UNIT = `(?:${Object.values(SPEED_UNITS)
  .map(({ spellings }) => spellings.source.slice(1, -1))
  .join('|')})(?![a-z])`;

/** A whole figure or range. The lookbehind keeps a match from starting in mid-number. */
const AMOUNT = String.raw`(?<![\d.,])-?${FIGURE}(?: ?(?:-|to) ?-?${FIGURE})?`;
/** Follows a figure that is complete and has no speed unit. */
const NO_SPEED = String.raw`(?![.,]?\d|(?:\s?(?:-|to)\s?${FIGURE})?\s?${SPEED_UNIT})`;
const MONTH = String.raw`(?:jan|feb|mar|apr|may|jun|jul|aug|sept?|oct|nov|dec)(?:uary|ruary|ch|il|e|y|ust|ember|ober)?\b`;
const SIDE = '(?:(?:north|south|east|west)[ -]?){1,3}';
const LABEL =
  'highs?|lows?|hi|lo|h|l|temps?|temperatures?|feels? like|feels|chills?|windchill|dew ?point|' +
  'humidity|pressure|visibility|index|uv|aqi|quality|sunrise|sunset|stand|until|till|by|after|before';
const LINK =
  'near|around|about|of|is|as|low|high|to|values?|will|be|steady|falling|rising|dropping|' +
  'increasing|decreasing|from|between|at';

/** Other spellings of what the reader knows. */
const REWRITES: [RegExp, string][] = [
  // The app's own shift marker is history, not a second wind.
  [/(?:shift: )?(?:veered|backed) \d{1,3}°(?:, was [nsew]{1,3} \d{1,3}°)?/g, ' '],
  [/\b([nsew])-((?=\1|[ns]\1)[ns][ew])\b/g, '$1$2'],
  [/(?<![a-z.])([ns])\.(?:([nsew])\.)?([ew])\b\.?/g, '$1$2$3 '],
  [/(?<![a-z])(?:mi(?:les?)?(?: ?\/ ?|\s(?:per|an)\s)h(?:ou)?r?|m\.p\.h)\b/g, 'mph'],
  [
    /(?<![a-z])(?:(?:kms?|kilomet(?:er|re)s?)(?: ?\/ ?|\s(?:per|an)\s| )h(?:ou)?r?|kmph)\b/g,
    'km/h',
  ],
  [/(?<![a-z])(?:m(?:et(?:er|re)s?)?(?: ?\/ ?|\sper\s)s(?:ec|econd)?|mps)\b/g, 'm/s'],
  [/(?<=\d) ?deg(?:rees?|s)?\b/g, '°'],
  [/(?<=\d) °/g, '°'],
  [pattern(String.raw`between\s(${FIGURE})\sand\s`), '$1 to '],
  [/\bw\/(?![nsew]{1,3}\b)/g, 'with '],
];

const NOISE = [
  String.raw`(?:https?:|www\.)\S+|\b(?:[a-z]\.){2,}|\bn/a\b`,
  // Places and positions. NE is also a state.
  String.raw`(?<=[a-z], )ne(?= \d{5}|\n| weather| as of)`,
  String.raw`(?<!\d)\d+\.\d{2,}°? ?[nsew]\b|\b(?:mi|miles?|km) (?:[nsew]{1,3}|${SIDE})\b`,
  String.raw`\b(?:in|across|over|along|for)\s(?:the\s)?(?:far\s)?${SIDE}\b(?!\s?(?:wind|at\b|\d))`,
  String.raw`\b${SIDE}\sof\s(?!\d)`,
  // Other things that have a direction and a speed.
  String.raw`\b(?:moving|movement|swells?|waves?|seas?|currents)\b(?:(?!wind)[^.;\n]|\.\d){0,60}`,
  // Times and dates.
  String.raw`(?<![\d.])(?:\d\d?(?:[:.]?\d\d)? ?(?:-|to) ?)?\d\d?(?:[:.]?\d\d)? ?(?:[ap]\.?m\b|o'clock)`,
  String.raw`\d\d?:\d\d(?::\d\d)?|\d{4}-\d\d-\d\d|(?<!\d)\d\d?([./-])\d\d?\1\d{2,4}`,
  String.raw`(?<!\d)m?\d\d?/m?\d\d?${NO_SPEED}|(?<!\d)\d\d?(?:st|nd|rd|th)\b`,
  String.raw`\b${MONTH}\.? \d\d?${NO_SPEED}|(?<!\d)\d\d? ${MONTH}`,
  // Figures with another unit, or after another label. Degrees before "wind" are a temperature.
  String.raw`(?<!\d|from\s)(?:1[0-2]\d|\d\d?)°(?=,?\swinds?\b)`,
  String.raw`(?<!\d)\d?\d0'?s\b|-\d+°|(?<!\d)\d+° ?/ ?-?\d+°|(?<![\d.,])\d{4,}${NO_SPEED}[a-z]*`,
  String.raw`${AMOUNT} ?(?:%|"|°? ?[cf]\b(?! ?\d\b)|(?!${SPEED_UNIT})(?:percent|celsius|fahrenheit|below|inch(?:es)?|in(?!\s[a-z])|inhg|hpa|mb|mbar|[mck]?m|k|mi|miles?|sm|ft|feet|fps|yds?|yards?|met(?:er|re)s?|h|hrs?|hours?|mins?|minutes?|days?)\b)`,
  String.raw`\b(?:${LABEL}):?(?:\s(?:${LINK}))*\s?${AMOUNT}${NO_SPEED}°?`,
  String.raw`\bwind\s?chills?|\b(?:variable|light)\s(?:high\s)?(?:cloud|rain|snow|shower|drizzle)`,
].map(pattern);

/** Lower case, with one space or line break between words and a "#" for each thing left out. */
export function withoutNoise(text: string): string {
  const lines = text.split(/[\r\n]+/).map(normalizeText);
  const plain = REWRITES.reduce(
    (rest, [from, to]) => rest.replace(from, to),
    lines.filter(Boolean).join('\n').toLowerCase(),
  );
  return NOISE.reduce((rest, noise) => rest.replace(noise, '#'), plain);
}
