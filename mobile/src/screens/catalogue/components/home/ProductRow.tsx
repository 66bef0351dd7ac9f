import type { ProductCard } from '@nahar/shared/catalogue/types';
import { Platform, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { HorizontalScroll, SectionTitle, Stack, type Action } from '../../../../components';
import { ProductTile } from '../ProductTile';

const TILE_WIDTH = 164;
const ESTIMATED_TILE_HEIGHT = 232;

interface ProductRowProps {
  title: string;
  action: Action;
  products: ProductCard[];
  showCompareToggle?: boolean;
}

/** A titled row of product tiles that scrolls sideways. */
export function ProductRow({ title, action, products, showCompareToggle }: ProductRowProps) {
  const width = TILE_WIDTH * Math.max(1, useWindowDimensions().fontScale);
  return (
    <Stack role="group" aria-label={title} gap="sm">
      <SectionTitle title={title} action={action} />
      <HorizontalScroll style={styles.row}>
        {products.map((product) => (
          <View key={product.id} style={{ width }}>
            <ProductTile product={product} showCompareToggle={showCompareToggle} />
          </View>
        ))}
      </HorizontalScroll>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // A browser neither lays out nor paints a row until it nears the viewport.
  row: Platform.select({
    web: {
      contentVisibility: 'auto',
      containIntrinsicHeight: `auto ${ESTIMATED_TILE_HEIGHT}px`,
    } as ViewStyle,
    default: {},
  }),
});
