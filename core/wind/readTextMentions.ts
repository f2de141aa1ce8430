/** Decides from its neighbours what each figure and compass word is: a direction, a speed, a gust or nothing. */
import type { Figure, Token } from './readTextTokens';

type Kind = Token['kind'];

export interface Mentions {
  points: Extract<Token, { kind: 'point' }>[];
  degrees: Figure[];
  speeds: Figure[];
  gusts: Figure[];
  calm: boolean;
  variable: boolean;
  light: boolean;
  /** The word that leads from one wind to another, such as "becoming". */
  change?: string;
  /** A compass point given as where the wind goes. */
  towards?: string;
}

/** Degrees up to here could be a temperature in °F. */
const HOTTEST = 130;

const is = (token: Token | undefined, ...kinds: Kind[]) => !!token && kinds.includes(token.kind);
const isFigure = (token: Token | undefined): token is Figure => token?.kind === 'figure';
const hasSpeedUnit = (token: Token | undefined) =>
  isFigure(token) && !!token.unit && token.unit !== 'degrees';
const looksLikeDegrees = ({ unit, text }: Figure) =>
  unit ? unit === 'degrees' : /^\d{3}/.test(text);

function splitAt(tokens: Token[], kind: Kind): Token[][] {
  const parts: Token[][] = [[]];
  for (const token of tokens) {
    if (token.kind === kind) parts.push([]);
    else parts[parts.length - 1]?.push(token);
  }
  return parts.filter((part) => part.length);
}

/** Whether a run of wind words is about the wind, unlike the "north" of "North Dakota". */
const isAboutWind = (phrase: Token[]) =>
  phrase.some((token) => hasSpeedUnit(token) || is(token, 'wind', 'gust', 'calm', 'variable')) ||
  (phrase.some(isFigure) &&
    phrase.some((token) => is(token, 'point', 'from', 'at')) &&
    phrase.some((token) => is(token, 'point') || (isFigure(token) && token.low > HOTTEST))) ||
  phrase.some(({ text }) => /^dir/.test(text));

/** `alone` says that the text holds nothing but a wind, so that every figure must belong to it. */
function readPhrase(withLines: Token[], alone: boolean, found: Mentions) {
  const phrase = withLines.filter((token) => !is(token, 'line'));
  const startsLine = (token: Token) => is(withLines[withLines.indexOf(token) - 1], 'line');
  const words = phrase.filter((token) => !is(token, 'to', 'at'));
  const hasDirection = phrase.some(
    (token) =>
      is(token, 'point', 'variable', 'calm') || (isFigure(token) && looksLikeDegrees(token)),
  );
  const loose: Figure[] = [];
  const speedsBefore = found.speeds.length;

  words.forEach((token, index) => {
    const [before, after] = [words[index - 1], words[index + 1]];
    const justBefore = phrase[phrase.indexOf(token) - 1];
    const justAfter = phrase[phrase.indexOf(token) + 1];
    const hasWind = found.points.length + found.speeds.length > 0 || found.calm || found.light;

    if (token.kind === 'point') {
      if (is(justBefore, 'to') && !is(before, 'point', 'change', 'turn'))
        found.towards = token.text;
      found.points.push(token);
    } else if (token.kind === 'calm' || token.kind === 'variable' || token.kind === 'light') {
      found[token.kind] = true;
    } else if (is(token, 'turn') || (is(token, 'change') && after && !is(after, 'gust'))) {
      if (hasWind) found.change ??= token.text;
    }
    if (!isFigure(token)) return;

    const afterGust = is(before, 'gust') || (is(before, 'from') && is(words[index - 2], 'gust'));
    const beforeGust = is(after, 'gust') && !isFigure(words[index + 2]) && found.speeds.length > 0;
    const restatesGust = hasSpeedUnit(token) && isFigure(before) && found.gusts.includes(before);
    const gust = is(after, 'gust') ? words[index + 2] : undefined;
    const underGust = !token.unit && isFigure(gust) && gust.low >= token.high;
    const namedDirection = is(before, 'from') && !token.unit && token.low === token.high;

    if (token.unit !== 'degrees' && (afterGust || beforeGust || restatesGust)) {
      found.gusts.push(token);
    } else if ((looksLikeDegrees(token) && !underGust) || (namedDirection && !hasDirection)) {
      const isDirection =
        alone ||
        token.low > HOTTEST ||
        is(before, 'from') ||
        (is(before, 'wind', 'point') && !startsLine(token)) ||
        (is(justAfter, 'at') && isFigure(after));
      if (isDirection) found.degrees.push(token);
    } else if (token.unit) {
      found.speeds.push(token);
    } else if (!hasDirection && isFigure(after) && (alone || is(before, 'wind'))) {
      found.degrees.push(token);
    } else if (alone || (isFigure(before) && found.speeds.includes(before) && !startsLine(token))) {
      found.speeds.push(token);
    } else if (
      is(before, 'point', 'wind', 'variable', 'from') ||
      (isFigure(before) && found.degrees.includes(before))
    ) {
      if (startsLine(token)) loose.push(token);
      else found.speeds.push(token);
    } else if (is(after, 'point', 'from', 'gust')) {
      loose.push(token);
    }
  });
  // A bare figure that only stands near the wind is its speed when nothing else is.
  if (found.speeds.length === speedsBefore) found.speeds.push(...loose);
}

export function findMentions(tokens: Token[]): Mentions {
  const found: Mentions = {
    points: [],
    degrees: [],
    speeds: [],
    gusts: [],
    calm: false,
    variable: false,
    light: false,
  };
  const alone = !tokens.some((token) => is(token, 'other'));
  for (const sentence of splitAt(tokens, 'stop')) {
    let windBegun = false;
    for (const phrase of splitAt(sentence, 'other')) {
      // "NW 10 in the morning, SW later": the rest of the wind's sentence may name a second one.
      const goesOn = windBegun && phrase.some((token) => is(token, 'point', 'change', 'turn'));
      if (!alone && !goesOn && !isAboutWind(phrase)) continue;
      readPhrase(phrase, alone, found);
      windBegun = true;
    }
  }
  return found;
}
