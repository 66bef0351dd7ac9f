import { ScrollView, View, type ViewStyle } from 'react-native';
import { useIsWide } from '../../theme';
import type { CarouselProps } from './Carousel';

const SNAP_CONTAINER_STYLE = { flexGrow: 0, scrollSnapType: 'x mandatory' } as ViewStyle;
const SNAP_ITEM_STYLE = { scrollSnapAlign: 'start' } as ViewStyle;

/** Uses CSS scroll snapping, because the carousel library and Reanimated would add 200 KB to a first visit. */
export function Carousel({ slides, slideWidth, width, height, onIndexChange }: CarouselProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={useIsWide()}
      scrollEventThrottle={100}
      // The offset is negative in a right-to-left layout.
      onScroll={({ nativeEvent }) =>
        onIndexChange(Math.round(Math.abs(nativeEvent.contentOffset.x) / slideWidth))
      }
      style={[SNAP_CONTAINER_STYLE, { width }]}
    >
      {slides.map((slide) => (
        <View key={slide.key} style={[SNAP_ITEM_STYLE, { width: slideWidth, height }]}>
          {slide}
        </View>
      ))}
      <View style={{ width: width % slideWidth }} />
    </ScrollView>
  );
}
