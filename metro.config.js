const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { readAppEnvironment } = require('./scripts/appEnvironment');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines these variables, so a change must invalidate the transform cache.
  cacheVersion: JSON.stringify(
    ['development', 'production'].map(readAppEnvironment),
  ),
});
