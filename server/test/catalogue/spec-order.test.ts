import { expect, test } from 'vitest';
import { applyPriceList } from '../../src/price-lists/import-price-list';
import { readPriceList } from '../../src/price-lists/sheets/read-price-list';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();
const store = await server.createStore();

/** Sorted neither by length, as `jsonb` keys are, nor alphabetically. */
const LABELS = ['بلد المنشأ', 'هدية', 'الإطار'];

function createSpecs(labels) {
  return Object.fromEntries(labels.map((label) => [label, 'x']));
}

async function listSpecKeys(product) {
  return Object.keys((await server.guest.get(`/products/${product.id}`)).specs);
}

test('a new product keeps the order of its extra rows', async () => {
  const product = await server.createProduct(store, { specs: createSpecs(LABELS) });
  expect(await listSpecKeys(product)).toEqual(LABELS);
});

test('an edit can reorder the extra rows', async () => {
  const product = await server.createProduct(store, { specs: createSpecs(LABELS.toReversed()) });
  const { specs } = await store.owner.patch(`/stores/${store.id}/products/${product.id}`, {
    specs: createSpecs(LABELS),
  });
  expect(Object.keys(specs)).toEqual(LABELS);
});

test('an import keeps the order of the extra rows', async () => {
  const product = await server.createProduct(store, { sku: 'P-1', specs: createSpecs(LABELS) });
  const priceList = await readPriceList(Buffer.from('sku,efficiency\nP-1,22.5'));
  await applyPriceList(server.context, store.id, store.owner.id, priceList);
  expect(await listSpecKeys(product)).toEqual([...LABELS, 'efficiency']);
});
