import { useEffect, useState } from 'react';
import { Animated, Platform } from 'react-native';
import { useCommonText } from '../../i18n';
import { useTheme } from '../../theme';
import { Stack } from '../layout/Stack';

const PULSE_CONFIG = { duration: 800, useNativeDriver: Platform.OS !== 'web', isInteraction: false };

export function Skeleton({ height }: { height: number }) {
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

  const shape = { height, borderRadius: theme.radius.lg, backgroundColor: theme.colors.divider };
  return <Animated.View style={[shape, { opacity }]} />;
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
