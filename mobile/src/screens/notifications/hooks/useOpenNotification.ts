import { useLinkTo } from '@react-navigation/native';
import { useMarkNotificationsReadMutation } from '../../../api/notificationsApi';
import { getNotificationPath, type NotificationTarget } from '../getNotificationPath';

/** Returns a function that marks a notification as read and opens its screen. */
export function useOpenNotification() {
  const linkTo = useLinkTo();
  const [markRead] = useMarkNotificationsReadMutation();

  return (notificationId: string | undefined, target: NotificationTarget) => {
    if (notificationId) void markRead({ ids: [notificationId] });
    linkTo(getNotificationPath(target));
  };
}
