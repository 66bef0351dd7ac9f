import { LIMITS } from '@nahar/shared/limits';
import { parseGroupedNumber } from '@nahar/shared/text/numbers';
import { encodeIssue } from '@nahar/shared/validation/issues';
import { useState } from 'react';
import { TextInput } from 'react-native';
import { useCommonText, useIssueMessage } from '../../i18n';
import { useComponentText } from '../../i18n/components';
import { createStyles, useTheme } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { showToast } from '../feedback/toasts';
import { Row } from '../layout/Stack';

interface QuantityStepperProps {
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  label?: string;
}

function findQuantityIssue(quantity: number, min: number, max: number): string | null {
  if (!Number.isInteger(quantity)) return encodeIssue('not_integer');
  if (quantity < min) return encodeIssue('min', min);
  return quantity > max ? encodeIssue('max', max) : null;
}

/** A whole number that is typed or stepped. Typed text is clamped to `max`, and a toast names any correction. */
export function QuantityStepper({
  value,
  onChange,
  min = 1,
  max = LIMITS.lineQuantity,
  label,
}: QuantityStepperProps) {
  const common = useCommonText();
  const t = useComponentText();
  const getIssueMessage = useIssueMessage();
  const styles = useStyles();
  const { scheme } = useTheme();
  const [draft, setDraft] = useState<string | null>(null);

  function handleChangeText(text: string) {
    setDraft(text);
    const quantity = parseGroupedNumber(text);
    if (Number.isInteger(quantity) && quantity >= min) onChange(Math.min(quantity, max));
  }

  function handleBlur() {
    const issue = draft ? findQuantityIssue(parseGroupedNumber(draft), min, max) : null;
    if (issue) showToast({ tone: 'warning', message: getIssueMessage(issue) });
    setDraft(null);
  }

  function stepBy(delta: number) {
    setDraft(null);
    onChange(Math.max(min, Math.min(max, value + delta)));
  }

  return (
    <Row gap="none" style={styles.stepper}>
      <IconButton
        icon="minus"
        label={t('decrease')}
        variant="plain"
        disabled={value <= min}
        onPress={() => stepBy(-1)}
      />
      <TextInput
        aria-label={label ?? common('quantity')}
        inputMode="numeric"
        keyboardAppearance={scheme}
        selectTextOnFocus
        maxFontSizeMultiplier={1.2}
        value={draft ?? String(value)}
        onChangeText={handleChangeText}
        onBlur={handleBlur}
        style={styles.input}
      />
      <IconButton
        icon="plus"
        label={t('increase')}
        variant="plain"
        tone="accent"
        disabled={value >= max}
        onPress={() => stepBy(1)}
      />
    </Row>
  );
}

const useStyles = createStyles(({ colors, radius, sizes, fonts, fontSize }) => ({
  stepper: {
    justifyContent: 'space-between',
    borderRadius: radius.pill,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  input: {
    width: sizes.control,
    height: sizes.touchTarget,
    padding: 0,
    color: colors.text,
    fontFamily: fonts.bold,
    fontSize: fontSize.body,
    textAlign: 'center',
  },
}));
