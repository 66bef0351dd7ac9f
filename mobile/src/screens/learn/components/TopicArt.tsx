import type { Category } from '@nahar/shared/catalogue/types';
import type { CourseTopic } from '@nahar/shared/courses/types';
import { withTint } from '@nahar/shared/tokens/colors';
import { View } from 'react-native';
import { CategoryArt } from '../../../components';
import { createStyles, useTheme, type Theme } from '../../../theme';

const TOPIC_ART: Record<CourseTopic, { category: Category; colorName: keyof Theme['colors'] }> = {
  basics: { category: 'panel', colorName: 'star' },
  types: { category: 'battery', colorName: 'success' },
  design_install: { category: 'inverter', colorName: 'info' },
  maintenance: { category: 'accessory', colorName: 'brand' },
};

export function TopicArt({ topic, size }: { topic: CourseTopic; size: number }) {
  const styles = useStyles();
  const { category, colorName } = TOPIC_ART[topic];
  const color = useTheme().colors[colorName];
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      <View style={[styles.disc, { backgroundColor: withTint(color, 0.85) }]} />
      <CategoryArt category={category} size="80%" />
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.backdrop,
    overflow: 'hidden',
  },
  disc: {
    position: 'absolute',
    top: '-14%',
    start: '-14%',
    width: '70%',
    height: '70%',
    borderRadius: radius.pill,
  },
}));
