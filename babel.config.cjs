const { relative } = require('node:path');

const SCREEN_CODE = /^app.(screens|templates|components|hooks)\b/;
const LISTS_OF_PARTS = /\bkit\b|\b(index|feature|laterScreens|screens)\.js$/;

/**
 * An import runs at its first use, so that start-up pays only for what the first screen needs. The exception is
 * a screen, which runs together with its parts, so that all of it can be prepared before the tap.
 */
function hasLazyImports(file = '') {
  const path = relative(__dirname, file);
  return !SCREEN_CODE.test(path) || LISTS_OF_PARTS.test(path);
}

module.exports = (api) =>
  api.env('test')
    ? // Jest runs CommonJS, where import() has to become require().
      { presets: ['babel-preset-expo'], plugins: ['@babel/plugin-transform-dynamic-import'] }
    : {
        presets: ['babel-preset-expo'],
        overrides: [{ test: hasLazyImports, presets: [['babel-preset-expo', { lazyImports: () => true }]] }],
      };
