import { describe, expect, test } from 'vitest';
import { STACK_ROUTES, TAB_ROUTES } from '../mobile/src/navigation/routes';
import { VIEWPORTS } from './support/open-page';
import { findAxeViolations, findOverflowingElements, findUntranslatedText } from './support/page-checks';
import { seedEveryScreen } from './support/seed-every-screen';
import { useBrowser } from './support/use-browser';

const { server, openPage } = await useBrowser();
const groups = await seedEveryScreen(server);

/** Returns the full path pattern of each screen under `route`, which may be a nested navigator. */
function listPathPatterns(route, parentPath = '') {
  const { path, screens } = typeof route === 'string' ? { path: route } : route;
  const fullPath = path ? `${parentPath}/${path}` : parentPath;
  return screens
    ? Object.values(screens).flatMap((screen) => listPathPatterns(screen, fullPath))
    : [fullPath || '/'];
}

function matchesPattern(path, pattern) {
  const source = pattern.replace(/\/:\w+(\?)?/g, '(/[^/]+)$1');
  return new RegExp(`^${source}$`).test(path.split('?')[0]);
}

async function waitForContent(page) {
  await page.getByRole('heading', { level: 1 }).first().waitFor();
  const loadingIndicators = page.locator('[role="progressbar"]:not([aria-valuenow]):visible');
  // A screen paints its header before its content.
  const emptyContents = page.getByRole('main').filter({ hasNotText: /\S/ });
  const countPending = async () =>
    (await loadingIndicators.or(emptyContents).count()) + page.pendingRequests.size;
  await expect.poll(countPending, { message: `${page.url()} is still loading` }).toBe(0);
}

async function inspectScreen(page, path, viewport) {
  await page.setViewportSize(VIEWPORTS[viewport]);
  await page.goto(path);
  await waitForContent(page);
  const findings = {
    axe: await findAxeViolations(page),
    untranslated: await findUntranslatedText(page),
    failure: await page.getByRole('button', { name: /^(Retry|أعد المحاولة)$/ }).allInnerTexts(),
    overflow: await findOverflowingElements(page),
  };
  if (viewport !== 'narrow') {
    await page.setViewportSize(VIEWPORTS.narrow);
    await expect.poll(() => findOverflowingElements(page), { message: `${path} at 320 wide` }).toEqual([]);
  }
  return Object.entries({ ...findings, console: page.consoleErrors.splice(0) }).flatMap(([kind, lines]) =>
    lines.map((line) => `${path} ${kind}: ${line}`),
  );
}

test('every registered route is visited', () => {
  const paths = groups.flatMap((group) => group.paths);
  const patterns = [...TAB_ROUTES, ...STACK_ROUTES].flatMap((route) => listPathPatterns(route));

  expect(patterns.filter((pattern) => !paths.some((path) => matchesPattern(path, pattern)))).toEqual([]);
});

describe.each([
  { language: 'ar', theme: 'dark', viewport: 'narrow' },
  { language: 'en', theme: 'light', viewport: 'wide' },
])('in $language, $theme, $viewport', (options) => {
  test.each(groups)(
    '$role screens load with no error, overflow, raw key or axe finding',
    async ({ user, paths }) => {
      const page = await openPage({ ...options, user });
      const findings = [];

      for (const path of paths) findings.push(...(await inspectScreen(page, path, options.viewport)));

      expect(findings).toEqual([]);
    },
  );
});
