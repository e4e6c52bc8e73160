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

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['**/*.test.ts?(x)'],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
};
