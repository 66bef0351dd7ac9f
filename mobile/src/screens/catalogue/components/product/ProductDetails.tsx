import type { ProductDetail } from '@nahar/shared/catalogue/types';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { DeferredContent, Row, Stack } from '../../../../components';
import { useIsWide } from '../../../../theme';
import { ReviewsSection } from '../../../reviews/components/ReviewsSection';
import { ProductGallery } from './ProductGallery';
import { ProductSpecifications } from './ProductSpecifications';
import { ProductSummary } from './ProductSummary';
import { SameItemOffers } from './SameItemOffers';
import { SellerCard } from './SellerCard';

const ProductReviews = memo(ReviewsSection);

interface ProductDetailsProps {
  product: ProductDetail;
  quantity: number;
  /** The purchase controls. */
  children: ReactNode;
}

/** One column on a phone and two on a wide screen. Its sections are memoised, so `quantity` changes quickly. */
export function ProductDetails({ product, quantity, children }: ProductDetailsProps) {
  const isWide = useIsWide();
  const deferredQuantity = useDeferredValue(quantity);

  const offer = (
    <>
      <ProductSummary product={product} />
      {children}
      <SellerCard product={product} />
    </>
  );
  const otherOffers = <SameItemOffers product={product} quantity={deferredQuantity} />;

  if (!isWide) {
    return (
      <>
        <ProductGallery product={product} />
        {offer}
        <DeferredContent>
          {otherOffers}
          <ProductSpecifications product={product} />
          <ProductReviews productId={product.id} />
        </DeferredContent>
      </>
    );
  }
  return (
    <Row align="start" gap="section">
      <Stack flex>
        <ProductGallery product={product} />
        <ProductSpecifications product={product} />
      </Stack>
      <Stack flex gap="lg">
        {offer}
        {otherOffers}
        <ProductReviews productId={product.id} />
      </Stack>
    </Row>
  );
}
