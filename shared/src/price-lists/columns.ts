import {
  SPEC_KEYS,
  SPECS,
  isSpecKey,
  isTopLevelSpecKey,
  TOP_LEVEL_SPEC_KEYS,
  type SpecKey,
} from '../catalogue/specs';
import type { Language, LocalizedText } from '../language';
import { CURRENCY_LABEL } from '../money/iqd';

const FIELD_LABELS = {
  sku: { ar: 'رمز الصنف', en: 'SKU' },
  title: { ar: 'اسم المنتج', en: 'Title' },
  category: { ar: 'الفئة', en: 'Category' },
  priceIqd: { ar: 'السعر', en: 'Price' },
  offerPriceIqd: { ar: 'سعر العرض', en: 'Offer price' },
  stock: { ar: 'المخزون', en: 'Stock' },
  brand: { ar: 'الماركة', en: 'Brand' },
  modelKey: { ar: 'الموديل', en: 'Model' },
  saleUnit: { ar: 'وحدة البيع', en: 'Sale unit' },
  warrantyMonths: { ar: 'الضمان بالأشهر', en: 'Warranty in months' },
  active: { ar: 'معروض للبيع', en: 'Active' },
  description: { ar: 'الوصف', en: 'Description' },
} satisfies Record<string, LocalizedText>;

export type ColumnKey = keyof typeof FIELD_LABELS | SpecKey;

/** Every column that an import reads, in the order of an export: those that a new product needs come first. */
export const COLUMN_KEYS: ColumnKey[] = [
  'sku',
  'title',
  'category',
  'priceIqd',
  'offerPriceIqd',
  'stock',
  ...TOP_LEVEL_SPEC_KEYS,
  'brand',
  'modelKey',
  'saleUnit',
  'warrantyMonths',
  'active',
  'description',
  ...SPEC_KEYS.filter((key) => !isTopLevelSpecKey(key)),
];

/** The label of a product field or spec, in the product form and in price lists alike. */
export function getColumnLabel(key: ColumnKey, language: Language): string {
  return (isSpecKey(key) ? SPECS[key].label : FIELD_LABELS[key])[language];
}

export function getColumnUnit(key: ColumnKey): LocalizedText | undefined {
  if (key === 'priceIqd' || key === 'offerPriceIqd') return CURRENCY_LABEL;
  const spec = isSpecKey(key) ? SPECS[key] : undefined;
  return spec?.type === 'number' ? spec.unit : undefined;
}

export function getColumnHeader(key: ColumnKey, language: Language): string {
  const unit = getColumnUnit(key);
  return getColumnLabel(key, language) + (unit ? ` (${unit[language]})` : '');
}
