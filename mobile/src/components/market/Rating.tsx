import { memo } from 'react';
import { useCommonText } from '../../i18n';
import { useComponentText } from '../../i18n/components';
import { useTheme } from '../../theme';
import type { IconName } from '../icons/glyphs';
import { Icon } from '../icons/Icon';
import { Row } from '../layout/Stack';
import { Text } from '../text/Text';

export const STAR_COUNTS = [1, 2, 3, 4, 5];

interface RatingProps {
  average: number;
  count: number;
  showCount?: boolean;
}

/** One star and the average, or "New" while there are no reviews. */
export const Rating = memo(function Rating({ average, count, showCount }: RatingProps) {
  const common = useCommonText();
  const t = useComponentText();
  const { colors } = useTheme();
  const rating = average.toFixed(1);

  if (count === 0) {
    return (
      <Row>
        <Text variant="caption" tone="muted">
          {t('unrated')}
        </Text>
      </Row>
    );
  }
  return (
    <Row gap="xs">
      <Row accessible role="img" aria-label={t('rating', { rating })} gap="xs">
        <Icon name="star" size={14} color={colors.star} />
        <Text variant="caption" weight="bold">
          {rating}
        </Text>
      </Row>
      {showCount && <Text variant="caption" tone="muted">{`(${common('reviews', { count })})`}</Text>}
    </Row>
  );
});

function getStarIcon(fill: number): IconName {
  if (fill >= 0.75) return 'star';
  return fill >= 0.25 ? 'star-half-full' : 'star-outline';
}

export function Stars({ value, size = 16 }: { value: number; size?: number }) {
  const t = useComponentText();
  const { colors } = useTheme();
  return (
    <Row accessible role="img" aria-label={t('rating', { rating: Number(value.toFixed(1)) })} gap="none">
      {STAR_COUNTS.map((count) => (
        <Icon key={count} name={getStarIcon(value - count + 1)} size={size} color={colors.star} />
      ))}
    </Row>
  );
}
