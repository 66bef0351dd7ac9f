import type { BaseQueryApi, BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';
import { probeServer } from '../services/network.service';
import { toApiError, type ApiError } from './apiError';
import { httpClient } from './httpClient';
import { readCacheEntry, removeCacheEntry, writeCacheEntry, type CachePartition } from './offlineCache';

interface EndpointOptions {
  /** Keeps responses on the device, to open at once and offline. For public data only. */
  offlineCache?: CachePartition;
}

export interface ResponseMeta {
  /** The response came from the device without asking the server, so the query must run again. */
  needsRevalidation?: boolean;
}

interface QueryCacheState {
  api: { queries: Record<string, { data?: unknown } | undefined> };
}

function hasDataInMemory({ getState, queryCacheKey = '' }: BaseQueryApi): boolean {
  return (getState() as QueryCacheState).api.queries[queryCacheKey]?.data !== undefined;
}

async function sendRequest(request: AxiosRequestConfig, signal: AbortSignal) {
  try {
    const { data } = await httpClient.request<unknown>({ ...request, signal });
    return { data };
  } catch (thrown) {
    const error = toApiError(thrown);
    if (error.code === 'network' && !signal.aborted) probeServer();
    return { error };
  }
}

export const baseQuery: BaseQueryFn<
  AxiosRequestConfig,
  unknown,
  ApiError,
  EndpointOptions,
  ResponseMeta
> = async (request, api, { offlineCache: partition } = {}) => {
  if (!partition) return sendRequest(request, api.signal);

  const key = httpClient.getUri(request);
  if (!hasDataInMemory(api)) {
    const data = await readCacheEntry(partition, key);
    if (data !== undefined) return { data, meta: { needsRevalidation: true } };
  }

  const result = await sendRequest(request, api.signal);
  if (!result.error) {
    void writeCacheEntry(partition, key, result.data);
  } else if (result.error.code === 'not_found') {
    void removeCacheEntry(partition, key);
  } else if (result.error.code === 'network') {
    const data = await readCacheEntry(partition, key);
    if (data !== undefined) return { data };
  }
  return result;
};
