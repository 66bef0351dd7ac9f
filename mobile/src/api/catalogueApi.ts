import type { Page } from '@nahar/shared/api/pagination';
import type { ProductPage, SearchSuggestion } from '@nahar/shared/catalogue/listing';
import type { ProductFilters } from '@nahar/shared/catalogue/listing-schemas';
import type { ListedProduct, ProductCard, ProductDetail } from '@nahar/shared/catalogue/types';
import type { Governorate } from '@nahar/shared/geography/governorates';
import type { Store, StoreListing } from '@nahar/shared/stores/types';
import { baseApi } from './baseApi';
import { cursorPagination, type Cursor } from './pagination';

interface DeliveryQuery {
  governorate?: Governorate | null;
}

interface StoreFilters extends DeliveryQuery {
  q?: string;
  verified?: boolean;
}

const PREVIEW_PRODUCT_COUNT = 8;
const CACHE_OPTIONS = { providesTags: ['Catalogue'], extraOptions: { offlineCache: 'catalogue' } } as const;

const catalogueApi = baseApi.enhanceEndpoints({ addTagTypes: ['Catalogue'] }).injectEndpoints({
  endpoints: (build) => ({
    listProducts: build.infiniteQuery<ProductPage, ProductFilters, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg, pageParam }) => ({ url: '/products', params: { ...queryArg, cursor: pageParam } }),
      ...CACHE_OPTIONS,
    }),
    getProduct: build.query<ProductDetail, DeliveryQuery & { productId: string }>({
      query: ({ productId, governorate }) => ({
        url: `/products/${encodeURIComponent(productId)}`,
        params: { governorate },
      }),
      ...CACHE_OPTIONS,
    }),
    listProductsByIds: build.query<{ items: ListedProduct[] }, DeliveryQuery & { ids: string[] }>({
      query: ({ ids, governorate }) => ({
        url: '/products/by-ids',
        params: { ids: ids.join(','), governorate },
      }),
      ...CACHE_OPTIONS,
    }),
    listOffers: build.query<{ items: ProductCard[] }, DeliveryQuery>({
      query: (params) => ({ url: '/products/offers', params }),
      ...CACHE_OPTIONS,
    }),
    previewProducts: build.query<ProductPage, ProductFilters>({
      query: (filters) => ({
        url: '/products',
        params: { ...filters, limit: PREVIEW_PRODUCT_COUNT },
      }),
      ...CACHE_OPTIONS,
    }),
    listSearchSuggestions: build.query<{ items: SearchSuggestion[] }, DeliveryQuery & { q: string }>({
      query: (params) => ({ url: '/products/suggestions', params }),
    }),
    listPublicStores: build.infiniteQuery<Page<StoreListing>, StoreFilters, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg, pageParam }) => ({ url: '/stores', params: { ...queryArg, cursor: pageParam } }),
      ...CACHE_OPTIONS,
    }),
    getPublicStore: build.query<Store, string>({
      query: (storeId) => ({ url: `/stores/${encodeURIComponent(storeId)}` }),
      ...CACHE_OPTIONS,
    }),
  }),
});

export const {
  useGetProductQuery,
  useGetPublicStoreQuery,
  useListOffersQuery,
  useListProductsByIdsQuery,
  useListProductsInfiniteQuery,
  useListPublicStoresInfiniteQuery,
  useListSearchSuggestionsQuery,
  usePreviewProductsQuery,
} = catalogueApi;
