const { getDefaultConfig } = require('expo/metro-config');
const { requireStoreAddresses } = require('./scripts/store-addresses');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('pmtiles');

// What two lazy chunks share is loaded at start, so the web map takes fflate's CommonJS copy and
// leaves the other to Import stands.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    name === 'fflate' && context.originModulePath.includes('pmtiles')
      ? { ...context, isESMImport: false }
      : context,
    name,
    platform,
  );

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
