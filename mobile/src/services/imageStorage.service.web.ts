import { resolveServerUrl } from '../config/serverUrl';

/**
 * Returns an object URL for a server image, downloading it into Cache Storage when needed.
 * This also works on a first visit, before the service worker controls the page.
 */
export async function storeImage(url: string): Promise<string> {
  const serverUrl = resolveServerUrl(url);
  const cache = await caches.open('lesson-images');
  if (!(await cache.match(serverUrl))) await cache.add(serverUrl);
  const response = await cache.match(serverUrl);
  if (!response) throw new Error(`Cache Storage has no entry for url ${url}`);
  return URL.createObjectURL(await response.blob());
}
