import { resolve } from 'node:path';

import type { Plugin } from 'vite';

/** Writes the service worker that lets the browser build reload with no connection. */
export const offlinePlugin = (): Plugin => ({
  name: 'offline',
  apply: 'build',
  async writeBundle({ dir = '' }, bundle) {
    // Storybook builds with these settings too, and has no app to keep.
    if (!bundle['index.html']) return;
    const { generateSW } = await import('workbox-build');
    const { warnings } = await generateSW({
      globDirectory: dir,
      globPatterns: ['**/*'],
      swDest: resolve(dir, 'sw.js'),
      maximumFileSizeToCacheInBytes: 16_000_000,
      dontCacheBustURLsMatching: /^assets\//,
      navigateFallback: '/index.html',
      navigateFallbackDenylist: [/^\/api\//],
      importScripts: ['/notificationClick.js'],
      clientsClaim: true,
      inlineWorkboxRuntime: true,
      sourcemap: false,
    });
    // A warning means that a file was left out, and would be missing offline.
    if (warnings.length > 0) this.error(warnings.join('\n'));
  },
});
