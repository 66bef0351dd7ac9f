import { expect, test } from 'vitest';
import { useTestServer } from '../support/use-test-server';
import { getIds } from './listing-client';

const server = await useTestServer();

const getOfferIds = async (governorate) =>
  getIds((await server.guest.get(`/products/offers?governorate=${governorate}`)).items);

test("each category's deepest discount comes before any category's second", async () => {
  const store = await server.createStore({ governorates: ['basra'] });
  const secondPanel = await server.createProduct(store, { offerPriceIqd: 120_000 });
  const firstPanel = await server.createProduct(store, { offerPriceIqd: 100_000 });
  const cable = await server.createProduct(store, { category: 'cable', offerPriceIqd: 149_000 });
  expect(await getOfferIds('basra')).toEqual(getIds([firstPanel, cable, secondPanel]));
});

test('an offer that is sold out, not lower than the price or not deliverable is left out', async () => {
  const store = await server.createStore({ governorates: ['erbil'] });
  await server.createProduct(store, { offerPriceIqd: 100_000, stock: 0 });
  await server.createProduct(store, { priceIqd: 150_000, offerPriceIqd: 150_000 });
  await server.createProduct(await server.createStore({ governorates: ['duhok'] }), {
    offerPriceIqd: 100_000,
  });
  expect(await getOfferIds('erbil')).toEqual([]);
});
