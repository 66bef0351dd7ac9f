import type { Category } from '@nahar/shared/catalogue/types';
import { memo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../../theme';
import { CategoryArt } from '../photos/artwork';
import { Photo, type PhotoProps } from '../photos/Photo';

interface ProductImageProps extends Pick<PhotoProps, 'rendition'> {
  photo: string | null | undefined;
  category: Category;
  /** The side of a rounded square. Without it, `style` sets the shape. */
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** A product's photo, or the drawing of its category when it has none or the photo fails to load. */
export const ProductImage = memo(function ProductImage({
  photo,
  category,
  size,
  rendition,
  style,
}: ProductImageProps) {
  const styles = useStyles();
  const drawing = <CategoryArt category={category} size="86%" />;
  return (
    <View
      style={[styles.frame, size !== undefined && [styles.thumbnail, { width: size, height: size }], style]}
    >
      {photo ? (
        <Photo
          url={photo}
          rendition={rendition}
          fallback={drawing}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        drawing
      )}
    </View>
  );
});

const useStyles = createStyles(({ colors, radius }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.backdrop,
  },
  thumbnail: { borderRadius: radius.sm },
}));
