import type { ProductDetail } from '@nahar/shared/catalogue/types';
import { memo } from 'react';
import { CollapsibleSection, SpecRows, Text } from '../../../../components';
import { useCatalogueText } from '../../../../i18n/catalogue';
import { useProductSpecRows } from '../../hooks/useProductSpecRows';

export const ProductSpecifications = memo(function ProductSpecifications({
  product,
}: {
  product: ProductDetail;
}) {
  const t = useCatalogueText();
  const specRows = useProductSpecRows()(product).map(({ label, text }) => ({ label, value: text }));
  return (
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
});
