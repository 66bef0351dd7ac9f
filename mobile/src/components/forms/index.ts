export {
  FormCheckbox,
  FormGovernorateMultiSelect,
  FormGovernorateSelect,
  FormRadioGroup,
  FormSegmentedControl,
  FormSelect,
} from './choiceFields';
export { FormDialog } from './FormDialog';
export { FormSubmitButton } from './FormSubmitButton';
export { FormTextField } from './FormTextField';
export { useFormField } from './useFormField';
export { useSubmitErrorHandler } from './useSubmitErrorHandler';
