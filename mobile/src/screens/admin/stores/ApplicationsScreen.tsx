import { useListAdminStoresInfiniteQuery } from '../../../api/adminApi';
import { EmptyState } from '../../../components';
import { useAdminText } from '../../../i18n/admin';
import type { AdminScreenProps } from '../navigation';
import { StoreListScreen } from './StoreListScreen';

export function ApplicationsScreen({ route, navigation }: AdminScreenProps<'AdminApplications'>) {
  const t = useAdminText();
  const query = useListAdminStoresInfiniteQuery({ status: 'pending' });
  const emptyState = (
    <EmptyState
      icon="store-check-outline"
      title={t('applications.empty.title')}
      message={t('applications.empty.message')}
      action={{ label: t('applications.empty.action'), onPress: () => navigation.navigate('AdminStores') }}
    />
  );
  return (
    <StoreListScreen
      isQueue
      title={t('sections.AdminApplications')}
      query={query}
      selectedId={route.params?.storeId}
      empty={emptyState}
    />
  );
}
