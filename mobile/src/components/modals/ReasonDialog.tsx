import { LIMITS } from '@nahar/shared/limits';
import { useState } from 'react';
import { useCommonText, useIssueMessage } from '../../i18n';
import { useComponentText } from '../../i18n/components';
import { RadioGroup } from '../inputs/RadioGroup';
import { TextField } from '../inputs/TextField';
import { DecisionDialog, type DecisionDialogProps } from './DecisionDialog';

interface ReasonDialogProps extends DecisionDialogProps {
  /** Translated reasons to choose from. A free-text choice is always added. */
  reasons: readonly string[];
  onConfirm: (reason: string) => void;
}

function OpenReasonDialog({
  reasons,
  onConfirm,
  destructive = true,
  children,
  ...dialogProps
}: ReasonDialogProps) {
  const common = useCommonText();
  const t = useComponentText();
  const getIssueMessage = useIssueMessage();
  const [selectedIndex, setSelectedIndex] = useState(reasons.length > 0 ? -1 : 0);
  const [typedReason, setTypedReason] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);

  const options = [...reasons, t('otherReason')].map((label, index) => ({ value: index, label }));
  const isFreeText = selectedIndex === reasons.length;
  const reason = isFreeText ? typedReason.trim() : reasons[selectedIndex];
  const requiredError = isSubmitted && !reason ? getIssueMessage('required') : undefined;

  function submitReason() {
    setIsSubmitted(true);
    if (reason) onConfirm(reason);
  }

  return (
    <DecisionDialog
      {...dialogProps}
      destructive={destructive}
      hasChanges={isFreeText && Boolean(reason)}
      onConfirm={submitReason}
    >
      {children}
      {reasons.length > 0 && (
        <RadioGroup
          label={common('reason')}
          options={options}
          value={selectedIndex}
          onChange={setSelectedIndex}
          error={isFreeText ? undefined : requiredError}
        />
      )}
      {isFreeText && (
        <TextField
          multiline
          autoFocus
          label={t('writeReason')}
          value={typedReason}
          onChangeText={setTypedReason}
          maxLength={LIMITS.reasonLength}
          error={requiredError}
        />
      )}
    </DecisionDialog>
  );
}

export function ReasonDialog({ visible, ...dialogProps }: ReasonDialogProps & { visible: boolean }) {
  return visible ? <OpenReasonDialog {...dialogProps} /> : null;
}
