import type { ModeratedProduct } from '@nahar/shared/admin/types';
import { getEffectivePrice } from '@nahar/shared/catalogue/price';
import { isolateText } from '@nahar/shared/text/bidi';
import { useSetProductVisibilityMutation } from '../../../api/adminApi';
import { Banner, Card, Pressable, Price, ProductImage, Row, StoreName, Text } from '../../../components';
import { useTheme } from '../../../theme';
import { DecisionButton } from '../components/DecisionButton';
import { useAdminNavigation } from '../navigation';

interface ProductProps {
  product: ModeratedProduct;
}

/** Links to the product's page, which exists only while the product is visible. */
export function ProductTitle({ product }: ProductProps) {
  const navigation = useAdminNavigation();
  const { sizes } = useTheme();
  const content = (
    <Row gap="md">
      <ProductImage photo={product.photo} category={product.category} size={sizes.touchTarget} />
      <Text flex variant="label" numberOfLines={2} userText>
        {product.title}
      </Text>
    </Row>
  );
  if (product.hiddenReason) return content;
  return (
    <Pressable role="link" onPress={() => navigation.navigate('Product', { productId: product.id })}>
      {content}
    </Pressable>
  );
}

export function VisibilityButton({ product }: ProductProps) {
  const [setProductVisibility] = useSetProductVisibilityMutation();
  const isHidden = Boolean(product.hiddenReason);
  return (
    <Row>
      <DecisionButton
        action={isHidden ? 'product_restored' : 'product_hidden'}
        subject={product.title}
        sendDecision={(reason) => setProductVisibility({ productId: product.id, hidden: !isHidden, reason })}
      />
    </Row>
  );
}

export function ModeratedProductCard({ product }: ProductProps) {
  return (
    <Card label={product.title}>
      <ProductTitle product={product} />
      <Row justify="between">
        <StoreName store={product.store} variant="small" tone="secondary" />
        <Price amountIqd={getEffectivePrice(product)} size="body" />
      </Row>
      {product.hiddenReason ? (
        <Banner tone="warning" icon="eye-off-outline" message={isolateText(product.hiddenReason)} />
      ) : null}
      <VisibilityButton product={product} />
    </Card>
  );
}
