import type { EntitlementKeeper } from '@/core/tiers/billing';
import { localBilling } from '@/core/tiers/localBilling';

export const createBilling = (keeper: EntitlementKeeper) => localBilling(keeper, () => Date.now());
