import type { Page } from '@nahar/shared/api/pagination';
import type {
  InviteStaffInput,
  StoreApplicationInput,
  StoreSettingsInput,
  UpdateStaffInput,
} from '@nahar/shared/stores/schemas';
import type { FirstStepsProgress, StaffMember, Store } from '@nahar/shared/stores/types';
import { baseApi } from './baseApi';

interface StoreKey {
  storeId: string;
}

interface MemberKey extends StoreKey {
  memberId: string;
}

/** The `account:changed` event invalidates this tag, which keeps the owner's store and staff live. */
const TAGS = ['Membership'] as const;
/** For a change that buyers see too. */
const PUBLIC_CHANGE_TAGS = [...TAGS, 'Catalogue'] as const;

const storesApi = baseApi.enhanceEndpoints({ addTagTypes: PUBLIC_CHANGE_TAGS }).injectEndpoints({
  endpoints: (build) => ({
    getOwnedStore: build.query<Store, string>({
      query: (storeId) => ({ url: `/stores/${storeId}` }),
      providesTags: TAGS,
    }),
    getFirstSteps: build.query<FirstStepsProgress, string>({
      query: (storeId) => ({ url: `/stores/${storeId}/first-steps` }),
      providesTags: TAGS,
    }),
    listStaff: build.query<Page<StaffMember>, string>({
      query: (storeId) => ({ url: `/stores/${storeId}/staff` }),
      providesTags: TAGS,
    }),
    applyForStore: build.mutation<Store, StoreApplicationInput>({
      query: (data) => ({ url: '/stores', method: 'POST', data }),
      invalidatesTags: TAGS,
    }),
    resubmitApplication: build.mutation<Store, StoreKey & StoreApplicationInput>({
      query: ({ storeId, ...data }) => ({ url: `/stores/${storeId}/application`, method: 'PUT', data }),
      invalidatesTags: TAGS,
    }),
    updateStoreSettings: build.mutation<Store, StoreKey & StoreSettingsInput>({
      query: ({ storeId, ...data }) => ({ url: `/stores/${storeId}`, method: 'PATCH', data }),
      invalidatesTags: PUBLIC_CHANGE_TAGS,
    }),
    closeStore: build.mutation<Store, string>({
      query: (storeId) => ({ url: `/stores/${storeId}/close`, method: 'POST', data: {} }),
      invalidatesTags: PUBLIC_CHANGE_TAGS,
    }),
    offerTransfer: build.mutation<unknown, MemberKey>({
      query: ({ storeId, ...data }) => ({ url: `/stores/${storeId}/transfer`, method: 'POST', data }),
      invalidatesTags: TAGS,
    }),
    withdrawTransfer: build.mutation<unknown, string>({
      query: (storeId) => ({ url: `/stores/${storeId}/transfer`, method: 'DELETE' }),
      invalidatesTags: TAGS,
    }),
    inviteStaff: build.mutation<StaffMember, StoreKey & InviteStaffInput>({
      query: ({ storeId, ...data }) => ({ url: `/stores/${storeId}/staff`, method: 'POST', data }),
      invalidatesTags: TAGS,
    }),
    updateStaff: build.mutation<StaffMember, MemberKey & UpdateStaffInput>({
      query: ({ storeId, memberId, ...data }) => ({
        url: `/stores/${storeId}/staff/${memberId}`,
        method: 'PATCH',
        data,
      }),
      invalidatesTags: TAGS,
    }),
    removeStaff: build.mutation<unknown, MemberKey & { reason: string }>({
      query: ({ storeId, memberId, ...data }) => ({
        url: `/stores/${storeId}/staff/${memberId}`,
        method: 'DELETE',
        data,
      }),
      invalidatesTags: TAGS,
    }),
    leaveStore: build.mutation<unknown, string>({
      query: (storeId) => ({ url: `/stores/${storeId}/staff/decline`, method: 'POST', data: {} }),
      invalidatesTags: TAGS,
    }),
  }),
});

export const {
  useGetOwnedStoreQuery,
  useGetFirstStepsQuery,
  useListStaffQuery,
  useApplyForStoreMutation,
  useResubmitApplicationMutation,
  useUpdateStoreSettingsMutation,
  useCloseStoreMutation,
  useOfferTransferMutation,
  useWithdrawTransferMutation,
  useInviteStaffMutation,
  useUpdateStaffMutation,
  useRemoveStaffMutation,
  useLeaveStoreMutation,
} = storesApi;
