import { describe, expect, test } from 'vitest';
import { applyPriceList } from '../../src/price-lists/import-price-list';
import { readPriceList } from '../../src/price-lists/sheets/read-price-list';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();

const NEW_PRODUCTS_HEADER = 'sku,title,category,price,stock,watts';

/** Returns a store with one panel, whose SKU is `P-1`. Lists are parsed in this process, which is faster. */
async function createCatalogue(overrides = {}) {
  const store = await server.createStore();
  const product = await server.createProduct(store, { sku: 'P-1', ...overrides });
  return {
    store,
    product,
    applyCsv: async (text) =>
      applyPriceList(server.context, store.id, store.owner.id, await readPriceList(Buffer.from(text))),
    getProduct: () => store.owner.get(`/stores/${store.id}/products/${product.id}`),
    listProducts: async () => (await store.owner.get(`/stores/${store.id}/products`)).items,
  };
}

describe('updates', () => {
  test('a list of SKU and price changes the price and nothing else', async () => {
    const { product, applyCsv, getProduct } = await createCatalogue({
      offerPriceIqd: 140_000,
      specs: { voc: 52 },
    });
    expect(await applyCsv('sku,price\np-١,160000')).toMatchObject({ created: 0, updated: 1, applied: true });
    expect(await getProduct()).toEqual({ ...product, priceIqd: 160_000 });
  });

  test('empty cells change nothing', async () => {
    const { applyCsv } = await createCatalogue({ brand: 'Jinko', offerPriceIqd: 140_000 });
    expect(await applyCsv('sku,title,brand,price,offer,stock\nP-1,,,,,')).toMatchObject({
      updated: 0,
      unchanged: 1,
    });
  });

  test.each(['150000,', ',-', ',0'])('the price and offer cells "%s" end the offer', async (cells) => {
    const { applyCsv, getProduct } = await createCatalogue({ offerPriceIqd: 140_000 });
    await applyCsv(`sku,price,offer price\nP-1,${cells}`);
    expect((await getProduct()).offerPriceIqd).toBeNull();
  });

  test('spec columns are merged into the other specs', async () => {
    const { applyCsv, getProduct } = await createCatalogue({ specs: { voc: 52, isc: 14, المنشأ: 'الصين' } });
    await applyCsv('sku,efficiency,isc\nP-1,22.5%,-');
    expect((await getProduct()).specs).toEqual({ voc: 52, efficiency: 22.5, المنشأ: 'الصين' });
  });

  test("another store's product with the same SKU is untouched", async () => {
    const [first, second] = [await createCatalogue(), await createCatalogue()];
    await first.applyCsv('sku,price\nP-1,160000');
    expect(await second.getProduct()).toEqual(second.product);
  });
});

describe('stock', () => {
  test('units of pending and confirmed orders are taken off the shelf count', async () => {
    const { store, product, applyCsv } = await createCatalogue();
    const quantities = { pending: 1, confirmed: 2, shipped: 4, delivered: 8, cancelled: 16 };
    for (const [status, qty] of Object.entries(quantities))
      await server.createOrder({ store, product, status, qty });
    await applyCsv('sku,stock\nP-1,50');
    expect(await server.getStock(product)).toBe(47);
  });

  test('a shelf count below the held units is a problem', async () => {
    const { store, product, applyCsv } = await createCatalogue();
    await server.createOrder({ store, product, qty: 3 });
    expect((await applyCsv('sku,stock\nP-1,2')).problems).toMatchObject([
      { row: 2, column: 'stock', code: 'below_held', limit: 3 },
    ]);
  });

  test('orders placed during an import are each counted once', async () => {
    const { store, product, applyCsv } = await createCatalogue();
    const orders = Array.from({ length: 8 }, () => server.createOrder({ store, product }));
    await Promise.race(orders);
    await Promise.all([applyCsv('sku,stock\nP-1,50'), ...orders]);
    expect(await server.getStock(product)).toBe(42);
  });

  test('the change is a ledger row', async () => {
    const { product, applyCsv } = await createCatalogue({ stock: 10 });
    await applyCsv('sku,stock\nP-1,4');
    const ledger = server.database
      .selectFrom('stockLedger')
      .select(['cause', 'delta'])
      .where('productId', '=', product.id);
    expect(await ledger.execute()).toContainEqual({ cause: 'imported', delta: -6 });
  });
});

describe('new products', () => {
  test('a row without a SKU gets one', async () => {
    const { applyCsv, listProducts } = await createCatalogue();
    await applyCsv(`${NEW_PRODUCTS_HEADER}\n,لوح لونجي,panel,160000,7,600`);
    expect((await listProducts())[0]).toMatchObject({
      title: 'لوح لونجي',
      stock: 7,
      watts: 600,
      sku: expect.stringMatching(/^NH-/),
    });
  });

  test('one list applied twice at once creates its products once', async () => {
    const { applyCsv } = await createCatalogue();
    const csv = `${NEW_PRODUCTS_HEADER}\nN-1,Cable,cable,2000,7,`;
    const results = await Promise.all([applyCsv(csv), applyCsv(csv)]);
    expect(results.map(({ created }) => created).sort()).toEqual([0, 1]);
  });
});

describe('problems and warnings', () => {
  test('one wrong row prevents every change', async () => {
    const { product, applyCsv, listProducts } = await createCatalogue();
    const result = await applyCsv(
      `${NEW_PRODUCTS_HEADER}\nP-1,,,160000,5,\nN-1,Cable,cable,2000,7,\nN-2,Fuse,accessory,cheap,1,`,
    );
    expect(result).toMatchObject({ applied: false, problemCount: 1 });
    expect(await listProducts()).toEqual([product]);
  });

  test.each([
    ['sku,price\nP-9,160000', { row: 2, column: 'sku', code: 'unknown_sku' }],
    ['SKU,price\nP-1,160000\np-1,170000', { row: 3, column: 'SKU', code: 'duplicate' }],
    ['title,category,price\nPanel,panel,160000', { row: 2, column: 'watts', code: 'required' }],
    ['sku,القدرة\nP-1,-', { row: 2, column: 'القدرة', code: 'required' }],
  ])('%j reports %j', async (csv, expected) => {
    const { applyCsv } = await createCatalogue();
    expect((await applyCsv(csv)).problems).toMatchObject([expected]);
  });

  test.each([
    ['sku,price\nP-1,450', 'price_low'],
    [`${NEW_PRODUCTS_HEADER}\nN-1,Panel,panel,150000000,1,585`, 'price_high'],
    [`${NEW_PRODUCTS_HEADER}\n,Jinko,panel,150000,1,585`, 'same_title'],
  ])('%j is applied with the warning %s', async (csv, code) => {
    const { applyCsv } = await createCatalogue({ title: 'Jinko' });
    expect(await applyCsv(csv)).toMatchObject({ applied: true, warnings: [{ row: 2, code }] });
  });
});
