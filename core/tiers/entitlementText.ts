/** What the user is told about a plan on offer, and about the one they have. */
import { fullDateText } from '../time/words';
import { MINUTE, iso } from '../time/zone';
import { TRIAL_DAYS, hasExpired, type Entitlement, type Product } from './billing';

export const SOURCE_NAMES = {
  annual: 'annual',
  lifetime: 'lifetime',
  family: 'shared by your family',
  trial: 'free trial',
};

/** The stores require the price after a trial, and the renewal, to be stated beside the button. */
export function offerText({ id, price, trial, familyShareable }: Product, isTest: boolean): string {
  const family = familyShareable ? ' Includes Family Sharing.' : '';
  if (id === 'lifetime') return `Pay once.${family}`;
  if (isTest) return `Ends by itself after ${trial ? `${TRIAL_DAYS} days` : 'a year'}.`;
  const start = trial
    ? `${TRIAL_DAYS} days free, then ${price} a year unless you cancel first. `
    : '';
  return `${start}Renews every year until you cancel it in the store.${family}`;
}

/** When a trial or year ends, as a date on the device's clock, and what happens then. */
export function termText(
  entitlement: Entitlement,
  now: number,
  offsetMinAt: (at: number) => number,
): string | null {
  const { tier, source, expiresAt, renews } = entitlement;
  if (tier === 'free') return null;
  if (!expiresAt) {
    // Only Google Play tells whether a subscription renews without telling when.
    if (renews === undefined) return null;
    return `${renews ? 'It renews unless you cancel first' : 'It will not renew'}. Google Play shows the date.`;
  }
  const end = Date.parse(expiresAt);
  const date = fullDateText(iso(end + offsetMinAt(end) * MINUTE).slice(0, 10));
  if (hasExpired(entitlement, now))
    return `It ran until ${date}. Premium stays on until the store says whether it was renewed.`;
  const ends = `${source === 'trial' ? 'The trial ends' : 'The year ends'} on ${date}`;
  if (renews === undefined) return `${ends}.`;
  if (!renews) return `${ends}, and will not renew.`;
  return `${ends}, and then ${source === 'trial' ? 'a paid year starts' : 'renews'} unless you cancel first.`;
}

/** Tells one lapse of premium from the next. Null while premium holds, or if it never did. */
export const lapseId = ({ tier, source, expiresAt, verifiedAt }: Entitlement) =>
  tier === 'free' && source ? (expiresAt ?? verifiedAt ?? source) : null;
