/**
 * Everything that the app draws on a map. Shapes are GeoJSON, laid out on the sphere so that they
 * keep their size at any latitude. Labels are plain data, which `labels.ts` finds room for.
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
  /** An uncertain cone, or a lane that the scent crosses. */
  dashed?: boolean;
}

interface Ranked {
  at: Place;
  /** Where labels crowd, the highest stays. */
  rank: number;
}

export interface MapLabel extends Ranked {
  text: string;
  /** The side of its point that it prefers, to keep off the cone. Without one it lies on the point. */
  side?: 'north' | 'south';
}

export interface Overlay {
  shapes: FeatureCollection<Geometry, Marks>;
  labels: MapLabel[];
  /** The pins among the shapes, which labels keep clear of. */
  pins: Ranked[];
}

export type StandLayout = Omit<Stand, 'id' | 'spotId' | 'name' | 'createdAt' | 'updatedAt'>;

/** A stand's scent at the hour shown. */
export interface Scent {
  cone: Cone;
  grade: Grade;
  thermal?: Cone | null;
}

type Drawn = Feature<Geometry, Marks>;
type Pin = Ranked & { verdict?: GradeName };
type Part = Drawn | MapLabel | Pin;

/** A stand's name on the spot's map ranks by its grade instead. */
const RANK = { ring: 0, thermal: 1, lane: 2, scentedLane: 3, place: 4 };

const position = ({ lat, lon }: Place): Position => [lon, lat];
const drawn = (geometry: Geometry, properties: Marks): Drawn => ({
  type: 'Feature',
  geometry,
  properties,
});
const line = (places: Place[], marks: Marks) =>
  drawn({ type: 'LineString', coordinates: places.map(position) }, marks);

const sideOf = (deg: number) => (angleBetween(deg, 0) < 90 ? 'north' : 'south');

const pin = (at: Place, rank: number, scent?: Scent | null): Pin => ({
  at,
  rank,
  verdict: scent ? gradeName(scent.grade) : undefined,
});

const named = (at: Place, text: string, rank: number, side: MapLabel['side'] = 'south'): Part[] => [
  pin(at, rank),
  { at, text, rank, side },
];

function overlayOf(parts: Part[]): Overlay {
  const labels = parts.filter((part) => 'text' in part);
  const pins = parts.filter((part): part is Pin => 'at' in part && !('text' in part));
  const features = [
    ...parts.filter((part) => 'geometry' in part),
    ...pins.map(({ at, verdict }) =>
      drawn({ type: 'Point', coordinates: position(at) }, { kind: 'pin', verdict }),
    ),
  ];
  return { shapes: { type: 'FeatureCollection', features }, labels, pins };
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

const thermalOf = (tip: Place, thermal: Cone, lengthM: number): Part[] => [
  line(wedge(tip, thermal, lengthM).sides, { kind: 'thermal' }),
  {
    at: destination(tip, thermal.axisDeg ?? 0, lengthM * 0.7),
    text: 'Thermal',
    rank: RANK.thermal,
  },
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
      { at: destination(stand, 0, radiusM), text: lengthText(radiusM, display), rank: RANK.ring },
    ]),
    ...mergeSectors(stand.goodSectors).map((sector) =>
      line(arc(stand, sector.fromDeg - 0.5, widthOf(sector) + 1, reach * 1.05), { kind: 'sector' }),
    ),
    ...stand.lanes.flatMap(({ bearingDeg, lengthM }, index): Part[] => {
      const scented = scent !== null && inCone(scent.cone, bearingDeg);
      return [
        line([stand, destination(stand, bearingDeg, lengthM)], { kind: 'lane', dashed: scented }),
        {
          at: destination(stand, bearingDeg, Math.min(lengthM, reach * 0.85)),
          text: laneName(index) + (scented ? '\nin cone' : ''),
          side: sideOf(bearingDeg),
          rank: scented ? RANK.scentedLane : RANK.lane,
        },
      ];
    }),
    ...(start
      ? [
          line([start, stand], { kind: 'approach' }),
          ...named(start, 'Approach', RANK.place, sideOf(bearingDeg(stand, start))),
        ]
      : []),
    pin(stand, RANK.place, scent),
  ]);
}

export function spotOverlay(
  spot: Place,
  stands: readonly Stand[],
  scentOf: (stand: Stand) => Scent | null,
): Overlay {
  return overlayOf(
    stands.flatMap((stand): Part[] => {
      const [at, scent] = [unwrapLongitude(spot, stand), scentOf(stand)];
      if (!scent) return named(at, stand.name, RANK.place);
      const upwind = sideOf((scent.cone.axisDeg ?? 0) + 180);
      const text = `${stand.name}\n${gradeText(scent.grade)}`;
      return [
        ...coneOf(at, scent, outerRing(stand)),
        pin(at, scent.grade, scent),
        { at, text, rank: scent.grade, side: upwind },
      ];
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
    {
      at: destination(anchor, 0, LIMITS.reachM),
      text: `${distanceText(LIMITS.reachM, display)} limit`,
      rank: RANK.ring,
    },
  ];
  return overlayOf([
    ...(limit ?? []),
    ...landmarks.flatMap((each) =>
      named(anchor ? unwrapLongitude(anchor, each) : each, each.name, RANK.place),
    ),
  ]);
}

/** "320 m NE 45° of Home farm" */
export function offsetText(anchor: Landmark, place: Place, display: Display): string {
  const metres = distanceM(anchor, place);
  return metres < LIMITS.shortestM
    ? `at ${anchor.name}`
    : `${distanceText(metres, display)} ${bearingText(bearingDeg(anchor, place))} of ${anchor.name}`;
}
