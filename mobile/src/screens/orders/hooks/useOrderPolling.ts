import { useIsFocused } from '@react-navigation/native';
import { useIsOnline } from '../../../hooks/useConnection';

const POLLING_INTERVAL_MS = 20_000;

/** Query options that refetch while the screen is visible, since an event can be lost on an open socket. */
export function useOrderPolling(enabled = true) {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  return {
    pollingInterval: enabled && isFocused && isOnline ? POLLING_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  };
}
