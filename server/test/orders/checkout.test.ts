import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createCheckoutBody, sendCheckout, TEST_ADDRESS } from '../support/factories';
import { startTestServer } from '../support/test-server';
import { createApiClient } from '../support/api-client';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer({ environment: { LIMIT_PENDING_ORDERS: '20' } });

async function createOffer(productFields = {}, storeFields = {}) {
  const store = await server.createStore(storeFields);
  const product = await server.createProduct(store, productFields);
  const updateProduct = (changes) => store.owner.patch(`/stores/${store.id}/products/${product.id}`, changes);
  return { store, product, updateProduct, buyer: await server.createUser() };
}

async function placeOrders(buyer, lines, overrides = {}) {
  return sendCheckout(buyer, await createCheckoutBody(buyer, lines, overrides));
}

describe('totals', () => {
  test.each([
    [450_000, 910_000],
    [600_000, 1_010_000],
  ])(
    'two units at 500,000 with an offer of %i total %i with delivery',
    async (offerPriceIqd, expectedTotalIqd) => {
      const { product, buyer } = await createOffer({ priceIqd: 500_000, offerPriceIqd });
      const { body } = await placeOrders(buyer, [[product, 2]], { expectedTotalIqd });
      expect(body.orders).toMatchObject([
        {
          totalIqd: expectedTotalIqd,
          deliveryFeeIqd: 10_000,
          paymentMethod: 'cod',
          status: 'pending',
          address: TEST_ADDRESS,
        },
      ]);
    },
  );

  test("the governorate's own fee replaces the default, also when it is zero", async () => {
    const { product, buyer } = await createOffer(
      {},
      { deliveryOverrides: { basra: { feeIqd: 0, days: 2 } } },
    );
    expect((await placeOrders(buyer, [[product, 1]])).body.orders[0].totalIqd).toBe(150_000);
  });

  test('100 batteries at 25,000,000 have a subtotal above 32 bits', async () => {
    const { product, buyer } = await createOffer({ category: 'battery', priceIqd: 25_000_000 });
    expect((await placeOrders(buyer, [[product, 100]])).body.orders[0].subtotalIqd).toBe(2_500_000_000);
  });

  test('a line keeps its title and price after the product changes', async () => {
    const { product, buyer, updateProduct } = await createOffer();
    const [order] = (await placeOrders(buyer, [[product, 1]])).body.orders;
    await updateProduct({ title: 'لوح آخر', priceIqd: 200_000 });
    expect((await buyer.get(`/orders/${order.id}`)).items).toMatchObject([
      { title: product.title, unitPriceIqd: 150_000 },
    ]);
  });
});

describe('a cart from two stores', () => {
  test('records each stock change under its own order', async () => {
    const [first, second] = [await createOffer(), await createOffer()];
    const { body } = await placeOrders(first.buyer, [
      [first.product, 2],
      [second.product, 3],
    ]);
    const [firstOrderId, secondOrderId] = body.orders.map(({ id }) => id);
    await first.buyer.post(`/orders/${secondOrderId}/status`, { status: 'cancelled' });

    const entries = await server.context.database
      .selectFrom('stockLedger')
      .select(['orderId', 'productId', 'delta', 'cause'])
      .where('userId', '=', first.buyer.id)
      .orderBy('id')
      .execute();

    expect(entries).toEqual([
      { orderId: firstOrderId, productId: first.product.id, delta: -2, cause: 'order_pending' },
      { orderId: secondOrderId, productId: second.product.id, delta: -3, cause: 'order_pending' },
      { orderId: secondOrderId, productId: second.product.id, delta: 3, cause: 'order_cancelled' },
    ]);
  });

  test('becomes two orders whose stock falls once through delivery', async () => {
    const [first, second] = [await createOffer(), await createOffer()];
    const { orders } = (
      await placeOrders(first.buyer, [
        [first.product, 2],
        [second.product, 3],
      ])
    ).body;
    expect(orders.map(({ storeId }) => storeId)).toEqual([first.store.id, second.store.id]);
    for (const status of ['confirmed', 'shipped', 'delivered']) {
      await first.store.owner.post(`/orders/${orders[0].id}/status`, { status });
      await second.store.owner.post(`/orders/${orders[1].id}/status`, { status });
    }
    expect([await server.getStock(first.product), await server.getStock(second.product)]).toEqual([98, 97]);
  });

  test('places nothing when one store is out of stock', async () => {
    const [first, second] = [await createOffer(), await createOffer({ stock: 1 })];
    const { body } = await placeOrders(first.buyer, [
      [first.product, 1],
      [second.product, 2],
    ]);
    expect(body.error).toMatchObject({ code: 'out_of_stock', details: { productIds: [second.product.id] } });
    expect((await first.buyer.get('/orders')).items).toEqual([]);
    expect(await server.getStock(first.product)).toBe(100);
  });
});

describe('refusals', () => {
  test('a price rise gives price_changed with the new quote', async () => {
    const { product, buyer, updateProduct } = await createOffer();
    const body = await createCheckoutBody(buyer, [[product, 1]]);
    await updateProduct({ priceIqd: 155_000 });
    expect((await sendCheckout(buyer, body)).body.error).toMatchObject({
      code: 'price_changed',
      details: { quote: { totalIqd: 165_000 } },
    });
    expect(await server.getStock(product)).toBe(100);
  });

  test('an address outside the delivery area gives area_not_served', async () => {
    const { product, buyer } = await createOffer({}, { governorates: ['erbil'] });
    expect((await placeOrders(buyer, [[product, 1]])).code).toBe('area_not_served');
  });

  test('an archived product gives product_unavailable', async () => {
    const { product, buyer, updateProduct } = await createOffer();
    await updateProduct({ active: false });
    expect((await placeOrders(buyer, [[product, 1]])).code).toBe('product_unavailable');
  });

  test("a quote reveals nothing about an unapproved store's product", async () => {
    const { product } = await createOffer({}, { status: 'pending' });
    const quote = await server.guest.post('/orders/quote', { items: [{ productId: product.id, qty: 1 }] });
    expect(quote).toEqual({ groups: [], unavailableProductIds: [product.id], totalIqd: 0 });
  });

  test('two lines of one product are checked against the stock together', async () => {
    const { product, buyer } = await createOffer({ stock: 3 });
    expect(
      (
        await placeOrders(buyer, [
          [product, 2],
          [product, 2],
        ])
      ).code,
    ).toBe('out_of_stock');
  });
});

describe('idempotency', () => {
  test('the same checkout sent 20 times at once, then to a new server, makes one order', async () => {
    const { product, buyer } = await createOffer();
    const [body, key] = [await createCheckoutBody(buyer, [[product, 2]]), randomUUID()];
    const responses = await Promise.all(Array.from({ length: 20 }, () => sendCheckout(buyer, body, key)));

    const newServer = await startTestServer({ environment: { DATABASE_URL: server.settings.databaseUrl } });
    responses.push(await sendCheckout(createApiClient(newServer.url, buyer.accessToken), body, key));
    await newServer.stop();

    const { items } = await buyer.get('/orders');
    expect(items).toHaveLength(1);
    expect(responses.map((response) => response.body.orders[0].id)).toEqual(Array(21).fill(items[0].id));
    expect(await server.getStock(product)).toBe(98);
  });

  test('a repeated checkout from two stores returns both orders', async () => {
    const [first, second] = [await createOffer(), await createOffer()];
    const body = await createCheckoutBody(first.buyer, [
      [first.product, 1],
      [second.product, 1],
    ]);
    const { orders } = (await sendCheckout(first.buyer, body, 'key')).body;
    expect(orders).toHaveLength(2);
    expect((await sendCheckout(first.buyer, body, 'key')).body.orders).toEqual(orders);
  });

  test('the same key with another body gives key_reused', async () => {
    const { product, buyer } = await createOffer();
    await sendCheckout(buyer, await createCheckoutBody(buyer, [[product, 1]]), 'key');
    expect((await sendCheckout(buyer, await createCheckoutBody(buyer, [[product, 2]]), 'key')).code).toBe(
      'key_reused',
    );
  });

  test('a key belongs to its buyer', async () => {
    const { product, buyer } = await createOffer();
    const [body, otherBuyer] = [await createCheckoutBody(buyer, [[product, 1]]), await server.createUser()];
    await sendCheckout(buyer, body, 'key');
    expect((await sendCheckout(otherBuyer, body, 'key')).body.orders[0].buyerId).toBe(otherBuyer.id);
  });

  test('the key is required', async () => {
    const { product, buyer } = await createOffer();
    const { body } = await buyer.request('POST', '/orders', await createCheckoutBody(buyer, [[product, 1]]));
    expect(body.error.details.fields).toEqual({ idempotencyKey: 'required' });
  });
});

test('200 buyers who order the last 10 units at once get 10 orders', async () => {
  const { product, buyer } = await createOffer({ stock: 10 });
  const body = await createCheckoutBody(buyer, [[product, 1]]);
  const buyers = await Promise.all(Array.from({ length: 200 }, () => server.createUser()));
  const responses = await Promise.all(buyers.map((eachBuyer) => sendCheckout(eachBuyer, body)));
  expect(responses.filter(({ status }) => status === 200)).toHaveLength(10);
  expect(responses.filter(({ code }) => code === 'out_of_stock')).toHaveLength(190);
  expect(await server.getStock(product)).toBe(0);
});

describe('limits', () => {
  test.each([
    [0, 400],
    [10_000, 200],
    [10_001, 400],
  ])('a quantity of %i answers %i', async (qty, expectedStatus) => {
    const { product, buyer } = await createOffer({ stock: 20_000 });
    const overrides = { items: [{ productId: product.id, qty }], expectedTotalIqd: qty * 150_000 + 10_000 };
    expect((await placeOrders(buyer, [[product, 1]], overrides)).status).toBe(expectedStatus);
  });

  test.each([
    [100, 200],
    [101, 400],
  ])('%i lines answer %i', async (lineCount, expectedStatus) => {
    const { product, buyer } = await createOffer({ stock: 200 });
    const items = Array(lineCount).fill({ productId: product.id, qty: 1 });
    expect((await placeOrders(buyer, [[product, lineCount]], { items })).status).toBe(expectedStatus);
  });

  test('of 21 concurrent checkouts, one exceeds the pending order limit', async () => {
    const { product, buyer } = await createOffer();
    const body = await createCheckoutBody(buyer, [[product, 1]]);
    const responses = await Promise.all(Array.from({ length: 21 }, () => sendCheckout(buyer, body)));
    const errors = responses.flatMap((response) => response.body.error ?? []);
    expect(errors).toMatchObject([{ code: 'rate_limited', details: { limit: 'pendingOrders', max: 20 } }]);
  });
});
