import type {
  MoveOrderInput,
  OrderStatusFilter,
  PlaceOrdersInput,
  QuoteInput,
} from '@nahar/shared/orders/schemas';
import { isLaterStatus } from '@nahar/shared/orders/status';
import type { Order, OrderPage, Quote } from '@nahar/shared/orders/types';
import { baseApi } from './baseApi';
import { cursorPagination, type Cursor } from './pagination';

interface BuyerOrderFilters {
  status?: OrderStatusFilter;
  storeId?: string;
}

interface StoreOrderFilters {
  storeId: string;
  status?: OrderStatusFilter;
  q?: string;
  buyerId?: string;
}

export const ordersApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['Order', 'OrderList', 'Quote'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getQuote: build.query<Quote & Pick<QuoteInput, 'governorate'>, QuoteInput>({
        query: (data) => ({ url: '/orders/quote', method: 'POST', data }),
        transformResponse: (quote: Quote, _meta, { governorate }) => ({ ...quote, governorate }),
        providesTags: ['Quote'],
        keepUnusedDataFor: 0,
      }),
      placeOrders: build.mutation<{ orders: Order[] }, { idempotencyKey: string; body: PlaceOrdersInput }>({
        query: ({ idempotencyKey, body }) => ({
          url: '/orders',
          method: 'POST',
          headers: { 'Idempotency-Key': idempotencyKey },
          data: body,
        }),
        invalidatesTags: (_result, error) => (error ? ['OrderList', 'Quote'] : ['OrderList']),
      }),
      findCheckout: build.query<{ orders: Order[] }, string>({
        query: (key) => ({ url: '/orders/checkout', params: { key } }),
        providesTags: ['OrderList'],
      }),
      getOrder: build.query<Order, string>({
        query: (id) => ({ url: `/orders/${encodeURIComponent(id)}` }),
        providesTags: (_result, _error, id) => [{ type: 'Order', id }],
        // A slow response can be older than a socket event that is already in the cache.
        merge: (cached, incoming) => (isLaterStatus(cached.status, incoming.status) ? cached : incoming),
      }),
      listOrders: build.infiniteQuery<OrderPage, BuyerOrderFilters, Cursor>({
        infiniteQueryOptions: cursorPagination,
        query: ({ queryArg, pageParam }) => ({ url: '/orders', params: { ...queryArg, cursor: pageParam } }),
        providesTags: ['OrderList'],
      }),
      listStoreOrders: build.infiniteQuery<OrderPage, StoreOrderFilters, Cursor>({
        infiniteQueryOptions: cursorPagination,
        query: ({ queryArg: { storeId, ...filters }, pageParam }) => ({
          url: `/stores/${storeId}/orders`,
          params: { ...filters, cursor: pageParam },
        }),
        providesTags: ['OrderList'],
      }),
      countPendingOrders: build.query<number, string>({
        query: (storeId) => ({ url: `/stores/${storeId}/orders`, params: { status: 'pending', limit: 1 } }),
        transformResponse: (page: OrderPage) => page.counts?.pending ?? 0,
        providesTags: ['OrderList'],
      }),
      moveOrder: build.mutation<Order, MoveOrderInput & { orderId: string }>({
        query: ({ orderId, ...data }) => ({ url: `/orders/${orderId}/status`, method: 'POST', data }),
        // Also runs after an error, so `invalid_move` refreshes a stale screen.
        invalidatesTags: (_result, _error, { orderId }) => [{ type: 'Order', id: orderId }, 'OrderList'],
      }),
    }),
  });

export const {
  useGetQuoteQuery,
  useFindCheckoutQuery,
  useGetOrderQuery,
  useListOrdersInfiniteQuery,
  useListStoreOrdersInfiniteQuery,
  useCountPendingOrdersQuery,
  useMoveOrderMutation,
} = ordersApi;
