import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { getCachedListing } from '../../src/catalogue/listing-cache';
import { runTransaction } from '../../src/platform/database/transaction';
import { startTestServer } from '../support/test-server';
import { useTestServer } from '../support/use-test-server';
import { getListing } from './listing-client';

const server = await useTestServer();

async function createListedProduct() {
  const store = await server.createStore();
  return { store, product: await server.createProduct(store, { priceIqd: 150_000, stock: 10 }) };
}

function setPrice({ database }, product, priceIqd) {
  return database.updateTable('products').set({ priceIqd }).where('id', '=', product.id).execute();
}

async function getListedPrice(store) {
  return (await getListing(server, { storeId: store.id })).items[0].priceIqd;
}

test('a listing is built once while the catalogue is unchanged', async () => {
  const [key, buildJson] = [randomUUID(), vi.fn(async () => '"لوح"')];
  await getCachedListing(server.context, key, buildJson);
  await server.createUser();
  const body = await getCachedListing(server.context, key, buildJson);
  expect([body.toString(), buildJson.mock.calls.length]).toEqual(['"لوح"', 1]);
});

test('a listing is built again when an edit committed while it was being built', async () => {
  const [key, { product }] = [randomUUID(), await createListedProduct()];
  await getCachedListing(server.context, key, async () => {
    await setPrice(server.context, product, 99_000);
    return '150000';
  });
  expect(String(await getCachedListing(server.context, key, async () => '99000'))).toBe('99000');
});

test('a listing read before an edit commits is not served after it', async () => {
  const { store, product } = await createListedProduct();
  const priceBeforeCommit = await runTransaction(server.context, async (transaction) => {
    await setPrice(transaction, product, 99_000);
    return getListedPrice(store);
  });
  expect([priceBeforeCommit, await getListedPrice(store)]).toEqual([150_000, 99_000]);
});

test("an edit shows while another store's edit is still uncommitted", async () => {
  const [{ store, product }, otherListing] = [await createListedProduct(), await createListedProduct()];
  const prices = await runTransaction(server.context, async (transaction) => {
    await setPrice(transaction, otherListing.product, 88_000);
    const priceBeforeEdit = await getListedPrice(store);
    await setPrice(server.context, product, 99_000);
    return [priceBeforeEdit, await getListedPrice(store)];
  });
  expect(prices).toEqual([150_000, 99_000]);
});

describe('a server that has cached a listing', async () => {
  const otherServer = await startTestServer({ environment: { DATABASE_URL: server.settings.databaseUrl } });
  afterAll(() => otherServer.stop());
  const admin = await server.createAdmin();
  const reason = 'شكاوى متكررة';
  const editProduct = ({ store, product }, body) =>
    store.owner.patch(`/stores/${store.id}/products/${product.id}`, body);

  test.each([
    ['a price edit', (listing) => editProduct(listing, { priceIqd: 99_000 }), [{ priceIqd: 99_000 }]],
    ['a stock edit', (listing) => editProduct(listing, { stockDelta: 5 }), [{ stock: 15 }]],
    ['an archived product', (listing) => editProduct(listing, { active: false }), []],
    ['a sale', (listing) => server.createOrder({ ...listing, qty: 3 }), [{ stock: 7 }]],
    [
      'a new product',
      ({ store }) => server.createProduct(store, { stock: 1 }),
      [{ stock: 1 }, { stock: 10 }],
    ],
    [
      'a new delivery fee',
      ({ store }) => store.owner.patch(`/stores/${store.id}`, { deliveryFeeIqd: 25_000 }),
      [{ delivery: { feeIqd: 25_000 } }],
    ],
    [
      'a hidden product',
      ({ product }) => admin.patch(`/admin/products/${product.id}`, { hidden: true, reason }),
      [],
    ],
    [
      'a suspension',
      ({ store }) => admin.patch(`/admin/stores/${store.id}`, { status: 'suspended', reason }),
      [],
    ],
  ])('shows %s from another server on the next request', async (_name, applyChange, expectedItems) => {
    const listing = await createListedProduct();
    const query = { storeId: listing.store.id };
    await getListing(otherServer, query);
    await applyChange(listing);
    expect((await getListing(otherServer, query)).items).toMatchObject(expectedItems);
  });
});
