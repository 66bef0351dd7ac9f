import type { KitSearchResult } from '@nahar/shared/planner/kit';
import type { KitQuery } from '@nahar/shared/planner/kit-query-schema';
import { baseApi } from './baseApi';

const plannerApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    findKits: build.query<KitSearchResult, KitQuery>({
      query: (params) => ({ url: '/planner/kits', params }),
    }),
  }),
});

export const { useFindKitsQuery } = plannerApi;
