import { formatCapacityTag, formatUnitPrice } from '@nahar/shared/catalogue/capacity';
import { getEffectivePrice, getSaving } from '@nahar/shared/catalogue/price';
import type { ProductCard } from '@nahar/shared/catalogue/types';
import { memo } from 'react';
import { View } from 'react-native';
import {
  Card,
  Icon,
  Pressable,
  Price,
  ProductImage,
  Rating,
  Row,
  Stack,
  StoreName,
  Text,
} from '../../../components';
import { useFormat, useLanguage } from '../../../i18n';
import { useCatalogueText } from '../../../i18n/catalogue';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { createStyles } from '../../../theme';
import { getDeliveredPrice } from '../deliveredPrice';
import { useComparedProduct } from '../hooks/useComparedProduct';
import { useSaleUnitNote } from '../hooks/useSaleUnitNote';
import { PictureTag } from './PictureTag';

const PICTURE_ASPECT_RATIO = 1.5;

interface ProductTileProps {
  product: ProductCard;
  showDeliveredPrice?: boolean;
  showCompareToggle?: boolean;
}

export const ProductTile = memo(function ProductTile({
  product,
  showDeliveredPrice,
  showCompareToggle,
}: ProductTileProps) {
  const t = useCatalogueText();
  const format = useFormat();
  const language = useLanguage();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { isCompared, addToComparison, removeFromComparison } = useComparedProduct(product);
  const priceNote = useSaleUnitNote(product.saleUnit) ?? formatUnitPrice(product, language);
  const deliveredPrice = showDeliveredPrice ? getDeliveredPrice(product, 1) : null;
  const isSoldOut = product.stock === 0;

  return (
    <Card padding="none" gap="none" highlighted={showCompareToggle && isCompared} style={styles.grow}>
      <Pressable
        role="link"
        onPress={() => navigation.push('Product', { productId: product.id })}
        style={styles.link}
      >
        <View>
          <ProductImage
            photo={product.photo}
            category={product.category}
            style={[styles.picture, isSoldOut && styles.soldOut]}
          />
          <PictureTag corner="topStart" label={formatCapacityTag(product, language)} />
          {isSoldOut && <PictureTag corner="bottomStart" label={t('product.soldOut')} />}
          {!isSoldOut && getSaving(product) > 0 && (
            <PictureTag corner="bottomStart" highlighted label={t('product.offer')} />
          )}
        </View>
        <Stack gap="none" style={styles.details}>
          <Text variant="label" numberOfLines={2} userText style={styles.grow}>
            {product.title}
          </Text>
          <Price amountIqd={getEffectivePrice(product)} previousIqd={product.priceIqd} />
          {priceNote && (
            <Text variant="caption" tone="muted">
              {priceNote}
            </Text>
          )}
          {deliveredPrice !== null && (
            <Text variant="caption" weight="medium" tone="info">
              {t('results.withDelivery', { amount: format.iqd(deliveredPrice) })}
            </Text>
          )}
          <Row justify="between" gap="xs" style={styles.storeRow}>
            <StoreName store={product.store} variant="caption" tone="secondary" />
            <Rating average={product.store.ratingAvg} count={product.store.ratingCount} />
          </Row>
        </Stack>
      </Pressable>
      {showCompareToggle && (
        <Pressable
          role="checkbox"
          label={t('compare.toggle', { title: product.title })}
          aria-checked={isCompared}
          onPress={isCompared ? removeFromComparison : addToComparison}
          style={styles.compareTarget}
        >
          <View style={[styles.compareDisc, isCompared && styles.checkedCompareDisc]}>
            <Icon name={isCompared ? 'check' : 'compare-horizontal'} tone={isCompared ? 'onBrand' : 'text'} />
          </View>
        </Pressable>
      )}
    </Card>
  );
});

const useStyles = createStyles(({ colors, spacing, radius, sizes }) => ({
  grow: { flexGrow: 1 },
  link: { flexGrow: 1, borderRadius: radius.lg },
  picture: { aspectRatio: PICTURE_ASPECT_RATIO },
  soldOut: { opacity: 0.45 },
  details: { flexGrow: 1, padding: spacing.sm },
  storeRow: { marginTop: spacing.xs },
  compareTarget: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  compareDisc: {
    width: spacing.section,
    height: spacing.section,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: sizes.hairline,
    borderColor: colors.divider,
    backgroundColor: colors.page,
  },
  checkedCompareDisc: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
