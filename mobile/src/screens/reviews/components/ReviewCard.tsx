import type { Review } from '@nahar/shared/reviews/types';
import { isolateText } from '@nahar/shared/text/bidi';
import type { ReactNode } from 'react';
import { Badge, Banner, Card, Row, Stack, Stars, Text } from '../../../components';
import { useFormat } from '../../../i18n';
import { useReviewsText } from '../../../i18n/reviews';
import { createStyles } from '../../../theme';

interface ReviewCardProps {
  review: Review;
  /** Names what was reviewed, in a list that mixes products. */
  caption?: string;
  actions?: ReactNode;
}

export function ReviewCard({ review, caption, actions }: ReviewCardProps) {
  const t = useReviewsText();
  const format = useFormat();
  const styles = useStyles();

  return (
    <Card role="article" gap="sm">
      <Row justify="between">
        <Text variant="subheading" tone={review.buyerName ? 'text' : 'muted'} numberOfLines={1} userText>
          {review.buyerName ?? t('formerBuyer')}
        </Text>
        <Badge label={t('realPurchase')} tone="success" icon="check-circle-outline" />
      </Row>
      <Row wrap>
        <Stars value={review.stars} />
        <Text variant="caption" tone="muted">
          {format.relativeDay(review.createdAt)}
        </Text>
      </Row>
      {review.text ? <Text userText>{review.text}</Text> : null}
      {caption ? (
        <Text variant="caption" tone="muted" numberOfLines={2} userText>
          {caption}
        </Text>
      ) : null}
      {review.reply ? (
        <Stack gap="xs" padding="md" style={styles.reply}>
          <Text variant="caption" weight="bold" tone="accent">
            {t('reply.heading')}
          </Text>
          <Text variant="small" tone="secondary" userText>
            {review.reply}
          </Text>
        </Stack>
      ) : null}
      {review.hiddenReason ? (
        <Banner
          tone="warning"
          icon="eye-off-outline"
          message={t('hiddenBecause', { reason: isolateText(review.hiddenReason) })}
        />
      ) : null}
      {actions ? (
        <Row wrap justify="end">
          {actions}
        </Row>
      ) : null}
    </Card>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  reply: { borderRadius: radius.md, backgroundColor: colors.panel },
}));
