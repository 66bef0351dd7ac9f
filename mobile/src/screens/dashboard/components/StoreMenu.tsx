import { isolateText } from '@nahar/shared/text/bidi';
import { useState } from 'react';
import { useLeaveStoreMutation } from '../../../api/storesApi';
import { Banner, Button, Dialog, Divider, ListRow, Row, Text } from '../../../components';
import { useCommonText, useErrorMessage } from '../../../i18n';
import { useDashboardText } from '../../../i18n/dashboard';
import { openTab } from '../../../navigation/navigationRef';
import { useDashboardLinks } from '../hooks/useDashboardLinks';
import { useDashboardStore } from '../useDashboardStore';
import { StoreIdentity } from './StoreIdentity';

function LeaveConfirmation({ onCancel }: { onCancel: () => void }) {
  const t = useDashboardText();
  const common = useCommonText();
  const getErrorMessage = useErrorMessage();
  const { store } = useDashboardStore();
  const [leaveStore, { isLoading, error }] = useLeaveStoreMutation();

  async function confirmLeaving() {
    const result = await leaveStore(store.id);
    if (!result.error) openTab('Profile');
  }

  return (
    <>
      <Text tone="secondary">{t('leave.message')}</Text>
      {error ? <Banner tone="error" message={getErrorMessage(error)} /> : null}
      <Row wrap>
        <Button
          flex
          requiresNetwork
          variant="danger"
          label={t('leave.action')}
          loading={isLoading}
          onPress={confirmLeaving}
        />
        <Button flex variant="secondary" label={common('cancel')} onPress={onCancel} />
      </Row>
    </>
  );
}

function MenuItems({ onLeave, onClose }: { onLeave: () => void; onClose: () => void }) {
  const t = useDashboardText();
  const { isOwner } = useDashboardStore();
  const links = useDashboardLinks();
  return (
    <>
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
      {!isOwner && <ListRow icon="logout" tone="error" title={t('leave.action')} onPress={onLeave} />}
    </>
  );
}

/** Confirms leaving in the same dialog, because iOS dismisses only one of two modals that unmount together. */
export function StoreMenu({ onClose }: { onClose: () => void }) {
  const t = useDashboardText();
  const { store } = useDashboardStore();
  const [isLeaving, setIsLeaving] = useState(false);
  const title = isLeaving ? t('leave.title', { store: isolateText(store.name) }) : t('menu');
  return (
    <Dialog visible title={title} onClose={onClose}>
      {isLeaving ? (
        <LeaveConfirmation onCancel={() => setIsLeaving(false)} />
      ) : (
        <MenuItems onLeave={() => setIsLeaving(true)} onClose={onClose} />
      )}
    </Dialog>
  );
}
