/** Billing through the App Store and Google Play themselves. No server and no vendor takes part. */
import Constants from 'expo-constants';
import {
  deepLinkToSubscriptions,
  fetchProducts,
  finishTransaction,
  getActiveSubscriptions,
  getAvailablePurchases,
  initConnection,
  isEligibleForIntroOfferIOS,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type ProductOrSubscription,
  type Purchase,
} from 'expo-iap';
import { getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';
import { isObject } from '@/core/util/validators';
import {
  PRODUCT_IDS,
  type Billing,
  type EntitlementStorage,
  type Plan,
  type Product,
} from '@/core/tiers/billing';
import { applyStoreAnswer, type StoreAnswer } from '@/core/tiers/storeAnswer';
import {
  isAcknowledged,
  isForSale,
  isPaid,
  ownedBy,
  ownedInGrace,
  playOffer,
  wasRevoked,
} from './readings';

async function hasAppleTrial(product: ProductOrSubscription): Promise<boolean> {
  if (product.platform !== 'ios' || product.type !== 'subs') return false;
  const group = product.subscriptionGroupIdIOS;
  if (!group || product.introductoryPricePaymentModeIOS !== 'free-trial') return false;
  return isEligibleForIntroOfferIOS(group).catch(() => false);
}

async function describe(product: ProductOrSubscription): Promise<Product> {
  const offer = playOffer(product);
  return {
    id: product.id === PRODUCT_IDS.lifetime ? 'lifetime' : 'annual',
    price: offer?.price ?? product.displayPrice,
    trial: offer?.trial ?? (await hasAppleTrial(product)),
    familyShareable: product.platform === 'ios' && product.isFamilyShareableIOS,
  };
}

async function productsForSale(): Promise<ProductOrSubscription[]> {
  const listed = await fetchProducts({ skus: Object.values(PRODUCT_IDS), type: 'all' });
  return (listed ?? []).filter(isForSale);
}

async function request(plan: Plan) {
  const sku = PRODUCT_IDS[plan];
  const [apple, google] = [{ sku }, { skus: [sku] }];
  const offerToken = playOffer((await productsForSale()).find(({ id }) => id === sku))?.token;
  if (plan === 'lifetime') return requestPurchase({ type: 'in-app', request: { apple, google } });
  const subscriptionOffers = offerToken ? [{ sku, offerToken }] : undefined;
  return requestPurchase({
    type: 'subs',
    request: { apple, google: { ...google, subscriptionOffers } },
  });
}

async function answerFor(purchases: Purchase[]): Promise<StoreAnswer> {
  const onApple = Platform.OS === 'ios';
  const owned =
    ownedBy(purchases, Date.now()) ??
    (onApple ? ownedInGrace(await getActiveSubscriptions([PRODUCT_IDS.annual]), Date.now()) : null);
  if (owned) return { owned, revoked: false, online: true };
  return {
    owned,
    revoked:
      onApple && wasRevoked(await getAvailablePurchases({ onlyIncludeActiveItemsIOS: false })),
    online: (await getNetworkStateAsync()).isInternetReachable === true,
  };
}

export function storeBilling(storage: EntitlementStorage): Billing {
  let listening = false;

  /** Saves first and finishes after. Google refunds what is not acknowledged within three days. */
  async function record(answer: StoreAnswer, purchases: Purchase[]) {
    await storage.save(applyStoreAnswer(storage.read(), answer, Date.now()));
    const open = purchases.filter((purchase) => isPaid(purchase) && !isAcknowledged(purchase));
    // One that fails is listed again, and finished at the next refresh.
    await Promise.allSettled(
      open.map((purchase) => finishTransaction({ purchase, isConsumable: false })),
    );
  }

  /** A purchase event can only add: it says nothing of what else is owned. */
  async function grant(purchases: Purchase[]): Promise<boolean> {
    const { tier, source } = storage.read();
    const owned =
      tier === 'premium' && source === 'lifetime' ? { source } : ownedBy(purchases, Date.now());
    await record({ owned, revoked: false, online: false }, purchases);
    return owned !== null;
  }

  /** Connecting again is harmless, and mends a connection that Google Play has dropped. */
  async function connect() {
    if (!listening) purchaseUpdatedListener((purchase) => void grant([purchase]));
    listening = true;
    if (!(await initConnection())) throw new Error('The store is not available.');
  }

  async function getEntitlement() {
    await connect();
    const purchases = await getAvailablePurchases();
    await record(await answerFor(purchases), purchases);
    return storage.read();
  }

  return {
    isTest: false,
    // It outlives its date: offline, nobody knows that it has not renewed.
    tierAt: ({ tier }) => tier,
    getEntitlement,
    async getProducts() {
      await connect();
      return Promise.all((await productsForSale()).map(describe));
    },
    async restore() {
      await connect();
      await restorePurchases();
      return getEntitlement();
    },
    manageSubscription: () =>
      deepLinkToSubscriptions({
        skuAndroid: PRODUCT_IDS.annual,
        packageNameAndroid: Constants.expoConfig?.android?.package,
      }),
    async purchase(plan) {
      await connect();
      try {
        const granted = await grant([(await request(plan)) ?? []].flat());
        return granted ? 'purchased' : 'pending';
      } catch (error) {
        const code = isObject(error) ? error.code : null;
        if (code === 'user-cancelled') return 'cancelled';
        if (code === 'deferred-payment' || code === 'pending') return 'pending';
        if (code === 'already-owned' && (await getEntitlement()).tier === 'premium')
          return 'purchased';
        throw error;
      }
    },
  };
}
