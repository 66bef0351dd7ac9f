import { SALE_UNIT_LABELS } from '@nahar/shared/catalogue/labels';
import { listSpecRows, type SpecRow } from '@nahar/shared/catalogue/spec-values';
import type { Product } from '@nahar/shared/catalogue/types';
import { getTextDirection, isolateLtr } from '@nahar/shared/text/bidi';
import { useLanguage } from '../../../i18n';
import { useCatalogueText } from '../../../i18n/catalogue';

const MONTHS_PER_YEAR = 12;

/** The prefix keeps these keys apart from the labels of a store's free rows. */
export const WARRANTY_ROW_KEY = 'product.warranty';

/** Keeps a value such as `2278 × 1134` in order inside a right-to-left layout. */
function isolateUnlessArabic(row: SpecRow): SpecRow {
  return getTextDirection(row.text) === 'rtl' ? row : { ...row, text: isolateLtr(row.text) };
}

/** Returns a function that lists a product's typed specs together with its brand, model and warranty. */
export function useProductSpecRows(): (product: Product) => SpecRow[] {
  const t = useCatalogueText();
  const language = useLanguage();

  function formatWarranty(months: number): string {
    if (months === 0) return t('product.noWarranty');
    if (months % MONTHS_PER_YEAR !== 0) return t('product.months', { count: months });
    return t('product.years', { count: months / MONTHS_PER_YEAR });
  }

  return (product) => {
    const { brand, modelKey, saleUnit, warrantyMonths } = product;
    const rows: SpecRow[] = [
      { key: 'product.brand', label: t('filters.brand'), value: brand, text: brand },
      { key: 'product.model', label: t('product.model'), value: modelKey, text: modelKey },
      ...listSpecRows(product, language),
      {
        key: WARRANTY_ROW_KEY,
        label: t('product.warranty'),
        value: warrantyMonths ?? 0,
        text: warrantyMonths === null ? '' : formatWarranty(warrantyMonths),
      },
      {
        key: 'product.saleUnit',
        label: t('product.saleUnit'),
        value: saleUnit,
        text: SALE_UNIT_LABELS[saleUnit][language],
      },
    ];
    return rows.filter((row) => row.text !== '').map(isolateUnlessArabic);
  };
}
