import type { ListedProduct } from '@nahar/shared/catalogue/types';
import { Button, IconButton, Pressable, ProductImage, Stack, StoreName, Text } from '../../../../components';
import { useCatalogueText } from '../../../../i18n/catalogue';
import { useAppNavigation } from '../../../../navigation/useAppNavigation';
import { createStyles } from '../../../../theme';
import { useAddToCart } from '../../../cart/hooks/useAddToCart';
import { useComparedProduct } from '../../hooks/useComparedProduct';

const PICTURE_SIZE = 80;

export function ComparedProductHeader({ product }: { product: ListedProduct }) {
  const t = useCatalogueText();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const addToCart = useAddToCart();
  const { removeFromComparison } = useComparedProduct(product);
  const isSoldOut = product.stock === 0;

  return (
    <Stack gap="sm" style={styles.grow}>
      <Pressable
        role="link"
        onPress={() => navigation.push('Product', { productId: product.id })}
        style={styles.link}
      >
        <ProductImage photo={product.photo} category={product.category} size={PICTURE_SIZE} />
        <Text variant="label" numberOfLines={3} userText style={styles.grow}>
          {product.title}
        </Text>
        <StoreName store={product.store} variant="caption" tone="secondary" />
      </Pressable>
      <IconButton
        icon="close"
        variant="plain"
        tone="muted"
        label={t('compare.remove', { title: product.title })}
        onPress={removeFromComparison}
        style={styles.removeButton}
      />
      <Button
        compact
        variant="outline"
        label={t(isSoldOut ? 'product.soldOut' : 'product.addToCart')}
        disabled={isSoldOut}
        onPress={() => addToCart([{ product, qty: 1 }])}
      />
    </Stack>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  grow: { flexGrow: 1 },
  link: { flexGrow: 1, gap: spacing.xs },
  removeButton: { position: 'absolute', top: -spacing.xs, end: -spacing.xs },
}));
