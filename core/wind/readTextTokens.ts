/** Splits text into the words and figures that a wind is made of. */
import { COMPASS_POINTS } from '../geo/angles';
import { SPEED_UNITS, type WindUnit } from '../text/units';
import { FIGURE, SPEED_UNIT, withoutNoise } from './readTextNoise';

const KEYWORDS = {
  wind: /^(winds?|breezes?|speed|sustained)$/,
  from: /^(from|direction|dir|bearing)$/,
  at: /^(at|@)$/,
  to: /^(to|towards?|into)$/,
  gust: /^(g|gusts?|gusting|gusty|gusted|gst)$/,
  calm: /^(calm|windless)$/,
  variable: /^(variable|vrb|var|swirling|swirly)$/,
  light: /^light$/,
  change:
    /^(then|becom(ing|es?)|bec|becmg|(turn|switch|increas|decreas|diminish|eas|ris|dropp|pick|build|strengthen)ing|occasionally)$/,
  turn: /^(veer(ing|s)?|backing|shift(ing|s)?)$/,
  stop: /^[.;!?]$/,
  line: /^\n$/,
};

/** Words that may stand inside a wind without ending it. */
const FILLER =
  /^(the|a|an|of|out|is|are|it's|will|be|and|with|up|as|high|around|about|approx|approximately|roughly|near|nearly|under|over|less|than|blowing|coming|could|may|might|can|reach|reaching|possible|possibly|occasional|mainly|mostly|steady|gentle|moderate|fresh|strong|max|maximum|peak|true|expected)$/;

export interface Figure {
  kind: 'figure';
  text: string;
  low: number;
  high: number;
  unit: WindUnit | 'beaufort' | 'degrees' | undefined;
}

export type Token =
  | Figure
  | { kind: 'point'; text: string; deg: number }
  | { kind: keyof typeof KEYWORDS | 'other'; text: string };

const BEAUFORT = '(?:bft|beaufort)(?![a-z])';
const SIDE = '(?:north|south|east|west)';
const TOKEN = new RegExp(
  [
    String.raw`((?:${BEAUFORT}|force|gale):?\s?|f(?=\d))?((?<![^\s(])-)?(${FIGURE})` +
      String.raw`(?:(?:°|\s?${SPEED_UNIT}(?=\s?(?:to|-)\s?\d))??\s?(?:-|~|to|or)\s?(${FIGURE}))?` +
      String.raw`\+?(°|[\s-]?(?:${SPEED_UNIT}|${BEAUFORT}))?`,
    String.raw`${SIDE}(?:[\s-]?${SIDE}){0,2}(?:erly|erlies|ly)?(?![\p{L}'])`,
    String.raw`\p{L}+(?:'\p{L}+)?|[.;!?@#\n]`,
  ].join('|'),
  'gu',
);

/** Direction, speed, gust and unit, as in "31015G25KT". */
const METAR_GROUP = /(?<![\w/])(\d{3}|VRB)(\d{2,3})(?:G(\d{2,3}))?(KTS?|MPS|KMH)\b/gi;

/** A METAR's remarks and its range of directions ("280V350") are not its wind. */
const spellOutMetar = (text: string) =>
  text
    .replace(/\bRMK\b.*|\b\d{3}V\d{3}\b|\bWS\d{3}\/\w+/gi, '#')
    .replace(METAR_GROUP, (_, from: string, speed: string, gust = '', unit: string) => {
      const direction = /\d/.test(from) ? `from ${from}°` : 'variable';
      return `; wind ${direction} at ${speed} ${unit}${gust && ` gusting ${gust} ${unit}`};`;
    });

function unitOf(written: string): Figure['unit'] {
  if (!written) return undefined;
  if (written === '°') return 'degrees';
  const units = Object.keys(SPEED_UNITS) as WindUnit[];
  const spelling = written.replace(/^[\s-]/, '');
  return units.find((unit) => SPEED_UNITS[unit].spellings.test(spelling)) ?? 'beaufort';
}

const numberOf = (figure: string) => Number(figure.replace(',', '.'));

function tokensOf([text, force, sign = '', low, high, unit]: RegExpMatchArray): Token[] {
  if (low) {
    const [from, to] = [numberOf(sign + low), numberOf(high ?? sign + low)];
    return [{ kind: 'figure', text, low: from, high: to, unit: unitOf(unit ?? force ?? '') }];
  }
  const letters = text
    .replace(/(north|south|east|west)(erly|erlies|ly|[\s-])?/g, (side) => side.charAt(0))
    .toUpperCase();
  const index = COMPASS_POINTS.findIndex((point) => point === letters);
  if (index >= 0) return [{ kind: 'point', text: letters, deg: index * 22.5 }];

  if (FILLER.test(text)) return [];
  const kinds = Object.keys(KEYWORDS) as (keyof typeof KEYWORDS)[];
  return [{ kind: kinds.find((kind) => KEYWORDS[kind].test(text)) ?? 'other', text }];
}

export const tokenize = (text: string): Token[] =>
  [...withoutNoise(spellOutMetar(text)).matchAll(TOKEN)].flatMap(tokensOf);
