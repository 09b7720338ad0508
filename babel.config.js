module.exports = {
  presets: ['babel-preset-expo'],
  // Jest cannot evaluate the `import()` of a lazily loaded screen.
  env: { test: { plugins: ['dynamic-import-node'] } },
};
