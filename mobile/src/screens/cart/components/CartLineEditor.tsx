import { SALE_UNIT_LABELS } from '@nahar/shared/catalogue/labels';
import { LIMITS } from '@nahar/shared/limits';
import {
  Divider,
  IconButton,
  Pressable,
  Price,
  ProductImage,
  QuantityStepper,
  Row,
  Stack,
  Text,
} from '../../../components';
import { useFormat } from '../../../i18n';
import { useCartText } from '../../../i18n/cart';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import type { CartLine } from '../cartGroups';
import { useCartLineActions } from '../hooks/useCartLineActions';

const IMAGE_SIZE = 64;

export function CartLineEditor({ line }: { line: CartLine }) {
  const t = useCartText();
  const format = useFormat();
  const navigation = useAppNavigation();
  const { setQuantity, removeLine } = useCartLineActions(line.storedItem);
  const { productId, title, photo, category, saleUnit, unitPriceIqd, qty } = line.item;
  const isOnSale = line.issue !== 'unavailable' && line.issue !== 'soldOut';

  return (
    <>
      <Divider />
      <Pressable role="link" onPress={() => navigation.navigate('Product', { productId })}>
        <Row gap="md">
          <ProductImage photo={photo} category={category} size={IMAGE_SIZE} />
          <Stack flex gap="none">
            <Text weight="medium" tone={isOnSale ? 'text' : 'muted'} numberOfLines={2} userText>
              {title}
            </Text>
            <Row wrap gap="xs">
              <Price size="small" amountIqd={unitPriceIqd} previousIqd={line.listPriceIqd} />
              <Text
                variant="caption"
                tone="muted"
              >{`/ ${format.localized(SALE_UNIT_LABELS[saleUnit]).toLowerCase()}`}</Text>
            </Row>
          </Stack>
        </Row>
      </Pressable>
      {isOnSale && (
        <Row wrap justify="between">
          <Row gap="xs">
            <QuantityStepper
              label={t('quantityOf', { title })}
              value={qty}
              max={Math.min(line.stock ?? Infinity, LIMITS.lineQuantity)}
              onChange={setQuantity}
            />
            <IconButton
              icon="trash-can-outline"
              variant="plain"
              tone="muted"
              label={t('removeItem', { title })}
              onPress={removeLine}
            />
          </Row>
          <Price amountIqd={unitPriceIqd * qty} />
        </Row>
      )}
    </>
  );
}
