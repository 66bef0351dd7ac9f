import type { ProductFilters } from '@nahar/shared/catalogue/listing-schemas';
import {
  useListOffersQuery,
  useListPublicStoresInfiniteQuery,
  usePreviewProductsQuery,
} from '../../../api/catalogueApi';
import { getVisibleData, type AsyncQuery } from '../../../components';
import { useAppSelector } from '../../../store/hooks';
import { selectGovernorate } from '../../../store/preferencesSlice';
import { sumCounts } from '../components/filters/refinements';

export const BEST_VALUE_FILTERS = {
  panel: { category: 'panel', inStock: true, sort: 'unit_price' },
  battery: { category: 'battery', batteryType: 'lithium', inStock: true, sort: 'unit_price' },
} satisfies Record<string, ProductFilters>;

/** The queries of Home's sections, limited to the stores that deliver to the buyer. */
export function useHomeQueries() {
  const governorate = useAppSelector(selectGovernorate) ?? undefined;
  const queries = {
    offers: useListOffersQuery({ governorate }),
    stores: useListPublicStoresInfiniteQuery({ verified: true, governorate }),
    panel: usePreviewProductsQuery({ ...BEST_VALUE_FILTERS.panel, governorate }),
    battery: usePreviewProductsQuery({ ...BEST_VALUE_FILTERS.battery, governorate }),
  };
  const allQueries: AsyncQuery<unknown>[] = Object.values(queries);
  // The category facet ignores the category filter, so it counts every orderable product.
  const categoryCounts = getVisibleData(queries.panel)?.facets?.category;

  return {
    queries,
    isMarketEmpty: categoryCounts !== undefined && sumCounts(categoryCounts) === 0,
    error: allQueries.find((query) => query.error && !getVisibleData(query))?.error,
    refetchAll: () => Promise.all(allQueries.map((query) => query.refetch())),
  };
}
