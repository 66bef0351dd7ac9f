import type { StoreProduct } from '@nahar/shared/catalogue/types';
import { getColumnHeader } from '@nahar/shared/price-lists/columns';
import { SIZES } from '@nahar/shared/tokens/metrics';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import type { PagedQuery } from '../../../../components';
import type { Column } from '../../../../components/data';
import { PagedTable } from '../../../../components/data/PagedTable';
import { useLanguage } from '../../../../i18n';
import { useStoreProductsText } from '../../../../i18n/storeProducts';
import { ProductLink } from './ProductLink';
import { ProductStatusBadge } from './ProductStatusBadge';
import type { QuickField } from './QuickEditor';
import { QuickValue } from './QuickValue';

const QUICK_FIELDS: QuickField[] = ['priceIqd', 'offerPriceIqd', 'stock'];
const PRICE_COLUMN_WIDTH = 140;
const STOCK_COLUMN_WIDTH = 116;

export function StoreProductsTable({ query, empty }: { query: PagedQuery<StoreProduct>; empty: ReactNode }) {
  const t = useStoreProductsText();
  const language = useLanguage();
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
      width: field === 'stock' ? STOCK_COLUMN_WIDTH : PRICE_COLUMN_WIDTH,
      render: (product: StoreProduct) => <QuickValue product={product} field={field} />,
    })),
  ];

  return <PagedTable label={t('title')} query={query} columns={columns} empty={empty} />;
}
