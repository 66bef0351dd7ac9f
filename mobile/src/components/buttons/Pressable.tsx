import type { Ref } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type View,
} from 'react-native';
import { createStyles } from '../../theme';
import { getKeyboardProps } from './getKeyboardProps';

export interface PressableProps extends NativePressableProps {
  /** The accessible name, where the content does not give one. */
  label?: string;
  ref?: Ref<View>;
}

export function Pressable({ label, role = 'button', style, ...pressableProps }: PressableProps) {
  const styles = useStyles();
  return (
    <NativePressable
      role={role}
      aria-label={label}
      {...getKeyboardProps(role)}
      {...pressableProps}
      style={(state) => [
        typeof style === 'function' ? style(state) : style,
        state.hovered && styles.hovered,
        state.pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = createStyles(({ scheme }) => ({
  hovered: { filter: scheme === 'dark' ? 'brightness(1.1)' : 'brightness(0.97)' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
}));
