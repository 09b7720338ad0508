module.exports = {
  presets: ['babel-preset-expo'],
  // Metro ignores the source maps of packages, which Babel would read and parse.
  env: { production: { inputSourceMap: false } },
  overrides: [
    {
      test: (fileName) => fileName?.startsWith(`${__dirname}/src/`) && !fileName.includes('.test.'),
      env: {
        test: {
          // A test then loads only the screens that it shows.
          presets: [['babel-preset-expo', { lazyImports: () => true }]],
          // Jest cannot evaluate `import()`.
          plugins: ['dynamic-import-node'],
        },
      },
    },
  ],
};
