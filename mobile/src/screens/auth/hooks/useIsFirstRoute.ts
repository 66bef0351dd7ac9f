import { useNavigationState, useRoute } from '@react-navigation/native';

/** True when no screen is below this one. Unlike `canGoBack`, it is unaffected by a screen pushed on top. */
export function useIsFirstRoute(): boolean {
  const { key } = useRoute();
  return useNavigationState((state) => state.routes[0]?.key === key);
}
