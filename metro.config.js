const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const buildVariableNames = require('./buildEnvironment');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel compiles these values in, so a change must invalidate Metro's cache.
  cacheVersion: buildVariableNames.map((name) => process.env[name]).join(),
  resolver: { blockList: [/\/server\/\.(venv|media)\//] },
});
