/** The addresses that store review needs. Apple has standard terms to fall back on; Google has none. */
const REQUIRED = {
  ios: ['EXPO_PUBLIC_PRIVACY_URL'],
  android: ['EXPO_PUBLIC_PRIVACY_URL', 'EXPO_PUBLIC_TERMS_URL'],
};

const isHttps = (text) => URL.canParse(text) && text.startsWith('https://');

/** Throws for a phone's release bundle that lacks one, or has one that is no web address. */
function requireStoreAddresses({ dev, platform }, env) {
  const required = REQUIRED[platform];
  if (dev || !required) return;
  const faulty = REQUIRED.android.filter((name) =>
    env[name] ? !isHttps(env[name]) : required.includes(name),
  );
  if (faulty.length > 0)
    throw new Error(
      `A release build for ${platform} needs an https address in ${faulty.join(' and ')}. See docs/releasing.md.`,
    );
}

module.exports = { requireStoreAddresses };
