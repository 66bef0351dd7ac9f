import type { ModerateReviewInput } from '@nahar/shared/reviews/schemas';
import type { Review } from '@nahar/shared/reviews/types';
import { useState } from 'react';
import { useModerateReviewMutation } from '../../../api/reviewsApi';
import { Button, ReasonDialog, showToast, useErrorToast } from '../../../components';
import { useReviewModerationText } from '../../../i18n/reviewModeration';

const REASON_KEYS = ['abuse', 'personalData', 'spam', 'fraud'] as const;

/** Lets an admin hide a review with a reason, or restore a hidden one. */
export function ModerationButton({ review }: { review: Review }) {
  const t = useReviewModerationText();
  const showErrorToast = useErrorToast();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [moderateReview, { isLoading }] = useModerateReviewMutation();
  const isHidden = review.hiddenReason !== null;

  async function submitDecision(decision: ModerateReviewInput) {
    const { error } = await moderateReview({ ...decision, reviewId: review.id });
    if (error) return showErrorToast(error);
    setIsDialogOpen(false);
    showToast({ tone: 'success', message: t(decision.hidden ? 'hideDone' : 'restoreDone') });
  }

  return (
    <>
      <Button
        compact
        requiresNetwork
        variant="secondary"
        icon={isHidden ? 'eye-outline' : 'eye-off-outline'}
        label={t(isHidden ? 'restore' : 'hide')}
        loading={isLoading}
        onPress={() => (isHidden ? submitDecision({ hidden: false }) : setIsDialogOpen(true))}
      />
      <ReasonDialog
        visible={isDialogOpen}
        title={t('hideTitle')}
        message={t('hideMessage')}
        reasons={REASON_KEYS.map((key) => t(`reasons.${key}`))}
        confirmLabel={t('confirmHide')}
        loading={isLoading}
        onConfirm={(reason) => submitDecision({ hidden: true, reason })}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  );
}
