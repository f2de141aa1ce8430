import { describe, expect, it } from 'vitest';
import { unlockTimeline } from '@/core/forecast/timeline';
import {
  canEditSpot,
  canEditStand,
  competingStands,
  addSpotAccess,
  addStandAccess,
  verdictsEnd,
} from '@/core/tiers/access';
import { localBilling } from '@/core/tiers/localBilling';
import { DAWN, HOUR, aSpot, aStand, aTimeline, everyHour, repeat, t } from '../support/builders';

const many = (count, build) => Array.from({ length: count }, (_, n) => build({ id: `${n}` }));

describe('tiers', () => {
  it('give a free user one spot and one stand', () => {
    expect(addSpotAccess('free', { spots: [], stands: [] })).toBe('allowed');
    expect(addSpotAccess('free', { spots: [aSpot()], stands: [] })).toBe('needsUpgrade');
    expect(addStandAccess('free', { spots: [aSpot()], stands: [] }, 'farm')).toBe('allowed');
    expect(addStandAccess('free', { spots: [aSpot()], stands: [aStand()] }, 'farm')).toBe(
      'needsUpgrade',
    );
  });

  it('give a premium user 25 spots of 50 stands', () => {
    expect(
      [24, 25].map((n) => addSpotAccess('premium', { spots: many(n, aSpot), stands: [] })),
    ).toEqual(['allowed', 'limitReached']);
    expect(
      [49, 50].map((n) =>
        addStandAccess('premium', { spots: [aSpot()], stands: many(n, aStand) }, 'farm'),
      ),
    ).toEqual(['allowed', 'limitReached']);
  });

  it('leave the oldest spot and its oldest stand editable after a downgrade', () => {
    const newer = { createdAt: '2026-06-01T00:00:00Z' };
    const spots = [aSpot({ id: 'lease', ...newer }), aSpot()];
    const stands = [aStand({ id: 'a', ...newer }), aStand(), aStand({ id: 'b', spotId: 'lease' })];
    expect(spots.map(({ id }) => canEditSpot('free', { spots, stands }, id))).toEqual([
      false,
      true,
    ]);
    expect(stands.map((stand) => canEditStand('free', { spots, stands }, stand))).toEqual([
      false,
      true,
      false,
    ]);
  });

  it('pass over an older spot without stands after a downgrade', () => {
    const holdings = {
      spots: [aSpot({ id: 'bare', createdAt: '2025-01-01T00:00:00Z' }), aSpot()],
      stands: [aStand()],
    };
    expect(canEditStand('free', holdings, aStand())).toBe(true);
    expect(['bare', 'farm'].map((id) => canEditSpot('free', holdings, id))).toEqual([false, true]);
    expect(addStandAccess('free', holdings, 'bare')).toBe('needsUpgrade');
  });

  it('let every stand compete on premium, and only the editable one on free', () => {
    const newer = { createdAt: '2026-06-01T00:00:00Z' };
    const holdings = {
      spots: [aSpot(), aSpot({ id: 'lease', ...newer })],
      stands: [aStand({ id: 'ash', ...newer }), aStand(), aStand({ id: 'elm', spotId: 'lease' })],
    };
    const ids = (tier, spotId) => competingStands(tier, holdings, spotId).map(({ id }) => id);
    expect([ids('premium', 'farm'), ids('premium', 'lease')]).toEqual([['oak', 'ash'], ['elm']]);
    expect([ids('free', 'farm'), ids('free', 'lease')]).toEqual([['oak'], []]);
    for (const tier of ['free', 'premium'])
      expect(competingStands(tier, { ...holdings }, 'farm')).toBe(
        competingStands(tier, holdings, 'farm'),
      );
  });

  it("end a free user's verdicts at the spot's second midnight", () => {
    const end = verdictsEnd('free', '2026-10-20', 'America/Chicago');
    const judged = unlockTimeline(aTimeline(DAWN, repeat(100, 315)), end);
    expect(end).toBe(t('2026-10-22T00:00-05:00'));
    expect([everyHour(judged).length, judged.at(end)]).toEqual([42, null]);
  });
});

describe('the local billing', () => {
  it('gives one trial of 14 days, which ends by the clock', async () => {
    let [now, kept] = [DAWN, { tier: 'free' }];
    const billing = localBilling(
      { read: () => kept, save: async (next) => void (kept = next) },
      () => now,
    );
    await billing.purchase('annual');
    now += 14 * 24 * HOUR - 1;
    expect(await billing.getEntitlement()).toMatchObject({ tier: 'premium', source: 'trial' });
    now += 1;
    expect((await billing.getEntitlement()).tier).toBe('free');
    expect((await billing.getProducts())[0].trial).toBe(false);
  });
});
