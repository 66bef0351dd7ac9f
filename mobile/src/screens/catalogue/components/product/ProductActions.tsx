import type { ListedProduct } from '@nahar/shared/catalogue/types';
import { useWindowDimensions } from 'react-native';
import { Button, IconButton, Row, showToast } from '../../../../components';
import { useCatalogueText } from '../../../../i18n/catalogue';
import { useAppNavigation } from '../../../../navigation/useAppNavigation';
import { createStyles } from '../../../../theme';
import { useAddToCart } from '../../../cart/hooks/useAddToCart';
import { useComparedProduct } from '../../hooks/useComparedProduct';

/** In a narrower window, relative to the text size, the two secondary buttons show only their icons. */
const MIN_WIDTH_FOR_LABELS = 385;

export function ProductActions({ product, quantity }: { product: ListedProduct; quantity: number }) {
  const t = useCatalogueText();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const addToCart = useAddToCart();
  const { isCompared, addToComparison, openAction } = useComparedProduct(product);
  const { width, fontScale } = useWindowDimensions();
  const isSoldOut = product.stock === 0;

  function handleCompare() {
    if (isCompared) openAction.onPress();
    else if (addToComparison())
      showToast({ tone: 'success', message: t('compare.added'), action: openAction });
  }

  const secondaryActions = [
    { label: t('compare.action'), icon: isCompared ? 'check' : 'compare-horizontal', onPress: handleCompare },
    {
      label: t('product.chat'),
      icon: 'chat-processing-outline',
      onPress: () =>
        navigation.navigate('NewConversation', { storeId: product.storeId, productId: product.id }),
    },
  ] as const;

  return (
    <Row>
      <Button
        flex
        icon={isSoldOut ? undefined : 'cart-plus'}
        label={t(isSoldOut ? 'product.soldOut' : 'product.addToCart')}
        disabled={isSoldOut}
        onPress={() => addToCart([{ product, qty: quantity }])}
      />
      {secondaryActions.map((action) =>
        width / fontScale >= MIN_WIDTH_FOR_LABELS ? (
          <Button key={action.label} compact variant="secondary" {...action} style={styles.secondaryButton} />
        ) : (
          <IconButton key={action.label} variant="secondary" {...action} />
        ),
      )}
    </Row>
  );
}

const useStyles = createStyles(({ spacing, sizes }) => ({
  secondaryButton: { minHeight: sizes.control, gap: spacing.xs, paddingHorizontal: spacing.md },
}));
