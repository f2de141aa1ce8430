const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('pmtiles');
// The address is inlined into the code, so a build must never reuse the cache of another address.
config.cacheVersion = `forecast:${process.env.EXPO_PUBLIC_FORECAST_URL ?? ''}`;

module.exports = config;
