/**
 * What a store's answer does to the stored entitlement. Stores are known to list nothing for a
 * paying user, above all offline, so an upgrade is immediate and a downgrade needs proof.
 */
import { DAY, iso } from '../time/zone';
import type { Entitlement } from './billing';

export interface StoreAnswer {
  /** The best thing the store lists as owned. */
  owned: Pick<Entitlement, 'source' | 'expiresAt' | 'renews'> | null;
  /** The store says that the latest purchase was refunded or withdrawn. */
  revoked: boolean;
  online: boolean;
}

export function applyStoreAnswer(
  stored: Entitlement,
  answer: StoreAnswer,
  now: number,
): Entitlement {
  if (answer.owned) return { tier: 'premium', ...answer.owned, verifiedAt: iso(now) };
  if (stored.tier === 'free') return stored;
  const free: Entitlement = { tier: 'free', source: stored.source, verifiedAt: iso(now) };
  if (answer.revoked) return free;
  if (!answer.online) return stored;
  if (!stored.missingSince) return { ...stored, missingSince: iso(now) };
  return now - Date.parse(stored.missingSince) >= DAY ? free : stored;
}
