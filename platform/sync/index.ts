/** Only iOS has a store that a user's devices share without an account in the app. */
import { noSync } from '@/core/sync/types';

export const syncStore = noSync;
