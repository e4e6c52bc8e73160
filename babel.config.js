module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    '@babel/plugin-transform-export-namespace-from',
    ['module:react-native-dotenv', {allowlist: ['DATASET_MANIFEST_URL'], quiet: true}],
    'react-native-worklets/plugin',
  ],
};
