const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines GALBE_API_URL, so a cached transform is valid for one value only.
  cacheVersion: process.env.GALBE_API_URL ?? 'default',
});
