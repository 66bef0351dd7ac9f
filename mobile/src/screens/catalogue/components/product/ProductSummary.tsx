import { formatUnitPrice } from '@nahar/shared/catalogue/capacity';
import { getEffectivePrice, getSaving } from '@nahar/shared/catalogue/price';
import { LOW_STOCK_THRESHOLD } from '@nahar/shared/catalogue/product-limits';
import type { Product } from '@nahar/shared/catalogue/types';
import { memo } from 'react';
import { Badge, Price, Row, Stack, Text } from '../../../../components';
import { useFormat, useLanguage } from '../../../../i18n';
import { useCatalogueText } from '../../../../i18n/catalogue';
import { useSaleUnitNote } from '../../hooks/useSaleUnitNote';

function StockBadge({ product: { stock, saleUnit } }: { product: Product }) {
  const t = useCatalogueText();
  const units = t(`units.${saleUnit}`, { count: stock });
  if (stock === 0) return <Badge tone="error" icon="close" label={t('product.soldOut')} />;
  if (stock <= LOW_STOCK_THRESHOLD) return <Badge tone="warning" label={t('product.lowStock', { units })} />;
  return <Badge tone="success" icon="check" label={t('product.inStock', { units })} />;
}

export const ProductSummary = memo(function ProductSummary({ product }: { product: Product }) {
  const t = useCatalogueText();
  const format = useFormat();
  const saving = getSaving(product);
  const priceNotes = [
    useSaleUnitNote(product.saleUnit),
    formatUnitPrice(product, useLanguage()),
    saving > 0 && t('product.youSave', { amount: format.iqd(saving) }),
  ].filter(Boolean);

  return (
    <Stack gap="none">
      <Text role="heading" aria-level={2} variant="heading" userText selectable>
        {product.title}
      </Text>
      <Row wrap gap="xs" justify="between">
        <Price amountIqd={getEffectivePrice(product)} previousIqd={product.priceIqd} size="headline" />
        <StockBadge product={product} />
      </Row>
      {priceNotes.length > 0 && (
        <Text variant="caption" tone="secondary">
          {priceNotes.join(' · ')}
        </Text>
      )}
    </Stack>
  );
});
