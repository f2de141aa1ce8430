/** The user's tier, and the store behind it. */
import { allows, type Feature, type Tier } from '@/core/tiers/access';
import type { Entitlement } from '@/core/tiers/billing';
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

export const currentTier = () => billing.tierAt(getStored().entitlement, Date.now());

export function useTier(): Tier {
  const entitlement = useStored((stored) => stored.entitlement);
  return useClock((now) => billing.tierAt(entitlement, now));
}

/** The stored entitlement, with the tier that it gives now. */
export function useEntitlement(): Entitlement {
  const entitlement = useStored((stored) => stored.entitlement);
  return { ...entitlement, tier: useTier() };
}

export const useFeature = (feature: Feature) => allows(useTier(), feature);

/** With the store out of reach, the last verified entitlement stays in force. */
export const verifyEntitlement = () => billing.getEntitlement().catch(() => null);
