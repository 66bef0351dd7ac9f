import type { StoreProduct } from '@nahar/shared/catalogue/types';
import { isolateText } from '@nahar/shared/text/bidi';
import type { ReactNode } from 'react';
import { Pressable, ProductImage, Row, Stack, Text } from '../../../../components';
import { useDashboardNavigation } from '../../navigation';

interface ProductLinkProps {
  product: StoreProduct;
  imageSize: number;
  badge?: ReactNode;
}

/** A product's picture, title and SKU, which open its form. */
export function ProductLink({ product, imageSize, badge }: ProductLinkProps) {
  const navigation = useDashboardNavigation();
  return (
    <Pressable role="link" onPress={() => navigation.navigate('ProductForm', { productId: product.id })}>
      <Row gap="md">
        <ProductImage photo={product.photos[0]} category={product.category} size={imageSize} />
        <Stack flex gap={badge ? 'xs' : 'none'}>
          <Text variant="label" numberOfLines={2} userText>
            {product.title}
          </Text>
          <Row wrap justify="between">
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {isolateText(product.sku)}
            </Text>
            {badge}
          </Row>
        </Stack>
      </Row>
    </Pressable>
  );
}
