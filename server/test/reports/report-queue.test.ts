import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { expireReports } from '../../src/reports/expire-reports';
import { useTestServer } from '../support/use-test-server';
import { generateReport, MARCH, waitForReport } from './report-fixtures';

const server = await useTestServer();
const reportsDirectory = path.join(server.settings.filesDirectory, 'reports');

function getTimeHoursAgo(hours) {
  return new Date(Date.now() - hours * 3_600_000).toISOString();
}

/** Inserts queued reports that have no job. */
function insertQueuedReports(store, count, queuedAt) {
  const row = {
    storeId: store.id,
    fromDay: MARCH.from,
    toDay: MARCH.to,
    format: 'pdf',
    language: 'ar',
    queuedAt,
  };
  return server.database.insertInto('reports').values(Array(count).fill(row)).returning('id').execute();
}

describe('access', async () => {
  const store = await server.createStore();
  const report = await generateReport(store, { format: 'xlsx' });

  test('staff with the reports permission download the file under an ASCII name', async () => {
    const staff = await server.createStaff(store, ['reports']);
    const { headers } = await staff.request('GET', report.fileUrl);
    expect(headers.get('content-disposition')).toBe(
      'attachment; filename="nahar-sales-2026-03-01-2026-03-31.xlsx"',
    );
  });

  test.each([
    ['a guest', () => server.guest, 'unauthenticated'],
    [
      'staff without the permission',
      () => server.createStaff(store, ['orders', 'products', 'chat']),
      'forbidden',
    ],
    ["another store's owner", async () => (await server.createStore()).owner, 'forbidden'],
  ])('%s cannot download the file', async (_name, createClient, expectedCode) => {
    const client = await createClient();
    expect((await client.request('GET', report.fileUrl)).code).toBe(expectedCode);
  });

  test.each([
    ['GET', ''],
    ['GET', '/file'],
    ['POST', '/retry'],
  ])("%s of another store's report%s under one's own store is not_found", async (method, suffix) => {
    const otherStore = await server.createStore();
    const response = await otherStore.owner.request(
      method,
      `/stores/${otherStore.id}/reports/${report.id}${suffix}`,
    );
    expect(response.code).toBe('not_found');
  });
});

test('a request answers as queued, without a file, and then becomes ready', async () => {
  const store = await server.createStore();
  const report = await store.owner.post(`/stores/${store.id}/reports`, { ...MARCH, format: 'xlsx' });
  expect(report).toMatchObject({
    ...MARCH,
    storeId: store.id,
    format: 'xlsx',
    status: 'queued',
    fileUrl: null,
  });
  expect(await waitForReport(store, report.id)).toMatchObject({
    status: 'ready',
    fileUrl: expect.any(String),
  });
});

test('a report that cannot be written fails, and a retry makes it ready', async () => {
  const store = await server.createStore();
  await rm(reportsDirectory, { recursive: true, force: true });
  await writeFile(reportsDirectory, 'a file in place of the directory');
  const report = await generateReport(store, { format: 'xlsx' });
  expect(report).toMatchObject({ status: 'failed', fileUrl: null });

  await rm(reportsDirectory);
  await store.owner.post(`/stores/${store.id}/reports/${report.id}/retry`);
  expect((await waitForReport(store, report.id)).status).toBe('ready');
});

test('a store cannot queue more than 50 reports', async () => {
  const store = await server.createStore();
  await insertQueuedReports(store, 50, getTimeHoursAgo(0));
  const response = await store.owner.request('POST', `/stores/${store.id}/reports`, {
    ...MARCH,
    format: 'pdf',
  });
  expect(response.body.error).toMatchObject({
    code: 'rate_limited',
    details: { limit: 'queuedReports', max: 50 },
  });
});

test('expiry deletes a report older than seven days with its file, and keeps a newer one', async () => {
  const store = await server.createStore();
  const oldReport = await generateReport(store, { format: 'xlsx' });
  const newReport = await generateReport(store, { format: 'xlsx' });
  await server.database
    .updateTable('reports')
    .set({ queuedAt: getTimeHoursAgo(7 * 24 + 1) })
    .where('id', '=', oldReport.id)
    .execute();

  await expireReports(server.context);

  const hasFile = ({ id }) => existsSync(path.join(reportsDirectory, `${id}.xlsx`));
  expect((await store.owner.get(`/stores/${store.id}/reports`)).items).toEqual([newReport]);
  await expect.poll(() => [oldReport, newReport].map(hasFile)).toEqual([false, true]);
});

test('expiry fails a report whose job was lost', async () => {
  const store = await server.createStore();
  const [{ id }] = await insertQueuedReports(store, 1, getTimeHoursAgo(1));
  await expireReports(server.context);
  expect((await store.owner.get(`/stores/${store.id}/reports/${id}`)).status).toBe('failed');
});
