import { CURRENCY_LABEL } from '@nahar/shared/money/iqd';
import { useFormikContext } from 'formik';
import { useLanguage } from '../../i18n';
import { TextField, type TextFieldProps } from '../inputs/TextField';
import { useFormField, type FormFieldProps } from './useFormField';

const KIND_PROPS = {
  text: {},
  integer: { inputMode: 'numeric', ltr: true },
  decimal: { inputMode: 'decimal', ltr: true },
  money: { inputMode: 'numeric', ltr: true },
  phone: { inputMode: 'tel', autoComplete: 'tel', ltr: true, placeholder: '07XX XXX XXXX' },
} satisfies Record<string, Partial<TextFieldProps>>;

type FormTextFieldProps = FormFieldProps<TextFieldProps> & { kind?: keyof typeof KIND_PROPS };

/** The field's value is the text as typed; the form's schema casts it on submit. */
export function FormTextField({ name, kind = 'text', ...fieldProps }: FormTextFieldProps) {
  const language = useLanguage();
  const { setFieldTouched } = useFormikContext();
  const { value, onChange, error } = useFormField<string | number | null | undefined>(name);
  const text = String(value ?? '');

  return (
    <TextField
      suffix={kind === 'money' ? CURRENCY_LABEL[language] : undefined}
      {...KIND_PROPS[kind]}
      {...fieldProps}
      value={text}
      error={error}
      onChangeText={(nextText) => {
        onChange(nextText);
        fieldProps.onChangeText?.(nextText);
      }}
      onBlur={(event) => {
        // An empty field is reported on submit, not when the focus merely passes through it.
        if (text !== '') void setFieldTouched(name, true, false);
        fieldProps.onBlur?.(event);
      }}
    />
  );
}
