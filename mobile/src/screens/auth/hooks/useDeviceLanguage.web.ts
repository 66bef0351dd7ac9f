/** expo-localization also loads the number formats of every locale, which delays the first screen. */
export function useDeviceLanguage(): string | null {
  return navigator.language.split('-')[0] ?? null;
}
