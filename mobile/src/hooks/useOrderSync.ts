import { applyOrderEvent } from '../api/applyOrderEvent';
import { useAppDispatch } from '../store/hooks';
import { useSocketEvent } from './useSocketEvent';

export function useOrderSync(): void {
  const dispatch = useAppDispatch();
  useSocketEvent('order:status', (event) => dispatch(applyOrderEvent(event)));
}
