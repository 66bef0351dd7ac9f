import { LIMITS } from '@nahar/shared/limits';
import { useComponentText } from '../../i18n/components';
import { createStyles } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  onSubmit?: () => void;
}

export function SearchField({ onSubmit, ...fieldProps }: SearchFieldProps) {
  const t = useComponentText();
  const styles = useStyles();
  const clearButton = (
    <IconButton
      icon="close"
      label={t('clearSearch')}
      variant="plain"
      tone="muted"
      onPress={() => fieldProps.onChangeText('')}
      style={styles.clearButton}
    />
  );

  return (
    <TextField
      pill
      hideLabel
      icon="magnify"
      placeholder={fieldProps.label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={LIMITS.searchLength}
      onSubmitEditing={() => onSubmit?.()}
      suffix={fieldProps.value ? clearButton : null}
      {...fieldProps}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({ clearButton: { marginEnd: -spacing.md } }));
