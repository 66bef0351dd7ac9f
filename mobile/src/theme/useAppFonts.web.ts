/** The first render does not wait for the downloads that `loadWebFonts` starts. */
export function useAppFonts(): boolean {
  return true;
}
