import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vite';

import { offlinePlugin } from './offlinePlugin.mts';

const plainExtensions = ['.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'];
const extensions = [
  ...plainExtensions.map(extension => `.web${extension}`),
  ...plainExtensions,
];
const server = `http://127.0.0.1:${process.env.PORT ?? 3000}`;

export default defineConfig(({ mode }) => ({
  plugins: [offlinePlugin()],
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  resolve: {
    extensions,
    alias: {
      '@': fileURLToPath(new URL('src', import.meta.url)),
      'react-native': 'react-native-web',
    },
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  server: {
    proxy: { '/api': server, '/socket.io': { target: server, ws: true } },
  },
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    rolldownOptions: { checks: { moduleLevelDirective: false } },
    // One bundle, so that every screen opens offline.
    chunkSizeWarningLimit: 4000,
  },
}));
