module.exports = (api) => {
  const isTest = api.env('test');
  return {
    presets: ['babel-preset-expo'],
    // Jest runs CommonJS, where import() has to become require().
    plugins: isTest ? ['@babel/plugin-transform-dynamic-import'] : [],
  };
};
