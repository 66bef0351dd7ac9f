import type { OrderItem } from '@nahar/shared/orders/types';
import { reviewContentSchema } from '@nahar/shared/reviews/schemas';
import { Formik, type FormikHelpers } from 'formik';
import { useCreateReviewMutation } from '../../../api/reviewsApi';
import { Dialog, ListRow, ProductImage, showToast } from '../../../components';
import { FormSubmitButton, useSubmitErrorHandler } from '../../../components/forms';
import { useReviewsText } from '../../../i18n/reviews';
import { ReviewTextField } from './ReviewTextField';
import { StarsField } from './StarsField';

const INITIAL_VALUES = { stars: 0, text: '' };
type ReviewValues = typeof INITIAL_VALUES;

interface ReviewFormDialogProps {
  visible: boolean;
  orderId: string;
  item: OrderItem;
  onClose: () => void;
}

/** The form's state lives outside the dialog, so closing it keeps what was typed. */
export function ReviewFormDialog({ visible, orderId, item, onClose }: ReviewFormDialogProps) {
  const t = useReviewsText();
  const [createReview] = useCreateReviewMutation();
  const handleSubmitError = useSubmitErrorHandler();

  async function submitReview(values: ReviewValues, form: FormikHelpers<ReviewValues>) {
    try {
      await createReview({ ...values, orderId, productId: item.productId }).unwrap();
      onClose();
      showToast({ tone: 'success', message: t('form.published') });
    } catch (error) {
      handleSubmitError(error, form);
    }
  }

  return (
    <Formik initialValues={INITIAL_VALUES} validationSchema={reviewContentSchema} onSubmit={submitReview}>
      <Dialog
        visible={visible}
        title={t('form.title')}
        onClose={onClose}
        footer={<FormSubmitButton label={t('form.submit')} />}
      >
        <ListRow
          title={item.title}
          leading={<ProductImage photo={item.photo} category={item.category} size={48} />}
        />
        <StarsField />
        <ReviewTextField
          optional
          label={t('form.text')}
          placeholder={t('form.placeholder')}
          notice={t('form.notice')}
        />
      </Dialog>
    </Formik>
  );
}
