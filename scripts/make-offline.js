// Adds a service worker to the built web app, so that it reloads with no network.
import { generateSW } from 'workbox-build';

await generateSW({
  globDirectory: 'dist',
  globPatterns: ['**/*.{html,js,wasm,ttf,mp3,ico}'],
  maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  // Metro keeps a package's assets under assets/node_modules, which Workbox skips by default.
  globIgnores: [],
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/(api|s)\//],
  // Screens and the passport reader load late, and must come from the cache on the first visit too.
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  swDest: 'dist/service-worker.js',
});
