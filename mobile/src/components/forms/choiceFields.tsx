import type { Governorate } from '@nahar/shared/geography/governorates';
import {
  GovernorateMultiSelect,
  GovernorateSelect,
  type GovernorateMultiSelectProps,
  type GovernorateSelectProps,
} from '../inputs/GovernorateSelect';
import { RadioGroup } from '../inputs/RadioGroup';
import { SegmentedControl } from '../inputs/SegmentedControl';
import { Select, type SelectProps } from '../inputs/Select';
import { Checkbox, type ToggleProps } from '../inputs/toggles';
import type { ChoiceProps } from '../types';
import { useFormField, type FormFieldProps } from './useFormField';

export function FormSelect<Value>({ name, ...inputProps }: FormFieldProps<SelectProps<Value>>) {
  return <Select {...inputProps} {...useFormField<Value>(name)} />;
}

export function FormRadioGroup<Value>({ name, ...inputProps }: FormFieldProps<ChoiceProps<Value>>) {
  return <RadioGroup {...inputProps} {...useFormField<Value>(name)} />;
}

export function FormSegmentedControl<Value>({ name, ...inputProps }: FormFieldProps<ChoiceProps<Value>>) {
  return <SegmentedControl {...inputProps} {...useFormField<Value>(name)} />;
}

export function FormGovernorateSelect({ name, ...inputProps }: FormFieldProps<GovernorateSelectProps>) {
  return <GovernorateSelect {...inputProps} {...useFormField<Governorate>(name)} />;
}

export function FormGovernorateMultiSelect({
  name,
  ...inputProps
}: FormFieldProps<GovernorateMultiSelectProps>) {
  return <GovernorateMultiSelect {...inputProps} {...useFormField<Governorate[]>(name)} />;
}

export function FormCheckbox({ name, ...inputProps }: FormFieldProps<ToggleProps>) {
  const { value, onChange } = useFormField<boolean | undefined>(name);
  return <Checkbox {...inputProps} value={Boolean(value)} onChange={onChange} />;
}
