const { getDefaultConfig } = require('expo/metro-config');
const { bundleTextReader } = require('./modules/text-reader/host/bundle.cjs');

const config = getDefaultConfig(__dirname);
// expo-sqlite runs on WebAssembly in browsers.
config.resolver.assetExts.push('wasm');
// The benchmark unpacks earlier commits here.
config.resolver.blockList.push(/^build[\\/]earlier$/);
config.resolver.extraNodeModules = {
  ...config.resolver.extraNodeModules,
  'text-reader-build': bundleTextReader(),
};
// Imports are left to Babel, whose lazy ones cover default imports too. Metro's `inlineRequires` does not.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});
// Written as \u escapes, Cyrillic takes three times the room.
config.transformer.minifierConfig.output.ascii_only = false;

module.exports = config;
