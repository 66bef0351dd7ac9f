import { reviewReplySchema } from '@nahar/shared/reviews/schemas';
import type { Review } from '@nahar/shared/reviews/types';
import { Formik, type FormikHelpers } from 'formik';
import { useState } from 'react';
import { useReplyToReviewMutation } from '../../../api/reviewsApi';
import { Button, Dialog, showToast } from '../../../components';
import { FormSubmitButton, useSubmitErrorHandler } from '../../../components/forms';
import { useReviewsText } from '../../../i18n/reviews';
import { ReviewCard } from './ReviewCard';
import { ReviewTextField } from './ReviewTextField';

interface ReplyValues {
  text: string;
}

export function ReplyButton({ review }: { review: Review }) {
  const t = useReviewsText();
  const [isOpen, setIsOpen] = useState(false);
  const [replyToReview] = useReplyToReviewMutation();
  const handleSubmitError = useSubmitErrorHandler();

  async function submitReply({ text }: ReplyValues, form: FormikHelpers<ReplyValues>) {
    try {
      await replyToReview({ review, text }).unwrap();
      setIsOpen(false);
      showToast({ tone: 'success', message: t('reply.published') });
    } catch (error) {
      handleSubmitError(error, form);
    }
  }

  return (
    <>
      <Button
        compact
        requiresNetwork
        variant="outline"
        icon="reply"
        label={t('reply.open')}
        onPress={() => setIsOpen(true)}
      />
      <Formik initialValues={{ text: '' }} validationSchema={reviewReplySchema} onSubmit={submitReply}>
        <Dialog
          visible={isOpen}
          title={t('reply.title')}
          onClose={() => setIsOpen(false)}
          footer={<FormSubmitButton label={t('reply.submit')} />}
        >
          <ReviewCard review={review} caption={review.productTitle} />
          <ReviewTextField label={t('reply.text')} notice={t('reply.notice')} />
        </Dialog>
      </Formik>
    </>
  );
}
