/** A stand-in for expo-iap, typed by its types. It shows how the adapter reacts, not how a store does. */
import type * as Iap from 'expo-iap';
import type * as Network from 'expo-network';
import { Platform } from 'react-native';

const fresh = () => ({
  connects: true,
  online: true,
  listFails: false,
  trialEligible: true,
  products: [] as Iap.ProductOrSubscription[],
  active: [] as Iap.Purchase[],
  history: [] as Iap.Purchase[],
  subscriptions: [] as Iap.ActiveSubscription[],
  /** What the purchase sheet ends in. */
  sheet: null as Iap.RequestPurchaseResult | { code: `${Iap.ErrorCode}` },
  requests: [] as Iap.RequestPurchaseProps[],
  calls: [] as string[],
  /** The options of each visit to the store's page of subscriptions. */
  visits: [] as (Iap.DeepLinkOptions | null | undefined)[],
});

/** The app listens once for as long as it runs, so a reset keeps its listener. */
export const store = { ...fresh(), announce: (_purchase: Iap.Purchase) => {} };
export const resetStore = () => Object.assign(store, fresh());

/** What Google Play lists in place of a product that it cannot fetch. */
const placeholder = (id: string): Iap.ProductAndroid => ({
  id,
  type: 'in-app',
  platform: 'android',
  title: '',
  nameAndroid: '',
  description: '',
  currency: '',
  displayPrice: '',
  productStatusAndroid: 'not-found',
});

export const library = {
  initConnection: async () => store.connects,
  purchaseUpdatedListener(listener) {
    store.announce = listener;
    return { remove() {} };
  },
  fetchProducts: async ({ skus, type }) =>
    skus
      .flatMap(
        (sku) =>
          store.products.find(({ id }) => id === sku) ??
          (Platform.OS === 'android' ? placeholder(sku) : []),
      )
      .filter((each) => type === 'all' || each.type === (type ?? 'in-app')),
  async deepLinkToSubscriptions(options) {
    if (!store.connects) throw new Error('service-error');
    store.visits.push(options);
  },
  isEligibleForIntroOfferIOS: async () => store.trialEligible,
  getActiveSubscriptions: async () => store.subscriptions,
  async getAvailablePurchases(options) {
    if (store.listFails) throw new Error('service-error');
    return options?.onlyIncludeActiveItemsIOS === false ? store.history : store.active;
  },
  async requestPurchase(request) {
    store.requests.push(request);
    if (store.sheet && 'code' in store.sheet) throw Object.assign(new Error('no'), store.sheet);
    return store.sheet as Iap.RequestPurchaseResult;
  },
  finishTransaction: async ({ purchase, isConsumable }) =>
    void store.calls.push(`${isConsumable ? 'consume' : 'finish'} ${purchase.id}`),
  restorePurchases: async () => void store.calls.push('sign in'),
} satisfies Partial<typeof Iap>;

export const network = {
  getNetworkStateAsync: async () => ({ isInternetReachable: store.online }),
} satisfies Partial<typeof Network>;

const bought = {
  id: 't1',
  quantity: 1,
  isAutoRenewing: true,
  purchaseState: 'purchased',
  transactionDate: 1,
} as const;

export const applePurchase = (productId: string, fields: Partial<Iap.PurchaseIOS> = {}) =>
  ({ ...bought, productId, store: 'apple', transactionId: 't1', ...fields }) as Iap.PurchaseIOS;

export const playPurchase = (productId: string, fields: Partial<Iap.PurchaseAndroid> = {}) =>
  ({
    ...bought,
    productId,
    store: 'google',
    isAcknowledgedAndroid: false,
    ...fields,
  }) as Iap.PurchaseAndroid;

const listed = { currency: 'USD', description: '', title: 'Premium', displayPrice: '$19.99' };

export const appleAnnual = (id: string): Iap.ProductSubscriptionIOS => ({
  ...listed,
  id,
  type: 'subs',
  platform: 'ios',
  typeIOS: 'auto-renewable-subscription',
  displayNameIOS: 'Premium',
  jsonRepresentationIOS: '{}',
  isFamilyShareableIOS: true,
  subscriptionGroupIdIOS: 'group',
  introductoryPricePaymentModeIOS: 'free-trial',
});

export const appleLifetime = (id: string): Iap.ProductIOS => ({
  ...listed,
  id,
  type: 'in-app',
  platform: 'ios',
  typeIOS: 'non-consumable',
  displayPrice: '$49.99',
  displayNameIOS: 'Premium',
  jsonRepresentationIOS: '{}',
  isFamilyShareableIOS: true,
});

export const playLifetime = (id: string): Iap.ProductAndroid => ({
  ...listed,
  id,
  type: 'in-app',
  platform: 'android',
  displayPrice: '$49.99',
  nameAndroid: 'Premium',
  productStatusAndroid: 'ok',
});

const playOffer = (token: string, ...micros: number[]): Iap.SubscriptionOffer => ({
  id: token,
  type: 'introductory',
  displayPrice: 'Free',
  price: 0,
  offerTokenAndroid: token,
  pricingPhasesAndroid: {
    pricingPhaseList: micros.map((amount) => ({
      billingCycleCount: 1,
      billingPeriod: amount ? 'P1Y' : 'P2W',
      formattedPrice: amount ? `$${amount / 1e6}` : 'Free',
      priceAmountMicros: String(amount),
      priceCurrencyCode: 'USD',
      recurrenceMode: 1,
    })),
  },
});

/** The plain offer comes first, as it may on Google Play. */
export const playAnnual = (id: string): Iap.ProductSubscriptionAndroid => ({
  ...listed,
  id,
  type: 'subs',
  platform: 'android',
  displayPrice: 'Free',
  nameAndroid: 'Premium',
  productStatusAndroid: 'ok',
  subscriptionOffers: [playOffer('plain', 19_990_000), playOffer('trial', 0, 19_990_000)],
});
