import { resolveApiUrl } from '../apiUrl';

// Metro does not load in React Native's Jest environment.
jest.mock('@react-native/metro-config', () => ({
  getDefaultConfig: () => ({
    transformer: { getTransformOptions: async () => ({ transform: {} }) },
  }),
  mergeConfig: (_defaultConfig, overrides) => overrides,
}));

function getTransformOptions(apiUrl: string, dev: boolean) {
  jest.resetModules();
  jest.doMock('../../../../buildEnvironment', () => ({ API_URL: apiUrl }));
  return require('../../../../metro.config').transformer.getTransformOptions([], { dev });
}

it('uses the development server when API_URL is empty', () => {
  expect(resolveApiUrl('')).toBe('http://localhost:8000');
});

it('removes a trailing slash', () => {
  expect(resolveApiUrl('https://api.example.com/')).toBe('https://api.example.com');
});

it.each(['', 'http://api.example.com', 'https://'])(
  'refuses to bundle a release for "%s"',
  async (apiUrl) => {
    await expect(getTransformOptions(apiUrl, false)).rejects.toThrow('needs an https:// API_URL');
  },
);

it('bundles a debug build with no API_URL', async () => {
  await expect(getTransformOptions('', true)).resolves.toHaveProperty('transform');
});
