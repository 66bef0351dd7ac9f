import type { UpdateUserInput } from '@nahar/shared/accounts/schemas';
import type { Address, DeliveryAddress, User } from '@nahar/shared/accounts/types';
import type { Page } from '@nahar/shared/api/pagination';
import type { StoreMembership } from '@nahar/shared/stores/types';
import { baseApi } from './baseApi';

interface StoreOfferAnswer {
  storeId: string;
  offer: 'staff' | 'transfer';
  answer: 'accept' | 'decline';
}

export const accountApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['User', 'Address', 'Membership'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getUser: build.query<User, void>({ query: () => ({ url: '/me' }), providesTags: ['User'] }),
      updateUser: build.mutation<User, UpdateUserInput>({
        query: (data) => ({ url: '/me', method: 'PATCH', data }),
      }),
      deleteAccount: build.mutation<unknown, void>({ query: () => ({ url: '/me', method: 'DELETE' }) }),
      registerPushToken: build.mutation<unknown, string>({
        query: (token) => ({ url: '/me/push-tokens', method: 'POST', data: { token } }),
      }),
      listMemberships: build.query<Page<StoreMembership>, void>({
        query: () => ({ url: '/me/stores' }),
        providesTags: ['Membership'],
      }),
      answerStoreOffer: build.mutation<unknown, StoreOfferAnswer>({
        query: ({ storeId, offer, answer }) => ({
          url: `/stores/${storeId}/${offer}/${answer}`,
          method: 'POST',
          data: {},
        }),
        invalidatesTags: ['Membership'],
      }),
      listAddresses: build.query<Page<Address>, void>({
        query: () => ({ url: '/me/addresses' }),
        providesTags: ['Address'],
      }),
      createAddress: build.mutation<Address, DeliveryAddress>({
        query: (data) => ({ url: '/me/addresses', method: 'POST', data }),
        invalidatesTags: ['Address'],
      }),
      updateAddress: build.mutation<Address, DeliveryAddress & { id: string }>({
        query: ({ id, ...data }) => ({ url: `/me/addresses/${id}`, method: 'PATCH', data }),
        invalidatesTags: ['Address'],
      }),
      deleteAddress: build.mutation<unknown, string>({
        query: (id) => ({ url: `/me/addresses/${id}`, method: 'DELETE' }),
        invalidatesTags: ['Address'],
      }),
    }),
  });

export const {
  useGetUserQuery,
  useUpdateUserMutation,
  useDeleteAccountMutation,
  useListMembershipsQuery,
  useAnswerStoreOfferMutation,
  useListAddressesQuery,
  useCreateAddressMutation,
  useUpdateAddressMutation,
  useDeleteAddressMutation,
} = accountApi;
