import { CODE_RESEND_SECONDS } from '@nahar/shared/accounts/types';
import { toApiError } from '../../../api/apiError';
import { useRequestCodeMutation } from '../../../api/authApi';
import { useLanguage } from '../../../i18n';

export interface SentCode {
  phone: string;
  /** When another code may be requested, in epoch milliseconds. */
  resendAt: number;
}

/** Returns a function that requests a sign-in code, and rejects with an `ApiError`. */
export function useSendCode(): (phone: string) => Promise<SentCode> {
  const language = useLanguage();
  const [requestCode] = useRequestCodeMutation();

  return async (phone) => {
    const { error } = await requestCode({ phone, language });
    const details = error && toApiError(error).details;
    // Within the resend interval a code is already on its way, for example after a lost reply or a reload.
    if (error && details?.limit !== 'codeResend') throw error;
    return { phone, resendAt: Date.now() + (details?.retryAfterSeconds ?? CODE_RESEND_SECONDS) * 1000 };
  };
}
