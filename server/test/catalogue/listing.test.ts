import { expect, test, vi } from 'vitest';
import { getProductPageJson } from '../../src/catalogue/list-products';
import { insertProducts } from '../../src/catalogue/save-products';
import { useTestServer } from '../support/use-test-server';
import { getIds, getListing, getWholeListing } from './listing-client';

const server = await useTestServer();

async function createStoreWithProducts(productCount) {
  const store = await server.createStore();
  const inputs = Array(productCount).fill({ category: 'cable', title: 'كيبل', priceIqd: 2000, stock: 1 });
  const productIds = await insertProducts(
    server.context,
    { storeId: store.id, userId: store.ownerId, cause: 'created' },
    inputs,
  );
  return { store, productIds };
}

async function countListingQueries(store) {
  const transformQuery = vi.fn(({ node }) => node);
  const database = server.database.withPlugin({
    transformQuery,
    transformResult: async ({ result }) => result,
  });
  await getProductPageJson({ ...server.context, database }, { storeId: store.id, limit: 100 });
  return transformQuery.mock.calls.length;
}

const getStoreListing = (store, query = {}) => getListing(server, { storeId: store.id, ...query });
const editProduct = (store, product, body) =>
  store.owner.patch(`/stores/${store.id}/products/${product.id}`, body);

test('paging through 100 products of one price shows each once', async () => {
  const { store, productIds } = await createStoreWithProducts(100);
  const { items } = await getWholeListing(server, { storeId: store.id, sort: 'price_asc', limit: 7 });
  expect(getIds(items)).toEqual(productIds.toSorted());
});

test('a listing makes two queries, for 1 product and for 100', async () => {
  const smallStore = (await createStoreWithProducts(1)).store;
  const largeStore = (await createStoreWithProducts(100)).store;
  expect([await countListingQueries(smallStore), await countListingQueries(largeStore)]).toEqual([2, 2]);
});

test('only the first page carries the total and the facets', async () => {
  const { store } = await createStoreWithProducts(2);
  const { nextCursor } = await getStoreListing(store, { limit: 1 });
  expect(await getStoreListing(store, { limit: 1, cursor: nextCursor })).toEqual({
    items: [expect.anything()],
    nextCursor: null,
  });
});

test('acceptance 2: verified filter', async () => {
  const verifiedProduct = await server.createProduct(await server.createStore({ verified: true }));
  await server.createProduct(await server.createStore());
  expect(getIds((await getListing(server, { verified: true })).items)).toEqual([verifiedProduct.id]);
});

test('a price edit moves the product in the very next listing', async () => {
  const store = await server.createStore();
  const product = await server.createProduct(store, { priceIqd: 150_000 });
  await editProduct(store, product, { offerPriceIqd: 99_000 });
  expect((await getStoreListing(store, { maxPrice: 99_000 })).items).toMatchObject([
    { id: product.id, offerPriceIqd: 99_000 },
  ]);
});

test('a sold-out product stays listed but leaves the in-stock filter', async () => {
  const store = await server.createStore();
  const product = await server.createProduct(store, { stock: 2 });
  await server.createOrder({ store, product, qty: 2 });
  expect((await getStoreListing(store)).items).toMatchObject([{ stock: 0 }]);
  expect((await getStoreListing(store, { inStock: true })).total).toBe(0);
});

test('a cancelled order brings a sold-out product back in stock', async () => {
  const store = await server.createStore();
  const product = await server.createProduct(store, { stock: 2 });
  await server.createOrder({ store, product, qty: 2, status: 'cancelled' });
  expect((await getStoreListing(store, { inStock: true })).total).toBe(1);
});

test.each(['pending', 'rejected', 'suspended'])(
  'the products of a %s store are not listed',
  async (status) => {
    const store = await server.createStore({ status });
    await server.createProduct(store);
    expect(await getStoreListing(store)).toMatchObject({ items: [], total: 0 });
  },
);

test('an archived product is still archived after its store is suspended and reinstated', async () => {
  const [store, admin] = [await server.createStore(), await server.createAdmin()];
  const activeProduct = await server.createProduct(store);
  await editProduct(store, await server.createProduct(store), { active: false });
  await admin.patch(`/admin/stores/${store.id}`, { status: 'suspended', reason: 'شكاوى متكررة' });
  await admin.patch(`/admin/stores/${store.id}`, { status: 'approved' });
  expect(getIds((await getStoreListing(store)).items)).toEqual([activeProduct.id]);
});

test('the spellings of a brand are one facet value', async () => {
  const store = await server.createStore();
  for (const brand of ['Jinko', 'Jinko', 'JINKO', 'جينكو', '']) await server.createProduct(store, { brand });
  const { total, facets } = await getStoreListing(store, { brand: 'jinko' });
  expect([total, facets.brand]).toEqual([4, { Jinko: 4 }]);
});

test.each(['abc', '1e999_x', `true_${crypto.randomUUID()}`])(
  'the cursor %s is invalid input',
  async (cursor) => {
    expect((await server.guest.request('GET', `/products?sort=price_asc&cursor=${cursor}`)).code).toBe(
      'invalid_input',
    );
  },
);
