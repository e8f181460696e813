import jest from 'eslint-plugin-jest';
import perfectionist from 'eslint-plugin-perfectionist';
import reactHooks from 'eslint-plugin-react-hooks';
import unicorn from 'eslint-plugin-unicorn';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', 'dev/testing/**', 'e2e/**', 'benchmarks/**'];

const DEV_CODE = { group: ['**/dev/**'], message: 'The app must work with dev/ deleted.' };
const ICON_BARREL = {
  allowTypeImports: true,
  message: 'Import from lucide-react-native/icons/<name>; the barrel adds 1.9 MB.',
  name: 'lucide-react-native',
};
const NATIVE_CODE = {
  group: [
    '@/adapters/native/**',
    '@bugsnag/**',
    '@dr.pogodin/**',
    '@notifee/**',
    '@react-native-async-storage/**',
    '@react-native-community/**',
    'react-native-device-info',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-live-audio-stream',
    'react-native-localize',
    'react-native-maps',
    'react-native-nitro-*',
    'react-native-permissions',
    'react-native-share',
    'react-native-sound',
    'react-native-video',
    'react-native-view-shot',
    'react-native-vision-camera*',
    'react-native-volume-manager',
  ],
  message: 'Native-only code belongs in src/adapters/native, which only index.js imports.',
};

/** Imports point one way: screens, then components and hooks, then services, then data. */
function restrictImports(files, higherLayers, patterns = [DEV_CODE, NATIVE_CODE]) {
  const layerPatterns = higherLayers.map((layer) => ({
    group: [`@/${layer}/**`],
    message: `${files} is below src/${layer}.`,
  }));
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: [ICON_BARREL], patterns: [...patterns, ...layerPatterns] },
      ],
    },
  };
}

const UI_LAYERS = ['screens', 'navigation', 'components', 'hooks'];

export default defineConfig(
  globalIgnores(['android', 'build', 'ios', 'server', 'src/data/generated', 'test-results']),
  typescript.configs.strict,
  {
    plugins: { perfectionist, 'react-hooks': reactHooks, unicorn },
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
      curly: 'error',
      eqeqeq: 'error',
      'no-console': 'error',
      'object-shorthand': 'error',
      'perfectionist/sort-interfaces': 'error',
      'perfectionist/sort-jsx-props': 'error',
      'perfectionist/sort-object-types': 'error',
      'perfectionist/sort-objects': ['error', { partitionByComment: true }],
      'prefer-const': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'unicorn/catch-error-name': 'error',
      'unicorn/no-abusive-eslint-disable': 'error',
      'unicorn/no-nested-ternary': 'error',
      'unicorn/no-useless-promise-resolve-reject': 'error',
      'unicorn/no-useless-spread': 'error',
      'unicorn/prefer-array-flat-map': 'error',
      'unicorn/prefer-array-some': 'error',
      'unicorn/prefer-at': 'error',
      'unicorn/prefer-node-protocol': 'error',
      'unicorn/prefer-optional-catch-binding': 'error',
      'unicorn/prefer-string-slice': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '*.config.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  restrictImports('src/**', []),
  restrictImports('src/{components,hooks}/**', ['screens']),
  restrictImports('src/{services,store}/**', UI_LAYERS),
  restrictImports('src/{adapters,data,sockets,utils}/**', [...UI_LAYERS, 'services', 'store']),
  restrictImports('src/adapters/native/**', [...UI_LAYERS, 'services', 'store'], [DEV_CODE]),
  { files: ['**/__tests__/**'], ...jest.configs['flat/recommended'] },
  {
    files: ['*.js', '.*.js', 'dev/testing/*.js', '**/__tests__/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['dev/*.mjs', 'benchmarks/**', '.ci/**'], rules: { 'no-console': 'off' } },
);
