/** Reads the stores' products and purchases in the app's own terms. */
import type { ActiveSubscription, ProductOrSubscription, Purchase, PurchaseIOS } from 'expo-iap';
import { PRODUCT_IDS, type Entitlement } from '@/core/tiers/billing';
import type { StoreAnswer } from '@/core/tiers/storeAnswer';
import { iso } from '@/core/time/zone';

type Owned = StoreAnswer['owned'];

const apple = (purchase: Purchase) => purchase as Partial<PurchaseIOS>;
const isLifetime = ({ productId }: Purchase) => productId === PRODUCT_IDS.lifetime;
const isOurs = (purchase: Purchase) =>
  isLifetime(purchase) || purchase.productId === PRODUCT_IDS.annual;

export const isPaid = (purchase: Purchase) =>
  isOurs(purchase) && purchase.purchaseState === 'purchased';

export const isAcknowledged = (purchase: Purchase) =>
  'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === true;

const grants = (purchase: Purchase, now: number) =>
  isPaid(purchase) &&
  !apple(purchase).revocationDateIOS &&
  (apple(purchase).expirationDateIOS ?? Infinity) > now &&
  !('isSuspendedAndroid' in purchase && purchase.isSuspendedAndroid);

function renewalOf(purchase: Purchase): Pick<Entitlement, 'renews'> {
  const renews =
    purchase.store === 'apple'
      ? apple(purchase).renewalInfoIOS?.willAutoRenew
      : purchase.isAutoRenewing;
  return isLifetime(purchase) || renews === undefined ? {} : { renews };
}

/** Google Play tells neither a trial nor an expiry: a subscription is active while it is listed. */
export function ownedBy(purchases: Purchase[], now: number): Owned {
  const granting = purchases.filter((purchase) => grants(purchase, now));
  const best = granting.find(isLifetime) ?? granting[0];
  if (!best) return null;
  const { ownershipTypeIOS, offerIOS, expirationDateIOS } = apple(best);
  const own = isLifetime(best)
    ? 'lifetime'
    : offerIOS?.paymentMode === 'free-trial'
      ? 'trial'
      : 'annual';
  return {
    source: ownershipTypeIOS?.toLowerCase() === 'family_shared' ? 'family' : own,
    ...(expirationDateIOS ? { expiresAt: iso(expirationDateIOS) } : {}),
    ...renewalOf(best),
  };
}

/** In Apple's grace period a subscription has left the list of purchases, but still entitles. */
export function ownedInGrace(subscriptions: ActiveSubscription[], now: number): Owned {
  const ends = subscriptions.map((each) => each.renewalInfoIOS?.gracePeriodExpirationDate ?? 0);
  const end = Math.max(0, ...ends);
  return end > now ? { source: 'annual', expiresAt: iso(end) } : null;
}

export function wasRevoked(history: Purchase[]): boolean {
  const ours = history.filter(isOurs).sort((a, b) => b.transactionDate - a.transactionDate);
  const decisive =
    ours.find((each) => isLifetime(each) && !apple(each).revocationDateIOS) ?? ours[0];
  return !!decisive && !!apple(decisive).revocationDateIOS;
}

/** In place of a product that it cannot fetch, Google Play lists a placeholder with no price. */
export const isForSale = (product: ProductOrSubscription) =>
  product.displayPrice !== '' &&
  (product.platform === 'ios' || (product.productStatusAndroid ?? 'ok') === 'ok');

/** Google Play lists only the offers that this user may take, and left alone takes the first. */
export function playOffer(product: ProductOrSubscription | undefined) {
  if (product?.platform !== 'android' || product.type !== 'subs') return null;
  const offers = product.subscriptionOffers.map((offer) => {
    const phases = offer.pricingPhasesAndroid?.pricingPhaseList ?? [];
    return {
      token: offer.offerTokenAndroid,
      trial: phases.some(({ priceAmountMicros }) => Number(priceAmountMicros) === 0),
      price: phases.at(-1)?.formattedPrice ?? product.displayPrice,
    };
  });
  return offers.find(({ trial }) => trial) ?? offers[0] ?? null;
}
