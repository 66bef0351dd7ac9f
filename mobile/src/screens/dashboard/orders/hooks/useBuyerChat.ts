import type { Order } from '@nahar/shared/orders/types';
import type { Action } from '../../../../components';
import { useStoreOrdersText } from '../../../../i18n/storeOrders';
import { useAppNavigation } from '../../../../navigation/useAppNavigation';
import { useDashboardStore } from '../../useDashboardStore';

/** Returns the action that opens a chat about the order; null without the permission or for a former buyer. */
export function useBuyerChat({ id: orderId, storeId, buyerId, buyerName }: Order): Required<Action> | null {
  const t = useStoreOrdersText();
  const navigation = useAppNavigation();
  const { perms } = useDashboardStore();
  if (!perms.chat || buyerName === null) return null;
  return {
    icon: 'chat-processing-outline',
    label: t('messageBuyer'),
    onPress: () => navigation.navigate('NewConversation', { storeId, buyerId, orderId }),
  };
}
