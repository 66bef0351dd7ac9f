import { LIMITS } from '@nahar/shared/limits';
import type { StaffMember } from '@nahar/shared/stores/types';
import { isolateText } from '@nahar/shared/text/bidi';
import { useState } from 'react';
import { useRemoveStaffMutation } from '../../../../api/storesApi';
import { ConfirmDialog, showToast, TextField } from '../../../../components';
import { useCommonText } from '../../../../i18n';
import { useStaffText } from '../../../../i18n/staff';
import { getMemberName } from '../getMemberName';

export function RemoveMemberDialog({ member, onClose }: { member: StaffMember; onClose: () => void }) {
  const t = useStaffText();
  const common = useCommonText();
  const [removeStaff, { isLoading, error }] = useRemoveStaffMutation();
  const [reason, setReason] = useState('');
  const kind = member.userId ? 'remove' : 'withdraw';

  async function confirmRemoval() {
    const result = await removeStaff({ storeId: member.storeId, memberId: member.id, reason });
    if (result.error) return;
    onClose();
    showToast({ tone: 'success', message: t(`${kind}.done`) });
  }

  return (
    <ConfirmDialog
      visible
      destructive
      title={t(`${kind}.title`, { name: isolateText(getMemberName(member)) })}
      message={t(`${kind}.message`)}
      confirmLabel={t(`${kind}.confirm`)}
      loading={isLoading}
      error={error}
      onConfirm={confirmRemoval}
      onClose={onClose}
    >
      <TextField
        optional
        label={common('reason')}
        hint={t('reasonHint')}
        maxLength={LIMITS.reasonLength}
        value={reason}
        onChangeText={setReason}
      />
    </ConfirmDialog>
  );
}
