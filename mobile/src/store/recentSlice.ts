import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const MAX_RECENT_COUNT = 10;

/** Both lists are newest first. */
const initialState: { productIds: string[]; searches: string[] } = { productIds: [], searches: [] };

function moveToFront(values: string[], value: string): string[] {
  return [value, ...values.filter((candidate) => candidate !== value)].slice(0, MAX_RECENT_COUNT);
}

export const recentSlice = createSlice({
  name: 'recent',
  initialState,
  reducers: {
    productViewed(state, { payload: productId }: PayloadAction<string>) {
      state.productIds = moveToFront(state.productIds, productId);
    },
    viewedProductsCleared(state) {
      state.productIds = [];
    },
    searchSubmitted(state, { payload: searchText }: PayloadAction<string>) {
      state.searches = moveToFront(state.searches, searchText);
    },
    searchesCleared(state) {
      state.searches = [];
    },
  },
  selectors: {
    selectViewedProductIds: (state) => state.productIds,
    selectRecentSearches: (state) => state.searches,
  },
});

export const { productViewed, searchesCleared, searchSubmitted, viewedProductsCleared } = recentSlice.actions;
export const { selectRecentSearches, selectViewedProductIds } = recentSlice.selectors;
