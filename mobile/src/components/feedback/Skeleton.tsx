import { useEffect, useState } from 'react';
import { Animated, Platform, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import { useCommonText } from '../../i18n';
import { useTheme, type Theme } from '../../theme';
import { Stack } from '../layout/Stack';

const PULSE_CONFIG = { duration: 800, useNativeDriver: Platform.OS !== 'web', isInteraction: false };

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: keyof Theme['radius'];
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({ height, width, radius = 'lg', style }: SkeletonProps) {
  const theme = useTheme();
  const [opacity] = useState(() => new Animated.Value(0.9));

  useEffect(() => {
    const pulse = Animated.loop(
      Animated.sequence([
        Animated.timing(opacity, { ...PULSE_CONFIG, toValue: 0.4 }),
        Animated.timing(opacity, { ...PULSE_CONFIG, toValue: 0.9 }),
      ]),
    );
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);

  const shape = { height, width, borderRadius: theme.radius[radius], backgroundColor: theme.colors.divider };
  return <Animated.View style={[shape, { opacity }, style]} />;
}

export function SkeletonList({ count = 4, height = 88 }: { count?: number; height?: number }) {
  const t = useCommonText();
  return (
    <Stack accessible role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: count }, (_, index) => (
        <Skeleton key={index} height={height} />
      ))}
    </Stack>
  );
}
