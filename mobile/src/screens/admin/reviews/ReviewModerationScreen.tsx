import type { Review } from '@nahar/shared/reviews/types';
import { isolateText } from '@nahar/shared/text/bidi';
import { useState } from 'react';
import { useListReviewsForModerationInfiniteQuery } from '../../../api/reviewsApi';
import { EmptyState, PagedList, SegmentedControl } from '../../../components';
import { useReviewModerationText } from '../../../i18n/reviewModeration';
import { useReviewsText } from '../../../i18n/reviews';
import { ModerationButton } from '../../reviews/components/ModerationButton';
import { ReviewCard } from '../../reviews/components/ReviewCard';
import { StarFilter } from '../../reviews/components/StarFilter';
import { AdminSectionScreen } from '../components/AdminSectionScreen';

const VISIBILITIES = ['visible', 'hidden'] as const;

function renderReview(review: Review) {
  const caption = `${isolateText(review.storeName)} · ${isolateText(review.productTitle)}`;
  return <ReviewCard review={review} caption={caption} actions={<ModerationButton review={review} />} />;
}

export function ReviewModerationScreen() {
  const reviewsText = useReviewsText();
  const t = useReviewModerationText();
  const [visibility, setVisibility] = useState<(typeof VISIBILITIES)[number]>('visible');
  const [stars, setStars] = useState<number>();
  const query = useListReviewsForModerationInfiniteQuery({ hidden: visibility === 'hidden', stars });

  const header = (
    <>
      <SegmentedControl
        hideLabel
        label={t('visibility')}
        options={VISIBILITIES.map((value) => ({ value, label: t(value) }))}
        value={visibility}
        onChange={setVisibility}
      />
      <StarFilter value={stars} onChange={setStars} />
    </>
  );

  return (
    <AdminSectionScreen title={reviewsText('title')} scroll={false} width="narrow">
      <PagedList
        query={query}
        header={header}
        renderItem={renderReview}
        empty={<EmptyState icon="star-outline" title={t('emptyTitle')} message={t('emptyMessage')} />}
      />
    </AdminSectionScreen>
  );
}
