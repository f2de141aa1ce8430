/** The user's tier, and the store behind it. */
import { allows, type Feature, type Tier } from '@/core/tiers/access';
import { hasExpired, type Entitlement } from '@/core/tiers/billing';
import { createBilling } from '@/platform/billing';
import { useClock } from './clock';
import { saveChanges } from './persistence';
import { getStored, useStored } from './stored';

export const billing = createBilling({
  read: () => getStored().entitlement,
  save(entitlement) {
    useStored.setState({ entitlement });
    return saveChanges();
  },
});

/** A store's entitlement outlives its date: offline, nobody knows that it has not renewed. */
const tierAt = (entitlement: Entitlement, now: number): Tier =>
  billing.isTest && hasExpired(entitlement, now) ? 'free' : entitlement.tier;

export const currentTier = () => tierAt(getStored().entitlement, Date.now());

export const useEntitlement = () => useStored(({ entitlement }) => entitlement);

export function useTier(): Tier {
  const entitlement = useEntitlement();
  return useClock((now) => tierAt(entitlement, now));
}

export const useFeature = (feature: Feature) => allows(useTier(), feature);

/** With the store out of reach, the last verified entitlement stays in force. */
export const verifyEntitlement = () => billing.getEntitlement().catch(() => null);
