import { describe, expect, test } from 'vitest';
import { createProductSchema, updateProductSchema } from '../../src/catalogue/product-schemas';

const PANEL = { category: 'panel', title: 'لوح', priceIqd: 150_000, stock: 1, watts: 585 };

const validateProduct = (fields) =>
  createProductSchema.validateSync({ ...PANEL, ...fields }, { stripUnknown: true });
const createExtraRows = (rowCount) =>
  Object.fromEntries(Array.from({ length: rowCount }, (_, index) => [`row ${index}`, 'x']));

describe('typed input', () => {
  test.each(['585', '٥٨٥', '585 W', '585w', '٥٨٥ واط'])('%s is 585 watts', (watts) => {
    expect(validateProduct({ watts }).watts).toBe(585);
  });

  test('another unit is rejected, not ignored', () => {
    expect(() => validateProduct({ watts: '5 kW' })).toThrow('not_number');
  });

  test.each(['lead_acid', 'Lead-acid', 'LEAD ACID', 'رصاص حمضي'])(
    '%s names the lead-acid chemistry',
    (batteryType) => {
      expect(validateProduct({ batteryType }).batteryType).toBe('lead_acid');
    },
  );

  test('typed specs are cast from text', () => {
    const { specs } = validateProduct({ specs: { bifacial: 'نعم', efficiency: '٢٢٫٥%', cellType: 'مونو' } });
    expect(specs).toEqual({ bifacial: true, efficiency: 22.5, cellType: 'mono' });
  });
});

describe('specs', () => {
  test('blank values are dropped, and false is kept', () => {
    expect(validateProduct({ specs: { voc: ' ', isc: null, bifacial: false } }).specs).toStrictEqual({
      bifacial: false,
    });
  });

  test.each([
    ['no value needs casting', { Origin: 'China', Frame: 'Black', Gift: 'Cable' }],
    ['a value is trimmed', { Origin: 'China ', Frame: 'Black', Gift: 'Cable' }],
  ])('extra rows keep their order when %s', (_, specs) => {
    expect(Object.keys(validateProduct({ specs }).specs)).toEqual(['Origin', 'Frame', 'Gift']);
  });

  test('20 extra rows are accepted', () => {
    expect(validateProduct({ specs: createExtraRows(20) }).specs).toEqual(createExtraRows(20));
  });

  test.each([
    ['21 extra rows', createExtraRows(21), 'max_items:20'],
    ['a value outside its range', { efficiency: 101 }, 'max:100'],
    ['a nested value', { origin: { country: 'China' } }, 'invalid'],
    ['a list', ['mono'], 'invalid'],
  ])('%s is rejected', (_, specs, expectedIssue) => {
    expect(() => validateProduct({ specs })).toThrow(expectedIssue);
  });
});

test('an update adds no defaults', () => {
  expect(updateProductSchema.validateSync({ priceIqd: '150 ألف' })).toStrictEqual({ priceIqd: 150_000 });
});
