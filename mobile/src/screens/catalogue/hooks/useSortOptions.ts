import { PRODUCT_SORTS } from '@nahar/shared/catalogue/listing';
import type { ProductFilters } from '@nahar/shared/catalogue/listing-schemas';
import { useCatalogueText } from '../../../i18n/catalogue';

/** Returns the selected sort and the sorts that can reorder the products that `filters` match. */
export function useSortOptions({ category, storeId, sort: selectedSort }: ProductFilters) {
  const t = useCatalogueText();
  const isPricedPerWatt = category === 'panel' || category === 'inverter';

  function isApplicable(sort: ProductFilters['sort']): boolean {
    if (sort === 'unit_price') return !category || isPricedPerWatt || category === 'battery';
    if (sort === 'delivered_price') return !storeId;
    return true;
  }

  return PRODUCT_SORTS.filter((sort) => sort === selectedSort || isApplicable(sort)).map((sort) => ({
    value: sort,
    label: sort === 'unit_price' && isPricedPerWatt ? t('sorts.perWatt') : t(`sorts.${sort}`),
  }));
}
