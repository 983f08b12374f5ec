const { getDefaultConfig } = require('expo/metro-config');
const { bundleTextReader } = require('./modules/text-reader/host/bundle.cjs');

const config = getDefaultConfig(__dirname);
// expo-sqlite runs on WebAssembly in browsers.
config.resolver.assetExts.push('wasm');
config.resolver.extraNodeModules = {
  ...config.resolver.extraNodeModules,
  'text-reader-build': bundleTextReader(),
};
// A module runs when it is first used, so that start-up pays only for what the first screen needs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
