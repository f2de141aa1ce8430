/** What a map shows, and how many metres a point of it covers. */
import { RADIANS, signedAngle } from '../geo/angles';
import { unwrapLongitude, distanceM } from '../geo/sphere';
import { clamp } from '../util/numbers';
import type { Place } from '../library/records';
import { lengthUnit, longUnit, type Display } from '../text/units';

const ZOOM = { least: 0, most: 22 };
/** The world's width at zoom 0. */
const WORLD_PT = 512;
const EQUATOR_M = 40_030_174;

export interface MapCamera {
  centre: Place;
  zoom: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

const mappedLat = ({ lat }: Place) => clamp(lat, -85, 85) * RADIANS;
const atZoomZero = (place: Place) => (EQUATOR_M / WORLD_PT) * Math.cos(mappedLat(place));

/** Where MapLibre draws a place, from the frame's top left corner: Web Mercator, north up. */
export function pointOf(place: Place, { centre, zoom }: MapCamera, frame: Size): Point {
  const perRadian = (WORLD_PT * 2 ** zoom) / (2 * Math.PI);
  const northing = (of: Place) => Math.asinh(Math.tan(mappedLat(of)));
  return {
    x: frame.width / 2 + perRadian * signedAngle(centre.lon, place.lon) * RADIANS,
    y: frame.height / 2 - perRadian * (northing(place) - northing(centre)),
  };
}

export const metresPerPoint = ({ centre, zoom }: MapCamera) => atZoomZero(centre) / 2 ** zoom;

export const zoomedBy = ({ centre, zoom }: MapCamera, steps: number): MapCamera => ({
  centre,
  zoom: clamp(zoom + steps, ZOOM.least, ZOOM.most),
});

/** A circle on the ground, fitted to a circle on the screen. */
export const fitted = (centre: Place, radiusM: number, radiusPt: number) =>
  zoomedBy({ centre, zoom: 0 }, Math.log2((atZoomZero(centre) * radiusPt) / radiusM));

/** The circle that holds every place with its own reach around it. */
export function enclosing(anchor: Place, places: readonly (Place & { reachM: number })[]) {
  const near = places.map((place) => unwrapLongitude(anchor, place));
  const middle = (values: number[]) => (Math.min(...values) + Math.max(...values)) / 2;
  const centre = {
    lat: middle(near.map(({ lat }) => lat)),
    lon: middle(near.map(({ lon }) => lon)),
  };
  const radiusM = Math.max(...places.map((place) => distanceM(centre, place) + place.reachM));
  return { centre, radiusM };
}

/** The longest round distance that fits in `widestPt`. */
export function scaleBar(camera: MapCamera, widestPt: number, display: Display) {
  const perPoint = metresPerPoint(camera);
  const long = longUnit(display);
  const unit = widestPt * perPoint >= long.metric ? long : lengthUnit(display);
  const most = (widestPt * perPoint) / unit.metric;
  const power = 10 ** Math.floor(Math.log10(most));
  const figure = ([5, 2].find((step) => step * power <= most) ?? 1) * power;
  return { widthPt: (figure * unit.metric) / perPoint, text: `${figure} ${unit.label}` };
}
