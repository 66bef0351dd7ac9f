import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { DirectionView, useDirection } from '../../theme';
import { useLayoutWidth } from '../layout/useLayoutWidth';

interface PagerProps {
  index: number;
  onIndexChange: (index: number) => void;
  pages: ReactNode[];
}

/**
 * Swipeable pages that fill their parent. The platforms disagree on scroll offsets in a right-to-left
 * layout, so the scroll view always runs left to right and Arabic reverses the pages.
 */
export function Pager({ index, onIndexChange, pages }: PagerProps) {
  const { isRtl } = useDirection();
  const [width, handleLayout] = useLayoutWidth();
  const scrollRef = useRef<ScrollView>(null);
  const visibleSlotRef = useRef(0);
  const mirrorIndex = (value: number) => (isRtl ? pages.length - 1 - value : value);
  const slot = mirrorIndex(index);

  useEffect(() => {
    if (visibleSlotRef.current !== slot) scrollRef.current?.scrollTo({ x: slot * width, animated: false });
  }, [slot, width]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    if (nativeEvent.layoutMeasurement.width === 0) return;
    const visibleSlot = Math.max(
      0,
      Math.min(pages.length - 1, Math.round(nativeEvent.contentOffset.x / width)),
    );
    visibleSlotRef.current = visibleSlot;
    if (visibleSlot !== slot) onIndexChange(mirrorIndex(visibleSlot));
  }

  return (
    <DirectionView direction="ltr" onLayout={handleLayout} style={styles.fill}>
      {width > 0 && (
        <ScrollView
          ref={scrollRef}
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={50}
          onScroll={handleScroll}
          onContentSizeChange={() => scrollRef.current?.scrollTo({ x: slot * width, animated: false })}
        >
          {pages.map((_, pageSlot) => (
            <DirectionView key={pageSlot} style={{ width, height: '100%' }}>
              {pages[mirrorIndex(pageSlot)]}
            </DirectionView>
          ))}
        </ScrollView>
      )}
    </DirectionView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
