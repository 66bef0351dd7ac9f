import { selectIsLive, selectIsOnline } from '../store/connectionSlice';
import { useAppSelector } from '../store/hooks';

/** Whether the server is reachable. */
export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}

/** Whether the socket is connected. */
export function useIsLive(): boolean {
  return useAppSelector(selectIsLive);
}
