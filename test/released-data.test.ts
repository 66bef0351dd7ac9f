import { cpSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { getBaghdadDay } from '@nahar/shared/dates/baghdad-time';
import pg from 'pg';
import { afterAll, describe, expect, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../dev/database/manage-database';
import { createSession } from '../server/src/accounts/sessions';
import { createApiClient } from '../server/test/support/api-client';
import { listLedgerViolations } from '../server/test/support/stock-ledger';
import { readResponse } from './releases/read-response';
import { startBrowser } from './support/start-browser';

const RELEASES_DIRECTORY = path.join(import.meta.dirname, 'releases');
const versions = readdirSync(RELEASES_DIRECTORY).filter((name) => /^\d/.test(name));

async function restoreDatabase(dump) {
  const databaseUrl = await createTemporaryDatabase();
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(dump);
  // Sign-ins and reports expire with age, which is not what this test is about.
  await client.query(
    'update public.refresh_tokens set created_at = now(); update public.reports set queued_at = now()',
  );
  await client.end();
  return databaseUrl;
}

describe.each(versions)('the data of release %s', async (version) => {
  const readFixture = (fileName) => readFileSync(path.join(RELEASES_DIRECTORY, version, fileName), 'utf8');
  const sessions = JSON.parse(readFixture('sessions.json'));
  const { cookies, localStorage, expectedTexts, expectedInputValues } = JSON.parse(
    readFixture('device.json'),
  );

  const databaseUrl = await restoreDatabase(readFixture('database.sql'));
  const { server, browser, stop } = await startBrowser({ environment: { DATABASE_URL: databaseUrl } });
  cpSync(path.join(RELEASES_DIRECTORY, version, 'files'), server.settings.filesDirectory, {
    recursive: true,
  });
  const page = await browser.newPage({
    baseURL: server.url,
    serviceWorkers: 'block',
    storageState: { cookies, origins: [{ origin: server.url, localStorage }] },
  });
  afterAll(async () => {
    await stop();
    await dropDatabase(databaseUrl);
  });

  test.each(Object.entries(sessions))(
    'the %s is still signed in and reads the same data',
    async (_role, { refreshToken, responses }) => {
      const { accessToken } = await server.guest.post('/auth/refresh', { refreshToken });
      const client = createApiClient(server.url, accessToken);
      for (const [responsePath, expectedResponse] of Object.entries(responses)) {
        expect(await readResponse(client, responsePath), responsePath).toMatchObject(expectedResponse);
      }
    },
  );

  test('finds a stored product by a fragment of its model number', async () => {
    expect((await server.guest.get('/products?q=KM585')).items).toMatchObject([
      { modelKey: 'JKM585N-72HL4' },
    ]);
  });

  test("sums a stored delivery into its store's sales for the year", async () => {
    const order = sessions.buyer.responses['/orders'].items.find(({ status }) => status === 'delivered');
    const { ownerId } = await server.database
      .selectFrom('stores')
      .select('ownerId')
      .where('id', '=', order.storeId)
      .executeTakeFirstOrThrow();
    const owner = createApiClient(server.url, (await createSession(server.context, ownerId)).accessToken);
    const year = getBaghdadDay(order.history.at(-1).at).slice(0, 4);
    const summary = await owner.get(`/stores/${order.storeId}/sales?from=${year}-01-01&to=${year}-12-31`);
    expect(summary).toMatchObject({
      totals: { orderCount: 1, revenueIqd: order.totalIqd },
      topProducts: order.items.map(({ productId, qty }) => ({ productId, qty })),
    });
  });

  test('takes a new order with the next number and a consistent ledger', async () => {
    // The fixture's users hold the factories' first phone numbers.
    const user = await server.createUser({ phone: '+9647800000001' });
    const { order } = await server.createOrder({
      buyer: user,
      store: await server.createStore({ owner: user }),
    });
    expect(order.number).toBe(sessions.buyer.responses['/orders'].items[0].number + 1);
    expect(await listLedgerViolations(server.database)).toEqual([]);
  });

  test.each(Object.entries(expectedTexts))(
    'the device shows its stored data at %s',
    async (screenPath, expectedText) => {
      await page.goto(screenPath);
      await expect.poll(() => page.locator('#root').innerText()).toContain(expectedText);
    },
  );

  test.each(Object.entries(expectedInputValues))(
    'the device keeps the text typed at %s',
    async (screenPath, expectedValue) => {
      await page.goto(screenPath);
      await expect.poll(() => page.getByRole('textbox').first().inputValue()).toBe(expectedValue);
    },
  );
});
