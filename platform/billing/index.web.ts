import type { EntitlementStorage } from '@/core/tiers/billing';
import { localBilling } from '@/core/tiers/localBilling';

export const createBilling = (storage: EntitlementStorage) =>
  localBilling(storage, () => Date.now());
