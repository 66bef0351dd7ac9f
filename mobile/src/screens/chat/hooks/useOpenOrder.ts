import type { Conversation, OrderAttachment } from '@nahar/shared/chat/types';
import { useLinkTo } from '@react-navigation/native';
import { useCallback } from 'react';
import { useListMembershipsQuery } from '../../../api/accountApi';

/** Returns a function that opens an order in the viewer's role; undefined for staff without that permission. */
export function useOpenOrder({ type, side, buyerId, storeId }: Conversation) {
  const linkTo = useLinkTo();
  const isBuyer = side === 'customer' && buyerId !== null;
  const memberships = useListMembershipsQuery(undefined, { skip: isBuyer }).data?.items ?? [];

  function getOrdersPath(): string | undefined {
    if (isBuyer) return '/orders';
    if (side === 'agent' && type === 'official') return '/admin/orders';
    const hasPermission = memberships.some(({ store, perms }) => store.id === storeId && perms.orders);
    return hasPermission ? `/dashboard/${storeId}/orders` : undefined;
  }

  const ordersPath = getOrdersPath();
  const openOrder = useCallback(
    (order: OrderAttachment) => linkTo(`${ordersPath}/${order.id}`),
    [linkTo, ordersPath],
  );
  return ordersPath ? openOrder : undefined;
}
