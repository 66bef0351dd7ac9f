import type { Kit } from '@nahar/shared/planner/kit';
import { Banner } from '../../../components';
import { useKitsText } from '../../../i18n/kits';
import { selectCartItems, type CartItem } from '../../../store/cartSlice';
import { useAppSelector } from '../../../store/hooks';
import { listKitLines } from '../kitLines';

/** True for a panel, battery or inverter that is not in the kit, or is there in a smaller quantity. */
function exceedsKit(item: CartItem, kit: Kit): boolean {
  const line = listKitLines(kit).find(({ product }) => product.category === item.category);
  return line !== undefined && (line.product.id !== item.productId || line.qty < item.qty);
}

/** Warns when the cart holds more than any one of `kits`, such as the kit of an earlier plan. */
export function OtherPartsBanner({ kits }: { kits: Kit[] }) {
  const t = useKitsText();
  const cartItems = useAppSelector(selectCartItems);
  const hasOtherParts = kits.every((kit) => cartItems.some((item) => exceedsKit(item, kit)));
  return hasOtherParts ? <Banner tone="warning" icon="cart-outline" message={t('otherPartsInCart')} /> : null;
}
