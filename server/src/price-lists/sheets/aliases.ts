// The names that stores' own lists use, beyond the API's names and the app's labels.
import type { LocalizedText } from '@nahar/shared/language';
import type { ColumnKey } from '@nahar/shared/price-lists/columns';
import { TRADE_TERMS } from '../../catalogue/search/trade-terms';

/** An export's extra column. An import skips it, so that an unedited export cannot undo a sale. */
export const CURRENT_STOCK_HEADER: LocalizedText = {
  ar: 'المتاح الآن (للاطلاع فقط)',
  en: 'Current stock (read only)',
};

export const HEADER_ALIASES: Partial<Record<ColumnKey, string[]>> = {
  sku: ['code', 'item code', 'product code', 'الرمز', 'الكود', 'رمز المنتج', 'رمز المادة', 'كود المادة'],
  title: [
    'name',
    'product',
    'product name',
    'item',
    'item name',
    'الاسم',
    'المنتج',
    'العنوان',
    'المادة',
    'اسم المادة',
  ],
  category: ['القسم', 'التصنيف'],
  priceIqd: ['unit price', 'سعر البيع', 'سعر الوحدة', 'سعر المفرد', 'السعر بالدينار'],
  offerPriceIqd: ['offer', 'العرض', 'السعر بعد الخصم'],
  stock: ['quantity', 'qty', 'الكمية', 'العدد', 'الرصيد'],
  brand: ['manufacturer', 'العلامة التجارية', 'الشركة المصنعة'],
  modelKey: ['model number', 'رقم الموديل', 'الطراز'],
  saleUnit: ['unit', 'الوحدة'],
  watts: ['watt', 'wattage', 'الواط', 'القدرة بالواط'],
  capacityAh: ['ah'],
};

/** Beside a category column, these headers name something else, such as the chemistry or the brand. */
export const FALLBACK_CATEGORY_HEADERS = [
  'type',
  'item type',
  'product type',
  'النوع',
  'نوع المادة',
  'نوع المنتج',
];

const BOOLEAN_ALIASES = { true: ['yes', 'y', 'نعم'], false: ['no', 'n', 'لا', 'كلا'] };

/** Adds the spellings that search knows for each option. */
function addTradeSpellings(aliasesByOption: Record<string, string[]>): Record<string, string[]> {
  return Object.fromEntries(
    Object.entries(aliasesByOption).map(([option, aliases]) => [
      option,
      aliases.concat(TRADE_TERMS[option] ?? []),
    ]),
  );
}

export const OPTION_ALIASES: Partial<Record<ColumnKey, Record<string, string[]>>> = {
  category: addTradeSpellings({
    panel: [],
    battery: [],
    inverter: ['عواكس'],
    controller: [],
    cable: [],
    accessory: ['ملحق', 'إكسسوار'],
  }),
  active: BOOLEAN_ALIASES,
  bifacial: BOOLEAN_ALIASES,
  solarCharger: BOOLEAN_ALIASES,
  saleUnit: { piece: ['pc', 'pcs', 'عدد'], metre: ['meter', 'm', 'م'], set: ['سيت'] },
  batteryType: addTradeSpellings({ gel: [], lithium: [], lead_acid: ['رصاص', 'حمضية'] }),
};
