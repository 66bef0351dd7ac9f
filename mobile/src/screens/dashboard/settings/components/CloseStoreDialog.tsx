import type { StoreMembership } from '@nahar/shared/stores/types';
import { isolateText } from '@nahar/shared/text/bidi';
import { useCloseStoreMutation } from '../../../../api/storesApi';
import { ConfirmDialog, showToast } from '../../../../components';
import { useStoreSettingsText } from '../../../../i18n/storeSettings';
import { openTab } from '../../../../navigation/navigationRef';

interface CloseStoreDialogProps {
  store: StoreMembership['store'];
  onClose: () => void;
}

/** Closing a store that was never approved is worded as withdrawing its application. */
export function getClosureKind({ status }: StoreMembership['store']): 'withdraw' | 'close' {
  return status === 'pending' || status === 'rejected' ? 'withdraw' : 'close';
}

export function CloseStoreDialog({ store, onClose }: CloseStoreDialogProps) {
  const t = useStoreSettingsText();
  const [closeStore, { isLoading, error }] = useCloseStoreMutation();
  const kind = getClosureKind(store);

  async function confirmClosure() {
    const result = await closeStore(store.id);
    if (result.error) return;
    showToast({ tone: 'success', message: t(`${kind}.done`) });
    openTab('Profile');
  }

  return (
    <ConfirmDialog
      visible
      destructive
      title={t(`${kind}.title`, { store: isolateText(store.name) })}
      message={t(`${kind}.message`)}
      confirmLabel={t(`${kind}.action`)}
      confirmationWord={t(`${kind}.word`)}
      loading={isLoading}
      error={error}
      onConfirm={confirmClosure}
      onClose={onClose}
    />
  );
}
