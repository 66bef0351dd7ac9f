import { expect, test } from 'vitest';
import { findAxeViolations, getVisibleText, waitForText } from './support/page-checks';
import { useBrowser } from './support/use-browser';

const { server, openPage } = await useBrowser();
const store = await server.createStore({ governorates: ['basra'] });
await server.createProduct(store, { title: 'Panel 400', watts: 400, priceIqd: 120_000 });
await server.createProduct(store, { title: 'Panel 600', watts: 600, priceIqd: 150_000 });
await server.createProduct(store, { title: 'Panel 700', watts: 700, priceIqd: 140_000, stock: 0 });

test('lists the panels in stock by price per watt', async () => {
  const page = await openPage({ language: 'en', governorate: 'basra' });
  const titles = page.getByRole('group', { name: 'Cheapest panels per watt' }).getByText(/^Panel /);
  await titles.first().waitFor();
  expect(await titles.allTextContents()).toEqual(['Panel 600', 'Panel 400']);
});

test('says so when no product is delivered to the governorate', async () => {
  const page = await openPage({ language: 'en', governorate: 'erbil' });
  await waitForText(page, 'No products are delivered to Erbil');
  expect(await findAxeViolations(page)).toEqual([]);
});

test('the whole planner card opens the planner', async () => {
  const page = await openPage({ language: 'en' });
  await getVisibleText(page, 'Size your system').click();
  await expect.poll(() => page.url()).toBe(`${server.url}/planner`);
});

test.each([
  { language: 'ar', rowName: 'أرخص الألواح بسعر الواط', scrollDirection: -1, governorate: 'najaf' },
  { language: 'en', rowName: 'Cheapest panels per watt', scrollDirection: 1, governorate: 'karbala' },
])('a row in $language shows all its products once it is scrolled', async (options) => {
  const { language, rowName, scrollDirection, governorate } = options;
  const localStore = await server.createStore({ governorates: [governorate] });
  for (let index = 0; index < 8; index++) await server.createProduct(localStore);
  const page = await openPage({ language, governorate });
  const tiles = page.getByRole('group', { name: rowName }).getByRole('link');
  await tiles.first().hover();
  expect(await tiles.count()).toBeLessThan(8);

  await page.mouse.wheel(scrollDirection * 100, 0);

  await expect.poll(() => tiles.count()).toBe(8);
});
