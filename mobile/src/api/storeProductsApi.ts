import type { ModelSuggestion, StoreProductFilter, StoreProductPage } from '@nahar/shared/catalogue/listing';
import type { CreateProductInput, UpdateProductInput } from '@nahar/shared/catalogue/product-schemas';
import type { Category, StoreProduct } from '@nahar/shared/catalogue/types';
import type { ImportResult } from '@nahar/shared/price-lists/types';
import { baseApi } from './baseApi';
import { createUploadRequest } from './createUploadRequest';
import { cursorPagination, type Cursor } from './pagination';

interface StoreProductFilters {
  storeId: string;
  q?: string;
  category?: Category;
  filter?: StoreProductFilter;
}

interface ProductKey {
  storeId: string;
  productId: string;
}

/** `Membership` covers the store's first steps, which count its products. */
const CHANGED_TAGS = ['StoreProductList', 'Catalogue', 'Membership'] as const;

function getProductUrl({ storeId, productId }: ProductKey): string {
  return `/stores/${storeId}/products/${encodeURIComponent(productId)}`;
}

const taggedApi = baseApi.enhanceEndpoints({ addTagTypes: [...CHANGED_TAGS, 'OrderList'] });

const storeProductsApi = taggedApi.injectEndpoints({
  endpoints: (build) => ({
    listStoreProducts: build.infiniteQuery<StoreProductPage, StoreProductFilters, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg: { storeId, ...filters }, pageParam }) => ({
        url: `/stores/${storeId}/products`,
        params: { ...filters, cursor: pageParam },
      }),
      // Placing or ending an order changes stock.
      providesTags: ['StoreProductList', 'OrderList'],
    }),
    getStoreProduct: build.query<StoreProduct, ProductKey>({
      query: (key) => ({ url: getProductUrl(key) }),
      // The form copies its initial values once, so it must never start from a cached product.
      keepUnusedDataFor: 0,
    }),
    listModelSuggestions: build.query<{ items: ModelSuggestion[] }, StoreProductFilters>({
      query: ({ storeId, ...params }) => ({ url: `/stores/${storeId}/products/model-suggestions`, params }),
    }),
    createProduct: build.mutation<
      StoreProduct,
      { storeId: string; input: CreateProductInput; idempotencyKey: string }
    >({
      query: ({ storeId, input, idempotencyKey }) => ({
        url: `/stores/${storeId}/products`,
        method: 'POST',
        headers: { 'Idempotency-Key': idempotencyKey },
        data: input,
      }),
      invalidatesTags: CHANGED_TAGS,
    }),
    updateProduct: build.mutation<
      StoreProduct,
      ProductKey & { changes: UpdateProductInput; idempotencyKey?: string }
    >({
      query: ({ changes, idempotencyKey, ...key }) => ({
        url: getProductUrl(key),
        method: 'PATCH',
        headers: { 'Idempotency-Key': idempotencyKey },
        data: changes,
      }),
      invalidatesTags: ['StoreProductList', 'Catalogue'],
      // The saved row shows at once, without waiting for every loaded page to be fetched again.
      async onQueryStarted({ storeId, productId }, { queryFulfilled, dispatch, getState }) {
        const response = await queryFulfilled.catch(() => null);
        if (!response) return;
        const { selectCachedArgsForQuery, updateQueryData } = storeProductsApi.util;
        dispatch(updateQueryData('getStoreProduct', { storeId, productId }, () => response.data));
        for (const filters of selectCachedArgsForQuery(getState(), 'listStoreProducts')) {
          dispatch(
            updateQueryData('listStoreProducts', filters, ({ pages }) => {
              const product = pages.flatMap(({ items }) => items).find(({ id }) => id === productId);
              if (product) Object.assign(product, response.data);
            }),
          );
        }
      },
    }),
    importPriceList: build.mutation<ImportResult, { storeId: string; form: FormData; apply: boolean }>({
      query: ({ storeId, form, apply }) => ({
        ...createUploadRequest(`/stores/${storeId}/products/import`, form),
        params: { apply },
      }),
      invalidatesTags: (_result, _error, { apply }) => (apply ? CHANGED_TAGS : []),
    }),
  }),
});

export const {
  useListStoreProductsInfiniteQuery,
  useGetStoreProductQuery,
  useListModelSuggestionsQuery,
  useCreateProductMutation,
  useUpdateProductMutation,
  useImportPriceListMutation,
} = storeProductsApi;
