import { LIMITS } from '@nahar/shared/limits';
import { strFromU8, unzipSync } from 'fflate';
import { readSheet } from 'read-excel-file/node';
import { expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { createFileForm } from '../support/api-client';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();

function sendPriceList(store, content, query = '') {
  return store.owner.request('POST', `/stores/${store.id}/products/import${query}`, createFileForm(content));
}

async function listProducts(store) {
  return (await store.owner.get(`/stores/${store.id}/products`)).items;
}

test('without apply=true the import only previews', async () => {
  const store = await server.createStore();
  const product = await server.createProduct(store);
  const { body } = await sendPriceList(store, `sku,price\n${product.sku},160000`);
  expect(body).toMatchObject({
    updated: 1,
    problems: [],
    updatedRows: [{ changes: [{ from: 150_000, to: 160_000 }] }],
  });
  expect(await listProducts(store)).toEqual([product]);
});

test.each(['ar', 'en'])('an unedited %s export changes nothing, even after a sale', async (language) => {
  const store = await server.createStore();
  const product = await server.createProduct(store, {
    sku: '007',
    brand: '-',
    offerPriceIqd: 140_000,
    description: 'سطر أول\r\nسطر <ثانٍ> & _x0041_ 🌞',
    specs: { cellType: 'topcon', bifacial: false, isc: 13.125, size: '2278 × 1134', المنشأ: 'الصين' },
  });
  await server.createProduct(store, {
    category: 'battery',
    active: false,
    warrantyMonths: 0,
    specs: { volts: 51.2 },
  });
  await server.createProduct(store, {
    category: 'cable',
    sku: '-',
    title: 'كيبل\u0007 6 ملم',
    saleUnit: 'metre',
    priceIqd: 250,
  });
  const workbook = await store.owner.get(`/stores/${store.id}/products/export?language=${language}`);
  await server.createOrder({ store, product, qty: 3, status: 'delivered' });
  const expectedProducts = await listProducts(store);

  const { body } = await sendPriceList(store, workbook, '?apply=true');

  expect(body).toMatchObject({
    createdRows: [],
    updatedRows: [],
    unchanged: 3,
    problems: [],
    warnings: [],
    ignoredColumns: [],
    ignoredSheets: [],
  });
  expect(await listProducts(store)).toEqual(expectedProducts);
});

test('a title that begins with = is exported as text', async () => {
  const store = await server.createStore();
  await server.createProduct(store, { title: '=1+1' });
  const workbook = await store.owner.get(`/stores/${store.id}/products/export`);
  expect((await readSheet(workbook))[1]).toContain('=1+1');
  expect(strFromU8(unzipSync(workbook)['xl/worksheets/sheet1.xml'])).not.toMatch(/<f[ >]/);
});

test('a filled-in template creates a product', async () => {
  const store = await server.createStore();
  const [header] = await readSheet(await store.owner.get(`/stores/${store.id}/products/template`));
  const workbook = await writeExcelFile([
    header.map(String),
    [null, 'لوح لونجي', 'ألواح شمسية', 160_000, null, 12, 600],
  ]).toBuffer();
  await sendPriceList(store, workbook, '?apply=true');
  expect(await listProducts(store)).toMatchObject([
    { title: 'لوح لونجي', priceIqd: 160_000, stock: 12, watts: 600 },
  ]);
});

test('a file in another encoding is rejected with how to save it', async () => {
  const { body } = await sendPriceList(
    await server.createStore(),
    Buffer.from('sku,title\nA,\xe1\xe6\xcd', 'latin1'),
  );
  expect(body.error).toMatchObject({ code: 'invalid_input', message: expect.stringContaining('CSV UTF-8') });
});

test('the file size limit is inclusive', async () => {
  const store = await server.createStore();
  const createCsv = (byteCount) => 'sku,price'.padEnd(byteCount, '\n');
  expect((await sendPriceList(store, createCsv(LIMITS.importBytes))).status).toBe(200);
  const { body } = await sendPriceList(store, createCsv(LIMITS.importBytes + 1));
  expect(body.error).toMatchObject({ code: 'too_large', details: { limit: 'importBytes' } });
});
