import { describe, expect, it } from 'vitest';
import { requireStoreAddresses } from '../../scripts/store-addresses';

const PRIVACY = { EXPO_PUBLIC_PRIVACY_URL: 'https://example.com/privacy' };
const BOTH = { ...PRIVACY, EXPO_PUBLIC_TERMS_URL: 'https://example.com/terms' };
const bundle =
  (platform, env, dev = false) =>
  () =>
    requireStoreAddresses({ platform, dev }, env);

describe('a release bundle for a phone', () => {
  it('is refused without a privacy policy, and on Android without terms', () => {
    expect(bundle('ios', {})).toThrow(/in EXPO_PUBLIC_PRIVACY_URL\./);
    expect(bundle('android', PRIVACY)).toThrow(/in EXPO_PUBLIC_TERMS_URL\./);
    expect(bundle('ios', PRIVACY)).not.toThrow();
    expect(bundle('android', BOTH)).not.toThrow();
  });

  it.each(['example.com/terms', 'http://example.com', 'https://'])(
    'is refused with %s for an address, even an optional one',
    (url) => expect(bundle('ios', { ...PRIVACY, EXPO_PUBLIC_TERMS_URL: url })).toThrow(/TERMS_URL/),
  );
});

it('asks nothing of a development bundle or the web build', () => {
  expect(bundle('android', {}, true)).not.toThrow();
  expect(bundle('web', {})).not.toThrow();
});
