import { useListReviewsInfiniteQuery, type ReviewSubject } from '../../../api/reviewsApi';
import { AsyncContent, Card, ListRow, SectionTitle, SkeletonList, Stack } from '../../../components';
import { useCommonText } from '../../../i18n';
import { useReviewsText } from '../../../i18n/reviews';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { RatingSummaryCard } from './RatingSummaryCard';
import { ReviewCard } from './ReviewCard';

const PREVIEW_COUNT = 3;

/** The rating and the latest reviews of a product or, without `productId`, of a store. */
export function ReviewsSection({ productId, storeId }: ReviewSubject) {
  const common = useCommonText();
  const t = useReviewsText();
  const navigation = useAppNavigation();
  const subject = productId ? { productId } : { storeId };
  const query = useListReviewsInfiniteQuery({ ...subject, limit: PREVIEW_COUNT });
  const { items: reviews = [], summary } = query.currentData?.pages[0] ?? {};
  const seeAllAction = { label: common('seeAll'), onPress: () => navigation.push('Reviews', subject) };

  function renderReviews() {
    if (!summary?.ratingCount) {
      return (
        <Card>
          <ListRow icon="star-outline" title={t('emptyTitle')} subtitle={t('emptyMessage')} />
        </Card>
      );
    }
    return (
      <>
        <RatingSummaryCard summary={summary} />
        {reviews.map((review) => (
          <ReviewCard key={review.id} review={review} caption={productId ? undefined : review.productTitle} />
        ))}
      </>
    );
  }

  return (
    <Stack>
      <SectionTitle title={t('title')} action={reviews.length > 0 ? seeAllAction : undefined} />
      <AsyncContent query={query} skeleton={<SkeletonList count={2} />}>
        {renderReviews}
      </AsyncContent>
    </Stack>
  );
}
