import { LOW_STOCK_THRESHOLD } from '@nahar/shared/catalogue/product-limits';
import type { StoreProduct } from '@nahar/shared/catalogue/types';
import { Badge } from '../../../../components';
import { useStoreProductsText } from '../../../../i18n/storeProducts';

export function ProductStatusBadge({ product }: { product: StoreProduct }) {
  const t = useStoreProductsText();
  if (product.hiddenReason !== null) return <Badge tone="error" icon="eye-off-outline" label={t('hidden')} />;
  if (!product.active) return <Badge tone="muted" icon="archive-outline" label={t('filters.archived')} />;
  if (product.stock === 0) return <Badge dot tone="error" label={t('filters.sold_out')} />;
  if (product.stock <= LOW_STOCK_THRESHOLD)
    return <Badge dot tone="warning" label={t('filters.low_stock')} />;
  return <Badge dot tone="success" label={t('filters.active')} />;
}
