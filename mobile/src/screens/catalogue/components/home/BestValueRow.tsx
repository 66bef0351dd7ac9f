import type { ProductPage } from '@nahar/shared/catalogue/listing';
import type { ProductFilters } from '@nahar/shared/catalogue/listing-schemas';
import { memo, useDeferredValue } from 'react';
import { getVisibleData, Skeleton, type AsyncQuery } from '../../../../components';
import { useCommonText } from '../../../../i18n';
import { useOpenProducts } from '../../hooks/useOpenProducts';
import { ProductRow } from './ProductRow';

const SKELETON_HEIGHT = 260;

interface BestValueRowProps {
  title: string;
  /** The filters of `query`, which "See all" opens. */
  filters: ProductFilters;
  query: AsyncQuery<ProductPage>;
}

export const BestValueRow = memo(function BestValueRow({ title, filters, query }: BestValueRowProps) {
  const t = useCommonText();
  const openProducts = useOpenProducts();
  // The row is below the fold, so its tiles render without blocking a tap.
  const products = useDeferredValue(getVisibleData(query)?.items);
  if (!products) return query.error ? null : <Skeleton height={SKELETON_HEIGHT} />;
  if (products.length === 0) return null;
  return (
    <ProductRow
      title={title}
      action={{ label: t('seeAll'), onPress: () => openProducts(filters) }}
      products={products}
    />
  );
});
