import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { findAxeViolations, waitForText } from './support/page-checks';
import { useBrowser } from './support/use-browser';

const { server, openPage } = await useBrowser();

function openProductsPage(store, subpath = '', options = {}) {
  return openPage({
    user: store.owner,
    path: `/dashboard/${store.id}/products${subpath}`,
    language: 'en',
    ...options,
  });
}

function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

async function fillPanelForm(page, title) {
  await getField(page, 'Title').fill(title);
  await getField(page, 'Power').fill('585');
  await getField(page, 'Price').fill('150000');
  await getField(page, 'Stock').fill('40');
}

async function chooseFiles(page, buttonName, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), clickButton(page, buttonName)]);
  await chooser.setFiles(files);
}

async function createPhotoFile(width, height) {
  const image = sharp({ create: { width, height, channels: 3, background: 'steelblue' } });
  return {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: await image.withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  };
}

function createCsvFile(text) {
  return { name: 'prices.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
}

async function listProducts(store) {
  return (await store.owner.get(`/stores/${store.id}/products`)).items;
}

test('an owner adds a product with reordered portrait photos and a price in Arabic digits', async () => {
  const store = await server.createStore();
  const page = await openProductsPage(store, '', { language: 'ar' });
  await clickButton(page, 'إضافة منتج');
  await getField(page, 'اسم المنتج').fill('لوح جينكو');
  await getField(page, 'القدرة').fill('٥٨٥');
  await getField(page, 'السعر').fill('١٥٠٬٠٠٠');
  await getField(page, 'المخزون').fill('٤٠');
  await chooseFiles(page, 'أضف صورة', [await createPhotoFile(200, 100), await createPhotoFile(2400, 1800)]);
  await clickButton(page, 'قدّم الصورة 2');
  expect(await findAxeViolations(page)).toEqual([]);
  await clickButton(page, 'حفظ');
  await page.getByRole('link', { name: 'لوح جينكو' }).waitFor();

  const [product] = await listProducts(store);
  expect(product).toMatchObject({ priceIqd: 150_000, watts: 585, stock: 40 });
  const photos = await Promise.all(
    product.photos.map(async (url) => sharp(await server.guest.get(url)).metadata()),
  );
  expect(photos).toMatchObject([
    { width: 1200, height: 1600 },
    { width: 100, height: 200 },
  ]);
});

test('a failed upload keeps the photo and succeeds on Retry', async () => {
  const page = await openProductsPage(await server.createStore(), '/form');
  await page.route('**/api/media?*', (route) => route.abort(), { times: 1 });
  await chooseFiles(page, 'Add a photo', [await createPhotoFile(200, 100)]);
  await waitForText(page, 'The photo was not uploaded.');
  await clickButton(page, 'Retry the upload');
  await expect.poll(() => page.getByRole('img', { name: 'Photo 1' }).count()).toBe(1);
});

test('saving a form opened at stock 10 after a sale of 3 leaves 7', async () => {
  const store = await server.createStore();
  const product = await server.createProduct(store, { stock: 10 });
  const page = await openProductsPage(store, `/form/${product.id}`);
  await getField(page, 'Title').fill('Renamed panel');
  await server.createOrder({ store, product, qty: 3 });
  await clickButton(page, 'Save');
  await page.getByRole('link', { name: 'Renamed panel' }).waitFor();
  expect(await listProducts(store)).toEqual([{ ...product, title: 'Renamed panel', stock: 7 }]);
});

test("another store's model fills the form", async () => {
  const model = {
    title: 'Longi Hi-MO 7',
    brand: 'Longi',
    modelKey: 'LR7-72HGD-610M',
    watts: 610,
    specs: { bifacial: true, voc: 52.55 },
  };
  await server.createProduct(await server.createStore(), model);
  const store = await server.createStore();
  const page = await openProductsPage(store, '/form');
  await getField(page, 'Model').fill('lr7');
  await page.getByRole('button', { name: model.modelKey }).click();
  await getField(page, 'Price').fill('160000');
  await getField(page, 'Stock').fill('5');
  await clickButton(page, 'Save and add another');
  await expect.poll(() => getField(page, 'Title').inputValue()).toBe('');
  expect(await listProducts(store)).toMatchObject([model]);
});

test('the form adds a second product after "Save and add another"', async () => {
  const store = await server.createStore();
  const page = await openProductsPage(store, '/form');
  for (const title of ['First panel', 'Second panel']) {
    await fillPanelForm(page, title);
    await clickButton(page, 'Save and add another');
    await expect.poll(() => getField(page, 'Title').inputValue()).toBe('');
  }
  expect(await listProducts(store)).toMatchObject([{ title: 'Second panel' }, { title: 'First panel' }]);
});

test('leaving with unsaved changes asks first', async () => {
  const page = await openProductsPage(await server.createStore(), '/form');
  await getField(page, 'Title').fill('Unsaved panel');
  await clickButton(page, 'Back');
  await clickButton(page, 'Keep editing');
  expect(await getField(page, 'Title').inputValue()).toBe('Unsaved panel');
});

test('an archived product is found under its filter', async () => {
  const store = await server.createStore();
  await server.createProduct(store, { title: 'Current panel' });
  const product = await server.createProduct(store, { title: 'Old panel' });
  const page = await openProductsPage(store);
  await page.getByRole('link', { name: product.title }).click();
  await clickButton(page, 'Archive the product');
  await clickButton(page, 'Archive');
  await waitForText(page, 'List it again');
  await clickButton(page, 'Back');
  await clickButton(page, 'Archived 1');
  const getTitles = () => page.getByRole('link', { name: 'panel' }).allInnerTexts();
  await expect.poll(getTitles).toEqual([expect.stringContaining(product.title)]);
});

test('stock edited in the table changes by the difference', async () => {
  const store = await server.createStore();
  const product = await server.createProduct(store, { title: 'Panel', stock: 10 });
  const page = await openProductsPage(store, '', { viewport: 'wide' });
  await clickButton(page, 'Edit Stock 10, Panel');
  await getField(page, 'Stock').fill('15');
  await server.createOrder({ store, product, qty: 3 });
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'Edit Stock 12, Panel' }).waitFor();
  expect(await server.getStock(product)).toBe(12);
});

describe('saving again after a lost response', () => {
  /** Presses Save, and drops the response after the server has applied the request. */
  async function saveWithoutResponse(page) {
    let isDropped = false;
    await page.route(/\/api\/stores\/.*\/products/, async (route) => {
      if (isDropped || route.request().method() === 'GET') return route.fallback();
      isDropped = true;
      await route.fetch();
      await route.abort();
    });
    await Promise.all([page.waitForEvent('requestfailed'), clickButton(page, 'Save')]);
  }

  test('adds one product, with the corrections made in between', async () => {
    const store = await server.createStore();
    const page = await openProductsPage(store, '/form');
    await fillPanelForm(page, 'Draft title');
    await saveWithoutResponse(page);
    await getField(page, 'Title').fill('Corrected panel');
    await getField(page, 'Stock').fill('45');
    await clickButton(page, 'Save');
    await page.getByRole('link', { name: 'Corrected panel' }).waitFor();
    expect(await listProducts(store)).toMatchObject([{ title: 'Corrected panel', stock: 45 }]);
  });

  test('changes the stock once', async () => {
    const store = await server.createStore();
    const product = await server.createProduct(store, { title: 'Panel', stock: 10 });
    const page = await openProductsPage(store);
    await clickButton(page, 'Edit Stock 10, Panel');
    await getField(page, 'Stock').fill('15');
    await saveWithoutResponse(page);
    await clickButton(page, 'Save');
    await getField(page, 'Stock').waitFor({ state: 'detached' });
    expect(await server.getStock(product)).toBe(15);
  });
});

test('an implausible price is saved only after a question', async () => {
  const store = await server.createStore();
  await server.createProduct(store, { title: 'Panel' });
  const page = await openProductsPage(store);
  await clickButton(page, 'Edit Price 150,000, Panel');
  await getField(page, 'Price').fill('450');
  await clickButton(page, 'Save');
  await waitForText(page, 'It may be in dollars');
  expect(await listProducts(store)).toMatchObject([{ priceIqd: 150_000 }]);
  await clickButton(page, 'Yes, save it');
  await expect.poll(() => listProducts(store)).toMatchObject([{ priceIqd: 450 }]);
});

test('a price list is previewed, corrected and applied', async () => {
  const store = await server.createStore();
  const product = await server.createProduct(store, { sku: 'P-1' });
  const createList = (price) =>
    createCsvFile(`SKU;Title;Category;Price\nP-1;;;${price}\nC-1;Solar cable;cable;2,500`);
  const page = await openProductsPage(store, '/import');

  await chooseFiles(page, 'Choose a file', createList('150.5'));
  await waitForText(page, 'Errors to fix (1)');
  await waitForText(page, 'Row 2');
  await chooseFiles(page, 'Choose another file', createList('160.000'));
  await waitForText(page, '160,000');
  expect(await listProducts(store)).toEqual([product]);

  await clickButton(page, 'Apply the changes');
  await clickButton(page, 'View the products');
  await waitForText(page, 'Solar cable');
  expect(await listProducts(store)).toMatchObject([{ sku: 'C-1' }, { priceIqd: 160_000 }]);
});

test('a missing column is reported once, with its rows and its choices', async () => {
  const store = await server.createStore();
  await server.createProduct(store, { sku: 'P-1' });
  const lines = [
    'SKU,Title,Price',
    ',Red cable,2500',
    ',Black cable,2500',
    'P-1,,160000',
    ',Blue cable,2500',
  ];
  const page = await openProductsPage(store, '/import');

  await chooseFiles(page, 'Choose a file', createCsvFile(lines.join('\n')));
  await waitForText(page, 'Rows: 2–3, 5');

  expect(await page.getByText(/Add the column .* Solar panels/).count()).toBe(1);
});

test('the downloaded export previews as no change', async () => {
  const store = await server.createStore();
  await server.createProduct(store);
  const page = await openProductsPage(store, '/import');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, 'Export my products'),
  ]);
  expect(download.suggestedFilename()).toMatch(/^nahar-products-.*\.xlsx$/);
  await chooseFiles(page, 'Choose a file', await download.path());
  await waitForText(page, 'This file changes nothing in your products.');
});
