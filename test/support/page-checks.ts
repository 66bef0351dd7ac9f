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

/** Returns the text and controls that extend past a side of the window, outside any horizontal scroller. */
export function findOverflowingElements(page) {
  return page.evaluate(() => {
    const elements = [...document.querySelectorAll('#root *')];
    const scrollers = elements.filter((element) => /auto|scroll/.test(getComputedStyle(element).overflowX));
    return elements
      .filter(
        (element) =>
          element.matches('button, input, textarea') || element.firstChild?.nodeType === Node.TEXT_NODE,
      )
      .filter((element) => element.checkVisibility({ visibilityProperty: true }))
      .filter((element) => !scrollers.some((scroller) => scroller !== element && scroller.contains(element)))
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return left < -1 || right > window.innerWidth + 1;
      })
      .map((element) => element.textContent || element.ariaLabel);
  });
}

/** Returns visible translation keys, error codes, unfilled parameters and missing values. */
export async function findUntranslatedText(page) {
  const text = await page.locator('#root').innerText();
  return (
    text.match(/\{\{\w*|\b(?:undefined|null|NaN)\b|\b[a-z]{2,}(?:[._][A-Za-z]{2,}|[A-Z][a-z]{2,})+\b/g) ?? []
  );
}
