import { getEffectivePrice } from '@nahar/shared/catalogue/price';
import type { Product } from '@nahar/shared/catalogue/types';
import { Price, QuantityStepper, Row, Stack, Text } from '../../../../components';
import { useCommonText } from '../../../../i18n';
import { useCatalogueText } from '../../../../i18n/catalogue';
import { selectCartQuantity } from '../../../../store/cartSlice';
import { useAppSelector } from '../../../../store/hooks';

interface QuantityRowProps {
  product: Product;
  quantity: number;
  maxQuantity: number;
  onChange: (quantity: number) => void;
}

export function QuantityRow({ product, quantity, maxQuantity, onChange }: QuantityRowProps) {
  const common = useCommonText();
  const t = useCatalogueText();
  const cartQuantity = useAppSelector((state) => selectCartQuantity(state, product.id));
  if (product.stock === 0) return null;
  return (
    <Row>
      <Stack flex gap="none">
        <Row wrap>
          <Text variant="label" tone="secondary">
            {common(quantity > 1 ? 'total' : 'quantity')}
          </Text>
          {quantity > 1 && <Price amountIqd={getEffectivePrice(product) * quantity} />}
        </Row>
        {cartQuantity > 0 && (
          <Text variant="caption" tone="success">
            {t('product.inCart', { units: t(`units.${product.saleUnit}`, { count: cartQuantity }) })}
          </Text>
        )}
      </Stack>
      <QuantityStepper value={quantity} max={maxQuantity} onChange={onChange} />
    </Row>
  );
}
