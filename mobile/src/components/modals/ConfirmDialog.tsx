import { normalizeDigits } from '@nahar/shared/text/digits';
import { useState } from 'react';
import { useComponentText } from '../../i18n/components';
import { TextField } from '../inputs/TextField';
import { DecisionDialog, type DecisionDialogProps } from './DecisionDialog';

interface ConfirmDialogProps extends DecisionDialogProps {
  /** A word that the user must type before confirming. */
  confirmationWord?: string;
  onConfirm: () => void;
}

function foldWord(word: string): string {
  return normalizeDigits(word).trim().toLowerCase().replace(/[أإآ]/g, 'ا');
}

function OpenConfirmDialog({ confirmationWord = '', children, ...dialogProps }: ConfirmDialogProps) {
  const t = useComponentText();
  const [typedWord, setTypedWord] = useState('');
  return (
    <DecisionDialog {...dialogProps} confirmDisabled={foldWord(typedWord) !== foldWord(confirmationWord)}>
      {children}
      {confirmationWord ? (
        <TextField
          label={t('typeToConfirm', { word: confirmationWord })}
          value={typedWord}
          onChangeText={setTypedWord}
          autoCapitalize="none"
          autoCorrect={false}
        />
      ) : null}
    </DecisionDialog>
  );
}

export function ConfirmDialog({ visible, ...dialogProps }: ConfirmDialogProps & { visible: boolean }) {
  return visible ? <OpenConfirmDialog {...dialogProps} /> : null;
}
