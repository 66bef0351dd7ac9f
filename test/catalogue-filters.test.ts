import { describe, expect, test } from 'vitest';
import { expectProducts, getProductTitles } from './support/catalogue-page';
import { findAxeViolations, waitForText } from './support/page-checks';
import { useBrowser } from './support/use-browser';

const { server, openPage } = await useBrowser();
const verifiedStore = await server.createStore({
  name: 'شمس الرافدين',
  verified: true,
  deliveryFeeIqd: 5000,
});
const basraStore = await server.createStore({
  name: 'نور دجلة',
  governorates: ['basra'],
  deliveryFeeIqd: 30_000,
});
const jinko585 = await server.createProduct(verifiedStore, { title: 'لوح جينكو 585', brand: 'Jinko' });
const longi585 = await server.createProduct(basraStore, {
  title: 'ألواح لونجي',
  brand: 'LONGi',
  priceIqd: 140_000,
});
const panel600 = await server.createProduct(verifiedStore, {
  title: 'لوح 600',
  watts: 600,
  priceIqd: 190_000,
});
const panel450 = await server.createProduct(basraStore, { title: 'لوح 450', watts: 450, priceIqd: 100_000 });
const inverter = await server.createProduct(verifiedStore, {
  category: 'inverter',
  title: 'إنفرتر هجين Growatt',
});
const gelBattery = await server.createProduct(verifiedStore, {
  category: 'battery',
  title: 'بطارية جل',
  batteryType: 'gel',
});
const lithiumBattery = await server.createProduct(basraStore, {
  category: 'battery',
  title: 'بطارية ليثيوم',
});
const panels = [jinko585, longi585, panel600, panel450];

function openPanels(query = '', language = 'en') {
  return openPage({ path: `/products?category=panel${query}`, language });
}

async function selectOption(page, label, option) {
  await page.getByRole('combobox', { name: label }).click();
  await page.getByRole('option', { name: option }).click();
}

async function submitSearch(page, searchText) {
  await page.getByRole('textbox').fill(searchText);
  await page.keyboard.press('Enter');
}

describe('filters', () => {
  test('acceptance 2: verified filter', async () => {
    const page = await openPanels();
    await expectProducts(page, panels);
    await page.getByRole('switch', { name: 'Verified only' }).click();
    await expectProducts(page, [jinko585, panel600]);
  });

  test('the cheapest delivered 585 W panel is a few taps from Home', async () => {
    const page = await openPage({ language: 'en' });
    await page.getByRole('button', { name: 'Choose your governorate' }).click();
    await page.getByRole('button', { name: 'Basra' }).click();
    await page.getByRole('button', { name: 'Solar panels' }).click();
    await page.getByRole('button', { name: '550–650' }).click();
    await page.getByRole('button', { name: '585 W 2' }).click();
    await selectOption(page, 'Sort', 'Cheapest delivered');
    await waitForText(page, '155,000 IQD delivered');
    expect(await getProductTitles(page)).toEqual([jinko585.title, longi585.title]);
    expect(page.consoleErrors).toEqual([]);
  });

  test('chemistry counts respect the other filters', async () => {
    const page = await openPage({ path: '/products?category=battery', language: 'en' });
    await page.getByRole('button', { name: 'Gel 1' }).click();
    await expectProducts(page, [gelBattery]);
    await page.getByRole('button', { name: 'Lithium 1' }).waitFor();
    await page.getByRole('switch', { name: 'Verified only' }).click();
    await page.getByRole('button', { name: 'Lithium' }).waitFor({ state: 'detached' });
  });

  test('filters survive a reload', async () => {
    const page = await openPanels();
    await page.getByRole('button', { name: '550–650' }).click();
    await page.getByRole('button', { name: 'Filters' }).click();
    await selectOption(page, 'Delivers to', 'Baghdad');
    await page.getByRole('textbox', { name: 'Highest price' }).fill('١٦٠ ألف');
    await page.getByRole('button', { name: 'Show results' }).click();
    await expectProducts(page, [jinko585]);
    await page.reload();
    await page.getByRole('button', { name: 'Remove Up to 160,000 IQD' }).waitFor();
    await expectProducts(page, [jinko585]);
  });

  test('a chip removes only its own filter', async () => {
    const page = await openPanels('&brand=Jinko&minPrice=145000');
    await page.getByRole('button', { name: 'Remove Jinko' }).click();
    await expectProducts(page, [jinko585, panel600]);
  });

  test('an inverted price range is refused with its limit', async () => {
    const page = await openPanels('&minPrice=145000');
    await page.getByRole('button', { name: 'Filters' }).click();
    await page.getByRole('textbox', { name: 'Highest price' }).fill('1000');
    await page.getByRole('button', { name: 'Show results' }).click();
    await waitForText(page, 'The minimum is 145,000.');
    expect(page.url()).not.toContain('maxPrice');
  });

  test('an empty result offers to clear the filters', async () => {
    const page = await openPanels('&maxPrice=1000&verified=true');
    await waitForText(page, 'No products match');
    await page.getByRole('button', { name: 'Clear filters' }).click();
    await expectProducts(page, panels);
    expect(new URL(page.url()).search).toBe('?category=panel');
  });

  test('malformed URL parameters are ignored and the valid ones apply', async () => {
    const page = await openPanels('&minPrice=abc&sort=best&governorate=paris&brand=LONGi');
    await expectProducts(page, [longi585]);
  });
});

describe('search', () => {
  test('finds products however the word is spelled', async () => {
    const page = await openPage({ path: '/search' });
    const cases = [
      ['انفرتر', [inverter]],
      ['بطاريه', [gelBattery, lithiumBattery]],
      ['الواح', panels],
      ['٥٨٥', [jinko585, longi585]],
    ];
    for (const [searchText, expectedProducts] of cases) {
      await submitSearch(page, searchText);
      await expectProducts(page, expectedProducts);
      await page.getByRole('button', { name: 'ابحث عن منتج' }).click();
    }
  });

  test('offers a correction for a typo', async () => {
    const page = await openPage({ path: '/products?q=growat+هجبن', language: 'en' });
    await page.getByRole('button', { name: 'Did you mean' }).click();
    await expectProducts(page, [inverter]);
  });

  test('a chosen suggestion becomes a recent search', async () => {
    const page = await openPage({ path: '/search', language: 'en' });
    await page.getByRole('textbox').fill('grow');
    await page.getByRole('button', { name: 'Growatt' }).first().click();
    await expectProducts(page, [inverter]);
    await page.goBack();
    await page.getByRole('button', { name: 'Clear the search' }).click();
    await page.getByRole('heading', { name: 'Recent searches' }).waitFor();
    expect(await page.getByRole('button', { name: 'Growatt' }).count()).toBe(1);
  });
});

describe('dropdown', () => {
  test('in Arabic the list sits under its field', async () => {
    const page = await openPanels('', 'ar');
    await page.getByRole('button', { name: 'تصفية' }).click();
    const field = page.getByRole('combobox', { name: 'التوصيل إلى' });
    const fieldBox = await field.boundingBox();
    await field.click();
    const listBox = await page.getByRole('listbox').boundingBox();
    expect(listBox.x).toBeCloseTo(fieldBox.x, -1);
    expect(listBox.y).toBeCloseTo(fieldBox.y + fieldBox.height, -1);
    expect(await findAxeViolations(page)).toEqual([]);
  });

  test('works by keyboard', async () => {
    const page = await openPanels();
    const getFocusedText = () =>
      page.evaluate(() => `${document.activeElement.role}: ${document.activeElement.textContent}`);
    await page.getByRole('combobox', { name: 'Sort' }).press('Space');
    await expect.poll(getFocusedText).toContain('option: Best match');
    await page.keyboard.press('ArrowDown');
    await page.keyboard.press('Enter');
    await expect.poll(getFocusedText).toMatch(/^combobox: .*Newest/);
  });
});

describe('stores', () => {
  test('the directory finds a store by name', async () => {
    const page = await openPage({ path: '/stores', language: 'en' });
    await expect.poll(() => page.getByRole('link').count()).toBe(2);
    await page.getByRole('textbox').fill('دجله');
    await expect
      .poll(() => page.getByRole('link').allTextContents())
      .toEqual([expect.stringContaining(basraStore.name)]);
  });

  test('a store page searches only its own products', async () => {
    const page = await openPage({ path: `/stores/${basraStore.id}`, language: 'en' });
    await expectProducts(page, [longi585, panel450, lithiumBattery]);
    await page.getByRole('textbox', { name: 'Search this store' }).fill('بطاريه');
    await expectProducts(page, [lithiumBattery]);
  });

  test('a store page lists its governorates with their fees', async () => {
    const page = await openPage({ path: `/stores/${basraStore.id}`, language: 'en' });
    await page.getByRole('radio', { name: 'Delivery & policy' }).click();
    await expect.poll(() => page.getByRole('main').innerText()).toMatch(/Basra\s+30,000 IQD/);
  });
});
