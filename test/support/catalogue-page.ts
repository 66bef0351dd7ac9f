import { expect } from 'vitest';

const SWIPE_STEP_COUNT = 10;

/** Returns the titles of the mounted product tiles, read from the labels of their compare toggles. */
export function getProductTitles(page) {
  return page
    .getByRole('checkbox')
    .evaluateAll((toggles) => toggles.map((toggle) => toggle.ariaLabel.replace(/^\S+ /, '')));
}

export function expectProducts(page, products) {
  const expectedTitles = products.map(({ title }) => title).sort();
  return expect.poll(async () => (await getProductTitles(page)).sort()).toEqual(expectedTitles);
}

/** Drags a finger horizontally from the centre of `locator`. A positive `distance` is to the right. */
export async function swipeHorizontally(page, locator, distance) {
  const { x, y, width, height } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= SWIPE_STEP_COUNT; step++) {
    const touchPoint = { x: x + width / 2 + distance * (step / SWIPE_STEP_COUNT - 0.5), y: y + height / 2 };
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [touchPoint],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
