import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { startTestServer } from '../../server/test/support/test-server';
import { launchChromium } from './launch-chromium';
import { openPage } from './open-page';

export const WEB_DIRECTORY = fileURLToPath(new URL('../../mobile/dist', import.meta.url));

/**
 * Starts a test server and Chromium. The web app comes from mobile/dist, or from the Metro server that the
 * `METRO_URL` environment variable names.
 */
export async function startBrowser(serverOptions = {}) {
  const webDirectory = process.env.METRO_URL ? undefined : WEB_DIRECTORY;
  if (webDirectory && !existsSync(webDirectory)) {
    throw new Error('mobile/dist is missing. Run `npm run build`, or set METRO_URL.');
  }
  const [server, browser] = await Promise.all([
    startTestServer({ ...serverOptions, webDirectory }),
    launchChromium(),
  ]);

  return {
    server,
    browser,
    openPage: (options = {}) => openPage(browser, server, options),
    async stop() {
      await browser.close();
      await server.stop();
    },
  };
}
