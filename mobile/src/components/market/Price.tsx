import { CURRENCY_LABEL } from '@nahar/shared/money/iqd';
import { memo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useFormat } from '../../i18n';
import { useComponentText } from '../../i18n/components';
import { useTheme, type Tone } from '../../theme';
import { Text, type TextVariant } from '../text/Text';

/** The variant of the currency label and the previous price, for each size of the amount. */
const DETAIL_VARIANTS = {
  small: 'caption',
  body: 'caption',
  heading: 'caption',
  title: 'small',
  headline: 'small',
  display: 'body',
} satisfies Partial<Record<TextVariant, TextVariant>>;

interface PriceProps {
  amountIqd: number;
  /** Struck through when it is higher than the amount. */
  previousIqd?: number | null;
  size?: keyof typeof DETAIL_VARIANTS;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export const Price = memo(function Price({ amountIqd, previousIqd, size = 'body', tone, style }: PriceProps) {
  const t = useComponentText();
  const format = useFormat();
  const { spacing } = useTheme();
  const isReduced = previousIqd != null && previousIqd > amountIqd;
  const amountTone = tone ?? (isReduced ? 'accent' : 'text');

  return (
    <View style={[styles.row, { columnGap: spacing.sm }, style]}>
      <Text variant={size} weight="bold" tone={amountTone}>
        {format.number(amountIqd)}
        <Text variant={DETAIL_VARIANTS[size]} tone={amountTone}>
          {` ${format.localized(CURRENCY_LABEL)}`}
        </Text>
      </Text>
      {isReduced && (
        <View accessible role="img" aria-label={t('previousPrice', { price: format.iqd(previousIqd) })}>
          <Text variant={DETAIL_VARIANTS[size]} tone="muted" strikethrough>
            {format.number(previousIqd)}
          </Text>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', maxWidth: '100%' },
});
