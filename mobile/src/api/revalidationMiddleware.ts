import { isFulfilled, type Middleware, type UnknownAction } from '@reduxjs/toolkit';
import { baseApi } from './baseApi';
import type { ResponseMeta } from './baseQuery';

interface FulfilledQueryMeta {
  arg: { endpointName: string; originalArgs: unknown };
  baseQueryMeta?: ResponseMeta;
}

/** Endpoints are injected at run time, so the type of `baseApi` does not list them. */
type InjectedEndpoints = Record<
  string,
  { initiate(args: unknown, options: { subscribe: false; forceRefetch: true }): UnknownAction } | undefined
>;

/** Refetches a query that was answered from the offline cache. */
export const revalidationMiddleware: Middleware = (store) => (next) => (action) => {
  const result = next(action);
  if (isFulfilled(action)) {
    const { arg, baseQueryMeta } = action.meta as FulfilledQueryMeta;
    const endpoints: InjectedEndpoints = baseApi.endpoints;
    const endpoint = baseQueryMeta?.needsRevalidation ? endpoints[arg.endpointName] : undefined;
    if (endpoint)
      store.dispatch(endpoint.initiate(arg.originalArgs, { subscribe: false, forceRefetch: true }));
  }
  return result;
};
