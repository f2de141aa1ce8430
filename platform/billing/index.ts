/** A release build always uses the store. A development build does when asked, to try a sandbox. */
import type { EntitlementStorage } from '@/core/tiers/billing';
import { localBilling } from '@/core/tiers/localBilling';
import { storeBilling } from './store';

export const createBilling = (storage: EntitlementStorage) =>
  __DEV__ && !process.env.EXPO_PUBLIC_STORE_BILLING
    ? localBilling(storage, () => Date.now())
    : storeBilling(storage);
