import { describeNotification } from '@nahar/shared/notifications/describe-notification';
import { use, useEffect, useEffectEvent, useRef } from 'react';
import { notificationsApi } from '../../../api/notificationsApi';
import { showToast } from '../../../components';
import { useSocketEvent } from '../../../hooks/useSocketEvent';
import { useLanguage } from '../../../i18n';
import { PushGatewayContext, type PushMessage } from '../../../services/pushGateway';
import { useAppDispatch } from '../../../store/hooks';
import type { NotificationTarget } from '../getNotificationPath';
import { useOpenNotification } from './useOpenNotification';

/** Refreshes the inbox and shows one banner per notification, whether it arrives by socket, push or both. */
export function useNotificationBanners(): void {
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const pushGateway = use(PushGatewayContext);
  const openNotification = useOpenNotification();
  const shownIds = useRef(new Set<string>());

  function refreshInbox() {
    dispatch(notificationsApi.util.invalidateTags(['Notification']));
  }

  function showBanner(id: string, text: { title: string; body: string }, target: NotificationTarget) {
    if (shownIds.current.has(id)) return;
    shownIds.current.add(id);
    refreshInbox();
    showToast({
      title: text.title,
      message: text.body,
      tone: 'info',
      icon: 'bell-ring-outline',
      onPress: () => openNotification(id, target),
    });
  }

  useSocketEvent('notification:read', refreshInbox);
  useSocketEvent('notification:new', (notification) =>
    showBanner(notification.id, describeNotification(notification, language), notification),
  );

  const handlePushMessage = useEffectEvent((message: PushMessage) => {
    const { notificationId } = message.data;
    if (message.opened) openNotification(notificationId, message.data);
    else if (notificationId) showBanner(notificationId, message, message.data);
  });
  useEffect(() => pushGateway?.onMessage((message) => handlePushMessage(message)), [pushGateway]);
}
