import type { Store } from '@nahar/shared/stores/types';
import { useState } from 'react';
import { Button } from '../../../components';
import { useStoreSettingsText } from '../../../i18n/storeSettings';
import { CloseStoreDialog } from '../../dashboard/settings/components/CloseStoreDialog';

export function WithdrawButton({ store }: { store: Store }) {
  const t = useStoreSettingsText();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        requiresNetwork
        variant="text"
        label={t('withdraw.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <CloseStoreDialog store={store} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
