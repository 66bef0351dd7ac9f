import { useField, useFormikContext } from 'formik';
import { useIssueMessage } from '../../i18n';

/** The props of an input once formik supplies its value, change handler and error. */
export type FormFieldProps<InputProps> = Omit<InputProps, 'value' | 'onChange' | 'error'> & { name: string };

/** Binds an input to a formik field. Its issue is translated and shown once it is touched or submitted. */
export function useFormField<Value>(name: string) {
  const getIssueMessage = useIssueMessage();
  const { submitCount } = useFormikContext();
  const [{ value }, { touched, error }, { setValue }] = useField<Value>(name);
  const isErrorVisible = (touched || submitCount > 0) && typeof error === 'string';
  return {
    value,
    onChange: (nextValue: Value) => void setValue(nextValue),
    error: isErrorVisible ? getIssueMessage(error) : undefined,
  };
}
