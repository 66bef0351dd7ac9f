import { describe, expect, test } from 'vitest';
import { uploadPhoto } from '../server/test/support/factories';
import { expectProducts, swipeHorizontally } from './support/catalogue-page';
import { findAxeViolations, getVisibleText, waitForText } from './support/page-checks';
import { useBrowser } from './support/use-browser';

const MODEL_KEY = 'JKM585N-72HL4';

const { server, openPage } = await useBrowser();
const store = await server.createStore({
  name: 'Rafidain',
  deliveryOverrides: { basra: { feeIqd: 25_000, days: 2 } },
});
const localStore = await server.createStore({ name: 'Fayhaa', deliveryFeeIqd: 5000 });
const distantStore = await server.createStore({ name: 'Hawler', governorates: ['erbil'] });
const soldOutStore = await server.createStore({ name: 'Dijla', deliveryFeeIqd: 0 });
const panel = await server.createProduct(store, {
  title: 'Panel A',
  modelKey: MODEL_KEY,
  priceIqd: 200_000,
  offerPriceIqd: 150_000,
  description: 'للاستفسار +964 770 123 4567 عن الموديل 6-GFM-200',
  photos: [await uploadPhoto(store.owner, 'product'), await uploadPhoto(store.owner, 'product')],
});
const localPanel = await server.createProduct(localStore, {
  title: 'Panel B',
  modelKey: MODEL_KEY,
  priceIqd: 160_000,
});
const distantPanel = await server.createProduct(distantStore, {
  title: 'Panel C',
  modelKey: MODEL_KEY,
  priceIqd: 100_000,
});
const soldOutPanel = await server.createProduct(soldOutStore, {
  title: 'Panel D',
  modelKey: MODEL_KEY,
  priceIqd: 110_000,
  stock: 0,
});
const otherPanel = await server.createProduct(localStore, { title: 'Panel E' });
await server.createProduct(localStore, { category: 'battery', title: 'Battery', offerPriceIqd: 140_000 });
const panels = [panel, localPanel, distantPanel, soldOutPanel, otherPanel];

function openInBasra(path, options = {}) {
  return openPage({ path, language: 'en', governorate: 'basra', ...options });
}

async function selectForComparison(products) {
  const page = await openInBasra('/products?category=panel');
  for (const { title } of products) await page.getByRole('checkbox', { name: `Compare ${title}` }).click();
  return page;
}

async function openComparison(products) {
  const page = await selectForComparison(products);
  await page.getByRole('button', { name: 'Compare', exact: true }).click();
  await page.getByRole('table').waitFor();
  return page;
}

/** Runs in the browser. Returns `groups` in the order in which they are drawn from left to right. */
function sortByScreenPosition(element, groups) {
  function getLeftEdge(group) {
    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    while (!walker.nextNode().data.includes(group));
    const range = new Range();
    const offset = walker.currentNode.data.indexOf(group);
    range.setStart(walker.currentNode, offset);
    range.setEnd(walker.currentNode, offset + group.length);
    return range.getBoundingClientRect().left;
  }
  return groups.toSorted((first, second) => getLeftEdge(first) - getLeftEdge(second));
}

describe('product', () => {
  test('shows the delivery fee and days to the buyer’s governorate', async () => {
    const page = await openInBasra(`/products/${panel.id}`);
    const sellerText = await page.getByRole('link', { name: store.name }).innerText();
    expect(sellerText).toContain('Delivery to Basra: 25,000 IQD · within 2 days');
  });

  test('ranks the same item by delivered price and marks the cheapest orderable offer', async () => {
    const page = await openInBasra(`/products/${panel.id}`);
    const offersText = await page.getByRole('group', { name: 'Same item in other stores' }).innerText();
    expect(offersText).toMatch(
      /Fayhaa\s+Cheapest\s+165,000.*This store\s+175,000.*Hawler.*Does not deliver to Basra.*Dijla.*Sold out/s,
    );
  });

  test('ranks the same item by the delivered price of the chosen quantity', async () => {
    const page = await openInBasra(`/products/${localPanel.id}`);
    await page.getByRole('textbox', { name: 'Quantity' }).fill('40');
    // 40 × 150,000 + 25,000 against 40 × 160,000 + 5,000.
    await expect
      .poll(() => page.getByRole('group', { name: 'Same item in other stores' }).innerText())
      .toMatch(/Rafidain\s+Cheapest\s+6,025,000.*This store\s+6,405,000/s);
  });

  test('another store’s offer opens with the chosen quantity', async () => {
    const page = await openInBasra(`/products/${localPanel.id}?qty=40`);
    await page.getByRole('link', { name: store.name }).click();
    await page.getByRole('heading', { name: panel.title }).waitFor();
    expect(await page.getByRole('textbox', { name: 'Quantity' }).inputValue()).toBe('40');
  });

  test('adds a quantity typed in Arabic-Indic digits to the cart', async () => {
    const page = await openInBasra(`/products/${panel.id}`);
    await page.getByRole('textbox', { name: 'Quantity' }).fill('١٢');
    await page.getByRole('button', { name: 'Add to cart' }).click();
    await waitForText(page, 'In your cart: 12 pieces');
  });

  test('shares its own link', async () => {
    const page = await openInBasra(`/products/${panel.id}`);
    await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    // Desktop Chromium has a share sheet on macOS and Windows only.
    await page.evaluate(() => delete Navigator.prototype.share);
    await page.getByRole('button', { name: 'Share' }).click();
    await waitForText(page, 'Link copied');
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
      `${server.url}/products/${panel.id}`,
    );
  });
});

describe('compare', () => {
  test('acceptance 8: compare limit', async () => {
    const page = await selectForComparison(panels);
    await waitForText(page, 'You can compare up to 4 products');
    expect(await page.getByRole('checkbox', { checked: true }).count()).toBe(4);
    expect(await page.getByRole('checkbox', { name: otherPanel.title }).isChecked()).toBe(false);
  });

  test('marks the best orderable value in each row', async () => {
    const page = await openComparison([panel, localPanel, distantPanel]);
    const bestCells = page.getByRole('cell').filter({ has: page.getByRole('img', { name: 'Best' }) });
    const expectedTexts = [
      'Price160,000',
      'Offer price150,000',
      'Unit price256',
      'Delivery fee5,000',
      'With delivery165,000',
    ];
    expect(await bestCells.allTextContents()).toEqual(
      expectedTexts.map((text) => expect.stringContaining(text)),
    );
    expect(await findAxeViolations(page)).toEqual([]);
  });

  test('removes a product', async () => {
    const page = await openComparison([panel, localPanel]);
    await page.getByRole('button', { name: 'Remove Panel A from Compare' }).click();
    await expect
      .poll(() => page.getByRole('columnheader').allTextContents())
      .toEqual([expect.stringContaining('Panel B')]);
  });
});

describe('right to left', () => {
  test('swiping the carousel to the right brings in the next offer', async () => {
    const page = await openPage();
    const slides = page.getByRole('group', { name: 'العروض' }).getByRole('link');
    const firstBox = await slides.first().boundingBox();
    expect((await slides.nth(1).boundingBox()).x).toBeLessThan(firstBox.x);
    await swipeHorizontally(page, slides.first(), 260);
    await expect.poll(async () => (await slides.nth(1).boundingBox()).x).toBeCloseTo(firstBox.x, 0);
  });

  test('swiping the gallery to the right opens the next photo full screen', async () => {
    const page = await openPage({ path: `/products/${panel.id}` });
    await swipeHorizontally(page, page.getByRole('button', { name: 'افتح الصورة 1' }), 220);
    await waitForText(page, '2 من 2');
    await page.getByRole('button', { name: 'افتح الصورة 2' }).click();
    await expect.poll(() => page.getByRole('dialog').innerText()).toContain('2 من 2');
  });

  test('phone and model numbers keep their order inside Arabic text', async () => {
    const page = await openPage({ path: `/products/${panel.id}`, viewport: 'wide' });
    const cases = [
      ['للاستفسار', ['+', '964', '770', '123', '4567']],
      ['للاستفسار', ['6-', 'GFM', '200']],
      [MODEL_KEY, ['JKM585N', '72HL4']],
    ];
    for (const [text, groups] of cases) {
      expect(await getVisibleText(page, text).evaluate(sortByScreenPosition, groups)).toEqual(groups);
    }
  });
});

describe('connection', () => {
  // The service worker exists only in the production build.
  test.skipIf(process.env.METRO_URL)('pages seen earlier open offline after a restart', async () => {
    const page = await openInBasra('/products?category=panel', { serviceWorker: true });
    await page.getByRole('link', { name: panel.title }).click();
    await page.getByRole('heading', { name: panel.title }).waitFor();
    await page.evaluate(() => navigator.serviceWorker.ready);
    await page.setOffline(true);

    await page.reload();
    await page.getByRole('heading', { name: panel.title }).waitFor();
    await page.goto('/products?category=panel');
    await expectProducts(page, panels);
    await waitForText(page, 'You are offline');
  });

  test('a page that was never seen loads once the connection returns', async () => {
    const page = await openInBasra('/products?category=panel');
    await expectProducts(page, panels);
    await page.setOffline(true);
    await page.getByRole('link', { name: otherPanel.title }).click();
    await waitForText(page, 'This page has not been saved on your device');
    await page.setOffline(false);
    await page.getByRole('heading', { name: otherPanel.title }).waitFor();
  });

  test('Retry loads a list after a server error', async () => {
    const page = await openInBasra('/search');
    const error = { code: 'internal', message: 'Internal error' };
    await page.route(/\/api\/products\?/, (route) => route.fulfill({ status: 500, json: { error } }), {
      times: 1,
    });
    await page.getByRole('button', { name: 'Solar panels' }).click();
    await page.getByRole('button', { name: 'Retry' }).click();
    await expectProducts(page, [panel, localPanel, soldOutPanel, otherPanel]);
  });
});
