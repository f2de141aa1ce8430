const { getDefaultConfig } = require('expo/metro-config');
const { requireStoreAddresses } = require('./scripts/store-addresses');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('pmtiles');

// These values are inlined into the code, so a build must never reuse the cache of other values.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name, value]) => name.startsWith('EXPO_PUBLIC_') && value)
    .sort(),
);

// Metro calls this before every bundle, including those that Xcode and Gradle start.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = (entryFiles, options, ...rest) => {
  requireStoreAddresses(options, process.env);
  return getTransformOptions(entryFiles, options, ...rest);
};

module.exports = config;
