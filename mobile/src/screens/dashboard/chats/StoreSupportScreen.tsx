import { StoreSupportPage } from '../../chat/lazyChatParts';
import { useDashboardStore } from '../useDashboardStore';

export function StoreSupportScreen() {
  const { storeId } = useDashboardStore();
  return <StoreSupportPage storeId={storeId} />;
}
