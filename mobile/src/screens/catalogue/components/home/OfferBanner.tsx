import { getEffectivePrice, getSaving } from '@nahar/shared/catalogue/price';
import type { ProductCard } from '@nahar/shared/catalogue/types';
import { isolateText } from '@nahar/shared/text/bidi';
import { BANNER_COLORS, withTint } from '@nahar/shared/tokens/colors';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { CategoryArt, Pressable, Price, Stack, Text } from '../../../../components';
import { useFormat } from '../../../../i18n';
import { useCatalogueText } from '../../../../i18n/catalogue';
import { useAppNavigation } from '../../../../navigation/useAppNavigation';
import { createStyles, useDirection } from '../../../../theme';
import { PictureTag } from '../PictureTag';

const GLOW_SIZE = 132;
const HALO_SIZE = 184;
/** From this amount a price needs the smaller size to fit one line on a narrow phone. */
const LONG_PRICE_IQD = 10_000_000;

export function OfferBanner({ offer, colorIndex }: { offer: ProductCard; colorIndex: number }) {
  const t = useCatalogueText();
  const format = useFormat();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const startX = useDirection().isRtl ? 1 : 0;
  const { gradient, glow } = BANNER_COLORS[colorIndex % BANNER_COLORS.length] ?? BANNER_COLORS[0];

  return (
    <Pressable
      role="link"
      onPress={() => navigation.navigate('Product', { productId: offer.id })}
      style={styles.banner}
    >
      <LinearGradient
        colors={gradient}
        start={{ x: startX, y: 0 }}
        end={{ x: 1 - startX, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
      <Stack flex gap="none" align="start" justify="center" style={styles.text}>
        <PictureTag
          label={t('home.saving', { amount: format.iqd(getSaving(offer)) })}
          style={styles.saving}
        />
        <Text variant="subheading" tone="white" numberOfLines={2} userText>
          {offer.title}
        </Text>
        <Price
          amountIqd={getEffectivePrice(offer)}
          size={offer.priceIqd < LONG_PRICE_IQD ? 'title' : 'body'}
          tone="white"
        />
        <Text variant="caption" tone="white" numberOfLines={1}>
          <Text variant="caption" tone="white" strikethrough>
            {format.number(offer.priceIqd)}
          </Text>
          {` · ${isolateText(offer.store.name)}`}
        </Text>
      </Stack>
      <View style={styles.art}>
        <View
          style={[
            styles.circle,
            { width: HALO_SIZE, height: HALO_SIZE, backgroundColor: withTint(glow, 0.2) },
          ]}
        />
        <View style={[styles.circle, { width: GLOW_SIZE, height: GLOW_SIZE, backgroundColor: glow }]} />
        <CategoryArt category={offer.category} size="92%" />
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({ spacing, radius }) => ({
  banner: { flex: 1, flexDirection: 'row', gap: spacing.md, borderRadius: radius.lg, overflow: 'hidden' },
  text: { zIndex: 1, paddingStart: spacing.lg },
  saving: { marginBottom: spacing.xs },
  art: { width: '36%', alignItems: 'center', justifyContent: 'center' },
  circle: { position: 'absolute', borderRadius: radius.pill },
}));
