import { normalizeDigits } from '@nahar/shared/text/digits';
import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { createStyles, DirectionView, useTheme } from '../../theme';
import { Row } from '../layout/Stack';
import { Text } from '../text/Text';
import { Field, type FieldProps } from './Field';
import { InputFrame } from './InputFrame';

const CELL_COUNT = 6;
const CELL_HEIGHT = 56;

interface CodeInputProps extends FieldProps {
  value: string;
  onChange: (code: string) => void;
  onComplete?: (code: string) => void;
  autoFocus?: boolean;
}

/** Six cells drawn under one transparent input, so that paste and SMS autofill deliver the whole code. */
export function CodeInput({ value, onChange, onComplete, autoFocus, ...fieldProps }: CodeInputProps) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, CELL_COUNT - 1);

  function handleChangeText(text: string) {
    const code = normalizeDigits(text).replace(/\D/g, '').slice(0, CELL_COUNT);
    if (code === value) return;
    onChange(code);
    if (code.length === CELL_COUNT) onComplete?.(code);
  }

  return (
    <Field {...fieldProps}>
      <DirectionView direction="ltr">
        <Row aria-hidden justify="center">
          {Array.from({ length: CELL_COUNT }, (_, index) => (
            <InputFrame
              key={index}
              filled={index < value.length}
              focused={isFocused && index === activeIndex}
              invalid={Boolean(fieldProps.error)}
              style={styles.cell}
            >
              <Text variant="headline" maxFontSizeMultiplier={1.3}>
                {value[index]}
              </Text>
            </InputFrame>
          ))}
        </Row>
        <TextInput
          aria-label={fieldProps.label}
          aria-invalid={Boolean(fieldProps.error)}
          inputMode="numeric"
          keyboardAppearance={scheme}
          autoComplete="one-time-code"
          caretHidden
          autoFocus={autoFocus}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </DirectionView>
    </Field>
  );
}

const useStyles = createStyles(({ sizes, fontSize }) => ({
  cell: {
    flexShrink: 1,
    width: sizes.control,
    height: CELL_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: 0,
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent', fontSize: fontSize.body },
}));
