import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmDialog } from '../components';
import { useCommonText } from '../i18n';

/** Asks before its screen closes while `hasChanges` is true. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }) {
  const common = useCommonText();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges() {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      destructive
      visible={blockedAction !== null}
      title={common('discard.title')}
      message={common('discard.message')}
      confirmLabel={common('discard.confirm')}
      cancelLabel={common('discard.cancel')}
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
}
