import { createApi } from '@reduxjs/toolkit/query/react';
import { baseQuery } from './baseQuery';

const STALE_AFTER_SECONDS = 10;

/** Each domain adds its tag types with `enhanceEndpoints` and its endpoints with `injectEndpoints`. */
export const baseApi = createApi({
  baseQuery,
  // The default defers every refetch until no request is pending, so one hanging request leaves lists stale.
  invalidationBehavior: 'immediately',
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: STALE_AFTER_SECONDS,
  endpoints: () => ({}),
});
