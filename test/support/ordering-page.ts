import { TEST_ADDRESS } from '../../server/test/support/factories';
import { waitForText } from './page-checks';

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getGroup(page, name) {
  return page.getByRole('group', { name, exact: true });
}

export async function createReturningBuyer(server) {
  const buyer = await server.createUser();
  await buyer.post('/me/addresses', TEST_ADDRESS);
  return buyer;
}

/** Adds the product that is on screen and opens the cart. */
export async function addProductToCart(page) {
  await page.getByRole('button', { name: 'Add to cart' }).click();
  await getButton(page, 'View cart').click();
  await waitForText(page, 'with delivery');
}

/** Opens the English app as `user`, adds one unit of each product and ends on the cart. */
export async function openCart(openPage, user, [firstProduct, ...otherProducts]) {
  const page = await openPage({ user, language: 'en', path: `/products/${firstProduct.id}` });
  await addProductToCart(page);
  for (const product of otherProducts) {
    await page.goto(`/products/${product.id}`);
    await addProductToCart(page);
  }
  return page;
}

export async function openCheckout(page) {
  await getButton(page, 'Checkout').click();
  await page.getByRole('button', { name: /^Place/, disabled: false }).waitFor();
}

export function waitForTotal(page, total) {
  return getGroup(page, 'Total').getByText(`${total} IQD`, { exact: true }).waitFor();
}

export function waitForStatus(page, statusLabel) {
  return waitForText(page.locator('[aria-current="step"]'), statusLabel, { exact: true });
}

export async function downloadByClick(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, buttonName).first().click(),
  ]);
  return download;
}
