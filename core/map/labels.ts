/**
 * Lays out the labels that the app draws over a map. MapLibre Native has no system font to fall
 * back on, so it could not draw a name in every script.
 */
import { clamp } from '../util/numbers';
import { pointOf, type MapCamera, type Point, type Size } from './camera';
import type { MapLabel, Overlay } from './overlay';

export interface Box extends Size {
  left: number;
  top: number;
}

export interface PlacedLabel extends Box {
  /** Its place in the overlay's list. */
  index: number;
  text: string;
}

/** In multiples of the font size. A longer line wraps. */
export const LABEL_EM = { widest: 11, line: 1.2, padding: 0.25 };
const PIN_RADIUS = 9;

/** A generous guess. Measuring would cost a second layout for every hour that is stepped to. */
function lineWidthEm(line: string): number {
  const widthOf = (char: string) =>
    char >= '\u2e80' ? 1.2 : /[ !-;a-ln-vx-z]/.test(char) ? 0.58 : 0.8;
  return [...line].reduce((sum, char) => sum + widthOf(char), 2 * LABEL_EM.padding);
}

function sizeOf(text: string, fontSize: number): Size {
  const widths = text.split('\n').map(lineWidthEm);
  const lines = widths.reduce((sum, width) => sum + Math.ceil(width / LABEL_EM.widest), 0);
  return {
    width: Math.min(LABEL_EM.widest, Math.max(...widths)) * fontSize,
    height: lines * LABEL_EM.line * fontSize,
  };
}

export const around = ({ x, y }: Point, { width, height }: Size): Box => ({
  left: x - width / 2,
  top: y - height / 2,
  width,
  height,
});

export const overlaps = (a: Box, b: Box) =>
  a.left < b.left + b.width &&
  b.left < a.left + a.width &&
  a.top < b.top + b.height &&
  b.top < a.top + a.height;

/** Where a label may go, best first. */
function choices({ x, y }: Point, size: Size, side: MapLabel['side'], frame: Size): Box[] {
  if (!side) return [0, 0.5, -0.5].map((by) => around({ x: x + by * size.width, y }, size));
  const across = size.width / 2 + PIN_RADIUS + 1;
  const down = (size.height / 2 + PIN_RADIUS + 1) * (side === 'north' ? -1 : 1);
  const inside = clamp(x, size.width / 2, frame.width - size.width / 2);
  return [
    { x: inside, y: y + down },
    { x: inside, y: y - down },
    { x: x + across, y },
    { x: x - across, y },
    ...[1, -1].flatMap((by) =>
      [1, -1].map((to) => ({ x: x + (to * size.width) / 2, y: y + by * down })),
    ),
  ].map((centre) => around(centre, size));
}

/**
 * The highest rank is placed first, and a label with no room is left out. One covers a pin only as
 * a last resort, and only a pin of lower rank. `controls` are never covered.
 */
export function placeLabels(
  { labels, pins }: Overlay,
  camera: MapCamera,
  frame: Size,
  fontSize: number,
  controls: readonly Box[] = [],
): PlacedLabel[] {
  const inFrame = ({ left, top, width, height }: Box) =>
    left >= 0 && top >= 0 && left + width <= frame.width && top + height <= frame.height;
  const pinSize = { width: 2 * PIN_RADIUS, height: 2 * PIN_RADIUS };
  const pinBoxes = pins.map(({ at, rank }) => ({
    ...around(pointOf(at, camera, frame), pinSize),
    rank,
  }));
  const placed: PlacedLabel[] = [];
  const isFree = (box: Box) =>
    inFrame(box) && ![...controls, ...placed].some((other) => overlaps(box, other));

  const byRank = [...labels.entries()].sort(([, a], [, b]) => b.rank - a.rank);
  for (const [index, { at, text, side, rank }] of byRank) {
    const point = pointOf(at, camera, frame);
    // A name beside a point that cannot be seen would be taken for its neighbour's.
    if (!isFree(around(point, { width: 0, height: 0 }))) continue;
    const free = choices(point, sizeOf(text, fontSize), side, frame).filter(isFree);
    const box =
      free.find((each) => !pinBoxes.some((pin) => overlaps(each, pin))) ??
      free.find((each) => !pinBoxes.some((pin) => pin.rank >= rank && overlaps(each, pin)));
    if (box) placed.push({ ...box, index, text });
  }
  return placed;
}
