import type { Governorate } from '../geography/governorates';
import type { Language } from '../language';

export const SIGN_IN_CODE_LENGTH = 6;
export const CODE_RESEND_SECONDS = 30;

export type UserRole = 'buyer' | 'admin';

export interface User {
  id: string;
  phone: string;
  /** Null, like `governorate`, until a new user completes the profile. */
  name: string | null;
  governorate: Governorate | null;
  role: UserRole;
  /** The language of push notifications and SMS. */
  language: Language;
  pushOrders: boolean;
  pushChat: boolean;
  createdAt: string;
  deleted: boolean;
}

export interface Tokens {
  accessToken: string;
  /** Absent when the request asked for the cookie. */
  refreshToken?: string;
}

export interface SignInResult extends Tokens {
  profileMissing: boolean;
  user: User;
}

export interface DeliveryAddress {
  governorate: Governorate;
  city: string;
  details: string;
}

export interface Address extends DeliveryAddress {
  id: string;
  userId: string;
}
