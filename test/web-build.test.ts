import { expect, test } from 'vitest';
import { waitForText } from './support/page-checks';
import { useBrowser } from './support/use-browser';

const { server, openPage } = await useBrowser();
const store = await server.createStore({ verified: true });
const product = await server.createProduct(store, { offerPriceIqd: 140_000 });
await server.createProduct(store, { title: 'لوح شمسي 600 واط', offerPriceIqd: 145_000 });

function waitForServiceWorker(page) {
  return page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}

async function visitHomeAsNewGuest(options = {}) {
  const page = await openPage({ firstVisit: true, ...options });
  await page.getByRole('button', { name: 'تصفّح كزائر' }).click();
  await waitForText(page, store.name);
  await page.waitForLoadState('networkidle');
  return page;
}

test('a first visit downloads at most 500 KB of script and 1 MB in all', async () => {
  const page = await visitHomeAsNewGuest();

  const resources = await page.evaluate(() =>
    performance.getEntriesByType('resource').map((entry) => entry.toJSON()),
  );

  const sumBytes = (entries) => entries.reduce((total, { encodedBodySize }) => total + encodedBodySize, 0);
  expect(sumBytes(resources.filter(({ name }) => name.endsWith('.js')))).toBeLessThanOrEqual(500_000);
  expect(sumBytes(resources)).toBeLessThanOrEqual(1_000_000);
});

test('every script of a first visit starts with the eager compile hint', async () => {
  const page = await visitHomeAsNewGuest();

  const firstLines = await page.evaluate(() => {
    const urls = performance.getEntriesByType('resource').map(({ name }) => name);
    const scriptUrls = urls.filter((url) => url.endsWith('.js'));
    return Promise.all(scriptUrls.map(async (url) => (await (await fetch(url)).text()).split('\n')[0]));
  });

  expect([...new Set(firstLines)]).toEqual(['//# allFunctionsCalledOnLoad']);
});

test('a first visit logs no error under the content security policy', async () => {
  const page = await visitHomeAsNewGuest();

  expect(page.consoleErrors).toEqual([]);
});

test('a buyer downloads no dashboard or admin code, even into the offline cache', async () => {
  const page = await visitHomeAsNewGuest({ serviceWorker: true });
  await waitForServiceWorker(page);

  const scriptText = await page.evaluate(async () => {
    const precache = await caches.open((await caches.keys()).find((name) => name.includes('precache')));
    const urls = [
      ...(await precache.keys()).map(({ url }) => url),
      ...performance.getEntriesByType('resource').map(({ name }) => name),
    ];
    const scriptUrls = [...new Set(urls)].filter((url) => url.endsWith('.js'));
    return (await Promise.all(scriptUrls.map(async (url) => (await fetch(url)).text()))).join();
  });

  const findExports = (names) => names.filter((name) => scriptText.includes(name));
  expect(findExports(['CheckoutScreen', 'StoreOrdersScreen', 'SupportInboxScreen'])).toEqual([
    'CheckoutScreen',
  ]);
});

test('a product that was seen opens after an offline restart, with the banner', async () => {
  const page = await openPage({
    user: await server.createUser(),
    path: `/products/${product.id}`,
    language: 'en',
    serviceWorker: true,
  });
  await waitForText(page, product.title);
  await waitForServiceWorker(page);

  await page.setOffline(true);
  await page.reload();

  await waitForText(page, product.title);
  await waitForText(page, /offline/i);
});

test('an offline restart keeps the sign-in', async () => {
  const user = await server.createUser();
  const page = await openPage({ user, language: 'en', serviceWorker: true });
  await waitForServiceWorker(page);

  await page.setOffline(true);
  await page.goto('/profile');
  await waitForText(page, /offline/i);
  await page.setOffline(false);

  await waitForText(page, 'Open a store');
  await waitForText(page, user.name);
});
