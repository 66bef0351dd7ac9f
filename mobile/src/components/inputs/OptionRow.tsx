import type { ReactNode } from 'react';
import { createStyles } from '../../theme';
import { Pressable, type PressableProps } from '../buttons/Pressable';
import { Stack } from '../layout/Stack';
import { Text } from '../text/Text';

interface OptionRowProps extends Pick<PressableProps, 'role' | 'disabled' | 'onPress'> {
  label: string;
  description?: string;
  hideLabel?: boolean;
  checked: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The labelled touch target of a switch, a checkbox or a radio button. */
export function OptionRow({
  label,
  description,
  hideLabel,
  checked,
  leading,
  trailing,
  ...pressableProps
}: OptionRowProps) {
  const styles = useStyles();
  return (
    <Pressable
      label={hideLabel ? label : undefined}
      aria-checked={checked}
      {...pressableProps}
      style={[styles.row, Boolean(trailing) && styles.spread, hideLabel && styles.centered]}
    >
      {leading}
      {!hideLabel && (
        <Stack gap="none" style={styles.text}>
          <Text variant="label">{label}</Text>
          {description ? (
            <Text variant="caption" tone="muted">
              {description}
            </Text>
          ) : null}
        </Stack>
      )}
      {trailing}
    </Pressable>
  );
}

const useStyles = createStyles(({ spacing, sizes, radius }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    borderRadius: radius.sm,
    outlineOffset: 1,
  },
  // Under Yoga, `flexGrow` on the text would widen a content-sized row to all the available width.
  spread: { justifyContent: 'space-between' },
  centered: { justifyContent: 'center' },
  text: { flexShrink: 1, paddingVertical: spacing.xs },
}));
