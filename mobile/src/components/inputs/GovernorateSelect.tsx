import { GOVERNORATES, type Governorate } from '@nahar/shared/geography/governorates';
import { View } from 'react-native';
import { useCommonText, useFormat } from '../../i18n';
import { useComponentText } from '../../i18n/components';
import { Chip } from '../buttons/Chip';
import { ChipRow } from '../buttons/ChipRow';
import type { Option } from '../types';
import { Field, type FieldProps } from './Field';
import { Select, type SelectProps } from './Select';
import { Checkbox } from './toggles';

export function useGovernorateOptions(): Option<Governorate>[] {
  const format = useFormat();
  return GOVERNORATES.map((value) => ({ value, label: format.governorate(value) }));
}

export type GovernorateSelectProps = Omit<SelectProps<Governorate>, 'options' | 'label'> & { label?: string };

export function GovernorateSelect({ label, ...selectProps }: GovernorateSelectProps) {
  const common = useCommonText();
  const t = useComponentText();
  const options = useGovernorateOptions();
  return (
    <Select
      label={label ?? common('governorate')}
      placeholder={t('chooseGovernorate')}
      options={options}
      {...selectProps}
    />
  );
}

export interface GovernorateMultiSelectProps extends FieldProps {
  value: readonly Governorate[];
  onChange: (value: Governorate[]) => void;
}

export function GovernorateMultiSelect({ value, onChange, ...fieldProps }: GovernorateMultiSelectProps) {
  const t = useComponentText();
  const options = useGovernorateOptions();

  function toggleGovernorate(governorate: Governorate) {
    onChange(
      value.includes(governorate) ? value.filter((item) => item !== governorate) : [...value, governorate],
    );
  }

  return (
    <Field {...fieldProps}>
      <View role="group" aria-label={fieldProps.label}>
        <Checkbox
          label={t('allGovernorates')}
          value={value.length === GOVERNORATES.length}
          onChange={(isChecked) => onChange(isChecked ? [...GOVERNORATES] : [])}
        />
        <ChipRow wrap>
          {options.map((option) => (
            <Chip
              key={option.value}
              label={option.label}
              selected={value.includes(option.value)}
              onPress={() => toggleGovernorate(option.value)}
            />
          ))}
        </ChipRow>
      </View>
    </Field>
  );
}
