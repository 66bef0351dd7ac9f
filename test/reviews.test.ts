import { expect, test } from 'vitest';
import { waitForText } from './support/page-checks';
import { useBrowser } from './support/use-browser';
import { waitForSocketCount } from './support/wait-for-socket-count';

const { server, openPage } = await useBrowser();

const REVIEW_TEXT = 'ألواح أصلية والتوصيل سريع';

function submitReview({ buyer, order, product }) {
  return buyer.request('POST', '/reviews', {
    orderId: order.id,
    productId: product.id,
    stars: 1,
    text: REVIEW_TEXT,
  });
}

test('acceptance 7: review gate', async () => {
  const purchase = await server.createOrder({ status: 'delivered' });
  const { buyer, order, store } = purchase;
  const page = await openPage({ user: buyer, path: `/orders/${order.id}` });
  const reviewButton = page.getByRole('button', { name: 'قيّم المنتج' });

  await reviewButton.click();
  await page.getByRole('radio', { name: '4 نجوم' }).click();
  await page.getByRole('textbox', { name: 'رأيك' }).fill(REVIEW_TEXT);
  await page.getByRole('button', { name: 'انشر التقييم' }).click();
  await page.getByRole('button', { name: /^تقييمك/ }).waitFor();

  expect(await reviewButton.count()).toBe(0);
  expect((await submitReview(purchase)).code).toBe('already_reviewed');

  await page.goto(new URL(`/stores/${store.id}`, page.url()).href);
  await waitForText(page, '4.0');
  await page.getByRole('radio', { name: 'التقييمات' }).click();
  const reviewText = await page.getByRole('article').filter({ hasText: REVIEW_TEXT }).innerText();
  expect(reviewText).toContain(buyer.name);
  expect(reviewText).toContain('شراء مؤكَّد');
});

test('an owner opens a new review from its notification and replies once', async () => {
  const purchase = await server.createOrder({ status: 'delivered' });
  const { owner } = purchase.store;
  const page = await openPage({ user: owner, path: '/chats', language: 'en' });
  await waitForSocketCount(server, owner, 1);
  await submitReview(purchase);

  await page.getByText('A new review').click();
  await page.getByRole('button', { name: 'Reply', exact: true }).click();
  await page.getByRole('textbox', { name: 'Your reply' }).fill('We will replace it.');
  await page.getByRole('button', { name: 'Publish reply' }).click();

  const review = page.getByRole('article').filter({ hasText: 'We will replace it.' });
  await review.waitFor();
  expect(await review.getByRole('button').count()).toBe(0);
});

test('an admin hides a review with a reason', async () => {
  const buyer = await server.createUser({ name: 'سارة كريم' });
  const purchase = await server.createOrder({ status: 'delivered', buyer });
  await submitReview(purchase);
  const page = await openPage({ user: await server.createAdmin(), path: '/admin/reviews', language: 'en' });
  const review = page.getByRole('article').filter({ hasText: buyer.name });

  await review.getByRole('button', { name: 'Hide' }).click();
  await page.getByRole('radio', { name: 'Insulting language' }).click();
  await page.getByRole('button', { name: 'Hide review' }).click();
  await review.waitFor({ state: 'detached' });
  await page.getByRole('radio', { name: 'Hidden' }).click();

  expect(await review.innerText()).toContain('Insulting language');
});

test('a reviews link without a product or a store leads to Home', async () => {
  const page = await openPage({ path: '/reviews', language: 'en' });

  await page.getByRole('button', { name: 'Go to Home' }).click();

  await expect.poll(() => new URL(page.url()).pathname).toBe('/');
});
