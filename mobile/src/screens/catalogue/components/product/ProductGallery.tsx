import { formatCapacityTag } from '@nahar/shared/catalogue/capacity';
import type { Product } from '@nahar/shared/catalogue/types';
import { memo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Pager, PhotoViewer, Pressable, ProductImage, Row } from '../../../../components';
import { useLanguage } from '../../../../i18n';
import { useCatalogueText } from '../../../../i18n/catalogue';
import { useComponentText } from '../../../../i18n/components';
import { createStyles, useIsWide } from '../../../../theme';
import { PictureTag } from '../PictureTag';

export const PHONE_GALLERY_HEIGHT = 196;
const WIDE_GALLERY_HEIGHT = 332;
const THUMBNAIL_SIZE = 58;

export const ProductGallery = memo(function ProductGallery({ product }: { product: Product }) {
  const { photos, category } = product;
  const t = useCatalogueText();
  const componentText = useComponentText();
  const language = useLanguage();
  const styles = useStyles();
  const height = useIsWide() ? WIDE_GALLERY_HEIGHT : PHONE_GALLERY_HEIGHT;
  const [activeIndex, setActiveIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);

  const pages = photos.map((photo, index) => (
    <Pressable
      key={index}
      label={t('product.openPhoto', { position: index + 1 })}
      onPress={() => setViewerIndex(index)}
      style={styles.fill}
    >
      <ProductImage photo={photo} category={category} rendition="full" style={styles.fill} />
    </Pressable>
  ));

  return (
    <Row align="stretch" style={{ height }}>
      <View style={styles.stage}>
        {photos.length > 0 ? (
          <Pager index={activeIndex} onIndexChange={setActiveIndex} pages={pages} />
        ) : (
          <ProductImage photo={null} category={category} style={styles.fill} />
        )}
        <PictureTag corner="topStart" label={formatCapacityTag(product, language)} />
        {photos.length > 1 && (
          <PictureTag
            corner="bottomEnd"
            label={componentText('position', { position: activeIndex + 1, total: photos.length })}
          />
        )}
      </View>
      {photos.length > 1 && (
        <ScrollView
          nestedScrollEnabled
          showsVerticalScrollIndicator={false}
          style={styles.thumbnails}
          contentContainerStyle={styles.thumbnailList}
        >
          {photos.map((photo, index) => (
            <Pressable
              key={index}
              label={t('product.showPhoto', { position: index + 1 })}
              aria-current={index === activeIndex}
              onPress={() => setActiveIndex(index)}
              style={[styles.thumbnail, index === activeIndex && styles.activeThumbnail]}
            >
              <ProductImage photo={photo} category={category} size={THUMBNAIL_SIZE} />
            </Pressable>
          ))}
        </ScrollView>
      )}
      <PhotoViewer
        photos={photos}
        index={viewerIndex}
        label={product.title}
        onClose={() => setViewerIndex(null)}
      />
    </Row>
  );
});

const useStyles = createStyles(({ colors, spacing, radius, sizes }) => ({
  fill: { flex: 1 },
  stage: { flex: 1, borderRadius: radius.lg, overflow: 'hidden', backgroundColor: colors.backdrop },
  thumbnails: { flexGrow: 0, flexShrink: 0 },
  thumbnailList: { gap: spacing.sm },
  thumbnail: {
    borderRadius: radius.md,
    borderWidth: sizes.hairline,
    borderColor: colors.divider,
    overflow: 'hidden',
  },
  activeThumbnail: { borderColor: colors.brand },
}));
