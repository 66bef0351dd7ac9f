import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { usePushPermission } from '../../../hooks/usePushPermission';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { selectCartCount } from '../../../store/cartSlice';
import { selectLastCheckout } from '../../../store/checkoutSlice';
import { useAppSelector } from '../../../store/hooks';

/** Replaces Cart and Checkout with the placed order, or the summary of several. Returns true once it does. */
export function useOpenPlacedOrders(): boolean {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const requestPushPermission = usePushPermission();
  const isCartEmpty = useAppSelector(selectCartCount) === 0;
  const lastCheckout = useAppSelector(selectLastCheckout);
  const [checkoutAtMount] = useState(lastCheckout);
  const [wasCartEmptyAtMount] = useState(isCartEmpty);
  // After a restart, recovery can complete the checkout and empty the cart before this screen mounts.
  const orderIds =
    lastCheckout !== checkoutAtMount || wasCartEmptyAtMount ? lastCheckout?.orderIds : undefined;

  const openOrders = useEffectEvent(([orderId, ...otherOrderIds]: string[]) => {
    const route =
      otherOrderIds.length > 0
        ? ({ name: 'OrdersPlaced' } as const)
        : ({ name: 'Order', params: { orderId } } as const);
    navigation.reset({ index: 1, routes: [{ name: 'Tabs', params: { screen: 'Orders' } }, route] });
    requestPushPermission();
  });

  useEffect(() => {
    if (orderIds && isFocused) openOrders(orderIds);
  }, [isFocused, orderIds]);

  return orderIds !== undefined;
}
