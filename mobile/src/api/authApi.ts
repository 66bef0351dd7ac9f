import type { RequestCodeInput, VerifyCodeInput } from '@nahar/shared/accounts/schemas';
import type { SignInResult } from '@nahar/shared/accounts/types';
import { USES_REFRESH_COOKIE } from '../services/token.service';
import { baseApi } from './baseApi';

const authApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    requestCode: build.mutation<unknown, RequestCodeInput>({
      query: (data) => ({ url: '/auth/otp', method: 'POST', data }),
    }),
    verifyCode: build.mutation<SignInResult, Omit<VerifyCodeInput, 'cookie'>>({
      query: (input) => ({
        url: '/auth/verify',
        method: 'POST',
        data: { ...input, cookie: USES_REFRESH_COOKIE },
      }),
    }),
    signOutEverywhere: build.mutation<unknown, void>({
      query: () => ({ url: '/auth/sign-out-everywhere', method: 'POST', data: {} }),
    }),
  }),
});

export const { useRequestCodeMutation, useVerifyCodeMutation, useSignOutEverywhereMutation } = authApi;
