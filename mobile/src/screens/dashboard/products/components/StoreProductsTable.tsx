import type { StoreProduct } from '@nahar/shared/catalogue/types';
import { getColumnHeader } from '@nahar/shared/price-lists/columns';
import { SIZES } from '@nahar/shared/tokens/metrics';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { AsyncContent, PagedListFooter, usePagedItems, type PagedQuery } from '../../../../components';
import { DataTable, type Column } from '../../../../components/data';
import { useLanguage } from '../../../../i18n';
import { useStoreProductsText } from '../../../../i18n/storeProducts';
import { ProductLink } from './ProductLink';
import { ProductStatusBadge } from './ProductStatusBadge';
import type { QuickField } from './QuickEditor';
import { QuickValue } from './QuickValue';

const QUICK_FIELDS: QuickField[] = ['priceIqd', 'offerPriceIqd', 'stock'];
const VALUE_COLUMN_WIDTH = 144;

export function StoreProductsTable({ query, empty }: { query: PagedQuery<StoreProduct>; empty: ReactNode }) {
  const t = useStoreProductsText();
  const language = useLanguage();
  const { items, loadMore } = usePagedItems(query);
  const hasStatusColumn = useWindowDimensions().width >= SIZES.wideContent;
  const renderStatus = (product: StoreProduct) => <ProductStatusBadge product={product} />;
  const columns: Column<StoreProduct>[] = [
    {
      key: 'product',
      title: t('product'),
      flex: 3,
      render: (product) => (
        <ProductLink product={product} imageSize={48} badge={!hasStatusColumn && renderStatus(product)} />
      ),
    },
    ...(hasStatusColumn ? [{ key: 'status', title: t('status'), render: renderStatus }] : []),
    ...QUICK_FIELDS.map((field) => ({
      key: field,
      title: getColumnHeader(field, language),
      width: VALUE_COLUMN_WIDTH,
      render: (product: StoreProduct) => <QuickValue product={product} field={field} />,
    })),
  ];

  return (
    <AsyncContent query={query}>
      {() => (
        <>
          <DataTable
            label={t('title')}
            columns={columns}
            rows={items}
            getRowKey={({ id }) => id}
            onEndReached={loadMore}
            empty={empty}
          />
          <PagedListFooter query={query} />
        </>
      )}
    </AsyncContent>
  );
}
