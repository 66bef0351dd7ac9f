import { LIMITS } from '@nahar/shared/limits';
import { COLUMN_KEYS, getColumnHeader, getColumnLabel } from '@nahar/shared/price-lists/columns';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { readPriceList } from '../../src/price-lists/sheets/read-price-list';

const CSV = 'sku,title,priceIqd\nA-1,لوح جينكو,150000\nA-2,Gel battery,320000\n';
const EXPECTED_VALUES = [
  { sku: 'A-1', title: 'لوح جينكو', priceIqd: 150_000 },
  { sku: 'A-2', title: 'Gel battery', priceIqd: 320_000 },
];

function readText(text) {
  return readPriceList(Buffer.from(text));
}

async function readSheets(...sheets) {
  return readPriceList(
    await writeExcelFile(sheets.map((data, index) => ({ sheet: `Sheet ${index + 1}`, data }))).toBuffer(),
  );
}

function getValues({ rows }) {
  return rows.map(({ values }) => values);
}

describe('CSV layouts', () => {
  test.each([
    ['commas', CSV],
    ['semicolons', CSV.replaceAll(',', ';')],
    ['tabs', CSV.replaceAll(',', '\t')],
    ['a BOM', `\ufeff${CSV}`],
    ['CRLF', CSV.replaceAll('\n', '\r\n')],
    ['empty rows', CSV.replaceAll('\n', '\n\n,,\n')],
    ['a title above the header', `قائمة أسعار، كانون الثاني; 2027\n\n${CSV}`],
    ['a sep= line', `sep=;\n${CSV.replaceAll(',', ';')}`],
    ['spaces around cells', CSV.replaceAll(',', ' , ')],
    ['non-breaking spaces', CSV.replaceAll(' ', '\u00a0')],
    ['a repeated header', CSV.replace('A-2', 'sku,title,priceIqd\nA-2')],
  ])('%s gives the same rows', async (_, text) => {
    const priceList = await readText(text);
    expect(getValues(priceList)).toEqual(EXPECTED_VALUES);
    expect(priceList.problems).toEqual([]);
  });

  test('a quoted description survives any delimiter beside an empty cell', async () => {
    const descriptions = fc
      .string({ unit: fc.constantFrom(...'aب ,;\t|"\n'), maxLength: 20 })
      .map((text) => `x${text}x`);
    const property = fc.asyncProperty(
      descriptions,
      fc.constantFrom(',', ';', '\t'),
      async (description, delimiter) => {
        const rows = [
          ['sku', 'brand', 'description'],
          ['', '', `"${description.replaceAll('"', '""')}"`],
        ];
        expect(getValues(await readText(rows.map((row) => row.join(delimiter)).join('\n')))).toEqual([
          { description },
        ]);
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 50 });
  });

  test('rows are numbered as a spreadsheet shows them', async () => {
    const { problems } = await readText(
      'Price list\n\nSKU,Title,Price\nA,"two\nlines",5000\n,,\n\nB,x,abc\n',
    );
    expect(problems).toMatchObject([{ row: 7, column: 'Price', code: 'not_number', value: 'abc' }]);
  });

  test.each(['sku,price\nA,450,000', 'sku,price,stock\nA,450,000,'])(
    'an unquoted comma in %j is a problem',
    async (text) => {
      expect((await readText(text)).problems).toMatchObject([{ row: 2, code: 'extra_cells' }]);
    },
  );
});

describe('headers', () => {
  test.each([
    ['field names', (key) => key],
    ['upper-case field names', (key) => key.toUpperCase()],
    ['Arabic labels', (key) => getColumnLabel(key, 'ar')],
    ['English labels', (key) => getColumnLabel(key, 'en')],
    ['Arabic labels with units', (key) => getColumnHeader(key, 'ar')],
  ])('%s name every column, in any order', async (_, getHeader) => {
    const { headers } = await readText(COLUMN_KEYS.map(getHeader).reverse().join(','));
    expect(headers).toEqual(Object.fromEntries(COLUMN_KEYS.map((key) => [key, getHeader(key)])));
  });

  test('a column in another unit is reported and not read', async () => {
    const priceList = await readText('sku,stock,Price (USD),Price $,Power (kW)\nA,1,300,300,6');
    expect(priceList.ignoredColumns).toEqual(['Price (USD)', 'Price $', 'Power (kW)']);
    expect(getValues(priceList)).toEqual([{ sku: 'A', stock: 1 }]);
  });

  test('two columns for one field are a problem', async () => {
    expect((await readText('sku,price,السعر\nA,1000,2000')).problems).toMatchObject([
      { row: 1, column: 'السعر', code: 'duplicate' },
    ]);
  });
});

describe('cells', () => {
  test.each([
    '150000',
    '150,000',
    '150.000',
    '١٥٠٬٠٠٠',
    '۱۵۰۰۰۰',
    '150000.00',
    '150,000 د.ع',
    '150 ألف',
    '\u200f150000',
  ])('the price %s is 150,000', async (price) => {
    expect(getValues(await readText(`sku;price\nA;${price}`))).toEqual([{ sku: 'A', priceIqd: 150_000 }]);
  });

  test.each([
    ['price', '150.5', 'fractional_dinars'],
    ['price', '249', 'min'],
    ['price', '1000000001', 'max'],
    ['price', '$120', 'not_number'],
    ['stock', '-1', 'min'],
    ['model', '6.29E+12', 'scientific_notation'],
    ['title', '#REF!', 'formula_error'],
    ['category', 'furniture', 'unknown_option'],
    ['title', 'x'.repeat(LIMITS.titleLength + 1), 'max_length'],
  ])('the %s %s is rejected as %s', async (column, cell, code) => {
    expect((await readText(`sku,${column}\nA,${cell}`)).problems).toMatchObject([{ row: 2, column, code }]);
  });

  test('choices and measurements are read as stores write them', async () => {
    const priceList = await readText(
      'الكود,القسم,نوع البطارية,السعة,الجهد\nA,بطاريه,ليثيوم,١٠٠ أمبير,51.2 V',
    );
    expect(getValues(priceList)).toEqual([
      { sku: 'A', category: 'battery', batteryType: 'lithium', capacityAh: 100, volts: 51.2 },
    ]);
  });
});

describe('workbooks', () => {
  test('typed cells are read as Excel shows them', async () => {
    const priceList = await readSheets([
      ['sku', 'price', 'efficiency', 'bifacial'],
      [1001, 150_000 * 1.1, 0.225, true],
    ]);
    expect(getValues(priceList)).toEqual([
      { sku: '1001', priceIqd: 165_000, efficiency: 22.5, bifacial: true },
    ]);
  });

  test('a cell that Excel turned into a date is a problem on its sheet row', async () => {
    const date = { value: new Date('2026-12-24'), format: 'mm/dd' };
    const { problems } = await readSheets([[], ['Price list'], [], ['sku', 'systemVolts'], ['A', date]]);
    expect(problems).toMatchObject([{ row: 5, column: 'systemVolts', code: 'date_cell' }]);
  });

  test('a formula error is a problem, not an empty cell', async () => {
    const files = unzipSync(
      await writeExcelFile([
        ['sku', 'price'],
        ['A', 1],
      ]).toBuffer(),
    );
    const sheetPath = 'xl/worksheets/sheet1.xml';
    files[sheetPath] = strToU8(
      strFromU8(files[sheetPath]).replace(/<c r="B2".*?<\/c>/, '<c r="B2" t="e"><v>#N/A</v></c>'),
    );
    expect((await readPriceList(zipSync(files))).problems).toMatchObject([{ row: 2, code: 'formula_error' }]);
  });

  test('the first sheet with a header is read and later ones are reported', async () => {
    const priceList = await readSheets(
      [['Notes']],
      [
        ['sku', 'stock'],
        ['A', 1],
      ],
      [
        ['sku', 'stock'],
        ['B', 2],
      ],
    );
    expect(getValues(priceList)).toEqual([{ sku: 'A', stock: 1 }]);
    expect(priceList.ignoredSheets).toEqual(['Sheet 3']);
  });

  test('a workbook that unpacks past the limit is too_large', async () => {
    const content = zipSync({ 'xl/sharedStrings.xml': new Uint8Array(81 * 1024 * 1024) }, { level: 1 });
    await expect(readPriceList(content)).rejects.toMatchObject({ code: 'too_large' });
  });
});

test('a category and a chemistry take the spellings that search knows', async () => {
  expect(getValues(await readText('sku,category,batteryType\nA-1,باتري,انبوبيه'))).toEqual([
    { sku: 'A-1', category: 'battery', batteryType: 'lead_acid' },
  ]);
});

describe('a column headed "النوع"', () => {
  test('is the category', async () => {
    expect(getValues(await readText('sku,النوع\nA-1,بطارية'))).toEqual([{ sku: 'A-1', category: 'battery' }]);
  });

  test('is ignored beside a category column', async () => {
    expect(await readText('sku,النوع,الفئة\nA-1,صيني,بطارية')).toMatchObject({
      problems: [],
      ignoredColumns: ['النوع'],
    });
  });
});

describe('rejected files', () => {
  test.each([
    ['Windows-1256', Buffer.from('sku,title\nA,\xe1\xe6\xcd', 'latin1'), 'encoding'],
    ['UTF-16', Buffer.from(`\ufeff${CSV}`, 'utf16le'), 'encoding'],
    ['UTF-16 without a BOM', Buffer.from('sku,price', 'utf16le'), 'encoding'],
    ['an .xls workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'legacy_excel'],
    ['a zip that is not a workbook', zipSync({ 'notes.txt': Buffer.from(CSV) }), 'unreadable'],
    ['an empty file', Buffer.alloc(0), 'no_header'],
    ['a list without a header', Buffer.from('A-1,150000'), 'no_header'],
    ['an unclosed quote', Buffer.from('sku,title\nA,"Panel\nB,Cable'), 'unclosed_quote'],
  ])('%s is rejected with its reason', async (_, content, reason) => {
    await expect(readPriceList(content)).rejects.toMatchObject({
      code: 'invalid_input',
      details: { reason },
    });
  });

  test('the row limit is inclusive', async () => {
    const createCsv = (rowCount) => `sku,stock\n${'A,1\n'.repeat(rowCount)}`;
    expect((await readText(createCsv(LIMITS.importRowCount))).rows).toHaveLength(LIMITS.importRowCount);
    await expect(readText(createCsv(LIMITS.importRowCount + 1))).rejects.toMatchObject({
      code: 'too_large',
      details: { limit: 'importRowCount' },
    });
  });
});
