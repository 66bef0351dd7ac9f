import { describe, expect, test } from 'vitest';
import { renderDocument } from '../../src/reports/documents/render-document';
import { useTestServer } from '../support/use-test-server';
import {
  createEndedOrder,
  downloadReport,
  downloadWorkbook,
  getSalesSummary,
  readPdfRuns,
  readPdfText,
} from './report-fixtures';

const server = await useTestServer();

const FORMULA_TITLE = '=SUM(A1:A9) <b>&';
const MARKUP_TITLE = '#panic("x") *bold* $x$';
const BUYER_DATA = /Zahraa|Corniche|Doorbell|7809998877|999 8877/;

async function createStoreWithSales() {
  const store = await server.createStore();
  const buyer = await server.createUser({ name: 'Zahraa' });
  const delivery = {
    address: { governorate: 'basra', city: 'Basra', details: 'Corniche 12' },
    phone: '+9647809998877',
    note: 'Doorbell',
  };
  const lines = [
    [
      { title: 'لوح جينكو Tiger Neo 585W (ثنائي الوجه)', priceIqd: 1_250_000 },
      1,
      '2026-03-01T01:30:00+03:00',
    ],
    [{ title: FORMULA_TITLE, priceIqd: 100_000 }, 2, '2026-03-10T12:00:00+03:00'],
    [{ title: MARKUP_TITLE, category: 'battery', priceIqd: 25_000_000 }, 100, '2026-03-20T12:00:00+03:00'],
  ];
  const orders = [];
  for (const [fields, qty, endedAt] of lines) {
    const product = await server.createProduct(store, fields);
    const { order } = await createEndedOrder(server, { store, buyer, product, qty, endedAt, ...delivery });
    orders.push(order);
  }
  return { store, orders };
}

const { store, orders } = await createStoreWithSales();

describe('the workbook', async () => {
  const sheets = await downloadWorkbook(store);
  const orderRows = sheets[0].data;

  test('has the orders first, then the summary, top products and governorates', () => {
    expect(sheets.map(({ sheet }) => sheet)).toEqual([
      'Orders',
      'Summary',
      'Top products',
      'Sales by governorate',
    ]);
  });

  test('has a header, one row per delivered order and a total row', () => {
    expect(orderRows.map(([firstCell]) => firstCell)).toEqual([
      'Order number',
      ...orders.map((order) => order.number),
      'Total',
    ]);
  });

  test('keeps a subtotal of 2,500,000,000 exact in its row and in the total', () => {
    expect(orderRows[3].slice(-3)).toEqual([2_500_000_000, 10_000, 2_500_010_000]);
    expect(orderRows[4].slice(-3)).toEqual([2_501_450_000, 30_000, 2_501_480_000]);
  });

  test("has date cells on Baghdad's clock", () => {
    expect(orderRows[1][1]).toEqual(new Date('2026-03-01T01:30:00Z'));
  });

  test('keeps a title that begins with "=" as text', () => {
    expect(orderRows[2][3]).toBe(`${FORMULA_TITLE} × 2`);
    expect(sheets[2].data.map(([title]) => title)).toContain(FORMULA_TITLE);
  });

  test("holds no buyer's name, phone, street or note", () => {
    expect(JSON.stringify(sheets)).not.toMatch(BUYER_DATA);
  });

  test("is in the user's language unless the request names one", async () => {
    const [{ sheet }] = await downloadWorkbook(store, { language: undefined });
    expect(sheet).toBe('الطلبات');
  });

  test('has a zero total for a range without sales', async () => {
    const [{ data }] = await downloadWorkbook(store, { from: '2025-01-01', to: '2025-01-01' });
    expect(data.slice(1)).toEqual([['Total', null, null, null, 0, 0, 0]]);
  });
});

describe('the English PDF', async () => {
  const text = await readPdfText(await downloadReport(store, { format: 'pdf', language: 'en' }));

  test('shows the revenue and a subtotal of 2,500,000,000', () => {
    expect(text).toContain('2,501,480,000 IQD');
    expect(text).toContain('2,500,000,000');
  });

  test('prints Typst markup in a title as text', () => {
    expect(text).toContain(MARKUP_TITLE);
  });

  test("holds no buyer's name, phone, street or note", () => {
    expect(text).not.toMatch(BUYER_DATA);
  });

  test('says so when the range has no sales', async () => {
    const content = await downloadReport(store, {
      format: 'pdf',
      language: 'en',
      from: '2023-01-01',
      to: '2025-12-31',
    });
    expect(await readPdfText(content)).toContain('No orders were delivered in this period');
  });

  test('lists every order once across compilation batches', async () => {
    const orderNumbers = Array.from({ length: 1001 }, (_, index) => 700_000 + index);
    const manyOrders = orderNumbers.map((number) => ({
      ...orders[0],
      number,
      governorate: 'basra',
      deliveredAtMs: 0,
    }));
    const content = await renderDocument({
      type: 'report',
      format: 'pdf',
      language: 'en',
      storeName: 'Shams',
      summary: await getSalesSummary(store),
      ordersJson: JSON.stringify(manyOrders),
    });
    expect((await readPdfText(content)).match(/\b70\d{4}\b/g).map(Number)).toEqual(orderNumbers);
  });
});

test('the Arabic PDF lays a mixed-script row out from the right, with digits unreversed', async () => {
  const runs = await readPdfRuns(await downloadReport(store, { format: 'pdf', language: 'ar' }));
  const { pageNumber, y } = runs.find(({ text }) => text.includes('Tiger'));
  const runsFromRight = runs
    .filter((run) => run.pageNumber === pageNumber && run.y === y)
    .sort((first, second) => second.x - first.x);
  // The font joins ئ and ي into one glyph, whose two letters pdf.js extracts in either order.
  expect(runsFromRight.map(({ text }) => text).join(' ')).toMatch(
    /^لوح جينكو Tiger Neo 585W \(ثنا[ئي]{2} الوجه\) 1 1,250,000 د\.ع/,
  );
});
