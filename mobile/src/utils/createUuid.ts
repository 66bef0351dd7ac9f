import { getRandomValues } from 'expo-crypto';

/** Returns a version 4 UUID. A browser's `randomUUID` is missing on plain HTTP, such as a LAN address. */
export function createUuid(): string {
  const bytes = getRandomValues(new Uint8Array(15));
  const hex = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  return hex.replace(/(.{8})(.{4})(.{3})(.{3})(.{12})/, '$1-$2-4$3-8$4-$5');
}
