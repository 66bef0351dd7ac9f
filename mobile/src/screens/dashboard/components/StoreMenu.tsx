import { isolateText } from '@nahar/shared/text/bidi';
import { useState } from 'react';
import { useLeaveStoreMutation } from '../../../api/storesApi';
import { ConfirmDialog, Dialog, Divider, ListRow } from '../../../components';
import { useDashboardText } from '../../../i18n/dashboard';
import { openTab } from '../../../navigation/navigationRef';
import { useDashboardLinks } from '../hooks/useDashboardLinks';
import { useDashboardStore } from '../useDashboardStore';
import { StoreIdentity } from './StoreIdentity';

function LeaveStoreDialog({ onClose }: { onClose: () => void }) {
  const t = useDashboardText();
  const { store } = useDashboardStore();
  const [leaveStore, { isLoading, error }] = useLeaveStoreMutation();

  async function confirmLeaving() {
    const result = await leaveStore(store.id);
    if (!result.error) openTab('Profile');
  }

  return (
    <ConfirmDialog
      visible
      destructive
      title={t('leave.title', { store: isolateText(store.name) })}
      message={t('leave.message')}
      confirmLabel={t('leave.action')}
      loading={isLoading}
      error={error}
      onConfirm={confirmLeaving}
      onClose={onClose}
    />
  );
}

export function StoreMenu({ onClose }: { onClose: () => void }) {
  const t = useDashboardText();
  const { isOwner } = useDashboardStore();
  const links = useDashboardLinks();
  const [isLeaving, setIsLeaving] = useState(false);

  return (
    <Dialog visible title={t('menu')} onClose={onClose}>
      <StoreIdentity />
      <Divider />
      {links.map((link) => (
        <ListRow
          key={link.key}
          icon={link.icon}
          title={link.label}
          count={link.count}
          onPress={() => {
            onClose();
            link.onPress();
          }}
        />
      ))}
      {!isOwner && (
        <ListRow icon="logout" tone="error" title={t('leave.action')} onPress={() => setIsLeaving(true)} />
      )}
      {/* Nested, because iOS cannot present a modal while a sibling modal is being dismissed. */}
      {isLeaving && <LeaveStoreDialog onClose={() => setIsLeaving(false)} />}
    </Dialog>
  );
}
