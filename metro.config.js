const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const buildEnvironment = require('./buildEnvironment');

const defaultConfig = getDefaultConfig(__dirname);

/** Metro calls this once for each bundle, so it stops a release build in Gradle and Xcode alike. */
async function getTransformOptions(entryFiles, options, getDependencies) {
  const { API_URL } = buildEnvironment;
  if (!options.dev && !/^https:\/\/[^\s/]/.test(API_URL)) {
    throw new Error(`A release build needs an https:// API_URL, but API_URL is "${API_URL}"`);
  }
  return defaultConfig.transformer.getTransformOptions(entryFiles, options, getDependencies);
}

module.exports = mergeConfig(defaultConfig, {
  // Babel compiles these values in, so a change must invalidate Metro's cache.
  cacheVersion: JSON.stringify(buildEnvironment),
  resolver: { blockList: [/\/server\/\.(venv|media)\//] },
  transformer: { getTransformOptions },
});
