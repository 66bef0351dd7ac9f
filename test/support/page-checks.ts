import axe from 'axe-core';

/** Earlier screens stay mounted, so text is looked up among visible elements only. */
export function getVisibleText(page, text, options = {}) {
  return page.getByText(text, options).filter({ visible: true });
}

export function waitForText(page, text, options = {}) {
  return getVisibleText(page, text, options).first().waitFor();
}

/** Returns one line for each element with a serious or critical axe finding. */
export async function findAxeViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
