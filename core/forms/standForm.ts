/** The rules of Add and Edit Stand. */
import { normalizeDeg } from '../geo/angles';
import { coordinatesText } from '../geo/coordinates';
import { distanceM } from '../geo/sphere';
import {
  DEFAULT_RINGS,
  LIMITS,
  approachOf,
  SIT_KINDS,
  type Place,
  type SitKind,
  type Spot,
  type Stand,
} from '../library/records';
import { roundTo } from '../util/numbers';
import { accept, refuse } from '../util/result';
import { editableText, readDegrees, readLength, readName } from './fields';
import { lengthUnit, type Display } from '../text/units';
import { laneName } from '../wind/cone';
import { sectorFrom } from '../wind/sectors';
import { formReader, inReach, newest, readPlace, tooFar, type InputLocale } from './form';
import { sectorDraft, type SectorDraft } from './sectorDraft';

export interface StandDraft {
  name: string;
  coordinates: string;
  sectors: SectorDraft[];
  approach: string;
  lanes: { bearing: string; length: string }[];
  rings: string[];
  skips: SitKind[];
  downhill: string;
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
  downhill: 'Downhill direction',
};

/** 50, 100 and 200 of the user's own unit, in metres. */
export const defaultRings = (display: Display) =>
  DEFAULT_RINGS.map((figure) => roundTo(figure * lengthUnit(display).metric, 2));

const atSpot = (stands: readonly Stand[], spot: Spot) =>
  stands.filter(({ spotId }) => spotId === spot.id);

/** Rings that were left at the metric default are no choice of the user's. */
function startingRings(spot: Spot, stands: readonly Stand[], display: Display): number[] {
  const { rings = DEFAULT_RINGS } = newest(atSpot(stands, spot)) ?? newest(stands) ?? {};
  return rings.join() === DEFAULT_RINGS.join() ? defaultRings(display) : rings;
}

/** The approach start of the spot's last stand that has one. Stands often share their parking. */
export function lastApproach(spot: Spot, stands: readonly Stand[]) {
  const stand = newest(atSpot(stands, spot).filter(approachOf));
  const start = stand && approachOf(stand);
  return start ? { standName: stand.name, text: coordinatesText(start) } : null;
}

/** A new stand starts at its spot, with the rings of the last of `stands`. */
export function standDraft(
  spot: Spot,
  stand: Stand | undefined,
  display: Display,
  stands: readonly Stand[] = [],
): StandDraft {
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
    rings: (stand?.rings ?? startingRings(spot, stands, display)).map(length),
    skips: [...(stand?.skips ?? [])],
    downhill: String(stand?.downhillDeg ?? ''),
  };
}

/** The fields that can be read so far, for the preview, and the form's result as a whole. */
export function readStandDraft(draft: StandDraft, spot: Spot, locale: InputLocale, stored?: Stand) {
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

  const place = take(STAND_LABELS.coordinates, readPlace(draft.coordinates, locale, stored));
  if (place && !inReach(place, spot))
    take(STAND_LABELS.coordinates, tooFar(place, spot, 'the spot', locale));

  const start = draft.approach.trim()
    ? take(STAND_LABELS.approach, readPlace(draft.approach, locale, stored && approachOf(stored)))
    : undefined;
  if (place && start && !inReach(start, place))
    take(STAND_LABELS.approach, tooFar(start, place, 'the stand', locale));
  if (place && start && distanceM(start, place) < LIMITS.shortestM)
    take(STAND_LABELS.approach, refuse('This is the stand itself. Set where you start from.'));

  // Untouched text keeps the stored length, which may have been typed in another unit.
  const length = (text: string, before: readonly number[] = []) => {
    const same = before.find((metres) => editableText(metres, lengthUnit(locale)) === text);
    return same === undefined ? readLength(text, locale) : accept(same);
  };
  const lanes = draft.lanes.flatMap((lane, index) => {
    const bearing = take(STAND_LABELS.laneBearing(index), readDegrees(lane.bearing));
    const lengthM = take(
      STAND_LABELS.laneLength(index),
      length(
        lane.length,
        stored?.lanes.map((each) => each.lengthM),
      ),
    );
    return bearing === undefined || lengthM === undefined
      ? []
      : [{ bearingDeg: normalizeDeg(bearing), lengthM }];
  });
  const rings = draft.rings.flatMap(
    (ring, index) => take(STAND_LABELS.ring(index), length(ring, stored?.rings)) ?? [],
  );
  const downhill = draft.downhill.trim()
    ? take(STAND_LABELS.downhill, readDegrees(draft.downhill))
    : undefined;
  const skips = SIT_KINDS.filter((kind) => draft.skips.includes(kind));

  const layout = {
    ...(place ?? { lat: spot.lat, lon: spot.lon }),
    goodSectors,
    approachLat: start?.lat,
    approachLon: start?.lon,
    lanes,
    rings: [...new Set(rings)].sort((a, b) => a - b),
    downhillDeg: downhill === undefined ? undefined : normalizeDeg(downhill),
  };
  const result = finish<StandFields>(
    name ? { name, ...layout, skips: skips.length ? skips : undefined } : null,
  );
  return { layout, result };
}

const onPin = (place: Place, spot: Spot) => distanceM(place, spot) < LIMITS.shortestM;

/** A new stand starts on its spot's pin, so one that is saved there may never have been placed. */
export const isLeftOnSpot = (place: Place, spot: Spot, stored?: Stand) =>
  onPin(place, spot) && !(stored && onPin(stored, spot));
