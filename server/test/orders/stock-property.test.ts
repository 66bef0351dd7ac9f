import { ORDER_STATUSES } from '@nahar/shared/orders/status';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createCheckoutBody, sendCheckout } from '../support/factories';
import { listLedgerViolations } from '../support/stock-ledger';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();
const INITIAL_STOCK = 8;
const RESTOCKED_STATUSES = ['rejected', 'cancelled', 'undelivered'];

const productIndex = fc.nat(3);
const operation = fc.oneof(
  fc.record({
    kind: fc.constant('checkout'),
    buyerIndex: fc.nat(2),
    lines: fc.array(fc.tuple(productIndex, fc.integer({ min: 1, max: 4 })), { minLength: 1, maxLength: 4 }),
  }),
  fc.record({ kind: fc.constant('move'), orderIndex: fc.nat(), status: fc.constantFrom(...ORDER_STATUSES) }),
  fc.record({ kind: fc.constant('edit'), productIndex, stockDelta: fc.integer({ min: -6, max: 6 }) }),
);

async function createMarket() {
  const stores = [await server.createStore(), await server.createStore()];
  const products = await Promise.all(
    [0, 1, 0, 1].map((index) => server.createProduct(stores[index], { stock: INITIAL_STOCK })),
  );
  const buyers = await Promise.all([0, 1, 2].map(() => server.createUser()));
  return { stores, products, buyers, orders: [], editedUnits: products.map(() => 0) };
}

async function runOperation({ stores, products, buyers, orders, editedUnits }, step) {
  const findOwner = ({ storeId }) => stores.find(({ id }) => id === storeId).owner;
  if (step.kind === 'checkout') {
    const buyer = buyers[step.buyerIndex];
    const lines = step.lines.map(([index, qty]) => [products[index], qty]);
    const { body } = await sendCheckout(buyer, await createCheckoutBody(buyer, lines));
    orders.push(...(body.orders ?? []));
  } else if (step.kind === 'edit') {
    const product = products[step.productIndex];
    const { status } = await findOwner(product).request(
      'PATCH',
      `/stores/${product.storeId}/products/${product.id}`,
      { stockDelta: step.stockDelta },
    );
    if (status === 200) editedUnits[step.productIndex] += step.stockDelta;
  } else if (orders.length > 0) {
    const order = orders[step.orderIndex % orders.length];
    const user =
      step.status === 'cancelled' ? buyers.find(({ id }) => id === order.buyerId) : findOwner(order);
    await user.request('POST', `/orders/${order.id}/status`, { status: step.status, reason: 'سبب' });
  }
}

async function calculateExpectedStocks({ products, buyers, editedUnits }) {
  const pages = await Promise.all(buyers.map((buyer) => buyer.get('/orders?limit=100')));
  const heldItems = pages
    .flatMap((page) => page.items)
    .filter((order) => !RESTOCKED_STATUSES.includes(order.status))
    .flatMap((order) => order.items);
  return products.map(({ id }, index) => {
    const heldUnits = heldItems
      .filter((item) => item.productId === id)
      .reduce((sum, item) => sum + item.qty, 0);
    return INITIAL_STOCK + editedUnits[index] - heldUnits;
  });
}

test('stock equals its ledger and never falls below zero under concurrent checkouts, moves and edits', async () => {
  const batches = fc.array(fc.array(operation, { minLength: 6, maxLength: 12 }), {
    minLength: 3,
    maxLength: 5,
  });
  await fc.assert(
    fc.asyncProperty(batches, async (concurrentBatches) => {
      const market = await createMarket();
      for (const batch of concurrentBatches)
        await Promise.all(batch.map((step) => runOperation(market, step)));
      expect(await Promise.all(market.products.map(server.getStock))).toEqual(
        await calculateExpectedStocks(market),
      );
      expect(await listLedgerViolations(server.database)).toEqual([]);
      expect(server.getErrorLogs()).toEqual([]);
    }),
    { seed: 1, numRuns: 12, endOnFailure: true },
  );
});
