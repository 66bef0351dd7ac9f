import { showToast } from '../../../components';
import { useCommonText } from '../../../i18n';
import { useCartText } from '../../../i18n/cart';
import {
  cartItemRemoved,
  cartItemRestored,
  cartItemsUpserted,
  selectCartItems,
  type CartItem,
} from '../../../store/cartSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

export function useCartLineActions(item: CartItem) {
  const t = useCartText();
  const common = useCommonText();
  const dispatch = useAppDispatch();
  const index = useAppSelector((state) => selectCartItems(state).indexOf(item));

  function setQuantity(qty: number) {
    dispatch(cartItemsUpserted([{ ...item, qty }]));
  }

  function removeLine() {
    dispatch(cartItemRemoved(item.productId));
    showToast({
      tone: 'info',
      message: t('removed'),
      action: { label: common('undo'), onPress: () => dispatch(cartItemRestored({ item, index })) },
    });
  }

  return { setQuantity, removeLine };
}
