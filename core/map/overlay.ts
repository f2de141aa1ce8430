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
import { gradeText } from '../wind/reason';
import { mergeSectors, widthOf } from '../wind/sectors';
import { gradeName, type Grade, type GradeName } from '../wind/verdict';

export type ShapeKind =
  'cone' | 'coneEdge' | 'thermal' | 'ring' | 'sector' | 'lane' | 'approach' | 'limit' | 'pin';

interface Marks {
  kind?: ShapeKind;
  verdict?: GradeName;
  /** Where names crowd each other, the lowest is drawn first and stays. */
  order?: number;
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
  grade: Grade;
  thermal?: Cone | null;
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

const pin = (at: Place, scent?: Scent | null) =>
  point(at, { kind: 'pin', verdict: scent ? gradeName(scent.grade) : undefined });

const named = (at: Place, text: string, scent?: Scent) => [
  pin(at, scent),
  point(at, { text, side: sideOf((scent?.cone.axisDeg ?? 0) + 180), order: -(scent?.grade ?? 0) }),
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
function wedge(tip: Place, { axisDeg, halfAngleDeg }: Cone, lengthM: number) {
  const rim = arc(tip, (axisDeg ?? 0) - halfAngleDeg, 2 * halfAngleDeg, lengthM);
  const [left = tip, right = tip] = [rim[0], rim.at(-1)];
  const outline = axisDeg === null ? [...rim.slice(0, -1), left] : [tip, ...rim, tip];
  return { outline, sides: axisDeg === null ? outline : [left, tip, right] };
}

function coneOf(tip: Place, { cone, grade }: Scent, lengthM: number): Drawn[] {
  const { outline, sides } = wedge(tip, cone, lengthM);
  const verdict = gradeName(grade);
  return [
    drawn({ type: 'Polygon', coordinates: [outline.map(position)] }, { kind: 'cone', verdict }),
    line(sides, { kind: 'coneEdge', verdict, dashed: cone.uncertain }),
  ];
}

const thermalOf = (tip: Place, thermal: Cone, lengthM: number): Drawn[] => [
  line(wedge(tip, thermal, lengthM).sides, { kind: 'thermal' }),
  point(destination(tip, thermal.axisDeg ?? 0, lengthM * 0.7), { text: 'Thermal' }),
];

export function standOverlay(stand: StandLayout, scent: Scent | null, display: Display): Overlay {
  const reach = outerRing(stand);
  const approach = approachOf(stand);
  const start = approach && unwrapLongitude(stand, approach);
  return overlayOf([
    ...(scent ? coneOf(stand, scent, reach) : []),
    ...(scent?.thermal ? thermalOf(stand, scent.thermal, reach) : []),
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
    ...(start ? [line([start, stand], { kind: 'approach' }), ...named(start, 'Approach')] : []),
    pin(stand, scent),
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
      const text = `${stand.name}\n${gradeText(scent.grade)}`;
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
