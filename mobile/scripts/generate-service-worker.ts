import path from 'node:path';
import { generateSW } from 'workbox-build';

const MAX_CACHED_PHOTO_COUNT = 400;

/** Writes `sw.js`, which keeps the buyer's screens and the photos already seen for use offline. */
export async function generateServiceWorker(directory: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: path.join(directory, 'sw.js'),
    globDirectory: directory,
    globPatterns: ['**/*.{html,js,svg,woff2}', 'manifest.json'],
    // Buyers never download the dashboard or the admin console.
    globIgnores: ['**/backOffice-*.js'],
    // A hashed file is taken from the HTTP cache instead of being downloaded a second time.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    maximumFileSizeToCacheInBytes: 4 * 1024 * 1024,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//],
    runtimeCaching: [
      {
        // A request with a bearer token is for a private photo, which must not outlive the sign-in.
        urlPattern: ({ url, request }) =>
          url.pathname.startsWith('/api/media/') && !request.headers.has('Authorization'),
        handler: 'CacheFirst',
        options: {
          cacheName: 'photos',
          expiration: { maxEntries: MAX_CACHED_PHOTO_COUNT, purgeOnQuotaError: true },
        },
      },
    ],
    // Without `skipWaiting`, a new release waits for open pages to close, so they keep their own lazy chunks.
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
