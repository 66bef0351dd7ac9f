import { useState, type ReactElement } from 'react';
import { I18nManager } from 'react-native';
import { Carousel as ReanimatedCarousel, type CarouselPanGesture } from 'react-native-reanimated-carousel';
import { DirectionView, useDirection } from '../../theme';

/** A horizontal drag must travel this far before it takes the gesture from a vertical scroll view. */
const PAN_ACTIVATION_OFFSET = 10;

export interface CarouselProps {
  slides: ReactElement[];
  slideWidth: number;
  width: number;
  height: number;
  onIndexChange: (index: number) => void;
}

function configurePanGesture(gesture: CarouselPanGesture) {
  gesture.activeOffsetX([-PAN_ACTIVATION_OFFSET, PAN_ACTIVATION_OFFSET]);
}

/**
 * Slides that snap to the start edge. The library takes its direction from I18nManager, which follows the
 * device. Where the language runs the other way, the slides are reversed and aligned to the opposite edge.
 */
export function Carousel({ slides, slideWidth, width, height, onIndexChange }: CarouselProps) {
  const { direction, isRtl } = useDirection();
  const [index, setIndex] = useState(0);
  const isReversed = isRtl !== I18nManager.isRTL;
  const mirrorIndex = (value: number) => (isReversed ? slides.length - 1 - value : value);

  function handleSnap(libraryIndex: number) {
    setIndex(mirrorIndex(libraryIndex));
    onIndexChange(mirrorIndex(libraryIndex));
  }

  return (
    <DirectionView direction={I18nManager.isRTL ? 'rtl' : 'ltr'}>
      <ReanimatedCarousel
        key={`${direction}:${slides.length}`}
        loop={slides.length > 1}
        data={isReversed ? [...slides].reverse() : slides}
        defaultIndex={mirrorIndex(Math.min(index, slides.length - 1))}
        itemSize={slideWidth}
        style={{ width, height }}
        contentContainerStyle={{ justifyContent: isReversed ? 'flex-end' : 'flex-start' }}
        onConfigurePanGesture={configurePanGesture}
        onSnapToItem={handleSnap}
        renderItem={({ item }) => <DirectionView style={{ width: slideWidth, height }}>{item}</DirectionView>}
      />
    </DirectionView>
  );
}
