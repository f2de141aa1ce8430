/** Where ticked waypoints would go, and which of them the tier has room for. */
import { inReach } from '../forms/form';
import { startingHours } from '../forms/spotForm';
import { distanceM } from '../geo/sphere';
import { LIMITS, type Library, type Place, type Spot, type Stand } from '../library/records';
import { DEFAULT_PRESET } from '../score/presets';
import { MOST_STANDS, addSpotAccess, addStandAccess, standsAt } from '../tiers/access';
import type { Access, Tier } from '../tiers/access';
import { iso, zoneAt } from '../time/zone';
import { groupBy, memoizeWeak } from '../util/collections';
import { UNSAVED, shortenName, type Waypoint } from './waypoints';

type Holdings = Pick<Library, 'spots' | 'stands'>;

/** A waypoint this near a stand is that stand. */
const SAME_STAND_M = 5;

/** A stand to add. It has no good winds yet, unless the file gave them or it was stored. */
export interface Addition {
  waypoint: Waypoint;
  stand: Stand;
  spot: Spot;
  isNewSpot: boolean;
}

export type Outcome = Addition | Exclude<Access, 'allowed'>;

export interface PlanContext extends Holdings {
  tier: Tier;
  rings: number[];
}

/** Ids and dates for a plan that is only shown. */
const PREVIEW = { now: 0, newId: (count: number) => `planned-${count}` };

/** The stand that each waypoint already is. Of two waypoints in one tree, the names tell which. */
function matchStands(waypoints: readonly Waypoint[], stands: readonly Stand[]) {
  // Bands of latitude 11 m wide keep 5,000 waypoints from being measured against every stand.
  const bandOf = ({ lat }: Place) => Math.round(lat * 10_000);
  const bands = groupBy(stands, bandOf);
  const isAt = (waypoint: Waypoint) =>
    [-1, 0, 1]
      .flatMap((step) => bands.get(bandOf(waypoint) + step) ?? [])
      .filter((stand) => distanceM(stand, waypoint) <= SAME_STAND_M);
  const names = new Set(waypoints.map(({ name }) => name));
  const known = new Map<Waypoint, Stand>();
  for (const waypoint of stands.length ? waypoints : []) {
    const stand = isAt(waypoint).find(({ name }) => name === waypoint.name || !names.has(name));
    if (stand) known.set(waypoint, stand);
  }
  return known;
}

/** Stands outlive their spot when the stored spots are damaged. No screen shows such a stray. */
function splitStrays({ spots, stands }: Holdings) {
  const ids = new Set(spots.map(({ id }) => id));
  const groups = groupBy(stands, ({ spotId }) => ids.has(spotId));
  return { shown: groups.get(true) ?? [], strays: groups.get(false) ?? [] };
}

export const knownStands = (waypoints: readonly Waypoint[], holdings: Holdings) =>
  matchStands(waypoints, splitStrays(holdings).shown);

/** A degree of latitude is over 100 km, so a spot farther north or south needs no measuring. */
const REACH_DEG = LIMITS.reachM / 100_000;

function nearest(spots: readonly Spot[], place: Place): Spot | undefined {
  const near = spots.filter(
    (spot) => Math.abs(spot.lat - place.lat) < REACH_DEG && inReach(spot, place),
  );
  return near.sort((a, b) => distanceM(a, place) - distanceM(b, place))[0];
}

const spotAt = (waypoint: Waypoint, others: readonly Spot[]): Spot => ({
  ...UNSAVED,
  name: shortenName(`Near ${waypoint.name}`),
  lat: waypoint.lat,
  lon: waypoint.lon,
  timeZone: zoneAt(waypoint),
  ...startingHours(others),
  presetId: DEFAULT_PRESET.id,
});

const standAt = ({ name, lat, lon }: Waypoint, rings: number[]) => ({
  ...UNSAVED,
  name,
  lat,
  lon,
  goodSectors: [],
  lanes: [],
  rings,
});

const contentOf = memoizeWeak((spot: Spot) => JSON.stringify({ ...spot, ...UNSAVED }));

/** An exported stand keeps its own spot, even beside another, for as long as spots may be added. */
function spotToJoin(waypoint: Waypoint, stored: Spot[], proposed: Spot[], canAddSpot: boolean) {
  const own = waypoint.exported?.spot;
  if (own) {
    const namesakes = stored.filter((spot) => spot.name === own.name && inReach(spot, waypoint));
    const same =
      nearest(namesakes, own) ?? proposed.find((spot) => contentOf(spot) === contentOf(own));
    if (same || canAddSpot) return same;
  }
  return nearest(stored, waypoint) ?? nearest(proposed, waypoint);
}

/**
 * Takes them in order until the room runs out. A waypoint that is a stray gives that stand a spot
 * again. A new one takes the lost spot's id, so that all that hung on it comes back with it.
 */
export function planImport(
  ticked: readonly Waypoint[],
  { tier, rings, ...stored }: PlanContext,
  { now, newId } = PREVIEW,
): Map<Waypoint, Outcome> {
  const { shown, strays } = splitStrays(stored);
  const strayOf = matchStands(ticked, strays);
  let held: Holdings = { spots: stored.spots, stands: shown };
  const proposed: Spot[] = [];
  const counts = new Map(stored.spots.map(({ id }) => [id, standsAt(stored.stands, id).length]));
  let records = 0;
  // Lists are in order of age, so a millisecond each keeps the order of the file.
  const identity = () => ({ id: newId(records), createdAt: iso(now + records++) });

  function place(waypoint: Waypoint): Outcome {
    const stray = strayOf.get(waypoint);
    const restored = proposed.find(({ id }) => id === stray?.spotId);
    if (stray && restored) return { waypoint, stand: stray, spot: restored, isNewSpot: true };

    const spotAccess = addSpotAccess(tier, held);
    const joined = spotToJoin(waypoint, stored.spots, proposed, spotAccess === 'allowed');
    if (!joined && spotAccess !== 'allowed') return spotAccess;
    const spot = joined ?? {
      ...(waypoint.exported?.spot ?? spotAt(waypoint, stored.spots)),
      ...identity(),
      ...(stray && { id: stray.spotId }),
    };
    const spots = joined ? held.spots : [...held.spots, spot];

    // Premium's only limit is the count. Asking for each of 1,250 stands would sort them each time.
    const count = counts.get(spot.id) ?? 0;
    if (count >= MOST_STANDS) return 'limitReached';
    const access =
      tier === 'premium' ? 'allowed' : addStandAccess(tier, { ...held, spots }, spot.id);
    if (access !== 'allowed') return access;

    const fields = waypoint.exported?.stand ?? standAt(waypoint, rings);
    const stand = { ...(stray ?? { ...fields, ...identity() }), spotId: spot.id };
    held = { spots, stands: held.stands.concat(stand) };
    counts.set(spot.id, Math.max(count + 1, standsAt(strays, spot.id).length));
    if (!joined) proposed.push(spot);
    return { waypoint, stand, spot, isNewSpot: proposed.includes(spot) };
  }

  return new Map(ticked.map((waypoint) => [waypoint, place(waypoint)]));
}

export const additionsOf = (plan: Map<Waypoint, Outcome>) =>
  [...plan.values()].filter((outcome) => typeof outcome !== 'string');
