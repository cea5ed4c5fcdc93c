import { execFileSync } from 'node:child_process';

import { generateSW } from 'workbox-build';

const outputDir = process.argv[2] ?? 'dist';

execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', outputDir], {
  stdio: 'inherit',
});

// The service worker holds the whole app, so that any address reloads offline.
void generateSW({
  globDirectory: outputDir,
  globPatterns: ['**/*.{html,js,css,woff2,png,ico,webmanifest}'],
  swDest: `${outputDir}/sw.js`,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/robots\.txt$/],
  maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  // A new release waits to be called in, so that an open page can still load the old one's chunks.
  skipWaiting: false,
  clientsClaim: true,
}).then(({ count }) => console.log(`The service worker holds ${count} files.`));
