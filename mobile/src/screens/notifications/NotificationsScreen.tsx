import {
  useListNotificationsInfiniteQuery,
  useMarkNotificationsReadMutation,
} from '../../api/notificationsApi';
import { EmptyState, IconButton, PagedList, Screen, useErrorToast } from '../../components';
import { useNotificationsText } from '../../i18n/notifications';
import { openTab } from '../../navigation/navigationRef';
import { NotificationCard } from './components/NotificationCard';
import { useOpenNotification } from './hooks/useOpenNotification';

export function NotificationsScreen() {
  const t = useNotificationsText();
  const showErrorToast = useErrorToast();
  const openNotification = useOpenNotification();
  const query = useListNotificationsInfiniteQuery();
  const [markRead, { isLoading }] = useMarkNotificationsReadMutation();
  const unreadCount = query.data?.pages[0]?.unreadCount ?? 0;

  return (
    <Screen
      title={t('title')}
      subtitle={unreadCount > 0 ? t('unreadCount', { count: unreadCount }) : undefined}
      scroll={false}
      actions={
        unreadCount > 0 && (
          <IconButton
            requiresNetwork
            icon="check-all"
            label={t('markAllRead')}
            loading={isLoading}
            onPress={() => markRead({}).unwrap().catch(showErrorToast)}
          />
        )
      }
    >
      <PagedList
        query={query}
        renderItem={(notification) => (
          <NotificationCard
            notification={notification}
            onPress={() => openNotification(notification.id, notification)}
          />
        )}
        empty={
          <EmptyState
            icon="bell-outline"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('empty.action'), onPress: () => openTab('Home') }}
          />
        }
      />
    </Screen>
  );
}
