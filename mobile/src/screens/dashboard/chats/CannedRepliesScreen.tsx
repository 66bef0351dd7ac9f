import { Screen } from '../../../components';
import { useStoreChatsText } from '../../../i18n/storeChats';
import { CannedRepliesEditor } from '../../chat/lazyChatParts';
import { useDashboardStore } from '../useDashboardStore';

export function CannedRepliesScreen() {
  const t = useStoreChatsText();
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
