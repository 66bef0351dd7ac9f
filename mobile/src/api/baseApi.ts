import { createApi } from '@reduxjs/toolkit/query/react';
import { baseQuery } from './baseQuery';

const STALE_AFTER_SECONDS = 10;

/** Each domain adds its tag types with `enhanceEndpoints` and its endpoints with `injectEndpoints`. */
export const baseApi = createApi({
  baseQuery,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: STALE_AFTER_SECONDS,
  endpoints: () => ({}),
});
