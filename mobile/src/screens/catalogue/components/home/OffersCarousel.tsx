import type { ProductCard } from '@nahar/shared/catalogue/types';
import { memo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  getVisibleData,
  Row,
  Skeleton,
  Stack,
  useLayoutWidth,
  type AsyncQuery,
} from '../../../../components';
import { Carousel } from '../../../../components/carousel/Carousel';
import { useCatalogueText } from '../../../../i18n/catalogue';
import { createStyles, useTheme } from '../../../../theme';
import { CoursesBanner } from './CoursesBanner';
import { OfferBanner } from './OfferBanner';

const BANNER_HEIGHT = 148;
const MIN_SLIDE_WIDTH = 380;

function OfferSlides({ offers, height }: { offers: ProductCard[]; height: number }) {
  const t = useCatalogueText();
  const styles = useStyles();
  const { spacing } = useTheme();
  const [width, handleLayout] = useLayoutWidth();
  const [activeIndex, setActiveIndex] = useState(0);

  const visibleCount = Math.max(1, Math.floor(width / MIN_SLIDE_WIDTH));
  const positionCount = offers.length - visibleCount + 1;
  // The remainder of the width shows the edge of the next slide.
  const slideWidth = Math.floor((width - (positionCount > 1 ? spacing.section : spacing.lg)) / visibleCount);
  const slides = offers.map((offer, index) => (
    <View key={offer.id} style={styles.slide}>
      <OfferBanner offer={offer} colorIndex={index} />
    </View>
  ));

  return (
    <Stack role="group" aria-label={t('home.offers')} gap="sm" onLayout={handleLayout} style={styles.section}>
      <View style={{ minHeight: height }}>
        {width > 0 && (
          <Carousel
            slides={slides}
            slideWidth={slideWidth}
            width={width}
            height={height}
            onIndexChange={(index) => setActiveIndex(Math.min(index, positionCount - 1))}
          />
        )}
      </View>
      {positionCount > 1 && (
        <Row gap="xs" justify="center" style={styles.dots}>
          {Array.from({ length: positionCount }, (_, index) => (
            <View key={index} style={[styles.dot, index === activeIndex && styles.activeDot]} />
          ))}
        </Row>
      )}
    </Stack>
  );
}

/** Falls back to a banner for the courses when there are no offers. */
export const OffersCarousel = memo(function OffersCarousel({
  query,
}: {
  query: AsyncQuery<{ items: ProductCard[] }>;
}) {
  const height = BANNER_HEIGHT * Math.min(2, Math.max(1, useWindowDimensions().fontScale));
  const offers = getVisibleData(query)?.items;
  if (!offers) return query.error ? null : <Skeleton height={height} />;
  return offers.length > 0 ? (
    <OfferSlides offers={offers} height={height} />
  ) : (
    <CoursesBanner height={height} />
  );
});

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  section: { marginStart: -spacing.sm, marginEnd: -spacing.lg },
  slide: { flex: 1, paddingStart: spacing.sm },
  dots: { marginBottom: -spacing.sm },
  dot: { width: 6, height: 6, borderRadius: radius.pill, backgroundColor: colors.border },
  activeDot: { width: spacing.xl, backgroundColor: colors.brand },
}));
