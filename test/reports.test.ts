import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import { createEndedOrder, readPdfText, readWorkbook } from '../server/test/reports/report-fixtures';
import { downloadByClick, getButton, getGroup } from './support/ordering-page';
import { waitForText } from './support/page-checks';
import { useBrowser } from './support/use-browser';

const { server, openPage } = await useBrowser();

function openReports(store, language, search = '') {
  return openPage({
    user: store.owner,
    language,
    viewport: 'wide',
    path: `/dashboard/${store.id}/reports${search}`,
  });
}

test('acceptance 10: Excel report', async () => {
  const store = await server.createStore();
  const product = await server.createProduct(store);
  const deliveries = [
    [1, '2026-03-01'],
    [2, '2026-03-15'],
    [3, '2026-03-31'],
    [4, '2026-04-01'],
  ];
  for (const [qty, day] of deliveries)
    await createEndedOrder(server, { store, product, qty, endedAt: `${day}T01:30:00+03:00` });
  const page = await openReports(store, 'en', '?from=2026-04-01&to=2026-04-30');

  await page.getByRole('button', { name: 'Report period' }).click();
  await getButton(page, 'Previous month').click();
  await getButton(page, '1 March 2026').click();
  await getButton(page, '31 March 2026').click();
  await getButton(page, 'Show report').click();
  await waitForText(getGroup(page, 'Revenue'), '930,000 IQD');
  const download = await downloadByClick(page, 'Download Excel');

  const [{ data: rows }] = await readWorkbook(await readFile(await download.path()));
  expect(download.suggestedFilename()).toBe('nahar-sales-2026-03-01-2026-03-31.xlsx');
  expect(rows.map((row) => row.at(-1))).toEqual(['Total (IQD)', 160_000, 310_000, 460_000, 930_000]);
  expect(page.consoleErrors).toEqual([]);
});

test('a range picked in the Arabic calendar is sent in ASCII', async () => {
  const { store } = await createEndedOrder(server);
  const page = await openReports(store, 'ar', '?from=2026-03-01&to=2026-03-02');
  await page.getByRole('button', { name: 'فترة التقرير' }).click();
  await getButton(page, '20 آذار 2026').click();
  await getButton(page, '10 آذار 2026').click();
  await getButton(page, 'عرض التقرير').click();

  const [request, download] = await Promise.all([
    page.waitForRequest(/\/reports$/),
    downloadByClick(page, 'تنزيل PDF'),
  ]);

  expect(request.postDataJSON()).toEqual({
    from: '2026-03-10',
    to: '2026-03-20',
    format: 'pdf',
    language: 'ar',
  });
  expect(await readPdfText(await readFile(await download.path()))).toContain('آذار');
});

test('a failed report downloads after Retry', async () => {
  const reportsDirectory = path.join(server.settings.filesDirectory, 'reports');
  await rm(reportsDirectory, { recursive: true, force: true });
  await writeFile(reportsDirectory, 'a file in place of the directory');
  const page = await openReports(await server.createStore(), 'en');
  await getButton(page, 'Download Excel').click();
  await waitForText(getGroup(page, 'Recent files'), 'Failed');

  await rm(reportsDirectory);
  const download = await downloadByClick(page, 'Retry');

  expect(download.suggestedFilename()).toMatch(/\.xlsx$/);
});
