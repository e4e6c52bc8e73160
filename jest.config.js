const ES_MODULE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@rapideditor/country-coder',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'geokdbush',
  'immer',
  'kdbush',
  'react-redux',
  'standard-navigation',
  'supercluster',
  'tinyqueue',
];

const sharedConfig = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
};

module.exports = {
  // The first screen test in a worker also transforms React Native, which takes long with an empty cache.
  testTimeout: 120_000,
  projects: [
    {...sharedConfig, displayName: 'ios', testMatch: ['**/*.test.ts?(x)']},
    {
      ...sharedConfig,
      displayName: 'android',
      haste: {defaultPlatform: 'android', platforms: ['android', 'native']},
      testMatch: ['<rootDir>/test/acceptance/*.test.tsx'],
    },
  ],
};
