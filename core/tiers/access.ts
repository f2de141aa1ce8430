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

export function addStandAccess(tier: Tier, holdings: Holdings, spotId: string): Access {
  const { spots, stands } = holdings;
  if (standsAt(stands, spotId).length >= MOST_STANDS) return 'limitReached';
  if (tier === 'premium') return 'allowed';
  const hasOne = spots.some(({ id }) => standsAt(stands, id).length > 0);
  return hasOne || !canEditSpot(tier, holdings, spotId) ? 'needsUpgrade' : 'allowed';
}

/** After a downgrade, the oldest spot stays editable and the others become read-only. */
export const canEditSpot = (tier: Tier, { spots }: Holdings, spotId: string) =>
  tier === 'premium' || oldestFirst(spots)[0]?.id === spotId;

export const canEditStand = (tier: Tier, holdings: Holdings, { id, spotId }: Stand) =>
  tier === 'premium' ||
  (canEditSpot(tier, holdings, spotId) && standsAt(holdings.stands, spotId)[0]?.id === id);
