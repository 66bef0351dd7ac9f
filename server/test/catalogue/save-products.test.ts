import { expect, test } from 'vitest';
import { insertProducts, updateProducts } from '../../src/catalogue/save-products';
import { selectStoreProducts } from '../../src/catalogue/store-products';
import { useTestServer } from '../support/use-test-server';
import { getIds } from './listing-client';

const server = await useTestServer();

/** Two full batches and one more row. */
const INPUTS = Array.from({ length: 501 }, (_, index) => ({
  category: 'cable',
  title: 'كيبل',
  priceIqd: 1000 + index,
  stock: 1,
}));

async function insertIntoNewStore() {
  const store = await server.createStore();
  const options = { storeId: store.id, userId: store.ownerId, cause: 'imported' };
  const productIds = await insertProducts(server.context, options, INPUTS);
  const listByPrice = () => selectStoreProducts(server.context, store.id).orderBy('priceIqd').execute();
  return { options, productIds, listByPrice };
}

test('a bulk insert returns every id in the order of its inputs', async () => {
  const { productIds, listByPrice } = await insertIntoNewStore();
  const products = await listByPrice();
  expect(products).toMatchObject(INPUTS);
  expect(getIds(products)).toEqual(productIds);
});

test('a bulk update changes every row', async () => {
  const { options, listByPrice } = await insertIntoNewStore();
  const updates = (await listByPrice()).map((current) => ({
    current,
    changes: { priceIqd: current.priceIqd * 2 },
  }));
  await updateProducts(server.context, options, updates);
  expect(await listByPrice()).toEqual(updates.map(({ current, changes }) => ({ ...current, ...changes })));
});
