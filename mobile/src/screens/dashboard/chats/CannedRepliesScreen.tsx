import { Screen } from '../../../components';
import { useDashboardText } from '../../../i18n/dashboard';
import { CannedRepliesEditor } from '../../chat/lazyChatParts';
import { useDashboardStore } from '../useDashboardStore';

export function CannedRepliesScreen() {
  const t = useDashboardText();
  const { store } = useDashboardStore();
  return (
    <CannedRepliesEditor
      storeId={store.id}
      ScreenComponent={Screen}
      title={t('cannedReplies')}
      subtitle={store.name}
    />
  );
}
