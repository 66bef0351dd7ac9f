import type { StoreProduct } from '@nahar/shared/catalogue/types';
import { memo } from 'react';
import { Card, Row } from '../../../../components';
import { ProductLink } from './ProductLink';
import { ProductStatusBadge } from './ProductStatusBadge';
import { QuickValue } from './QuickValue';

export const StoreProductCard = memo(function StoreProductCard({ product }: { product: StoreProduct }) {
  return (
    <Card>
      <ProductLink product={product} imageSize={64} badge={<ProductStatusBadge product={product} />} />
      <Row wrap gap="xs">
        <QuickValue product={product} field="priceIqd" />
        <QuickValue product={product} field="offerPriceIqd" />
        <QuickValue product={product} field="stock" />
      </Row>
    </Card>
  );
});
