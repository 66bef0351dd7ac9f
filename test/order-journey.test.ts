import { expect, test } from 'vitest';
import { createPhone } from '../server/test/support/factories';
import { addProductToCart, getButton, getGroup, openCheckout, waitForStatus } from './support/ordering-page';
import { waitForText } from './support/page-checks';
import { submitSignInForm } from './support/sign-in';
import { useBrowser } from './support/use-browser';

const { server, openPage } = await useBrowser();

async function signUp(page) {
  await page.getByRole('button', { name: 'English' }).click();
  await submitSignInForm(page, server, createPhone());
  await page.getByRole('textbox', { name: 'Name' }).fill('Um Hussein');
  await page.getByRole('combobox', { name: 'Governorate' }).click();
  await page.getByRole('option', { name: 'Basra' }).click();
  await getButton(page, 'Get started').click();
}

async function orderPanelByWattBand(page, wattBand, title) {
  await page.getByRole('button', { name: 'Solar panels' }).click();
  await page.getByRole('button', { name: wattBand }).click();
  await page.getByRole('link', { name: title }).click();
  await addProductToCart(page);
  await page.getByRole('textbox', { name: 'Quantity of' }).fill('8');
  await openCheckout(page);
  await getButton(page, 'Al-Zubair').click();
  await page.getByRole('textbox', { name: 'Address details' }).fill('Near the Zubair mosque');
  await getButton(page, 'Place order').click();
}

test('a new buyer orders a panel and watches the store confirm, ship and deliver it without a reload', async () => {
  const store = await server.createStore();
  await server.createProduct(store, { title: 'Jinko Tiger Neo', watts: 585 });
  await server.createProduct(store, { title: 'Camping panel', watts: 200 });
  const storePage = await openPage({
    user: store.owner,
    language: 'en',
    viewport: 'wide',
    path: `/dashboard/${store.id}/orders`,
  });
  await waitForText(storePage, 'Live', { exact: true });
  const buyerPage = await openPage({ firstVisit: true });
  const reloadedUrls = [];
  for (const page of [storePage, buyerPage]) page.on('load', () => reloadedUrls.push(page.url()));

  await signUp(buyerPage);
  await orderPanelByWattBand(buyerPage, '550–650', 'Jinko Tiger Neo');
  await waitForStatus(buyerPage, 'Pending');
  await waitForText(getGroup(buyerPage, 'Cash to have ready'), '1,210,000 IQD');
  await waitForText(buyerPage, 'Live', { exact: true });

  await storePage.getByRole('row', { name: 'Um Hussein' }).click();
  await waitForText(storePage, 'Near the Zubair mosque');
  await getButton(storePage, 'Confirm order').click();
  await waitForStatus(buyerPage, 'Confirmed');

  await getButton(storePage, 'Mark shipped').click();
  await storePage.getByRole('textbox', { name: "Driver's name" }).fill('Ali');
  await storePage.getByRole('textbox', { name: "Driver's phone" }).fill('٠٧٧٠١٢٣٤٥٦٧');
  await getButton(storePage, 'Tomorrow').click();
  await getButton(storePage, 'Confirm shipment').click();
  await waitForStatus(buyerPage, 'Shipped');
  await waitForText(buyerPage, '0770 123 4567');
  await waitForText(buyerPage, 'Expected: Tomorrow');

  await getButton(storePage, 'Mark delivered').click();
  await getButton(storePage, 'Delivered and paid').click();
  await waitForStatus(buyerPage, 'Delivered');
  await waitForText(buyerPage, 'Paid in cash on delivery');

  expect(reloadedUrls).toEqual([]);
  expect([...buyerPage.consoleErrors, ...storePage.consoleErrors]).toEqual([]);
});
