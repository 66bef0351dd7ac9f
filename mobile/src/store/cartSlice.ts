import type { Order, OrderItem } from '@nahar/shared/orders/types';
import type { StoreSummary } from '@nahar/shared/stores/types';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { checkoutSucceeded } from './checkoutSlice';

/** A line as the buyer last accepted it, so that the cart renders offline and can show what has changed. */
export interface CartItem extends OrderItem {
  storeId: string;
  store: StoreSummary;
}

const initialState: { items: CartItem[] } = { items: [] };

/** Units added after the checkout was sent stay in the cart. */
function subtractOrderedUnits(items: CartItem[], orders: Order[]): CartItem[] {
  const orderedQuantities = new Map(
    orders.flatMap((order) => order.items.map(({ productId, qty }) => [productId, qty])),
  );
  return items
    .map((item) => ({ ...item, qty: item.qty - (orderedQuantities.get(item.productId) ?? 0) }))
    .filter((item) => item.qty > 0);
}

export const cartSlice = createSlice({
  name: 'cart',
  initialState,
  reducers: {
    /** Appends new products and replaces the lines of products that are already in the cart. */
    cartItemsUpserted(state, { payload: items }: PayloadAction<CartItem[]>) {
      for (const item of items) {
        const index = state.items.findIndex(({ productId }) => productId === item.productId);
        if (index === -1) state.items.push(item);
        else state.items[index] = item;
      }
    },
    cartItemRemoved(state, { payload: productId }: PayloadAction<string>) {
      state.items = state.items.filter((item) => item.productId !== productId);
    },
    cartItemRestored(state, { payload: { item, index } }: PayloadAction<{ item: CartItem; index: number }>) {
      const isInCart = state.items.some(({ productId }) => productId === item.productId);
      if (!isInCart) state.items.splice(index, 0, item);
    },
  },
  extraReducers(builder) {
    builder.addCase(checkoutSucceeded, (state, { payload: orders }) => {
      state.items = subtractOrderedUnits(state.items, orders);
    });
  },
  selectors: {
    selectCartItems: (state) => state.items,
    selectCartCount: (state) => state.items.length,
    selectCartQuantity: (state, productId: string) =>
      state.items.find((item) => item.productId === productId)?.qty ?? 0,
  },
});

export const { cartItemsUpserted, cartItemRemoved, cartItemRestored } = cartSlice.actions;
export const { selectCartItems, selectCartCount, selectCartQuantity } = cartSlice.selectors;
