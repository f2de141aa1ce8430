/** Finds the parts of a map link that may be a position. `coordinates.ts` reads them. */

export interface LinkParts {
  /** What the link points at, most exact first. A part may turn out to be a place's name. */
  targets: string[];
  /** The centre of its view. Empty when it has a target, which may lie far from the centre. */
  views: string[];
}

const NUMBER = String.raw`(-?\d+(?:\.\d+)?)`;
const VALUE = '([^&#]+)';

/** A pattern, in which `<n>` is a number, and its position with the latitude first. */
type Rule = [pattern: RegExp, position: string];
const rule = (pattern: string, position = '$1'): Rule => [
  new RegExp(`^.*${pattern.replaceAll('<n>', NUMBER)}.*$`, 'i'),
  position,
];
const parameter = (names: string) => rule(`[?&#](?:${names})=${VALUE}`);

/** Each rule takes its last match: a link lists earlier places and stops before the chosen one. */
const TARGETS = [
  rule('!3d<n>!4d<n>', '$1,$2'),
  rule('/dir/(?:[^/?@]*/)*?([^/?@=]+)/?(?:(?<=/)(?:@|\\w+=)|\\?|$)'),
  rule('/dir/.*!2m2!1d<n>!2d<n>(?![\\d.]|.*!1m)', '$2,$1'),
  rule('[?&](?:route|daddr)=[^&#]*(?:;|to:)([^&#]+)'),
  parameter('daddr|destination|dest|to'),
  rule('[?&]mlat=([^&#]+)(?:&.*)?&mlon=([^&#]+)', '$1,$2'),
  rule('[?&](?:sp=point|rtp=[^&#]*~pos)\\.<n>_<n>[^~&#]*(?=[&#]|$)', '$1,$2'),
  rule('windy\\.com/(?:[^?#]*/)?<n>/<n>', '$1,$2'),
  parameter('coordinates?|pin|markers?|pt|point|whatshere\\[point\\]'),
  rule('mapy\\..*[?&]source=coor&id=<n>,<n>', '$2,$1'),
  // Apple's `ll` is the pin, and its `q` only the pin's label.
  rule(`apple\\..*[?&]ll=${VALUE}`),
  rule(`[?&:](?:q|query)=${VALUE}`),
  rule('/(?:place|search|query)/([^/?#]+)'),
  rule('geo:(?!0,0\\?)([^,;?]+,[^,;?]+)'),
  rule('[?&#]lat(?:itude)?=([^&#]+)(?:&.*)?&(?:lon|lng|long|longitude)=([^&#]+)', '$1,$2'),
  rule('[?&#](?:lon|lng|long|longitude)=([^&#]+)(?:&.*)?&lat(?:itude)?=([^&#]+)', '$2,$1'),
  rule(`[?&#]ll=(?<!(?:google|yandex)\\..*)${VALUE}`),
  // These name a place or a route and give no position for it.
  rule(
    '(/(?:dir|node|way|relation|org)/|[?&](?:saddr|origin|from|rtext|rtp|sp|address|cid|where1)=)',
  ),
  rule('windy\\.com/.*,([md]:)'),
];

const VIEWS = [
  rule('/@([^,/]+,[^,/?]+)'),
  rule('(?:#|[#?&]map=)[\\d.]+/<n>/<n>', '$1,$2'),
  rule('gaiagps\\..*[?&]loc=[\\d.]+/<n>/<n>', '$2,$1'),
  rule('[?&]cp=<n>~<n>', '$1,$2'),
  rule('mapy\\..*[?&]x=<n>&y=<n>', '$2,$1'),
  rule('windy\\.com/.*\\?(?:[a-z][^,]*,|\\d[\\d-]*,)*<n>,<n>,\\d', '$1,$2'),
  parameter('ll|center'),
  parameter('sll'),
];

/** The size of the view, which is written just as a position is. */
const SPAN = /(?<=[?&#])(?:s?spn|span)=[^&#]*/gi;
/** Two figures that may be a position, but not a zoom with the latitude after it. */
const PAIR = /-?\d+\.\d{3,}(?:, ?|[_~/;])-?\d+\.\d{3,}(?![\da-z]|\/-?\d+\.\d{3})/gi;
const LONGITUDE_FIRST =
  /^(?:\w+:\/\/)?[\w.-]*\b(?:yandex|2gis|arcgis|nationalmap|(?:geoportail|cartes)\.gouv)\./i;

export const isLink = (word: string) =>
  /:\/\/|\bgeo:|\bgoogle\.navigation:|\w\.[a-z]{2,}[/?]/i.test(word);

function decode(link: string): string {
  return link.replaceAll('+', ' ').replace(/(%[\da-f]{2})+/gi, (escaped) => {
    try {
      return decodeURIComponent(escaped);
    } catch {
      return escaped;
    }
  });
}

/** Leaves out quotes, a label, a zoom or height after the position, and a sentence's full stop. */
const bare = (part: string) =>
  part
    .replace(/^'(.*)'$/, '$1')
    .replace(/^(?:loc:|ll\.|.*[@|])|\(.+|[).,!>]+$/g, '')
    .replace(/^(-?\d+\.\d+, ?-?\d+\.\d+),.*/, '$1');

export function partsOf(link: string): LinkParts {
  const text = decode(link).replace(SPAN, '');
  const inOrder = (part: string) =>
    LONGITUDE_FIRST.test(text) ? part.split(/[,;]/).slice(0, 2).reverse().join() : part;
  const find = (rules: Rule[]) =>
    rules.flatMap(([pattern, position]) =>
      pattern.test(text) ? inOrder(bare(text.replace(pattern, position))) : [],
    );

  const targets = find(TARGETS);
  if (targets.length) return { targets, views: [] };
  const views = find(VIEWS);
  const isView = (pair: string) =>
    views.some((view) => pair.split(/[,_~/; ]+/).every((figure) => view.includes(figure)));
  const [pair, ...others] = [...new Set(text.match(PAIR))].filter((each) => !isView(each));
  if (!pair) return { targets: [], views };
  // A pair that the rules do not know may be the pin, so the view is out. It is taken for the pin
  // only where it can be little else: alone, and in the path or with no view beside it.
  const isInPath = !!text.split(/[?#]/)[0]?.includes(pair);
  const isPin = !others.length && pair.includes(',') && (isInPath || !views.length);
  return { targets: isPin ? [inOrder(pair)] : [], views: [] };
}
