import { STAR_VALUES, type Review } from '@nahar/shared/reviews/types';
import { useListMembershipsQuery } from '../../api/accountApi';
import { reviewsApi, useListReviewsInfiniteQuery } from '../../api/reviewsApi';
import { EmptyState, PagedList, Screen } from '../../components';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSocketEvent } from '../../hooks/useSocketEvent';
import { useReviewsText } from '../../i18n/reviews';
import { NotFoundScreen } from '../../navigation/NotFoundScreen';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../store/hooks';
import { ModerationButton } from './components/ModerationButton';
import { RatingSummaryCard } from './components/RatingSummaryCard';
import { ReplyButton } from './components/ReplyButton';
import { ReviewCard } from './components/ReviewCard';
import { StarFilter } from './components/StarFilter';

export function ReviewsScreen({ route, navigation }: ScreenProps<'Reviews'>) {
  const { productId, storeId } = route.params ?? {};
  const hasSubject = Boolean(productId || storeId);
  const stars = STAR_VALUES.find((candidate) => candidate === route.params?.stars);
  const t = useReviewsText();
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const memberships = useListMembershipsQuery(undefined, { skip: !user }).data?.items ?? [];
  // A notification may open this screen moments after its list was cached.
  const query = useListReviewsInfiniteQuery(
    { productId, storeId, stars },
    { skip: !hasSubject, refetchOnMountOrArgChange: true },
  );
  const summary = query.data?.pages[0]?.summary;

  useSocketEvent('notification:new', ({ type }) => {
    if (type === 'review_received' || type === 'review_replied')
      dispatch(reviewsApi.util.invalidateTags(['Review']));
  });

  function setStars(nextStars: number | undefined) {
    navigation.setParams({ stars: nextStars });
  }

  function renderReview(review: Review) {
    const canModerate = user?.role === 'admin';
    const canReply =
      review.reply === null &&
      memberships.some(
        ({ store, role, perms }) => store.id === review.storeId && role !== 'invited' && perms.chat,
      );
    const actions = (canReply || canModerate) && (
      <>
        {canReply && <ReplyButton review={review} />}
        {canModerate && <ModerationButton review={review} />}
      </>
    );
    return (
      <ReviewCard review={review} caption={productId ? undefined : review.productTitle} actions={actions} />
    );
  }

  if (!hasSubject) return <NotFoundScreen />;

  const header = summary && summary.ratingCount > 0 && (
    <>
      <RatingSummaryCard summary={summary} />
      <StarFilter value={stars} onChange={setStars} summary={summary} />
    </>
  );
  const emptyState = stars ? (
    <EmptyState
      icon="filter-off-outline"
      title={t('noMatch')}
      action={{ label: t('showAll'), onPress: () => setStars(undefined) }}
    />
  ) : (
    <EmptyState icon="star-outline" title={t('emptyTitle')} message={t('emptyMessage')} />
  );

  return (
    <Screen title={t('title')} subtitle={t('fromBuyers')} scroll={false}>
      <PagedList query={query} header={header} renderItem={renderReview} empty={emptyState} />
    </Screen>
  );
}
