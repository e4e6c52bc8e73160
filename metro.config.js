const {existsSync} = require('node:fs');
const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

// react-native-dotenv prefers process.env to its files, so the value checked here is the value that it inlines.
const envFilePath = path.join(__dirname, '.env');
if (existsSync(envFilePath)) {
  process.loadEnvFile(envFilePath);
}

const manifestUrl = process.env.DATASET_MANIFEST_URL ?? '';
const defaultConfig = getDefaultConfig(__dirname);

function assertHttpsManifestUrl() {
  if (!manifestUrl.startsWith('https://') || !URL.canParse(manifestUrl)) {
    throw new Error(
      `A release build requires an https DATASET_MANIFEST_URL in the environment or in .env, received "${manifestUrl}"`,
    );
  }
}

module.exports = mergeConfig(defaultConfig, {
  // Metro's cache key does not cover inlined environment variables.
  cacheVersion: manifestUrl,
  transformer: {
    // Runs once per bundle, so it stops release builds from both Xcode and Gradle.
    getTransformOptions(entryPoints, options, getDependenciesOf) {
      if (!options.dev) {
        assertHttpsManifestUrl();
      }
      return defaultConfig.transformer.getTransformOptions(entryPoints, options, getDependenciesOf);
    },
  },
});
