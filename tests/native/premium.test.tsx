/** The started app with the store's billing, against the fake store. */
import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { openURL } from 'expo-linking';
import { act, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { PRODUCT_IDS } from '@/core/tiers/billing';
import { DAWN, HOUR, PREMIUM, aRule } from '../support/builders';
import { FARM, open, press, settle } from './app';
import { setAppState } from './fakes/foreground';
import * as iap from './fakes/iap';
import { centre } from './fakes/notifications';

jest.mock('@/platform/billing', () => ({
  createBilling: jest.requireActual('@/platform/billing/store').storeBilling,
}));
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));
jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = jest.requireActual('../../app.config');
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});
jest.mock('@/platform/legal', () => {
  const onAndroid = jest.requireActual('react-native').Platform.OS === 'android';
  process.env.EXPO_PUBLIC_TERMS_URL = onAndroid ? 'https://example.com/terms' : '';
  process.env.EXPO_PUBLIC_PRIVACY_URL = 'https://example.com/privacy';
  return jest.requireActual('@/platform/legal');
});

const { store } = iap;
const { annual, lifetime } = PRODUCT_IDS;
const onApple = Platform.OS === 'ios';
const DAY = 24 * HOUR;
const FREE_FARM = { ...FARM, entitlement: { tier: 'free' } };
const TERMS = onApple ? /^https:\/\/www\.apple\.com\/.*stdeula/ : /^https:\/\/example\.com\/terms/;

/** The annual plan as each store lists it. Google Play tells neither a trial nor a date. */
const subscription = ({ endsOnDay, trial = false, renews = true }) =>
  onApple
    ? iap.applePurchase(annual, {
        expirationDateIOS: DAWN + endsOnDay * DAY,
        offerIOS: trial ? { id: 'o', type: 'introductory', paymentMode: 'free-trial' } : null,
        renewalInfoIOS: { willAutoRenew: renews },
      })
    : iap.playPurchase(annual, { isAutoRenewing: renews });

async function returnOnDay(day) {
  act(() => setAppState('background'));
  jest.setSystemTime(DAWN + day * DAY);
  act(() => setAppState('active'));
  await settle();
  await settle();
}

const see = (text) => expect(screen.getByText(text)).toBeVisible();

beforeEach(() => {
  iap.resetStore();
  centre.pending.clear();
  openURL.mockReset().mockResolvedValue(true);
  store.products = onApple
    ? [iap.appleAnnual(annual), iap.appleLifetime(lifetime)]
    : [iap.playAnnual(annual), iap.playLifetime(lifetime)];
});

it('a trial starts, renews, is cancelled, lapses by the answer of the store, and is restored', async () => {
  await open('/upgrade', { ...FREE_FARM, alertRules: [aRule('huntHours', 'farm')] });
  see(/^14 days free, then \$19\.99 a year unless you cancel first/);
  expect(centre.pending.size).toBe(0);

  store.active = [subscription({ endsOnDay: 14, trial: true })];
  store.sheet = store.active;
  await press('Start 14-day trial');
  see(onApple ? /^The trial ends on Tue 3 Nov 2026, and then a paid year/ : /^It renews unless/);
  expect(centre.pending.size).toBeGreaterThan(0);

  store.active = [subscription({ endsOnDay: 379 })];
  await returnOnDay(15);
  see('Premium is active · annual');
  see(onApple ? /^The year ends on Wed 3 Nov 2027, and then renews/ : /^It renews unless/);

  await press(/Manage subscription/);
  expect(store.visits).toEqual([{ skuAndroid: annual, packageNameAndroid: 'app.standwind' }]);
  store.active = [subscription({ endsOnDay: 379, renews: false })];
  await returnOnDay(16);
  see(/will not renew/);

  store.active = [];
  store.trialEligible = false;
  store.products[0].subscriptionOffers?.pop();
  await returnOnDay(380);
  see(/^Premium is active/);
  expect(centre.pending.size).toBeGreaterThan(0);
  await returnOnDay(382);
  expect(screen.queryByText(/^Premium is active/)).toBeNull();
  expect(centre.pending.size).toBe(0);
  see('Buy annual');

  await press(/Restore purchases/);
  see('The store lists no purchase for this account.');
  store.active = [subscription({ endsOnDay: 747 })];
  await press(/Restore purchases/);
  see('Premium is active · annual');
  expect(centre.pending.size).toBeGreaterThan(0);
});

describe.each(['/upgrade', '/settings'])('%s', (link) => {
  it('links to the terms and to the privacy policy', async () => {
    await open(link, FREE_FARM);
    await press(/Terms of Use/);
    expect(openURL).toHaveBeenLastCalledWith(expect.stringMatching(TERMS));
    await press(/Privacy Policy/);
    expect(screen.getByTestId('privacy')).toHaveTextContent(/collect no data/);
    await press(/Published policy/);
    expect(openURL).toHaveBeenLastCalledWith('https://example.com/privacy');
  });

  it('says what to do when the store or the browser does not open', async () => {
    store.connects = false;
    openURL.mockRejectedValue(new Error('No Activity found to handle Intent'));
    await open(link, { ...FARM, entitlement: PREMIUM });
    await press(/Manage subscription/);
    see(/^The store did not open/);
    await press(/Terms of Use/);
    see(/^No browser opened\. The address is https:/);
  });
});

it('a plan that the store cannot fetch has no Buy button, until a retry finds it', async () => {
  const products = store.products;
  store.products = products.slice(0, 1);
  await open('/upgrade', FREE_FARM);
  see(/^The store gave no price for the lifetime plan/);
  expect(screen.queryByText(/^Buy /)).toBeNull();

  store.products = products;
  await press('Retry');
  see('$49.99');
  see('Buy lifetime');
  expect(screen.queryByText(/gave no price/)).toBeNull();
});
