import type { Page } from '@nahar/shared/api/pagination';
import type { ReportRequestInput } from '@nahar/shared/reports/schemas';
import type { DayRange, ReportRequest, SalesSummary } from '@nahar/shared/reports/types';
import { baseApi } from './baseApi';

const RECENT_REPORT_COUNT = 5;

export const reportsApi = baseApi.enhanceEndpoints({ addTagTypes: ['OrderList', 'Report'] }).injectEndpoints({
  endpoints: (build) => ({
    getSalesSummary: build.query<SalesSummary, DayRange & { storeId: string }>({
      query: ({ storeId, ...params }) => ({ url: `/stores/${storeId}/sales`, params }),
      providesTags: ['OrderList'],
    }),
    listReports: build.query<Page<ReportRequest>, string>({
      query: (storeId) => ({ url: `/stores/${storeId}/reports`, params: { limit: RECENT_REPORT_COUNT } }),
      providesTags: ['Report'],
    }),
    requestReport: build.mutation<ReportRequest, ReportRequestInput & { storeId: string }>({
      query: ({ storeId, ...data }) => ({ url: `/stores/${storeId}/reports`, method: 'POST', data }),
      invalidatesTags: ['Report'],
    }),
    retryReport: build.mutation<ReportRequest, ReportRequest>({
      query: ({ storeId, id }) => ({
        url: `/stores/${storeId}/reports/${id}/retry`,
        method: 'POST',
        data: {},
      }),
      invalidatesTags: ['Report'],
    }),
  }),
});

export const {
  useGetSalesSummaryQuery,
  useListReportsQuery,
  useRequestReportMutation,
  useRetryReportMutation,
} = reportsApi;
