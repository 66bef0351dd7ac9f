import type { AuditEntry } from '@nahar/shared/admin/audit';
import type {
  AdminSearchQuery,
  AdminStoresQuery,
  AuditLogQuery,
  BuyerBlockInput,
  ProductVisibilityInput,
  StoreDecisionInput,
} from '@nahar/shared/admin/schemas';
import type {
  AdminBuyer,
  AdminOverview,
  AdminStore,
  AdminStoreDetail,
  ModeratedProduct,
} from '@nahar/shared/admin/types';
import type { Page, PageQuery } from '@nahar/shared/api/pagination';
import type { Order } from '@nahar/shared/orders/types';
import type { Store } from '@nahar/shared/stores/types';
import { baseApi } from './baseApi';
import { cursorPagination, type Cursor } from './pagination';

type Filters<Query> = Omit<Query, keyof PageQuery>;

/** A decision changes its own list, the overview and the log, so the console shares one tag. */
const TAGS = ['Admin'] as const;

function createListOptions(url: string) {
  return {
    infiniteQueryOptions: cursorPagination,
    query: ({ queryArg, pageParam }: { queryArg: object | void; pageParam: Cursor }) => ({
      url,
      params: { ...queryArg, cursor: pageParam },
    }),
    providesTags: TAGS,
  };
}

const taggedApi = baseApi.enhanceEndpoints({ addTagTypes: [...TAGS, 'OrderList', 'Catalogue'] });

export const adminApi = taggedApi.injectEndpoints({
  endpoints: (build) => ({
    getAdminOverview: build.query<AdminOverview, void>({
      query: () => ({ url: '/admin/overview' }),
      providesTags: [...TAGS, 'OrderList'],
    }),
    getAdminStore: build.query<AdminStoreDetail, string>({
      query: (storeId) => ({ url: `/admin/stores/${encodeURIComponent(storeId)}` }),
      providesTags: TAGS,
    }),
    getBuyer: build.query<AdminBuyer, string>({
      query: (buyerId) => ({ url: `/admin/buyers/${buyerId}` }),
      providesTags: TAGS,
    }),
    listAdminStores: build.infiniteQuery<Page<AdminStore>, Filters<AdminStoresQuery>, Cursor>(
      createListOptions('/admin/stores'),
    ),
    listAdminOrders: build.infiniteQuery<Page<Order>, Filters<AdminSearchQuery>, Cursor>({
      ...createListOptions('/admin/orders'),
      providesTags: [...TAGS, 'OrderList'],
    }),
    listBuyers: build.infiniteQuery<Page<AdminBuyer>, Filters<AdminSearchQuery>, Cursor>(
      createListOptions('/admin/buyers'),
    ),
    listVisibleProducts: build.infiniteQuery<Page<ModeratedProduct>, { q: string; storeId?: string }, Cursor>(
      createListOptions('/products'),
    ),
    listHiddenProducts: build.infiniteQuery<Page<ModeratedProduct>, void, Cursor>(
      createListOptions('/admin/hidden-products'),
    ),
    listAuditEntries: build.infiniteQuery<Page<AuditEntry>, Filters<AuditLogQuery>, Cursor>({
      ...createListOptions('/admin/log'),
      providesTags: [...TAGS, 'OrderList'],
    }),
    decideOnStore: build.mutation<Store, StoreDecisionInput & { storeId: string }>({
      query: ({ storeId, ...data }) => ({ url: `/admin/stores/${storeId}`, method: 'PATCH', data }),
      invalidatesTags: [...TAGS, 'Catalogue'],
    }),
    setProductVisibility: build.mutation<ModeratedProduct, ProductVisibilityInput & { productId: string }>({
      query: ({ productId, ...data }) => ({ url: `/admin/products/${productId}`, method: 'PATCH', data }),
      invalidatesTags: [...TAGS, 'Catalogue'],
    }),
    setOrderingBlocked: build.mutation<AdminBuyer, BuyerBlockInput & { buyerId: string }>({
      query: ({ buyerId, ...data }) => ({ url: `/admin/buyers/${buyerId}`, method: 'PATCH', data }),
      invalidatesTags: TAGS,
    }),
  }),
});

export const {
  useGetAdminOverviewQuery,
  useGetAdminStoreQuery,
  useGetBuyerQuery,
  useListAdminStoresInfiniteQuery,
  useListAdminOrdersInfiniteQuery,
  useListBuyersInfiniteQuery,
  useListVisibleProductsInfiniteQuery,
  useListHiddenProductsInfiniteQuery,
  useListAuditEntriesInfiniteQuery,
  useDecideOnStoreMutation,
  useSetProductVisibilityMutation,
  useSetOrderingBlockedMutation,
} = adminApi;
