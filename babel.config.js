module.exports = {
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS, where import() needs an experimental Node flag.
  env: { test: { plugins: [require.resolve('babel-plugin-dynamic-import-node')] } },
};
