const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = mergeConfig(getDefaultConfig(__dirname), {
  // Checkouts share Metro's cache, whose entry for a dynamic import holds an absolute path.
  cacheVersion: __dirname,
  resolver: { blockList: [/[/\\]\.venv[/\\]/, /[/\\]dev[/\\]\.state[/\\]/] },
});

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
});
