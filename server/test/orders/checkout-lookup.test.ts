import { expect, test } from 'vitest';
import { createCheckoutBody, sendCheckout } from '../support/factories';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();
const buyer = await server.createUser();
const product = await server.createProduct(await server.createStore());
const checkoutResponse = await sendCheckout(
  buyer,
  await createCheckoutBody(buyer, [[product, 1]]),
  'used-key',
);

test('a used key returns the orders that it placed', async () => {
  expect(await buyer.get('/orders/checkout?key=used-key')).toEqual(checkoutResponse.body);
});

test('an unused key returns no orders', async () => {
  expect(await buyer.get('/orders/checkout?key=unused-key')).toEqual({ orders: [] });
});

test("another buyer's key returns no orders", async () => {
  const otherBuyer = await server.createUser();
  expect(await otherBuyer.get('/orders/checkout?key=used-key')).toEqual({ orders: [] });
});
