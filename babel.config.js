const buildEnvironment = require('./buildEnvironment');

module.exports = {
  plugins: [
    ['module-resolver', { alias: { '@': './src' } }],
    ['transform-inline-environment-variables', { include: Object.keys(buildEnvironment) }],
    // zod uses `export * as`.
    '@babel/plugin-transform-export-namespace-from',
    // Must be the last plugin.
    'react-native-worklets/plugin',
  ],
  presets: ['module:@react-native/babel-preset'],
};
