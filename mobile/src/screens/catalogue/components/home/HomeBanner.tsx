import type { Category } from '@nahar/shared/catalogue/types';
import { BANNER_COLORS, withTint } from '@nahar/shared/tokens/colors';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CategoryArt, Pressable, Stack } from '../../../../components';
import { createStyles, useDirection } from '../../../../theme';
import { PictureTag } from '../PictureTag';

const GLOW_SIZE = 132;
const HALO_SIZE = 184;

interface HomeBannerProps {
  tag: string;
  /** Selects the drawing. */
  category: Category;
  colorIndex?: number;
  onPress: () => void;
  children: ReactNode;
}

export function HomeBanner({ tag, category, colorIndex = 0, onPress, children }: HomeBannerProps) {
  const styles = useStyles();
  const startX = useDirection().isRtl ? 1 : 0;
  const { gradient, glow } = BANNER_COLORS[colorIndex % BANNER_COLORS.length] ?? BANNER_COLORS[0];

  return (
    <Pressable role="link" onPress={onPress} style={styles.banner}>
      <LinearGradient
        colors={gradient}
        start={{ x: startX, y: 0 }}
        end={{ x: 1 - startX, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
      <Stack flex gap="none" align="start" justify="center" style={styles.text}>
        <PictureTag label={tag} style={styles.tag} />
        {children}
      </Stack>
      <View style={styles.art}>
        <View
          style={[
            styles.circle,
            { width: HALO_SIZE, height: HALO_SIZE, backgroundColor: withTint(glow, 0.2) },
          ]}
        />
        <View style={[styles.circle, { width: GLOW_SIZE, height: GLOW_SIZE, backgroundColor: glow }]} />
        <CategoryArt category={category} size="92%" />
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({ spacing, radius }) => ({
  banner: { flex: 1, flexDirection: 'row', gap: spacing.md, borderRadius: radius.lg, overflow: 'hidden' },
  text: { zIndex: 1, paddingStart: spacing.lg },
  tag: { marginBottom: spacing.xs },
  art: { width: '36%', alignItems: 'center', justifyContent: 'center' },
  circle: { position: 'absolute', borderRadius: radius.pill },
}));
