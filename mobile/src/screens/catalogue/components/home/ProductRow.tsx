import type { ProductCard } from '@nahar/shared/catalogue/types';
import { useWindowDimensions, View } from 'react-native';
import { SectionTitle, Stack, type Action } from '../../../../components';
import { ProductTile } from '../ProductTile';
import { CardScroll } from './CardScroll';

const TILE_WIDTH = 164;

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
      <CardScroll minCardWidth={width}>
        {products.map((product) => (
          <View key={product.id} style={{ width }}>
            <ProductTile product={product} showCompareToggle={showCompareToggle} />
          </View>
        ))}
      </CardScroll>
    </Stack>
  );
}
