import { REFRESH_COOKIE_NAME } from '../../server/src/accounts/refresh-cookie';
import { createSession } from '../../server/src/accounts/sessions';
import { serveFromMetro } from './serve-from-metro';
import { createSocketControl } from './socket-control';

export const VIEWPORTS = {
  narrow: { width: 320, height: 640 },
  phone: { width: 390, height: 844 },
  wide: { width: 1280, height: 800 },
};

const ACTION_TIMEOUT_MS = 20_000;
const METRO_ACTION_TIMEOUT_MS = 60_000;

async function createRefreshCookie(server, user) {
  const { refreshToken } = await createSession(server.context, user.id);
  const domain = new URL(server.url).hostname;
  return {
    name: REFRESH_COOKIE_NAME,
    value: refreshToken,
    domain,
    path: '/api/auth',
    httpOnly: true,
    sameSite: 'Strict',
  };
}

/** The browser storage that an earlier visit by `user`, or by a guest, would have left. */
async function createStorageState(server, user, preferences) {
  const session = {
    user: user ? await user.get('/me') : null,
    expiredUserId: null,
    onboarded: true,
    revocationPending: false,
    pushToken: null,
  };
  const persistedState = JSON.stringify({
    session: JSON.stringify(session),
    preferences: JSON.stringify({ ...preferences, pushPermission: 'undetermined' }),
    _persist: JSON.stringify({ version: 1, rehydrated: true }),
  });
  return {
    cookies: user ? [await createRefreshCookie(server, user)] : [],
    origins: [{ origin: server.url, localStorage: [{ name: 'persist:nahar', value: persistedState }] }],
  };
}

function collectConsoleErrors(page) {
  const consoleErrors = [];
  page.on('pageerror', (error) => consoleErrors.push(error.stack || String(error)));
  page.on('console', (message) => {
    // Chromium itself logs each refused or offline API request; the app reports those on screen.
    const isApiFailure =
      message.location().url.includes('/api/') || message.text().startsWith('WebSocket connection');
    // When a session ends, the app's disconnect packet can race the server's close frame.
    const isCloseRace = message.text() === 'WebSocket is already in CLOSING or CLOSED state.';
    if (message.type() === 'error' && !isApiFailure && !isCloseRace) consoleErrors.push(message.text());
  });
  return consoleErrors;
}

function trackPendingRequests(page) {
  const pendingRequests = new Set();
  page.on('request', (request) => {
    if (request.isNavigationRequest()) pendingRequests.clear();
    pendingRequests.add(request);
  });
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));
  return pendingRequests;
}

/**
 * Opens the app in a new browser profile, as `user` or as a guest. `firstVisit` starts with empty storage.
 * Returns the Playwright page with `consoleErrors`, `pendingRequests`, `setOffline`, `cutSocket` and
 * `restoreSocket` added.
 */
export async function openPage(
  browser,
  server,
  {
    path = '/',
    user = undefined,
    firstVisit = false,
    language = 'ar',
    theme = 'dark',
    governorate = user?.governorate ?? null,
    viewport = 'phone',
    deviceLocale = 'ar-IQ',
    serviceWorker = false,
    hasTouch = false,
  } = {},
) {
  const { METRO_URL } = process.env;
  const context = await browser.newContext({
    baseURL: server.url,
    viewport: VIEWPORTS[viewport] ?? viewport,
    locale: deviceLocale,
    hasTouch,
    serviceWorkers: serviceWorker ? 'allow' : 'block',
    bypassCSP: Boolean(METRO_URL),
    storageState: firstVisit
      ? undefined
      : await createStorageState(server, user, { language, theme, governorate }),
  });
  context.setDefaultTimeout(METRO_URL ? METRO_ACTION_TIMEOUT_MS : ACTION_TIMEOUT_MS);
  if (METRO_URL) await serveFromMetro(context, server.url, METRO_URL);
  const socketControl = await createSocketControl(context);

  const page = await context.newPage();
  const consoleErrors = collectConsoleErrors(page);
  const pendingRequests = trackPendingRequests(page);
  await page.goto(path);
  return Object.assign(page, socketControl, {
    consoleErrors,
    pendingRequests,
    setOffline: (offline) => context.setOffline(offline),
  });
}
