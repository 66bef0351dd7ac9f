import type { StarValue } from '@nahar/shared/reviews/types';
import { Stack, StarsInput, Text } from '../../../components';
import { useFormField } from '../../../components/forms';
import { useReviewsText } from '../../../i18n/reviews';

/** The review form's `stars` field, which holds 0 until a rating is selected. */
export function StarsField() {
  const t = useReviewsText();
  const { value, onChange, error } = useFormField<number>('stars');
  return (
    <Stack gap="none">
      <StarsInput
        label={t('form.stars')}
        value={value}
        onChange={onChange}
        error={error && t('form.starsRequired')}
      />
      {!error && (
        <Text variant="label" tone="accent" align="center" aria-live="polite">
          {value > 0 ? t(`form.meanings.stars${value as StarValue}`) : ' '}
        </Text>
      )}
    </Stack>
  );
}
