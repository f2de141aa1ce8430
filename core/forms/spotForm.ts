/** The rules of Add and Edit Spot. */
import { coordinatesText, readCoordinates } from '../geo/coordinates';
import { bearingDeg, destination, distanceM, samePlace, unwrapLongitude } from '../geo/sphere';
import {
  SIT_KINDS,
  approachOf,
  sitKindsOf,
  type Place,
  type SitKind,
  type Spot,
  type Stand,
} from '../library/records';
import { DEFAULT_PRESET, huntsAtNight, presetOf } from '../score/presets';
import { zoneAt } from '../time/zone';
import { roundTo } from '../util/numbers';
import { refuse } from '../util/result';
import { readName, readOffset } from './fields';
import { formReader, inReach, newest, readPlace, type InputLocale } from './form';

export interface SpotDraft {
  name: string;
  coordinates: string;
  startOffset: string;
  endOffset: string;
  /** A zone that the user picked, and the look-up's answer that it overrules. */
  pickedZone: { zone: string; lookedUp: string } | null;
  /** A preset's id. */
  species: string;
  sits: SitKind[];
  /** The night sit came with the species, and so leaves with it. */
  nightProposed: boolean;
}

export type SpotFields = Omit<Spot, 'id' | 'createdAt' | 'updatedAt'>;

export const SPOT_LABELS = {
  name: 'Name',
  coordinates: 'Position',
  startOffset: 'Start, minutes from sunrise',
  endOffset: 'End, minutes from sunset',
  sits: 'Sits',
};

/** The preset that a spot is on, or that its own weights began as. */
const speciesOf = (spot?: Spot) => (spot ? presetOf(spot.presetId) : DEFAULT_PRESET).id;

/** A new spot starts with the hours of the last of `spots`. */
export function startingHours(spots: readonly Spot[]) {
  const { huntStartOffsetMin = 0, huntEndOffsetMin = 0 } = newest(spots) ?? {};
  return { huntStartOffsetMin, huntEndOffsetMin };
}

export function spotDraft(spot?: Spot, spots: readonly Spot[] = []): SpotDraft {
  const hours = spot ?? startingHours(spots);
  return {
    name: spot?.name ?? '',
    coordinates: spot ? coordinatesText(spot) : '',
    startOffset: String(hours.huntStartOffsetMin),
    endOffset: String(hours.huntEndOffsetMin),
    pickedZone: spot ? { zone: spot.timeZone, lookedUp: zoneAt(spot) } : null,
    species: speciesOf(spot),
    sits: sitKindsOf(spot ?? {}),
    nightProposed: false,
  };
}

/** What changes in the draft when a species is chosen. */
export function chooseSpecies(draft: SpotDraft, species: string): Partial<SpotDraft> {
  if (species === draft.species) return {};
  const chosen = draft.sits.filter((kind) => !(draft.nightProposed && kind === 'night'));
  const nightProposed = huntsAtNight(species) && !chosen.includes('night');
  return { species, nightProposed, sits: nightProposed ? [...chosen, 'night'] : chosen };
}

function zoneFor(place: Place, picked: SpotDraft['pickedZone']) {
  const lookedUp = zoneAt(place);
  return { zone: picked?.lookedUp === lookedUp ? picked.zone : lookedUp, lookedUp };
}

/** The picked zone holds until the look-up's answer changes. Null while there is no position. */
export function draftZone({ coordinates, pickedZone }: SpotDraft, language?: string) {
  const place = readCoordinates(coordinates, language);
  return place.ok ? zoneFor(place.value, pickedZone) : null;
}

export function readSpotDraft(draft: SpotDraft, locale: InputLocale, stored?: Spot) {
  const { take, finish } = formReader();
  const name = take(SPOT_LABELS.name, readName(draft.name));
  const place = take(SPOT_LABELS.coordinates, readPlace(draft.coordinates, locale, stored));
  if (!draft.sits.length) take(SPOT_LABELS.sits, refuse('Choose at least one sit.'));
  const start = take(SPOT_LABELS.startOffset, readOffset(draft.startOffset));
  const end = take(SPOT_LABELS.endOffset, readOffset(draft.endOffset));
  return finish<SpotFields>(
    name && place && start !== undefined && end !== undefined
      ? {
          name,
          ...place,
          timeZone: zoneFor(place, draft.pickedZone).zone,
          huntStartOffsetMin: start,
          huntEndOffsetMin: end,
          presetId: stored && speciesOf(stored) === draft.species ? stored.presetId : draft.species,
          sits: SIT_KINDS.filter((kind) => draft.sits.includes(kind)),
        }
      : null,
  );
}

/** The first stand that moving its spot would leave out of reach. */
export const standLeftBehind = (from: Place, to: Place, stands: readonly Stand[]) =>
  samePlace(from, to) ? undefined : stands.find((stand) => !inReach(to, stand));

/** Each stand and approach start keeps its distance and bearing from the spot. */
export function moveStands(from: Place, to: Place, stands: readonly Stand[]): Stand[] {
  const move = (place: Place): Place => {
    const moved = destination(to, bearingDeg(from, place), distanceM(from, place));
    const { lat, lon } = unwrapLongitude({ lon: 0 }, moved);
    return { lat: roundTo(lat, 6), lon: roundTo(lon, 6) };
  };
  return stands.map((stand) => {
    const before = approachOf(stand);
    const start = before && move(before);
    return { ...stand, ...move(stand), approachLat: start?.lat, approachLon: start?.lon };
  });
}
