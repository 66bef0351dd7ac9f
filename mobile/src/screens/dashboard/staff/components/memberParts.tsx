import { listGrantedPermissions } from '@nahar/shared/stores/permissions';
import type { StaffMember } from '@nahar/shared/stores/types';
import { useState } from 'react';
import { Badge, IconButton, Row } from '../../../../components';
import { useStaffText } from '../../../../i18n/staff';
import { getMemberName } from '../getMemberName';
import { RemoveMemberDialog } from './RemoveMemberDialog';
import { StaffFormDialog } from './StaffFormDialog';

interface MemberProps {
  member: StaffMember;
}

export function MemberStatusBadge({ member }: MemberProps) {
  const t = useStaffText();
  if (!member.userId) return <Badge dot tone="warning" label={t('statuses.invited')} />;
  if (member.transferOffered) return <Badge dot tone="accent" label={t('statuses.transferOffered')} />;
  return <Badge dot tone="success" label={t('statuses.active')} />;
}

export function PermissionBadges({ member }: MemberProps) {
  const t = useStaffText();
  const permissions = listGrantedPermissions(member.perms);
  if (permissions.length === 0) return <Badge tone="muted" label={t('noPermissions')} />;
  return (
    <Row wrap gap="xs">
      {permissions.map((permission) => (
        <Badge key={permission} label={t(`permissions.${permission}.label`)} />
      ))}
    </Row>
  );
}

export function MemberActions({ member }: MemberProps) {
  const t = useStaffText();
  const [openDialog, setOpenDialog] = useState<'edit' | 'remove' | null>(null);
  const name = getMemberName(member);
  const closeDialog = () => setOpenDialog(null);
  return (
    <Row>
      <IconButton
        requiresNetwork
        variant="secondary"
        icon="pencil-outline"
        label={t('edit.title', { name })}
        onPress={() => setOpenDialog('edit')}
      />
      <IconButton
        requiresNetwork
        variant="secondary"
        tone="error"
        icon="account-remove-outline"
        label={t(member.userId ? 'remove.title' : 'withdraw.title', { name })}
        onPress={() => setOpenDialog('remove')}
      />
      {openDialog === 'edit' && <StaffFormDialog member={member} onClose={closeDialog} />}
      {openDialog === 'remove' && <RemoveMemberDialog member={member} onClose={closeDialog} />}
    </Row>
  );
}
