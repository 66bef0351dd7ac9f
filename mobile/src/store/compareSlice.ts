import type { ProductCard } from '@nahar/shared/catalogue/types';
import { LIMITS } from '@nahar/shared/limits';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** What the compare tray draws. Prices and specs are fetched when Compare opens. */
export type ComparedProduct = Pick<ProductCard, 'id' | 'title' | 'category' | 'photo'>;

const initialState: { products: ComparedProduct[] } = { products: [] };

export const compareSlice = createSlice({
  name: 'compare',
  initialState,
  reducers: {
    comparedProductAdded(state, { payload: { id, title, category, photo } }: PayloadAction<ComparedProduct>) {
      const isFull = state.products.length >= LIMITS.compareProductCount;
      if (isFull || state.products.some((product) => product.id === id)) return;
      state.products.push({ id, title, category, photo });
    },
    comparedProductRemoved(state, { payload: productId }: PayloadAction<string>) {
      state.products = state.products.filter((product) => product.id !== productId);
    },
    comparisonCleared: () => initialState,
  },
  selectors: {
    selectComparedProducts: (state) => state.products,
    selectIsCompared: (state, productId: string) =>
      state.products.some((product) => product.id === productId),
    selectIsComparisonFull: (state) => state.products.length >= LIMITS.compareProductCount,
    selectHasComparison: (state) => state.products.length > 0,
  },
});

export const { comparedProductAdded, comparedProductRemoved, comparisonCleared } = compareSlice.actions;
export const { selectComparedProducts, selectHasComparison, selectIsCompared, selectIsComparisonFull } =
  compareSlice.selectors;
