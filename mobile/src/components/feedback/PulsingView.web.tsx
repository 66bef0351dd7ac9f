import { StyleSheet, View, type ViewStyle } from 'react-native';
import { PULSE } from './pulse';

/** A CSS animation, because in a browser `Animated` re-renders its view on every frame. */
export function PulsingView({ style }: { style: ViewStyle }) {
  return <View style={[style, styles.pulse]} />;
}

const styles = StyleSheet.create({
  pulse: {
    animationKeyframes: [{ from: { opacity: PULSE.maxOpacity }, to: { opacity: PULSE.minOpacity } }],
    animationDuration: `${PULSE.fadeDurationMs}ms`,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  } as ViewStyle,
});
