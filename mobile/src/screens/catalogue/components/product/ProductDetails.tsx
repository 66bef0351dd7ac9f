import type { ProductDetail } from '@nahar/shared/catalogue/types';
import type { ReactNode } from 'react';
import { CollapsibleSection, Row, SpecRows, Stack, Text } from '../../../../components';
import { useCatalogueText } from '../../../../i18n/catalogue';
import { useIsWide } from '../../../../theme';
import { ReviewsSection } from '../../../reviews/components/ReviewsSection';
import { useProductSpecRows } from '../../hooks/useProductSpecRows';
import { ProductGallery } from './ProductGallery';
import { ProductSummary } from './ProductSummary';
import { SameItemOffers } from './SameItemOffers';
import { SellerCard } from './SellerCard';

interface ProductDetailsProps {
  product: ProductDetail;
  quantity: number;
  /** The purchase controls. */
  children: ReactNode;
}

/** One column on a phone and two on a wide screen. */
export function ProductDetails({ product, quantity, children }: ProductDetailsProps) {
  const t = useCatalogueText();
  const isWide = useIsWide();
  const specRows = useProductSpecRows()(product).map(({ label, text }) => ({ label, value: text }));

  const offer = (
    <>
      <ProductSummary product={product} />
      {children}
      <SellerCard product={product} />
      <SameItemOffers product={product} quantity={quantity} />
    </>
  );
  const specifications = (
    <>
      <CollapsibleSection title={t('product.specs')}>
        <SpecRows rows={specRows} />
      </CollapsibleSection>
      {product.description ? (
        <CollapsibleSection title={t('product.description')}>
          <Text variant="small" tone="secondary" userText selectable>
            {product.description}
          </Text>
        </CollapsibleSection>
      ) : null}
    </>
  );

  if (!isWide) {
    return (
      <>
        <ProductGallery product={product} />
        {offer}
        {specifications}
        <ReviewsSection productId={product.id} />
      </>
    );
  }
  return (
    <Row align="start" gap="section">
      <Stack flex>
        <ProductGallery product={product} />
        {specifications}
      </Stack>
      <Stack flex gap="lg">
        {offer}
        <ReviewsSection productId={product.id} />
      </Stack>
    </Row>
  );
}
