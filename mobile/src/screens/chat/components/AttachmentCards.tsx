import { getEffectivePrice } from '@nahar/shared/catalogue/price';
import type { OrderAttachment, ProductAttachment } from '@nahar/shared/chat/types';
import { Card, Icon, Price, ProductImage, Row, Stack, Text } from '../../../components';
import { useCommonText } from '../../../i18n';
import { useChatText } from '../../../i18n/chat';
import { createStyles } from '../../../theme';
import { OrderStatusBadge } from '../../orders/components/OrderStatusBadge';
import { sortItemsByTotal } from '../../orders/sortItemsByTotal';

const MAX_THUMBNAIL_COUNT = 2;

export function ProductAttachmentCard({
  product,
  onPress,
}: {
  product: ProductAttachment;
  onPress?: () => void;
}) {
  const styles = useStyles();
  return (
    <Card onPress={onPress} padding="sm" style={styles.card}>
      <Row>
        <ProductImage photo={product.photo} category={product.category} size={52} />
        <Stack flex gap="none">
          <Text variant="label" numberOfLines={2} userText>
            {product.title}
          </Text>
          <Price amountIqd={getEffectivePrice(product)} previousIqd={product.priceIqd} tone="accent" />
        </Stack>
        {onPress && <Icon name="chevron-right" tone="muted" />}
      </Row>
    </Card>
  );
}

export function UnavailableProductCard() {
  const t = useChatText();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Row>
        <Icon name="eye-off-outline" tone="muted" />
        <Text flex variant="small" tone="secondary">
          {t('productUnavailable')}
        </Text>
      </Row>
    </Card>
  );
}

interface OrderAttachmentCardProps {
  order: OrderAttachment;
  onOpen?: (order: OrderAttachment) => void;
}

export function OrderAttachmentCard({ order, onOpen }: OrderAttachmentCardProps) {
  const items = sortItemsByTotal(order.items);
  const common = useCommonText();
  const t = useChatText();
  const styles = useStyles();
  return (
    <Card onPress={onOpen && (() => onOpen(order))} gap="sm" style={styles.card}>
      <Row wrap justify="between">
        <Text variant="subheading">{t('order', { number: order.number })}</Text>
        <OrderStatusBadge status={order.status} />
      </Row>
      <Row>
        {items.slice(0, MAX_THUMBNAIL_COUNT).map(({ productId, photo, category }) => (
          <ProductImage key={productId} photo={photo} category={category} size={40} />
        ))}
        <Stack flex gap="none">
          <Text variant="caption" tone="secondary" numberOfLines={1} userText>
            {items.length === 1 ? items[0]?.title : common('products', { count: items.length })}
          </Text>
          <Price amountIqd={order.totalIqd} size="small" tone="accent" />
        </Stack>
        {onOpen && <Icon name="chevron-right" tone="muted" />}
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  card: { borderRadius: radius.md, backgroundColor: colors.page },
}));
