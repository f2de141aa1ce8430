/** The rules of Add and Edit Stand. */
import { normalizeDeg } from '../geo/angles';
import { coordinatesText } from '../geo/coordinates';
import { distanceM } from '../geo/sphere';
import {
  DEFAULT_RINGS,
  LIMITS,
  approachOf,
  type Sector,
  type Spot,
  type Stand,
} from '../library/records';
import { roundTo } from '../util/numbers';
import { refuse } from '../util/result';
import { editableText, readDegrees, readLength, readName } from './fields';
import { lengthUnit, type Display } from '../text/units';
import { laneName } from '../wind/cone';
import { sectorFrom, shownEnd } from '../wind/sectors';
import { formReader, inReach, readPlace, tooFar, type FormResult } from './form';

export interface SectorDraft {
  from: string;
  to: string;
}

export interface StandDraft {
  name: string;
  coordinates: string;
  sectors: SectorDraft[];
  approach: string;
  lanes: { bearing: string; length: string }[];
  rings: string[];
}

export type StandFields = Omit<Stand, 'id' | 'spotId' | 'createdAt' | 'updatedAt'>;

export const STAND_LABELS = {
  name: 'Name',
  coordinates: 'Position',
  sectors: 'Good wind',
  sectorFrom: (index: number) => `Sector ${index + 1} from`,
  sectorTo: (index: number) => `Sector ${index + 1} to`,
  approach: 'Approach start',
  laneBearing: (index: number) => `${laneName(index)} bearing`,
  laneLength: (index: number) => `${laneName(index)} length`,
  ring: (index: number) => `Ring ${index + 1}`,
};

/** 50, 100 and 200 of the user's own unit, in metres. */
export const defaultRings = (display: Display) =>
  DEFAULT_RINGS.map((figure) => roundTo(figure * lengthUnit(display).metric, 2));

export const sectorDraft = (sector: Sector): SectorDraft => ({
  from: String(sector.fromDeg),
  to: String(shownEnd(sector)),
});

/** Null while either edge is unreadable. */
export function draftedSector(draft: SectorDraft): Sector | null {
  const [from, to] = [readDegrees(draft.from), readDegrees(draft.to)];
  return from.ok && to.ok ? sectorFrom(from.value, to.value) : null;
}

/** A new stand starts at its spot. */
export function standDraft(spot: Spot, stand: Stand | undefined, display: Display): StandDraft {
  const length = (metres: number) => editableText(metres, lengthUnit(display));
  const approach = stand && approachOf(stand);
  return {
    name: stand?.name ?? '',
    coordinates: coordinatesText(stand ?? spot),
    sectors: stand?.goodSectors.map(sectorDraft) ?? [],
    approach: approach ? coordinatesText(approach) : '',
    lanes: (stand?.lanes ?? []).map(({ bearingDeg, lengthM }) => ({
      bearing: String(bearingDeg),
      length: length(lengthM),
    })),
    rings: (stand?.rings ?? DEFAULT_RINGS).map(length),
  };
}

/** The fields that can be read so far, for the preview, and the form's result as a whole. */
export function readStandDraft(draft: StandDraft, spot: Spot, display: Display, stored?: Stand) {
  const { take, finish } = formReader();
  const name = take(STAND_LABELS.name, readName(draft.name));

  if (!draft.sectors.length) take(STAND_LABELS.sectors, refuse('Choose at least one direction.'));
  if (draft.sectors.length > LIMITS.sectors)
    take(STAND_LABELS.sectors, refuse(`A stand has at most ${LIMITS.sectors} sectors.`));
  const goodSectors = draft.sectors.flatMap((sector, index) => {
    const from = take(STAND_LABELS.sectorFrom(index), readDegrees(sector.from));
    const to = take(STAND_LABELS.sectorTo(index), readDegrees(sector.to));
    return from === undefined || to === undefined ? [] : [sectorFrom(from, to)];
  });

  const place = take(STAND_LABELS.coordinates, readPlace(draft.coordinates, stored));
  if (place && !inReach(place, spot))
    take(STAND_LABELS.coordinates, tooFar('This is', place, spot, 'the spot', display));

  const start = draft.approach.trim()
    ? take(STAND_LABELS.approach, readPlace(draft.approach, stored && approachOf(stored)))
    : undefined;
  if (place && start && !inReach(start, place))
    take(STAND_LABELS.approach, tooFar('This is', start, place, 'the stand', display));
  if (place && start && distanceM(start, place) < LIMITS.shortestM)
    take(STAND_LABELS.approach, refuse('This is the stand itself. Set where your walk begins.'));

  const lanes = draft.lanes.flatMap((lane, index) => {
    const bearing = take(STAND_LABELS.laneBearing(index), readDegrees(lane.bearing));
    const lengthM = take(STAND_LABELS.laneLength(index), readLength(lane.length, display));
    return bearing === undefined || lengthM === undefined
      ? []
      : [{ bearingDeg: normalizeDeg(bearing), lengthM }];
  });
  const rings = draft.rings.flatMap(
    (ring, index) => take(STAND_LABELS.ring(index), readLength(ring, display)) ?? [],
  );

  const layout = {
    ...(place ?? { lat: spot.lat, lon: spot.lon }),
    goodSectors,
    approachLat: start?.lat,
    approachLon: start?.lon,
    lanes,
    rings: [...new Set(rings)].sort((a, b) => a - b),
  };
  const result: FormResult<StandFields> = finish({ name, ...layout });
  return { layout, result };
}
