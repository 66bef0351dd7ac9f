import { useState } from 'react';
import { ConfirmDialog, IconButton } from '../../../../components';
import { useCommonText } from '../../../../i18n';

interface DeleteButtonProps {
  label: string;
  message: string;
  request: { isLoading: boolean; error?: unknown };
  onConfirm: () => void;
}

export function DeleteButton({ label, message, request, onConfirm }: DeleteButtonProps) {
  const common = useCommonText();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        tone="error"
        label={label}
        requiresNetwork
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title={label}
        message={message}
        confirmLabel={common('delete')}
        loading={request.isLoading}
        error={request.error}
        onConfirm={onConfirm}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
