const ESM_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@sentry',
  '@notifee',
  'cheap-ruler',
  'color',
  'd3-',
  'internmap',
  'rettime',
  'until-async',
  '@open-draft/deferred-promise',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
    testMatch,
    testEnvironment: '<rootDir>/test/environment.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    moduleNameMapper: { '^msw/node$': '<rootDir>/node_modules/msw/lib/node/index.js' },
    transform: {
      // As for a release. Without `engine`, Babel also compiles away classes and async functions.
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, engine: 'hermes' } },
      ],
      '\\.mjs$': 'babel-jest',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${ESM_PACKAGES.join('|')}))`,
      // These files are already compiled.
      '/node_modules/.+/lib/commonjs/.+\\.js$',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    clearMocks: true,
  };
}

module.exports = {
  projects: [
    createProject('ios', ['**/*.test.{ts,tsx}']),
    // The code that branches on the platform, and the phone's navigators. ESLint keeps such branches
    // out of screens and hooks.
    createProject('android', [
      '**/src/{navigation,theme}/*.test.tsx',
      '**/src/components/{common,forms}/**/*.test.tsx',
      '**/src/screens/golfer/StartRoundScreen.test.tsx',
      '**/src/services/map/phone/*.test.tsx',
      '**/src/services/{location,notifications,storage}/*.test.ts',
    ]),
  ],
  // With a cold cache, the first test of a file also compiles the React Native modules that it uses.
  testTimeout: 300_000,
  maxWorkers: '100%',
};
