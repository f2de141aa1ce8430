import { describe, expect, it } from 'vitest';
import { lapseId, offerText, termText } from '@/core/tiers/entitlementText';

const NOW = Date.parse('2026-11-01T12:00:00Z');
const expiresAt = '2026-11-16T03:00:00Z';
const chicago = () => -360;

describe('the end of a term', () => {
  it.each([
    [
      { source: 'trial', expiresAt, renews: true },
      'The trial ends on Sun 15 Nov 2026, and then a paid year starts unless you cancel first.',
    ],
    [
      { source: 'trial', expiresAt, renews: false },
      'The trial ends on Sun 15 Nov 2026, and will not renew.',
    ],
    [
      { source: 'annual', expiresAt, renews: true },
      'The year ends on Sun 15 Nov 2026, and then renews unless you cancel first.',
    ],
    [{ source: 'annual', expiresAt }, 'The year ends on Sun 15 Nov 2026.'],
    [{ source: 'annual', renews: false }, 'It will not renew. Google Play shows the date.'],
    [{ source: 'lifetime' }, null],
    [{ tier: 'free', source: 'trial', expiresAt }, null],
  ])("of %j is told by the device's date", (fields, text) =>
    expect(termText({ tier: 'premium', ...fields }, NOW, chicago)).toBe(text),
  );

  it('that has passed is not told as if it were to come', () =>
    expect(
      termText({ tier: 'premium', expiresAt, renews: true }, Date.parse(expiresAt), chicago),
    ).toMatch(/^It ran until Sun 15 Nov 2026\. Premium stays on/));
});

it('promises a trial only where there is one, and a renewal only where there is a store', () => {
  const annual = { id: 'annual', price: '19,99 €', trial: true, familyShareable: false };
  expect(offerText(annual, false)).toMatch(/^14 days free, then 19,99 € a year unless you cancel/);
  expect(offerText({ ...annual, trial: false }, false)).toMatch(/^Renews every year/);
  expect(offerText(annual, true)).toBe('Ends by itself after 14 days.');
});

it('finds a lapse only where premium was once held', () => {
  expect(lapseId({ tier: 'free' })).toBeNull();
  expect(lapseId({ tier: 'premium', source: 'trial', expiresAt })).toBeNull();
  expect(lapseId({ tier: 'free', source: 'trial', expiresAt })).toBe(expiresAt);
});
