import type { StaffMember } from '@nahar/shared/stores/types';
import { isolateText } from '@nahar/shared/text/bidi';
import { useState } from 'react';
import { useOfferTransferMutation } from '../../../../api/storesApi';
import { Button, Card, ConfirmDialog, RadioGroup } from '../../../../components';
import { useFormat } from '../../../../i18n';
import { useStoreSettingsText } from '../../../../i18n/storeSettings';
import { getMemberName } from '../../staff/getMemberName';

export function TransferOfferForm({ members }: { members: StaffMember[] }) {
  const t = useStoreSettingsText();
  const format = useFormat();
  const [offerTransfer, { isLoading, error, reset }] = useOfferTransferMutation();
  const [memberId, setMemberId] = useState<string>();
  const [isConfirming, setIsConfirming] = useState(false);
  const selectedMember = members.find(({ id }) => id === memberId);
  const options = members.map((member) => ({
    value: member.id,
    label: getMemberName(member),
    description: format.phone(member.phone),
  }));

  function closeDialog() {
    setIsConfirming(false);
    reset();
  }

  return (
    <Card padding="lg">
      <RadioGroup label={t('transfer.newOwner')} options={options} value={memberId} onChange={setMemberId} />
      <Button
        requiresNetwork
        label={t('transfer.offer')}
        disabled={!selectedMember}
        onPress={() => setIsConfirming(true)}
      />
      {selectedMember && (
        <ConfirmDialog
          destructive
          visible={isConfirming}
          title={t('transfer.confirmTitle', { name: isolateText(getMemberName(selectedMember)) })}
          message={t('transfer.confirmMessage')}
          confirmLabel={t('transfer.confirm')}
          loading={isLoading}
          error={error}
          onConfirm={() => offerTransfer({ storeId: selectedMember.storeId, memberId: selectedMember.id })}
          onClose={closeDialog}
        />
      )}
    </Card>
  );
}
