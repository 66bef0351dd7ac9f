import { describe, expect, test } from 'vitest';
import { uploadPhoto } from '../support/factories';
import { useTestServer } from '../support/use-test-server';
import { getIds } from './listing-client';

const server = await useTestServer();
const store = await server.createStore();
const productsPath = `/stores/${store.id}/products`;
const CABLE = { category: 'cable', title: 'كيبل 6 ملم', priceIqd: 2000, stock: 10 };

const postProduct = (body) => store.owner.request('POST', productsPath, { ...CABLE, ...body });
const patchProduct = (product, body) => store.owner.request('PATCH', `${productsPath}/${product.id}`, body);

describe('adding a product', () => {
  test('the minimal body gets defaults and a generated SKU', async () => {
    const { body } = await postProduct({});
    expect(body).toMatchObject({
      ...CABLE,
      storeId: store.id,
      active: true,
      offerPriceIqd: null,
      photos: [],
      specs: {},
    });
    expect(body.sku).toMatch(/^NH-\w{8}$/);
  });

  test.each([
    [{ category: 'panel' }, { watts: 'required' }],
    [{ category: 'battery', capacityAh: 100 }, { batteryType: 'required' }],
    [{ category: 'battery', batteryType: 'gel' }, { capacityAh: 'required' }],
    [{ priceIqd: 249 }, { priceIqd: 'min:250' }],
    [{ priceIqd: 1_000_000_001 }, { priceIqd: 'max:1000000000' }],
    [{ priceIqd: '1500.5' }, { priceIqd: 'fractional_dinars' }],
    [{ specs: { crossSection: 'thick' } }, { 'specs.crossSection': 'not_number' }],
  ])('%j is rejected with %j', async (body, expectedFields) => {
    expect((await postProduct(body)).body.error.details.fields).toEqual(expectedFields);
  });

  test.each([250, 1_000_000_000])('a price of %i is within the limits', async (priceIqd) => {
    expect((await postProduct({ priceIqd })).body.priceIqd).toBe(priceIqd);
  });

  test('a price in Arabic-Indic digits is accepted', async () => {
    expect((await postProduct({ priceIqd: '١٥٠٬٠٠٠' })).body.priceIqd).toBe(150_000);
  });

  test.each(['ﷺ', '㌖', "'", '\\', ':'])('text made of %s is saved as written', async (character) => {
    const fields = {
      title: character.repeat(120),
      brand: character.repeat(60),
      modelKey: character.repeat(80),
    };
    expect((await postProduct(fields)).body).toMatchObject(fields);
  });

  test('unknown spec keys are kept as extra rows', async () => {
    const specs = { crossSection: 6, 'بلد المنشأ': 'ألمانيا', 'max. temp_c': 90 };
    expect((await postProduct({ specs })).body.specs).toEqual(specs);
  });

  test('a SKU that differs only in case and digit script is taken', async () => {
    await postProduct({ sku: 'CB-61' });
    expect((await postProduct({ sku: 'cb-٦١' })).code).toBe('sku_taken');
  });

  test("another user's photo is rejected", async () => {
    const photoUrl = await uploadPhoto(await server.createUser(), 'product');
    expect((await postProduct({ photos: [photoUrl] })).body.error.details.fields).toEqual({
      photos: 'invalid',
    });
  });
});

describe('editing a product', () => {
  test('saving a new title after a sale keeps the stock', async () => {
    const product = await server.createProduct(store, { stock: 10 });
    await server.createOrder({ store, product, qty: 3 });
    const { body } = await patchProduct(product, { ...product, title: 'عنوان جديد' });
    expect(body).toEqual({ ...product, title: 'عنوان جديد', stock: 7 });
  });

  test('every stock change is a ledger row with its cause', async () => {
    const product = await server.createProduct(store, { stock: 10 });
    await patchProduct(product, { stockDelta: -4 });
    const entries = await server.database
      .selectFrom('stockLedger')
      .select(['delta', 'cause'])
      .where('productId', '=', product.id)
      .orderBy('id')
      .execute();
    expect(entries).toEqual([
      { delta: 10, cause: 'created' },
      { delta: -4, cause: 'edited' },
    ]);
  });

  test('concurrent stock changes all apply', async () => {
    const product = await server.createProduct(store, { stock: 0 });
    await Promise.all(Array.from({ length: 10 }, () => patchProduct(product, { stockDelta: 2 })));
    expect(await server.getStock(product)).toBe(20);
  });

  test('a difference that would make the stock negative is rejected', async () => {
    const product = await server.createProduct(store, { stock: 7 });
    expect((await patchProduct(product, { stockDelta: -8 })).body.error.details.fields).toEqual({
      stockDelta: 'min:-7',
    });
  });

  test('a null offer price removes the offer', async () => {
    const product = await server.createProduct(store, { offerPriceIqd: 140_000 });
    expect((await patchProduct(product, { offerPriceIqd: null })).body.offerPriceIqd).toBeNull();
  });

  test("a new category requires that category's specs", async () => {
    const { body: cable } = await postProduct({});
    expect((await patchProduct(cable, { category: 'panel' })).body.error.details.fields).toEqual({
      watts: 'required',
    });
  });

  test("a new category clears the old category's capacity", async () => {
    const panel = await server.createProduct(store);
    expect((await patchProduct(panel, { category: 'cable' })).body.watts).toBeNull();
  });

  test("another store's product cannot be edited by its id", async () => {
    const otherStore = await server.createStore();
    const product = await server.createProduct(otherStore);
    expect((await patchProduct(product, { priceIqd: 250 })).code).toBe('not_found');
    expect(await otherStore.owner.get(`/stores/${otherStore.id}/products/${product.id}`)).toEqual(product);
  });
});

describe('the dashboard list', async () => {
  const listedStore = await server.createStore();
  const stocked = await server.createProduct(listedStore, { stock: 6, sku: 'JK-0042' });
  const lowStock = await server.createProduct(listedStore, { stock: 5, title: 'لوح لونجي' });
  const soldOut = await server.createProduct(listedStore, { stock: 0 });
  const archived = await server.createProduct(listedStore, { stock: 0, active: false, title: 'لوح LONGi' });
  const getPage = (query) => listedStore.owner.get(`/stores/${listedStore.id}/products?${query}`);

  test.each([
    ['', [archived, soldOut, lowStock, stocked]],
    ['filter=active', [soldOut, lowStock, stocked]],
    ['filter=sold_out', [soldOut]],
    ['filter=low_stock', [lowStock]],
    ['filter=archived', [archived]],
    ['q=longi', [archived, lowStock]],
    ['q=jk-00', [stocked]],
    ['category=cable', []],
  ])('"%s" selects its products', async (query, expectedProducts) => {
    expect(getIds((await getPage(query)).items)).toEqual(getIds(expectedProducts));
  });

  test('the first page counts every filter', async () => {
    expect((await getPage('filter=archived')).counts).toEqual({
      all: 4,
      active: 3,
      sold_out: 1,
      low_stock: 1,
      archived: 1,
    });
  });
});

test('model suggestions group the listed products of other stores', async () => {
  const inverter = { category: 'inverter', title: 'إنفرتر جروات', watts: 5000 };
  await server.createProduct(await server.createStore(), {
    ...inverter,
    modelKey: 'SPF 5000 ES',
    specs: { phases: 1, هدية: 'كيبل' },
  });
  await server.createProduct(await server.createStore(), { ...inverter, modelKey: 'spf-5000-es' });
  await server.createProduct(await server.createStore({ status: 'pending' }), {
    ...inverter,
    modelKey: 'SPF 6000',
  });
  await server.createProduct(store, { ...inverter, modelKey: 'SPF 3500' });
  const { items } = await store.owner.get(`${productsPath}/model-suggestions?q=spf`);
  expect(items).toEqual([
    expect.objectContaining({ modelKey: 'SPF 5000 ES', watts: 5000, specs: { phases: 1 }, storeCount: 2 }),
  ]);
});
