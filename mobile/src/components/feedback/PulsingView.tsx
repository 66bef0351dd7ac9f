import { useEffect, useState } from 'react';
import { Animated, type ViewStyle } from 'react-native';
import { PULSE } from './pulse';

const TIMING_CONFIG = { duration: PULSE.fadeDurationMs, useNativeDriver: true, isInteraction: false };

export function PulsingView({ style }: { style: ViewStyle }) {
  const [opacity] = useState(() => new Animated.Value(PULSE.maxOpacity));

  useEffect(() => {
    const pulse = Animated.loop(
      Animated.sequence([
        Animated.timing(opacity, { ...TIMING_CONFIG, toValue: PULSE.minOpacity }),
        Animated.timing(opacity, { ...TIMING_CONFIG, toValue: PULSE.maxOpacity }),
      ]),
    );
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);

  return <Animated.View style={[style, { opacity }]} />;
}
