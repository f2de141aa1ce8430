/**
 * Everything that the app draws on a map, as GeoJSON. Shapes are laid out on the sphere, so they
 * keep their size at any latitude. Labels are apart, so that a font fault cannot hold up a cone.
 */
import type { Feature, FeatureCollection, Geometry, Position } from 'geojson';
import { angleBetween, bearingText } from '../geo/angles';
import { bearingDeg, unwrapLongitude, distanceM, destination } from '../geo/sphere';
import { range } from '../util/numbers';
import { LIMITS, approachOf, type Place, type Stand } from '../library/records';
import { distanceText, lengthText, type Display } from '../text/units';
import { inCone, laneName, type Cone } from '../wind/cone';
import { LEVEL_WORDS } from '../wind/reason';
import { mergeSectors, widthOf } from '../wind/sectors';
import type { Level } from '../wind/verdict';

export type ShapeKind =
  'cone' | 'coneEdge' | 'ring' | 'sector' | 'lane' | 'approach' | 'limit' | 'pin';

interface Marks {
  kind?: ShapeKind;
  level?: Level;
  /** An uncertain cone, or a lane that the scent crosses. */
  dashed?: boolean;
  text?: string;
  /** The side of its point that a name prefers, to keep off the cone or its own line. */
  side?: 'north' | 'south';
}

export interface Overlay {
  shapes: FeatureCollection<Geometry, Marks>;
  labels: FeatureCollection<Geometry, Marks>;
}

export type StandLayout = Omit<Stand, 'id' | 'spotId' | 'name' | 'createdAt' | 'updatedAt'>;

/** A stand's scent at the hour shown. */
export interface Scent {
  cone: Cone;
  level: Level;
}

type Drawn = Feature<Geometry, Marks>;

const position = ({ lat, lon }: Place): Position => [lon, lat];
const drawn = (geometry: Geometry, properties: Marks): Drawn => ({
  type: 'Feature',
  geometry,
  properties,
});
const point = (at: Place, marks: Marks) =>
  drawn({ type: 'Point', coordinates: position(at) }, marks);
const line = (places: Place[], marks: Marks) =>
  drawn({ type: 'LineString', coordinates: places.map(position) }, marks);

const sideOf = (deg: number) => (angleBetween(deg, 0) < 90 ? 'north' : 'south');

const named = (at: Place, text: string, scent?: Scent) => [
  point(at, { kind: 'pin', level: scent?.level }),
  point(at, { text, side: sideOf((scent?.cone.axisDeg ?? 0) + 180) }),
];

function overlayOf(features: Drawn[]): Overlay {
  const only = (labels: boolean): Overlay['shapes'] => ({
    type: 'FeatureCollection',
    features: features.filter(({ properties }) => 'text' in properties === labels),
  });
  return { shapes: only(false), labels: only(true) };
}

function arc(centre: Place, fromDeg: number, sweepDeg: number, radiusM: number): Place[] {
  const steps = Math.max(1, Math.ceil(sweepDeg / 5));
  return range(steps + 1).map((step) =>
    destination(centre, fromDeg + (sweepDeg * step) / steps, radiusM),
  );
}

export const outerRing = ({ rings }: StandLayout) => Math.max(LIMITS.shortestM, ...rings);

/** Only the sides are outlined. The far edge is open, since scent travels on. */
function coneOf(tip: Place, { cone, level }: Scent, lengthM: number): Drawn[] {
  const { axisDeg, halfAngleDeg, uncertain } = cone;
  const rim = arc(tip, (axisDeg ?? 0) - halfAngleDeg, 2 * halfAngleDeg, lengthM);
  const [left = tip, right = tip] = [rim[0], rim.at(-1)];
  const outline = axisDeg === null ? [...rim.slice(0, -1), left] : [tip, ...rim, tip];
  return [
    drawn({ type: 'Polygon', coordinates: [outline.map(position)] }, { kind: 'cone', level }),
    line(axisDeg === null ? outline : [left, tip, right], {
      kind: 'coneEdge',
      level,
      dashed: uncertain,
    }),
  ];
}

export function standOverlay(stand: StandLayout, scent: Scent | null, display: Display): Overlay {
  const reach = outerRing(stand);
  const approach = approachOf(stand);
  const start = approach && unwrapLongitude(stand, approach);
  return overlayOf([
    ...(scent ? coneOf(stand, scent, reach) : []),
    ...stand.rings.flatMap((radiusM) => [
      line(arc(stand, 0, 360, radiusM), { kind: 'ring' }),
      point(destination(stand, 0, radiusM), { text: lengthText(radiusM, display) }),
    ]),
    ...mergeSectors(stand.goodSectors).map((sector) =>
      line(arc(stand, sector.fromDeg - 0.5, widthOf(sector) + 1, reach * 1.05), { kind: 'sector' }),
    ),
    ...stand.lanes.flatMap(({ bearingDeg, lengthM }, index) => {
      const scented = scent !== null && inCone(scent.cone, bearingDeg);
      const labelAt = destination(stand, bearingDeg, Math.min(lengthM, reach * 0.85));
      return [
        line([stand, destination(stand, bearingDeg, lengthM)], { kind: 'lane', dashed: scented }),
        point(labelAt, {
          text: laneName(index) + (scented ? '\nin cone' : ''),
          side: sideOf(bearingDeg),
        }),
      ];
    }),
    ...(start ? [line([start, stand], { kind: 'approach' }), ...named(start, 'Start')] : []),
    point(stand, { kind: 'pin', level: scent?.level }),
  ]);
}

export function spotOverlay(
  spot: Place,
  stands: readonly Stand[],
  scentOf: (stand: Stand) => Scent | null,
): Overlay {
  return overlayOf(
    stands.flatMap((stand) => {
      const [at, scent] = [unwrapLongitude(spot, stand), scentOf(stand)];
      if (!scent) return named(at, stand.name);
      const text = `${stand.name}\n${LEVEL_WORDS[scent.level]}`;
      return [...coneOf(at, scent, outerRing(stand)), ...named(at, text, scent)];
    }),
  );
}

export type Landmark = Place & { name: string };

/** What a pin is placed by when the base map is blank: known places, and the limit around one. */
export function pickerOverlay(
  anchor: Place | null,
  landmarks: readonly Landmark[],
  display: Display,
): Overlay {
  const limit = anchor && [
    line(arc(anchor, 0, 360, LIMITS.reachM), { kind: 'limit' }),
    point(destination(anchor, 0, LIMITS.reachM), {
      text: `${distanceText(LIMITS.reachM, display)} limit`,
    }),
  ];
  return overlayOf([
    ...(limit ?? []),
    ...landmarks.flatMap((each) => named(anchor ? unwrapLongitude(anchor, each) : each, each.name)),
  ]);
}

/** "320 m NE 45° of Home farm" */
export function offsetText(anchor: Landmark, place: Place, display: Display): string {
  const metres = distanceM(anchor, place);
  return metres < LIMITS.shortestM
    ? `at ${anchor.name}`
    : `${distanceText(metres, display)} ${bearingText(bearingDeg(anchor, place))} of ${anchor.name}`;
}
