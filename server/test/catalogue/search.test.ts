import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { useTestServer } from '../support/use-test-server';
import { getListing } from './listing-client';

const server = await useTestServer();
const store = await server.createStore();

const PRODUCTS_BY_SKU = {
  jinko: { title: 'لوح جينكو Tiger Neo ثنائي الوجه', modelKey: 'JKM585N-72HL4-BDV', watts: 585 },
  longi: { title: 'ألواح شمسية Hi-MO 6', brand: 'LONGi', watts: 550 },
  growatt: {
    category: 'inverter',
    title: 'إنفرتر هجين',
    brand: 'Growatt',
    modelKey: 'SPF 5000 ES',
    watts: 5000,
  },
  ritar: {
    category: 'battery',
    title: 'بطارية ريتار عميقة',
    modelKey: 'DG12-200',
    batteryType: 'gel',
    capacityAh: 200,
  },
  dyness: { category: 'battery', title: 'Dyness wall battery', capacityAh: 100, specs: { volts: 51.2 } },
  epever: { category: 'controller', title: 'منظّم EPEVER Tracer', specs: { amps: 60 } },
  cable: { category: 'cable', title: 'واير أحمر', specs: { crossSection: 4 } },
  frame: { category: 'accessory', title: 'هيكل ألمنيوم لتثبيت الألواح' },
  board: { category: 'accessory', title: 'لوحة حماية كبرى' },
  archived: { category: 'accessory', title: 'مضخة غاطسة', active: false },
};
for (const [sku, fields] of Object.entries(PRODUCTS_BY_SKU))
  await server.createProduct(store, { sku, ...fields });
await server.createProduct(await server.createStore({ status: 'pending' }), { title: 'سخان Prototype' });

const searchSkus = async (q) => (await getListing(server, { q })).items.map(({ sku }) => sku);
const getCorrection = async (q) => (await getListing(server, { q })).didYouMean;
const getSuggestions = async (q) =>
  (await server.guest.get(`/products/suggestions?${new URLSearchParams({ q })}`)).items;

describe('matching', () => {
  test.each([
    ['hamza forms', 'انفرتر', ['growatt']],
    ['ta marbuta', 'عميقه', ['ritar']],
    ['alef maqsura', 'كبري', ['board']],
    ['Persian letters', 'جینکو', ['jinko']],
    ['diacritics and tatweel', 'حِمــايَة', ['board']],
    ['the definite article', 'الحماية', ['board']],
    ['the article on a word that begins like one', 'الألمنيوم', ['frame']],
    ['Arabic-Indic digits', '٥٨٥', ['jinko']],
    ['a category in either language', 'بطاريه', ['dyness', 'ritar']],
    ['singular and plural', 'الواح', ['frame', 'jinko', 'longi']],
    ['the words that every panel implies', 'الواح طاقة شمسية', ['jinko', 'longi']],
    ["a category's long name", 'بطاريات الطاقة الشمسية', ['dyness', 'ritar']],
    ['a brand joined to a capacity', 'jinko585', ['jinko']],
    ['a brand and a capacity around a slash', 'LONGi/550', ['longi']],
    ['a trade spelling', 'عاكسة هايبرد', ['growatt']],
    ['a brand in the other script', 'گروات', ['growatt']],
    ['a phrase', 'منظم شحن إي بي إيفر', ['epever']],
    ['a chemistry', 'LiFePO4', ['dyness']],
    ['words in any order', 'neo جينكو لوح', ['jinko']],
    ['the start of a word', 'Trac', ['epever']],
    ['the start of a model number', 'jkm585', ['jinko']],
    ['the middle of a model number', '72HL4', ['jinko']],
    ['a model number cut inside its letters', 'KM585', ['jinko']],
    ['a model number cut inside its digits', '85N-72', ['jinko']],
    ['a spaced model number cut at both ends', 'PF500', ['growatt']],
    ['a model number without its spaces', 'SPF5000ES', ['growatt']],
    ['a model number without its dash', 'dg12 200', ['ritar']],
    ['a hyphenated name', 'Hi-MO', ['longi']],
    ['words joined by a hyphen', 'tiger-neo', ['jinko']],
    ['watts with the unit', '550W', ['longi']],
    ['kilowatts', 'انفرتر 5 كيلو', ['growatt']],
    ['amp-hours', '200أمبير', ['ritar']],
    ['kilowatt-hours', '5.12kWh', ['dyness']],
  ])('finds by %s: %s', async (_, q, expectedSkus) => {
    expect((await searchSkus(q)).toSorted()).toEqual(expectedSkus);
  });

  test.each([
    ['4mm2', 'cable'],
    ['4 ملم²', 'cable'],
    ['5.0 kw انفرتر', 'growatt'],
    ['5.000 واط', 'growatt'],
    ['انفرتر 5 كيلووات', 'growatt'],
    ['200 امبير ساعة', 'ritar'],
  ])('reads the capacity %s', async (q, expectedSku) => {
    expect(await searchSkus(q)).toEqual([expectedSku]);
  });

  test("finds an inverter by its specs' kind and battery voltage", async () => {
    const specs = { inverterKind: 'hybrid', batteryVolts: 48 };
    await server.createProduct(store, { sku: 'felicity', category: 'inverter', title: 'Felicity', specs });
    expect(await searchSkus('انفرتر فيلستي هايبرد 48 فولت')).toEqual(['felicity']);
  });

  test('every word must match', async () => {
    expect(await searchSkus('بطارية جينكو')).toEqual([]);
  });

  test('a number does not match a longer number', async () => {
    expect(await searchSkus('500')).toEqual([]);
  });

  test.each(['85', 'km', 'racer', 'g12'])('%s is too general to match inside a word', async (q) => {
    expect(await searchSkus(q)).toEqual([]);
  });

  test('a capacity does not match the end of a larger one', async () => {
    await server.createProduct(store, { category: 'inverter', title: 'Must 1650W' });
    expect(await searchSkus('650W')).toEqual([]);
  });

  test('the named category comes before products that only mention it', async () => {
    expect(await searchSkus('لوح')).toEqual(['longi', 'jinko', 'frame']);
  });

  test('punctuation is not query syntax', async () => {
    expect(await searchSkus(`!'jinko' & (neo:* | \\`)).toEqual(['jinko']);
  });

  test('any text gives a page', async () => {
    const fragment = fc.constantFrom(
      'ال',
      'a',
      '5',
      '.',
      '-',
      '/',
      "'",
      ' ',
      'w',
      'ـ',
      'ً',
      '²',
      'İ',
      'ﷺ',
      '𐐀',
      '%',
    );
    const text = fc.oneof(
      fc.string({ unit: fragment, maxLength: 12 }),
      fc.string({ unit: 'grapheme', maxLength: 8 }),
    );
    const property = fc.asyncProperty(text, async (q) => {
      expect((await getListing(server, { q })).total).toBeTypeOf('number');
    });
    await fc.assert(property, { seed: 1, numRuns: 150 });
  });

  test.each([
    [100, 200],
    [101, 400],
  ])('a search text of %i characters gives status %i', async (length, expectedStatus) => {
    expect((await server.guest.request('GET', `/products?q=${'a'.repeat(length)}`)).status).toBe(
      expectedStatus,
    );
  });
});

describe('did you mean', () => {
  test.each([
    ['بطارسة', 'بطارية'],
    ['لوح جيكنو 585', 'لوح جينكو 585'],
    ['Tigre', 'Tiger'],
    ['انفرتز هجيم', 'إنفرتر هجين'],
  ])('corrects %s to %s', async (q, expectedText) => {
    expect(await getCorrection(q)).toBe(expectedText);
  });

  test('is absent when the search has results', async () => {
    expect(await getCorrection('Tiger')).toBeUndefined();
  });

  test.each(['غاطصة', 'Prototipe'])('does not reveal the word of an unlisted product for %s', async (q) => {
    expect(await getCorrection(q)).toBeUndefined();
  });
});

describe('suggestions', () => {
  test('complete a partly typed word', async () => {
    expect(await getSuggestions('بطارية ريت')).toEqual([
      { text: PRODUCTS_BY_SKU.ritar.title, category: 'battery' },
    ]);
  });

  test.each(['مضخ', 'Proto'])('omit unlisted products for %s', async (q) => {
    expect(await getSuggestions(q)).toEqual([]);
  });

  test('a suggestion for a 120-character title finds that product', async () => {
    await server.createProduct(store, {
      sku: 'long',
      category: 'cable',
      title: 'كيبل نحاس مقصدر '.repeat(8).slice(0, 120),
    });
    const [suggestion] = await getSuggestions('مقصدر');
    expect(await searchSkus(suggestion.text)).toEqual(['long']);
  });
});
