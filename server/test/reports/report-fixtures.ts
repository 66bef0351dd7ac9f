import readExcelFile from 'read-excel-file/node';
import { getDocumentProxy } from 'unpdf';
import { vi } from 'vitest';

const REPORT_TIMEOUT_MS = 40_000;

export const MARCH = { from: '2026-03-01', to: '2026-03-31' };

/** Creates an order through the API, delivered unless `status` says otherwise, and backdates its end. */
export async function createEndedOrder(server, { endedAt = '2026-03-15T12:00:00+03:00', ...options } = {}) {
  const created = await server.createOrder({ status: 'delivered', ...options });
  await server.database.updateTable('orders').set({ endedAt }).where('id', '=', created.order.id).execute();
  return created;
}

export function getSalesSummary(store, range = MARCH) {
  return store.owner.get(`/stores/${store.id}/sales?${new URLSearchParams(range)}`);
}

export function waitForReport(store, reportId) {
  async function readFinishedReport() {
    const report = await store.owner.get(`/stores/${store.id}/reports/${reportId}`);
    return report.status !== 'queued' && report;
  }
  return vi.waitUntil(readFinishedReport, { timeout: REPORT_TIMEOUT_MS });
}

export async function generateReport(store, options) {
  const { id } = await store.owner.post(`/stores/${store.id}/reports`, { ...MARCH, ...options });
  return waitForReport(store, id);
}

export async function downloadReport(store, options) {
  return store.owner.get((await generateReport(store, options)).fileUrl);
}

/** Returns `[{ sheet, data }]`. */
export function readWorkbook(content) {
  return readExcelFile(content);
}

export async function downloadWorkbook(store, options = {}) {
  return readWorkbook(await downloadReport(store, { format: 'xlsx', language: 'en', ...options }));
}

/** Returns a PDF's text runs with their page and position. */
export async function readPdfRuns(content) {
  const document = await getDocumentProxy(new Uint8Array(content), { verbosity: 0 });
  const runs = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
    const { items } = await (await document.getPage(pageNumber)).getTextContent();
    runs.push(
      ...items.map(({ str, transform }) => ({
        text: str.trim(),
        pageNumber,
        x: transform[4],
        y: Math.round(transform[5]),
      })),
    );
  }
  return runs.filter(({ text }) => text !== '');
}

export async function readPdfText(content) {
  return (await readPdfRuns(content)).map(({ text }) => text).join(' ');
}
