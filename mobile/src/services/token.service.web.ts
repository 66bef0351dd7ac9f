// A browser keeps the access token in memory. The refresh token is an HttpOnly cookie.
import type { Tokens } from '@nahar/shared/accounts/types';

let tokens: Tokens | null = null;

export const USES_REFRESH_COOKIE: boolean = true;

export async function loadTokens(): Promise<Tokens | null> {
  return tokens;
}

export async function saveTokens({ accessToken }: Tokens): Promise<void> {
  tokens = { accessToken };
}

export async function clearTokens(): Promise<void> {
  tokens = null;
}
