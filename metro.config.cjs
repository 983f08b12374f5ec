const { getDefaultConfig } = require('expo/metro-config');
const { bundleTextReader } = require('./modules/text-reader/host/bundle.cjs');

const config = getDefaultConfig(__dirname);
// expo-sqlite runs on WebAssembly in browsers.
config.resolver.assetExts.push('wasm');
config.resolver.extraNodeModules = {
  ...config.resolver.extraNodeModules,
  'text-reader-build': bundleTextReader(),
};

module.exports = config;
