import { SOURCE_NAMES, termText } from '@/core/tiers/entitlementText';
import { useClock } from '@/state/clock';
import { deviceOffsetMin } from '@/state/device';
import { billing, useEntitlement, useTier } from '@/state/tier';

/** The user's plan in words: what it is, and when it ends if it does. */
export function usePlanText(): { status: string; term: string | null } {
  const entitlement = useEntitlement();
  const term = useClock((now) => termText(entitlement, now, deviceOffsetMin));
  if (useTier() === 'free') return { status: 'Free tier', term: null };
  const { source } = entitlement;
  const parts = [
    'Premium is active',
    source && SOURCE_NAMES[source],
    billing.isTest && 'test purchase',
  ];
  return { status: parts.filter(Boolean).join(' · '), term };
}
