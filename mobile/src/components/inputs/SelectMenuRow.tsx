import { createStyles } from '../../theme';
import { Pressable, type PressableProps } from '../buttons/Pressable';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';
import { TextSlot } from '../text/TextSlot';
import type { Option } from '../types';

interface SelectMenuRowProps extends Pick<PressableProps, 'onPress' | 'onLayout'> {
  option: Option<unknown>;
  selected: boolean;
}

export function SelectMenuRow({ option, selected, ...pressableProps }: SelectMenuRowProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="option"
      aria-selected={selected}
      {...pressableProps}
      style={[styles.row, selected && styles.selectedRow]}
    >
      {option.icon && <Icon name={option.icon} tone="secondary" />}
      <Text flex weight={selected ? 'bold' : 'regular'}>
        {option.label}
      </Text>
      <TextSlot variant="caption" tone="secondary">
        {option.description}
      </TextSlot>
      {selected && <Icon name="check" tone="accent" />}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, spacing, radius, sizes }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.raised,
  },
  selectedRow: { backgroundColor: colors.divider },
}));
