import { View } from 'react-native';
import { createStyles } from '../../theme';
import type { ChoiceProps } from '../types';
import { Field } from './Field';
import { OptionRow } from './OptionRow';

export function RadioGroup<Value>({ options, value, onChange, disabled, ...fieldProps }: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label}>
        {options.map((option) => (
          <OptionRow
            key={String(option.value)}
            role="radio"
            label={option.label}
            description={option.description}
            checked={option.value === value}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            leading={<View style={[styles.ring, option.value === value && styles.checkedRing]} />}
          />
        ))}
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  ring: {
    width: spacing.xxl,
    height: spacing.xxl,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.muted,
  },
  checkedRing: { borderWidth: 7, borderColor: colors.brand },
}));
