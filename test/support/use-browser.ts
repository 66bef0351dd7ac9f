import { afterAll, afterEach } from 'vitest';
import { startBrowser } from './start-browser';

function saveScreenshots(pages, testName) {
  const fileName = testName.replace(/\W+/g, '-');
  return Promise.allSettled(
    pages.map((page, index) => page.screenshot({ path: `test/screenshots/${fileName}-${index}.png` })),
  );
}

/**
 * Starts a server and Chromium for one test file: `const { server, openPage } = await useBrowser()` at its
 * top level. Pages close after each test; those of a failed test are saved in test/screenshots first.
 */
export async function useBrowser(serverOptions = {}) {
  const { stop, ...harness } = await startBrowser(serverOptions);
  afterEach(async ({ task }) => {
    const contexts = harness.browser.contexts();
    if (task.result?.state === 'fail')
      await saveScreenshots(
        contexts.flatMap((context) => context.pages()),
        task.name,
      );
    await Promise.all(contexts.map((context) => context.close()));
  });
  afterAll(() => stop());
  return harness;
}
