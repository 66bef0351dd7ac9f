import { useGetAdminStoreQuery } from '../../../api/adminApi';
import { Chip } from '../../../components';
import { useAdminText } from '../../../i18n/admin';

export function StoreFilterChip({ storeId, onRemove }: { storeId: string; onRemove: () => void }) {
  const t = useAdminText();
  const { currentData: store } = useGetAdminStoreQuery(storeId);
  return <Chip selected removable label={store?.name ?? t('labels.store')} onPress={onRemove} />;
}
