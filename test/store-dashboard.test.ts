import { expect, test } from 'vitest';
import { getButton } from './support/ordering-page';
import { waitForText } from './support/page-checks';
import { useBrowser } from './support/use-browser';

const { server, openPage } = await useBrowser();

function openWideDashboard(store, subpath) {
  const path = `/dashboard/${store.id}/${subpath}`;
  return openPage({ user: store.owner, path, language: 'en', viewport: 'wide' });
}

function getOrderPane(page, order) {
  return page.getByRole('region', { name: `Order ${order.number}` });
}

async function receiveOrder(page, store) {
  await waitForText(page, 'Live', { exact: true });
  const { order } = await server.createOrder({ store });
  await page.getByRole('row', { name: String(order.number) }).waitFor();
}

async function openTab(page, name) {
  await page.getByRole('tab', { name }).click();
  await page.waitForURL(`**/${name.toLowerCase()}`);
}

test('the oldest pending order opens by itself, and stays open after it is confirmed', async () => {
  const { store, order } = await server.createOrder();
  await server.createOrder({ store });
  const page = await openWideDashboard(store, 'orders');
  const pane = getOrderPane(page, order);

  await getButton(pane, 'Confirm order').click();
  await page.getByRole('row', { name: 'Confirmed' }).waitFor();

  await getButton(pane, 'Mark shipped').waitFor();
  expect(page.url()).toContain(order.id);
});

test('a search replaces the open order with the one that it finds', async () => {
  const { store, order: deliveredOrder } = await server.createOrder({ status: 'delivered' });
  const { order: pendingOrder } = await server.createOrder({ store });
  const page = await openWideDashboard(store, 'orders');
  await getOrderPane(page, pendingOrder).waitFor();

  await page.getByRole('textbox').fill(String(deliveredOrder.number));

  await getOrderPane(page, deliveredOrder).waitFor();
  expect(await getButton(page, 'Confirm order').count()).toBe(0);
});

test('a closed order pane stays closed when an order arrives', async () => {
  const { store, order } = await server.createOrder();
  const page = await openWideDashboard(store, 'orders');

  await getButton(getOrderPane(page, order), 'Close').click();
  await receiveOrder(page, store);

  expect(await page.getByRole('region', { name: /^Order/ }).count()).toBe(0);
});

test('"Message the buyer" opens Chats in the dashboard, with the order attached', async () => {
  const { store, order } = await server.createOrder();
  const page = await openWideDashboard(store, `orders/${order.id}`);

  await getButton(page, 'Message the buyer').click();
  await getButton(page, 'Remove the attachment').waitFor();
  await getButton(page, 'Send').click();

  await page.getByRole('log').getByText(`Order ${order.number}`).waitFor();
  expect(page.url()).toContain(`/dashboard/${store.id}/chats`);
});

test("the browser's Back visits each earlier tab after leaving Settings through the sidebar", async () => {
  const page = await openWideDashboard(await server.createStore(), 'orders');
  await openTab(page, 'Products');
  await openTab(page, 'Staff');
  await getButton(page, 'Store settings').click();
  await page.waitForURL('**/settings');
  await openTab(page, 'Products');

  for (const name of ['Staff', 'Products', 'Orders']) {
    await page.goBack();
    await page.getByRole('tab', { name, selected: true }).waitFor();
    expect(page.url()).toContain(name.toLowerCase());
  }
});
