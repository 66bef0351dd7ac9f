import { useState } from 'react';
import { Button, ConfirmDialog } from '../../../../components';
import { usePriceListsText } from '../../../../i18n/priceLists';

interface ApplyButtonProps {
  hasWarnings: boolean;
  loading: boolean;
  onApply: () => unknown;
}

export function ApplyButton({ hasWarnings, loading, onApply }: ApplyButtonProps) {
  const t = usePriceListsText();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmApply() {
    setIsConfirming(false);
    onApply();
  }

  return (
    <>
      <Button
        requiresNetwork
        icon="check"
        label={t('apply')}
        loading={loading}
        onPress={hasWarnings ? () => setIsConfirming(true) : onApply}
      />
      <ConfirmDialog
        visible={isConfirming}
        title={t('confirm.title')}
        message={t('confirm.message')}
        confirmLabel={t('confirm.apply')}
        onConfirm={confirmApply}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
