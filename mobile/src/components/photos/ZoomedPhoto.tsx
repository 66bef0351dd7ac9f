import { Image, type ImageSource } from 'expo-image';
import { useRef } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { DirectionView } from '../../theme';
import { getCachePolicy } from './getCachePolicy';

const ZOOM_SCALE = 2.5;
const CENTER_OFFSET_RATIO = (ZOOM_SCALE - 1) / 2;

/** An enlarged photo that opens on its centre and pans in both directions. */
export function ZoomedPhoto({ source, label }: { source: ImageSource | undefined; label: string }) {
  const { width, height } = useWindowDimensions();
  const verticalRef = useRef<ScrollView>(null);
  const horizontalRef = useRef<ScrollView>(null);

  function scrollToCenter() {
    verticalRef.current?.scrollTo({ y: height * CENTER_OFFSET_RATIO, animated: false });
    horizontalRef.current?.scrollTo({ x: width * CENTER_OFFSET_RATIO, animated: false });
  }

  return (
    <DirectionView direction="ltr" style={{ flex: 1 }}>
      <ScrollView ref={verticalRef} onContentSizeChange={scrollToCenter}>
        <ScrollView ref={horizontalRef} horizontal tabIndex={0}>
          <Image
            source={source}
            cachePolicy={getCachePolicy(source)}
            accessibilityLabel={label}
            contentFit="contain"
            style={{ width: width * ZOOM_SCALE, height: height * ZOOM_SCALE }}
          />
        </ScrollView>
      </ScrollView>
    </DirectionView>
  );
}
