import { STAR_VALUES, type RatingSummary } from '@nahar/shared/reviews/types';
import { Card, ProgressBar, Row, Stack, Stars, Text } from '../../../components';
import { useCommonText, useFormat } from '../../../i18n';
import { useReviewsText } from '../../../i18n/reviews';
import { createStyles } from '../../../theme';

export function RatingSummaryCard({ summary }: { summary: RatingSummary }) {
  const { ratingAvg, ratingCount, starCounts } = summary;
  const common = useCommonText();
  const t = useReviewsText();
  const format = useFormat();
  const styles = useStyles();

  return (
    <Card padding="lg">
      <Row gap="xl">
        <Stack gap="xs" align="center">
          <Text variant="display">{ratingAvg.toFixed(1)}</Text>
          <Stars value={ratingAvg} />
          <Text variant="caption" tone="muted">
            {common('reviews', { count: ratingCount })}
          </Text>
        </Stack>
        <Stack flex gap="xs">
          {STAR_VALUES.map((stars) => (
            <Row key={stars}>
              <Text variant="caption" weight="medium" tone="secondary">
                {stars}
              </Text>
              <ProgressBar
                value={starCounts[stars] / ratingCount}
                label={t('stars', { count: stars })}
                style={styles.bar}
              />
              <Text variant="caption" tone="muted" style={styles.count}>
                {format.number(starCounts[stars])}
              </Text>
            </Row>
          ))}
        </Stack>
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  bar: { flex: 1 },
  count: { minWidth: spacing.xxl },
}));
