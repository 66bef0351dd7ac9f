import { EmptyState, Screen } from '../../components';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useAdminText } from '../../i18n/admin';
import { openTab } from '../../navigation/navigationRef';
import { AdminNavigator } from './AdminNavigator';

export function AdminScreen() {
  const t = useAdminText();
  const user = useCurrentUser();
  if (user?.role === 'admin') return <AdminNavigator />;
  return (
    <Screen title={t('title')}>
      <EmptyState
        icon="shield-lock-outline"
        title={t('adminsOnly')}
        action={{ label: t('backToMarket'), onPress: () => openTab('Home') }}
      />
    </Screen>
  );
}
