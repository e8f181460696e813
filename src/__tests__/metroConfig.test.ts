// Metro does not load in React Native's Jest environment.
jest.mock('@react-native/metro-config', () => ({
  getDefaultConfig: () => ({
    transformer: { getTransformOptions: async () => ({ transform: {} }) },
  }),
  mergeConfig: (_defaultConfig, overrides) => overrides,
}));

function getTransformOptions(apiUrl, isDevelopment) {
  jest.resetModules();
  jest.doMock('../../buildEnvironment', () => ({ API_URL: apiUrl }));
  return require('../../metro.config').transformer.getTransformOptions([], { dev: isDevelopment });
}

it.each(['', 'http://api.example.com', 'https://'])(
  'refuses to bundle a release for "%s"',
  async (apiUrl) => {
    await expect(getTransformOptions(apiUrl, false)).rejects.toThrow('needs an https:// API_URL');
  },
);

it('bundles a debug build with no API_URL', async () => {
  await expect(getTransformOptions('', true)).resolves.toHaveProperty('transform');
});
