import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const SOURCE_DIRECTORY = fileURLToPath(new URL('../../src', import.meta.url));
// React Native's libraries ship their browser builds as .web files, and JSX in .js files.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' };

/** Without Reanimated's Babel plugin, the app's animated styles never update. */
const workletsPlugin = {
  enforce: 'pre',
  name: 'worklets',
  transform(code, filename) {
    if (
      filename.startsWith(SOURCE_DIRECTORY) &&
      /react-native-(reanimated|gesture-handler)/.test(code)
    ) {
      return transformAsync(code, {
        configFile: false,
        filename,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: ['react-native-worklets/plugin'],
        sourceMaps: true,
      });
    }
  },
};

export default defineConfig(({ mode }) => ({
  build: { chunkSizeWarningLimit: 8000, minify: false, rolldownOptions: { moduleTypes } },
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions } } },
  plugins: [workletsPlugin, react()],
  resolve: {
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      { find: /^@\//, replacement: `${SOURCE_DIRECTORY}/` },
    ],
    extensions,
  },
  root: fileURLToPath(new URL('.', import.meta.url)),
  server: {
    host: '127.0.0.1',
    proxy: {
      '/api': {
        rewrite: (path) => path.replace(/^\/api/, ''),
        target: `http://127.0.0.1:${process.env.API_PORT}`,
        ws: true,
      },
    },
  },
}));
