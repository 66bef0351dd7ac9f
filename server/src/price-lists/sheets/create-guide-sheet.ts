import { CATEGORY_LABELS } from '@nahar/shared/catalogue/labels';
import { CATEGORY_SPEC_KEYS } from '@nahar/shared/catalogue/specs';
import { CATEGORIES } from '@nahar/shared/catalogue/types';
import type { Language, LocalizedText } from '@nahar/shared/language';
import { getColumnOptions } from '@nahar/shared/price-lists/column-values';
import { COLUMN_KEYS, getColumnHeader, type ColumnKey } from '@nahar/shared/price-lists/columns';
import type { SheetContent } from '../../platform/workbook';

const GUIDE_TEXT = {
  ar: {
    name: 'الدليل',
    column: 'العمود',
    note: 'طريقة التعبئة',
    options: 'القيم المقبولة',
    categories: 'يخصّ',
    allColumns: 'كل الأعمدة',
    generalNote:
      'اكتب منتجاً واحداً في كل صف. الخلية الفارغة لا تغيّر شيئاً، والشرطة (-) تمسح القيمة الاختيارية.',
    separator: '، ',
  },
  en: {
    name: 'Guide',
    column: 'Column',
    note: 'How to fill it',
    options: 'Accepted values',
    categories: 'Applies to',
    allColumns: 'All columns',
    generalNote:
      'Write one product on each row. An empty cell changes nothing, and a dash (-) clears an optional value.',
    separator: ', ',
  },
};

const REQUIRED_NOTE = { ar: 'مطلوب للمنتج الجديد.', en: 'Required for a new product.' };

const COLUMN_NOTES: Partial<Record<ColumnKey, LocalizedText>> = {
  sku: {
    ar: 'الرمز الموجود في متجرك يحدّث منتجه، والرمز الجديد يضيف منتجاً. اتركه فارغاً لنضع للمنتج الجديد رمزاً.',
    en: 'A SKU that your store has updates that product, and a new one adds a product. Leave it empty to have one made.',
  },
  title: REQUIRED_NOTE,
  category: REQUIRED_NOTE,
  priceIqd: {
    ar: 'مطلوب للمنتج الجديد. بالدينار، مثل 150000 أو 150 ألف.',
    en: 'Required for a new product. In dinars, such as 150000 or 150,000.',
  },
  offerPriceIqd: {
    ar: 'أقل من السعر. إذا كتبت السعر وتركت هذه الخلية فارغة ينتهي العرض.',
    en: 'Lower than the price. Leaving it empty beside a price ends the offer.',
  },
  stock: {
    ar: 'العدد الموجود على الرف. نطرح منه المحجوز للطلبات قيد الانتظار والمؤكدة.',
    en: 'The count on the shelf. Units held by pending and confirmed orders are taken off it.',
  },
  watts: { ar: 'مطلوب للوح الجديد.', en: 'Required for a new panel.' },
  batteryType: REQUIRED_NOTE,
  capacityAh: REQUIRED_NOTE,
  modelKey: {
    ar: 'رقم الموديل كما تكتبه الشركة المصنّعة، ليظهر عرضك مع عروض المتاجر الأخرى.',
    en: "The maker's model number, so that your offer lines up with other stores' offers.",
  },
};

function createGuideRow(key: ColumnKey, language: Language): string[] {
  const joinLabels = (labels: LocalizedText[]) =>
    labels.map((label) => label[language]).join(GUIDE_TEXT[language].separator);
  const categories = CATEGORIES.filter((category) =>
    CATEGORY_SPEC_KEYS[category].some((specKey) => specKey === key),
  );
  return [
    getColumnHeader(key, language),
    COLUMN_NOTES[key]?.[language] ?? '',
    joinLabels(Object.values(getColumnOptions(key) ?? {})),
    joinLabels(categories.map((category) => CATEGORY_LABELS[category])),
  ];
}

/** Explains every column. It sits on its own sheet, so that no example row can be imported by mistake. */
export function createGuideSheet(language: Language): SheetContent {
  const text = GUIDE_TEXT[language];
  const rows = [
    [text.allColumns, text.generalNote],
    ...COLUMN_KEYS.map((key) => createGuideRow(key, language)),
  ];
  return {
    name: text.name,
    columns: [
      [text.column, 30],
      [text.note, 64],
      [text.options, 48],
      [text.categories, 28],
    ],
    rows: rows.map((row) => row.map((value) => ({ value, wrap: true }))),
  };
}
