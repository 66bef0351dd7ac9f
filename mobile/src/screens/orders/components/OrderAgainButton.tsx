import type { Order, OrderItem } from '@nahar/shared/orders/types';
import { Button, type ButtonProps } from '../../../components';
import { useOrdersText } from '../../../i18n/orders';
import { useAddToCart, type CartAddition } from '../../cart/hooks/useAddToCart';

/** The line keeps the price that was paid; the cart then reports any change in price, stock or availability. */
function toCartAddition(
  { store }: Order,
  { productId, unitPriceIqd, qty, ...item }: OrderItem,
): CartAddition {
  return {
    qty,
    product: { ...item, id: productId, priceIqd: unitPriceIqd, offerPriceIqd: null, stock: Infinity, store },
  };
}

export function OrderAgainButton({
  order,
  ...buttonProps
}: { order: Order } & Pick<ButtonProps, 'flex' | 'compact'>) {
  const t = useOrdersText();
  const addToCart = useAddToCart({ opensCart: true });

  function addOrderToCart() {
    addToCart(order.items.map((item) => toCartAddition(order, item)));
  }

  return (
    <Button
      {...buttonProps}
      variant="outline"
      icon="cart-plus"
      label={t('orderAgain')}
      onPress={addOrderToCart}
    />
  );
}
