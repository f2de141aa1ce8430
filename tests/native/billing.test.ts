import { afterEach, beforeEach, describe, expect, it, jest } from '@jest/globals';
import { Platform } from 'react-native';
import { PRODUCT_IDS } from '@/core/tiers/billing';
import { createBilling } from '@/platform/billing';
import { storeBilling } from '@/platform/billing/store';
import { DAWN, HOUR, PREMIUM, isoOf } from '../support/builders';
import {
  appleAnnual,
  applePurchase,
  playAnnual,
  playPurchase,
  resetStore,
  store,
} from './fakes/iap';

const { annual, lifetime } = PRODUCT_IDS;
const onApple = Platform.OS === 'ios';
const purchase = onApple ? applePurchase : playPurchase;
const NEXT_YEAR = DAWN + 8760 * HOUR;
const SUBSCRIBED = { tier: 'premium', source: 'annual', expiresAt: isoOf(DAWN - HOUR) };

let kept;
let billing;
const storage = {
  read: () => kept,
  async save(entitlement) {
    kept = entitlement;
    store.calls.push(`save ${entitlement.tier}`);
  },
};
const tierAfter = async (hours) => {
  jest.setSystemTime(DAWN + hours * HOUR);
  return (await billing.getEntitlement()).tier;
};

beforeEach(() => {
  jest.useFakeTimers({ now: DAWN });
  resetStore();
  store.products = [onApple ? appleAnnual(annual) : playAnnual(annual)];
  kept = { tier: 'free' };
  billing = storeBilling(storage);
});
afterEach(() => void (global.__DEV__ = true));

it('is the store in a release build, and local only in development', () => {
  expect(createBilling(storage).isTest).toBe(true);
  global.__DEV__ = false;
  expect(createBilling(storage).isTest).toBe(false);
});

it("lists the store's price and trial, and family sharing only where it exists", async () =>
  expect(await billing.getProducts()).toEqual([
    { id: 'annual', price: '$19.99', trial: true, familyShareable: onApple },
  ]));

describe('a purchase', () => {
  it('is saved, and only then finished without being consumed', async () => {
    store.sheet = onApple ? purchase(lifetime) : [purchase(lifetime)];
    expect(await billing.purchase('lifetime')).toBe('purchased');
    expect([store.requests[0].type, kept.source, store.calls]).toEqual([
      'in-app',
      'lifetime',
      ['save premium', 'finish t1'],
    ]);
  });

  it('that is cancelled changes nothing', async () => {
    store.sheet = { code: 'user-cancelled' };
    expect([await billing.purchase('annual'), kept.tier]).toEqual(['cancelled', 'free']);
  });

  it('that is pending grants nothing until the store announces it', async () => {
    store.sheet = onApple
      ? { code: 'deferred-payment' }
      : [purchase(annual, { purchaseState: 'pending' })];
    expect([await billing.purchase('annual'), kept.tier]).toEqual(['pending', 'free']);
    expect(store.calls).not.toContain('finish t1');
    store.announce(purchase(annual));
    expect(kept.tier).toBe('premium');
  });

  it.each([[null], [[]]])('that resolves %j grants nothing', async (sheet) => {
    store.sheet = sheet;
    expect([await billing.purchase('annual'), kept.tier]).toEqual(['pending', 'free']);
  });

  it('of something already owned restores it, and any other failure is passed on', async () => {
    store.sheet = { code: 'network-error' };
    await expect(billing.purchase('lifetime')).rejects.toMatchObject({ code: 'network-error' });
    Object.assign(store, { sheet: { code: 'already-owned' }, active: [purchase(lifetime)] });
    expect(await billing.purchase('lifetime')).toBe('purchased');
  });

  it('is restored with a sign-in, which a plain check never asks for', async () => {
    store.active = [purchase(annual), purchase(lifetime)];
    await billing.getEntitlement();
    expect(store.calls).not.toContain('sign in');
    expect([(await billing.restore()).source, store.calls.includes('sign in')]).toEqual([
      'lifetime',
      true,
    ]);
  });
});

describe('nobody is downgraded', () => {
  it.each([[{ connects: false }], [{ listFails: true }]])(
    'by an unreachable store: %j',
    async (fault) => {
      kept = SUBSCRIBED;
      Object.assign(store, fault);
      await expect(billing.getEntitlement()).rejects.toThrow();
      expect(kept).toBe(SUBSCRIBED);
    },
  );

  it('offline, though the date has passed and the list is empty', async () => {
    kept = SUBSCRIBED;
    store.online = false;
    expect([await tierAfter(0), await tierAfter(500)]).toEqual(['premium', 'premium']);
  });

  it('before two empty answers, online and a day apart', async () => {
    kept = PREMIUM;
    expect([await tierAfter(0), await tierAfter(23), await tierAfter(24)]).toEqual([
      'premium',
      'premium',
      'free',
    ]);
  });

  it('by two empty answers with a good one between them', async () => {
    kept = PREMIUM;
    await tierAfter(0);
    store.active = [purchase(lifetime)];
    await tierAfter(1);
    store.active = [];
    expect(await tierAfter(48)).toBe('premium');
  });
});

if (onApple)
  describe('on the App Store', () => {
    it.each([
      [{ ownershipTypeIOS: 'FAMILY_SHARED' }, 'family'],
      [{ offerIOS: { id: 'o', type: 'introductory', paymentMode: 'free-trial' } }, 'trial'],
      [{ offerIOS: null }, 'annual'],
    ])('%j is read as %s', async (fields, source) => {
      store.active = [purchase(annual, { expirationDateIOS: NEXT_YEAR, ...fields })];
      expect(await billing.getEntitlement()).toMatchObject({
        tier: 'premium',
        source,
        expiresAt: isoOf(NEXT_YEAR),
      });
    });

    it('a grace period entitles', async () => {
      const renewalInfoIOS = { willAutoRenew: true, gracePeriodExpirationDate: DAWN + 72 * HOUR };
      store.subscriptions = [{ productId: annual, isActive: false, renewalInfoIOS }];
      expect([await tierAfter(0), await tierAfter(48)]).toEqual(['premium', 'premium']);
    });

    it('a refund downgrades at once, unless a lifetime purchase stands', async () => {
      kept = PREMIUM;
      const refunded = purchase(annual, { revocationDateIOS: DAWN, transactionDate: 2 });
      store.history = [refunded, purchase(lifetime)];
      expect(await tierAfter(0)).toBe('premium');
      store.history = [refunded];
      expect(await tierAfter(0)).toBe('free');
    });

    it('no trial is promised to someone who has had it', async () => {
      store.trialEligible = false;
      expect((await billing.getProducts())[0].trial).toBe(false);
    });
  });
else
  describe('on Google Play', () => {
    it('the offer with the free phase is asked for', async () => {
      store.sheet = [purchase(annual)];
      await billing.purchase('annual');
      expect(store.requests[0].request.google.subscriptionOffers).toEqual([
        { sku: annual, offerToken: 'trial' },
      ]);
      expect(kept).toEqual({
        tier: 'premium',
        source: 'annual',
        renews: true,
        verifiedAt: isoOf(DAWN),
      });
    });

    it('what is not yet acknowledged is, at the next check', async () => {
      store.active = [
        purchase(annual, { isAcknowledgedAndroid: true }),
        purchase(lifetime, { id: 't2' }),
      ];
      await billing.getEntitlement();
      expect(store.calls).toEqual(['save premium', 'finish t2']);
    });

    it('the placeholder for a product that it cannot fetch is not offered', async () => {
      store.products = [{ ...playAnnual(annual), productStatusAndroid: 'no-offers-available' }];
      expect(await billing.getProducts()).toEqual([]);
    });

    it('a suspended subscription grants nothing', async () => {
      store.active = [purchase(annual, { isSuspendedAndroid: true })];
      expect(await tierAfter(0)).toBe('free');
    });
  });
