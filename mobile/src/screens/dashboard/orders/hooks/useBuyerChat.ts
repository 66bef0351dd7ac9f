import type { Order } from '@nahar/shared/orders/types';
import type { Action } from '../../../../components';
import { useStoreOrdersText } from '../../../../i18n/storeOrders';
import { useIsWide } from '../../../../theme';
import { useDashboardNavigation } from '../../navigation';
import { useDashboardStore } from '../../useDashboardStore';

/** Returns the action that opens a chat about the order; null without the permission or for a former buyer. */
export function useBuyerChat({ id: orderId, storeId, buyerId, buyerName }: Order): Required<Action> | null {
  const t = useStoreOrdersText();
  const isWide = useIsWide();
  const navigation = useDashboardNavigation();
  const { perms } = useDashboardStore();
  if (!perms.chat || buyerName === null) return null;

  /** On a phone a conversation is a screen of its own, and Back returns to the order. */
  function openChat() {
    if (isWide) navigation.navigate('StoreChats', { buyerId, orderId });
    else navigation.navigate('NewConversation', { storeId, buyerId, orderId });
  }

  return { icon: 'chat-processing-outline', label: t('messageBuyer'), onPress: openChat };
}
