module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver.js',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.js'],
  testMatch: ['**/__tests__/**/*.test.{ts,tsx}'],
  testTimeout: 60_000,
  transform: { '\\.mjs$': 'babel-jest' },
  // These packages ship JSX or ES modules.
  transformIgnorePatterns: [
    'node_modules/(?!(.*react-native|@react-navigation|@reduxjs|@noble|@shopify|immer|react-redux|standard-navigation|uuid))',
  ],
};
