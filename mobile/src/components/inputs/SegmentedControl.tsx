import { View } from 'react-native';
import { createStyles } from '../../theme';
import { Pressable } from '../buttons/Pressable';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';
import type { ChoiceProps } from '../types';
import { Field } from './Field';

export function SegmentedControl<Value>(props: ChoiceProps<Value>) {
  const { label, hideLabel, error, options, value, onChange, disabled } = props;
  const styles = useStyles();

  const segments = options.map((option) => {
    const isChecked = option.value === value;
    const tone = isChecked ? 'onBrand' : 'secondary';
    return (
      <Pressable
        key={String(option.value)}
        role="radio"
        aria-checked={isChecked}
        disabled={disabled}
        onPress={() => onChange(option.value)}
        style={[styles.segment, isChecked && styles.checkedSegment]}
      >
        {option.icon && <Icon name={option.icon} size={18} tone={tone} />}
        <Text variant="label" weight={isChecked ? 'bold' : 'medium'} tone={tone} align="center">
          {option.label}
        </Text>
      </Pressable>
    );
  });

  return (
    <Field label={label} hideLabel={hideLabel} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {segments}
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors, spacing, radius, sizes }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.xl,
    borderWidth: sizes.hairline,
    borderColor: colors.divider,
    backgroundColor: colors.panel,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.xl,
  },
  checkedSegment: { backgroundColor: colors.brand },
}));
