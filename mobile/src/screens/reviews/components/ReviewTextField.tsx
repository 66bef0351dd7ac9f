import { LIMITS } from '@nahar/shared/limits';
import { Text } from '../../../components';
import { FormTextField, useFormField } from '../../../components/forms';
import { useReviewsText } from '../../../i18n/reviews';

interface ReviewTextFieldProps {
  label: string;
  notice: string;
  placeholder?: string;
  optional?: boolean;
}

/** The `text` field of a review or a reply, with its character count and a notice about publication. */
export function ReviewTextField({ notice, ...fieldProps }: ReviewTextFieldProps) {
  const t = useReviewsText();
  const { value } = useFormField<string>('text');
  const hint = t('form.length', { length: value.length, max: LIMITS.reviewLength });
  return (
    <>
      <FormTextField name="text" multiline hint={hint} {...fieldProps} />
      <Text variant="small" tone="secondary">
        {notice}
      </Text>
    </>
  );
}
