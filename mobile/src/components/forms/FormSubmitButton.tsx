import { useFormikContext } from 'formik';
import { useComponentText } from '../../i18n/components';
import { Button, type ButtonProps } from '../buttons/Button';
import { showToast } from '../feedback/toasts';

/** Submits the form. A toast reports invalid fields, which may be scrolled out of view. */
export function FormSubmitButton({ loading, ...buttonProps }: Omit<ButtonProps, 'onPress'>) {
  const t = useComponentText();
  const { isSubmitting, submitForm, validateForm } = useFormikContext();

  async function reportInvalidFields() {
    const errors = await validateForm();
    if (Object.keys(errors).length > 0) showToast({ tone: 'error', message: t('invalidForm') });
  }

  // Both validate the form. Started together, they share its re-renders.
  async function handlePress() {
    await Promise.all([reportInvalidFields(), submitForm()]);
  }

  return <Button requiresNetwork {...buttonProps} loading={loading || isSubmitting} onPress={handlePress} />;
}
