import type { Tokens } from '@nahar/shared/accounts/types';
import * as SecureStore from 'expo-secure-store';

const STORAGE_KEY = 'nahar.tokens';

export const USES_REFRESH_COOKIE: boolean = false;

export async function loadTokens(): Promise<Tokens | null> {
  const json = await SecureStore.getItemAsync(STORAGE_KEY);
  return json === null ? null : (JSON.parse(json) as Tokens);
}

export async function saveTokens({ accessToken, refreshToken }: Tokens): Promise<void> {
  await SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify({ accessToken, refreshToken }), {
    // A refresh can finish while the phone is locked, and a backup must not carry a sign-in to another device.
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
}

export async function clearTokens(): Promise<void> {
  await SecureStore.deleteItemAsync(STORAGE_KEY);
}
