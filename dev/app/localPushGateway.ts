import { subscribeToSocketEvent } from '@nahar/mobile/src/api/socket';
import type { PushGateway } from '@nahar/mobile/src/services/pushGateway';
import { selectLanguage } from '@nahar/mobile/src/store/preferencesSlice';
import { store } from '@nahar/mobile/src/store/store';
import { describeNotification } from '@nahar/shared/notifications/describe-notification';

let isRegistered = false;

/** Raises push messages from socket events while the app is open. */
export const localPushGateway: PushGateway = {
  async register(token) {
    console.info(`Local push gateway registered token ${token}`);
    isRegistered = true;
    return true;
  },

  onMessage(handler) {
    return subscribeToSocketEvent('notification:new', (notification) => {
      if (!isRegistered) return;
      const { id, type, storeId, orderId } = notification;
      handler({
        ...describeNotification(notification, selectLanguage(store.getState())),
        data: { notificationId: id, type, storeId, orderId: orderId ?? undefined },
        opened: false,
      });
    });
  },
};
