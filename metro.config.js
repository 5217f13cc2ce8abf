const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = mergeConfig(getDefaultConfig(__dirname), {
  // Checkouts share one cache, and a cached dynamic import holds an absolute path.
  cacheVersion: __dirname,
});

module.exports = withNativeWind(config, {
  input: './global.css',
  // NativeWind's default of 14 would make every size smaller on a phone than in a browser.
  inlineRem: 16,
});
