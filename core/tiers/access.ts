/** What each tier may see, add and edit. Every lock in the app is decided here. */
import { compareText, groupBy, memoizeWeak } from '../util/collections';
import type { Library, Spot, Stand } from '../library/records';
import { addDays, daySpan } from '../time/zone';

export type Tier = 'free' | 'premium';

export const MOST_SPOTS = 25;
export const MOST_STANDS = 50;

export type Feature = 'ranking' | 'score' | 'moonlight' | 'solunar' | 'alerts' | 'widgets';

/** A feature never leaves the free list, and never moves behind another paywall. */
const FEATURES: Record<Tier, readonly Feature[]> = {
  free: [],
  premium: ['ranking', 'score', 'moonlight', 'solunar', 'alerts', 'widgets'],
};

type Holdings = Pick<Library, 'spots' | 'stands'>;

/** Whether one more may be added, and if not, whether premium would allow it. */
export type Access = 'allowed' | 'needsUpgrade' | 'limitReached';

const byAge = (a: Spot | Stand, b: Spot | Stand) =>
  Date.parse(a.createdAt) - Date.parse(b.createdAt) || compareText(a.id, b.id);

export const oldestFirst = memoizeWeak((spots: readonly Spot[]) => [...spots].sort(byAge));

const NO_STANDS: readonly Stand[] = [];
const bySpot = memoizeWeak((stands: readonly Stand[]) => groupBy(stands, ({ spotId }) => spotId));
const inOrder = memoizeWeak((stands: readonly Stand[]) => [...stands].sort(byAge));

/** A spot's stands, oldest first. */
export const standsAt = (stands: readonly Stand[], spotId: string): readonly Stand[] =>
  inOrder(bySpot(stands).get(spotId) ?? NO_STANDS);

export const allows = (tier: Tier, feature: Feature) => FEATURES[tier].includes(feature);

/** Verdicts and cones are shown before this instant: on the free tier, through tomorrow. */
export const verdictsEnd = (tier: Tier, today: string, zone: string) =>
  tier === 'premium' ? Infinity : daySpan(addDays(today, 1), zone).end;

export function addSpotAccess(tier: Tier, { spots }: Holdings): Access {
  if (spots.length >= MOST_SPOTS) return 'limitReached';
  return tier === 'free' && spots.length >= 1 ? 'needsUpgrade' : 'allowed';
}

/** The one spot that the free tier may edit: the oldest that has a stand, or else the oldest. */
function freeSpot({ spots, stands }: Holdings): Spot | undefined {
  const sorted = oldestFirst(spots);
  return sorted.find(({ id }) => standsAt(stands, id).length > 0) ?? sorted[0];
}

export const canEditSpot = (tier: Tier, holdings: Holdings, spotId: string) =>
  tier === 'premium' || freeSpot(holdings)?.id === spotId;

export const canEditStand = (tier: Tier, holdings: Holdings, { id, spotId }: Stand) =>
  tier === 'premium' ||
  (canEditSpot(tier, holdings, spotId) && standsAt(holdings.stands, spotId)[0]?.id === id);

export function addStandAccess(tier: Tier, holdings: Holdings, spotId: string): Access {
  const { length } = standsAt(holdings.stands, spotId);
  if (length >= MOST_STANDS) return 'limitReached';
  if (tier === 'premium') return 'allowed';
  return length === 0 && canEditSpot(tier, holdings, spotId) ? 'allowed' : 'needsUpgrade';
}

const alone = memoizeWeak((stand: Stand): readonly Stand[] => [stand]);

/**
 * The stands that a spot's pick is made among. Choosing among stands is the ranking, so without it
 * only the editable stand is left. The list stays the same one until its stands change.
 */
export function competingStands(tier: Tier, holdings: Holdings, spotId: string): readonly Stand[] {
  const stands = standsAt(holdings.stands, spotId);
  if (allows(tier, 'ranking')) return stands;
  const editable = stands.find((stand) => canEditStand(tier, holdings, stand));
  return editable ? alone(editable) : NO_STANDS;
}

/** Whether a spot may be saved: this one, or without it a new one. */
export function spotAccess(tier: Tier, holdings: Holdings, spot?: Spot): Access {
  if (!spot) return addSpotAccess(tier, holdings);
  return canEditSpot(tier, holdings, spot.id) ? 'allowed' : 'needsUpgrade';
}

/** The same for a stand at a spot. */
export function standAccess(tier: Tier, holdings: Holdings, spotId: string, stand?: Stand): Access {
  if (!stand) return addStandAccess(tier, holdings, spotId);
  return canEditStand(tier, holdings, stand) ? 'allowed' : 'needsUpgrade';
}
