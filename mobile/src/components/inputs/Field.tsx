import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useCommonText } from '../../i18n';
import { Stack } from '../layout/Stack';
import { Text } from '../text/Text';

export interface FieldProps {
  label: string;
  hideLabel?: boolean;
  optional?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** Puts a label above an input, and its error or hint below. `messageId` is for `aria-describedby`. */
export function Field(props: FieldProps & { messageId?: string; children: ReactNode }) {
  const { label, hideLabel, optional, hint, error, style, messageId, children } = props;
  const t = useCommonText();
  return (
    <Stack gap="xs" style={style}>
      {!hideLabel && (
        <Text variant="label" tone="secondary">
          {optional ? `${label} (${t('optional')})` : label}
        </Text>
      )}
      {children}
      {error ? (
        <Text id={messageId} role="alert" aria-live="polite" variant="caption" weight="medium" tone="error">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text id={messageId} variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}
