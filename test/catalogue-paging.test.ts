import { expect, test } from 'vitest';
import { getProductTitles } from './support/catalogue-page';
import { useBrowser } from './support/use-browser';

const PRODUCT_COUNT = 100;

const { server, openPage } = await useBrowser();
const store = await server.createStore();
for (let index = 0; index < PRODUCT_COUNT; index++)
  await server.createProduct(store, { title: `Panel ${index}` });

/** Scrolls until `productCount` products have been mounted. Returns the mounted titles at each step. */
async function scrollThroughProducts(page, productCount) {
  const snapshots = [];
  await page.getByRole('link').first().hover();
  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, 700);
        snapshots.push(await getProductTitles(page));
        return new Set(snapshots.flat()).size;
      },
      { interval: 100, timeout: 40_000 },
    )
    .toBeGreaterThanOrEqual(productCount);
  return snapshots;
}

function openList() {
  return openPage({ path: '/products?sort=price_asc', language: 'en' });
}

test('paging through 100 products of one price shows each once', async () => {
  const snapshots = await scrollThroughProducts(await openList(), PRODUCT_COUNT);
  for (const titles of snapshots) expect(titles).toEqual([...new Set(titles)]);
});

test('tiles far from the viewport are unmounted', async () => {
  const page = await openList();
  await scrollThroughProducts(page, PRODUCT_COUNT);
  await expect.poll(async () => (await getProductTitles(page)).length).toBeLessThan(60);
});

test('going back keeps the scroll position', async () => {
  const page = await openList();
  await scrollThroughProducts(page, 90);
  const title = (await getProductTitles(page)).at(-20);
  const tile = page.getByRole('link').filter({ has: page.getByText(title, { exact: true }) });
  await tile.hover();
  const expectedBox = await tile.boundingBox();
  await tile.click();
  await page.getByRole('button', { name: 'Add to cart' }).waitFor();
  await page.getByRole('heading', { name: 'Reviews' }).waitFor();
  await page.goBack();
  await expect.poll(() => tile.boundingBox()).toEqual(expectedBox);
});
