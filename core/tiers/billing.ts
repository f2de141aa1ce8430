/** The contract between the app and a store. */
import { isBoolean, isInstant, oneOf, optional, objectWith } from '../util/validators';
import type { Tier } from './access';

export const PRODUCT_IDS = {
  annual: 'standwind.premium.annual',
  lifetime: 'standwind.premium.lifetime',
} as const;

export type Plan = keyof typeof PRODUCT_IDS;

export const TRIAL_DAYS = 14;

export interface Entitlement {
  tier: Tier;
  source?: 'annual' | 'lifetime' | 'family' | 'trial';
  expiresAt?: string;
  /** Whether a subscription goes on past its date, where the store says. */
  renews?: boolean;
  verifiedAt?: string;
  /** When the store first answered, online, that nothing is owned. */
  missingSince?: string;
}

export interface Product {
  id: Plan;
  price: string;
  /** Whether this user would get the free trial. */
  trial: boolean;
  familyShareable: boolean;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

/** Every promise rejects when the store cannot be reached, and then changes nothing. */
export interface Billing {
  /** The local version: it takes no money. */
  isTest: boolean;
  /** The tier that a stored entitlement gives at this instant, without asking the store. */
  tierAt(entitlement: Entitlement, now: number): Tier;
  getProducts(): Promise<Product[]>;
  purchase(id: Plan): Promise<PurchaseOutcome>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Opens the store's page for changing or cancelling the subscription. */
  manageSubscription?(): Promise<void>;
}

/** Where a `Billing` keeps the last verified entitlement. */
export interface EntitlementStorage {
  read(): Entitlement;
  /** Resolves once it is stored. */
  save(entitlement: Entitlement): Promise<void>;
}

export const FREE: Entitlement = { tier: 'free' };

export const isEntitlement = objectWith<Entitlement>({
  tier: oneOf(['free', 'premium']),
  source: optional(oneOf(['annual', 'lifetime', 'family', 'trial'])),
  expiresAt: optional(isInstant),
  renews: optional(isBoolean),
  verifiedAt: optional(isInstant),
  missingSince: optional(isInstant),
});

export const hasExpired = ({ expiresAt }: Entitlement, now: number) =>
  !!expiresAt && Date.parse(expiresAt) <= now;
