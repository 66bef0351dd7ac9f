import { getTextDirection } from '@nahar/shared/text/bidi';
import { useId, useRef, useState, type ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  TextInput,
  type StyleProp,
  type TextInputProps,
  type TextStyle,
} from 'react-native';
import { createStyles, useDirection, useTheme } from '../../theme';
import type { IconName } from '../icons/glyphs';
import { Icon } from '../icons/Icon';
import { TextSlot } from '../text/TextSlot';
import { Field, type FieldProps } from './Field';
import { InputFrame } from './InputFrame';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  icon?: IconName;
  /** A unit or a control at the end of the input. */
  suffix?: ReactNode;
  /** For phone numbers, amounts and codes, whose digit groups run left to right in both languages. */
  ltr?: boolean;
  pill?: boolean;
  inputStyle?: StyleProp<TextStyle>;
}

export function TextField(props: TextFieldProps) {
  const {
    label,
    hideLabel,
    optional,
    hint,
    error,
    style,
    icon,
    suffix,
    ltr,
    pill,
    inputStyle,
    ...inputProps
  } = props;
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { direction, isRtl } = useDirection();
  const messageId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  // Android treats a right-aligned single line as scrollable, so a drag that starts on it cannot scroll the form.
  const needsFocusOverlay = Platform.OS === 'android' && isRtl && !inputProps.multiline && !isFocused;

  const writingDirection = ltr ? 'ltr' : (getTextDirection(inputProps.value ?? '') ?? direction);
  // A paragraph aligns with its own language, and a single line with its label.
  const isRightAligned = inputProps.multiline ? writingDirection === 'rtl' : isRtl;
  // Unlike Text, TextInput takes a physical `textAlign` on every platform.
  const directionStyle: TextStyle = {
    textAlign: isRightAligned ? 'right' : 'left',
    writingDirection,
    // Android ignores `writingDirection` and orders digit groups by the view's layout direction.
    ...(ltr && Platform.OS === 'android' && { direction: 'ltr' }),
  };

  return (
    <Field {...{ label, hideLabel, optional, hint, error, style, messageId }}>
      <InputFrame filled={Boolean(inputProps.value)} focused={isFocused} invalid={Boolean(error)} pill={pill}>
        {icon && <Icon name={icon} size={22} tone="muted" />}
        <TextInput
          ref={inputRef}
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? messageId : undefined}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.muted}
          cursorColor={colors.brand}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[
            styles.input,
            directionStyle,
            inputProps.multiline && !pill && styles.multiline,
            inputStyle,
          ]}
        />
        {needsFocusOverlay && (
          <Pressable
            testID="focus-overlay"
            accessible={false}
            focusable={false}
            onPress={() => inputRef.current?.focus()}
            style={StyleSheet.absoluteFill}
          />
        )}
        <TextSlot variant="small" tone="secondary" style={styles.suffix}>
          {suffix}
        </TextSlot>
      </InputFrame>
    </Field>
  );
}

const useStyles = createStyles(({ colors, spacing, sizes, fonts, fontSize }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: fontSize.body,
    // The frame draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: sizes.control * 2, paddingVertical: spacing.md, textAlignVertical: 'top' },
  suffix: { flexShrink: 0 },
}));
