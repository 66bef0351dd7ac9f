import { getEffectivePrice } from '@nahar/shared/catalogue/price';
import type { ProductCard } from '@nahar/shared/catalogue/types';
import { LIMITS } from '@nahar/shared/limits';
import { showToast } from '../../../components';
import { useCartToastText } from '../../../i18n/cartToasts';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import {
  cartItemsUpserted,
  selectCartCount,
  selectCartQuantity,
  type CartItem,
} from '../../../store/cartSlice';
import { useAppDispatch } from '../../../store/hooks';
import type { RootState } from '../../../store/rootReducer';
import type { AppDispatch } from '../../../store/store';

/** A product card, or a product's detail. */
type CartProduct = Pick<
  ProductCard,
  'id' | 'title' | 'category' | 'saleUnit' | 'priceIqd' | 'offerPriceIqd' | 'stock' | 'store'
> &
  ({ photo: string | null } | { photos: string[] });

export interface CartAddition {
  product: CartProduct;
  qty: number;
}

type AdditionResult = 'added' | 'addedInPart' | 'noStock' | 'cartFull';

function toCartItem(product: CartProduct, qty: number): CartItem {
  const { id, name, verified, logoUrl, ratingAvg, ratingCount } = product.store;
  return {
    productId: product.id,
    storeId: id,
    qty,
    title: product.title,
    category: product.category,
    saleUnit: product.saleUnit,
    photo: 'photo' in product ? product.photo : (product.photos[0] ?? null),
    unitPriceIqd: getEffectivePrice(product),
    store: { id, name, verified, logoUrl, ratingAvg, ratingCount },
  };
}

/** Adds as many of the requested units as the stock and the cart's limits allow. */
function addProduct({ product, qty }: CartAddition) {
  return (dispatch: AppDispatch, getState: () => RootState): AdditionResult => {
    const currentQuantity = selectCartQuantity(getState(), product.id);
    if (currentQuantity === 0 && selectCartCount(getState()) >= LIMITS.checkoutLineCount) return 'cartFull';

    const newQuantity = Math.min(currentQuantity + qty, product.stock, LIMITS.lineQuantity);
    if (newQuantity <= currentQuantity) return 'noStock';
    dispatch(cartItemsUpserted([toCartItem(product, newQuantity)]));
    return newQuantity === currentQuantity + qty ? 'added' : 'addedInPart';
  };
}

function combineResults(results: AdditionResult[]): AdditionResult {
  if (results.every((result) => result === 'added')) return 'added';
  if (results.includes('cartFull')) return 'cartFull';
  return results.every((result) => result === 'noStock') ? 'noStock' : 'addedInPart';
}

/**
 * Returns a function that adds products and reports the result in a toast.
 * With `opensCart`, it opens the cart and reports only a problem.
 */
export function useAddToCart({ opensCart = false } = {}): (additions: CartAddition[]) => void {
  const t = useCartToastText();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const openCart = () => navigation.navigate('Cart', undefined, { pop: true });

  return (additions) => {
    const results = additions.map((addition) => dispatch(addProduct(addition)));
    const result = combineResults(results);
    const message = result === 'cartFull' ? t('cartFull', { max: LIMITS.checkoutLineCount }) : t(result);
    if (opensCart) {
      openCart();
      if (result !== 'added') showToast({ message });
    } else {
      showToast({
        message,
        tone: result === 'added' ? 'success' : 'info',
        action: { label: t('viewCart'), onPress: openCart },
      });
    }
  };
}
