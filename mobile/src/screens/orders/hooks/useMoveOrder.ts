import type { MoveOrderInput } from '@nahar/shared/orders/schemas';
import { advanceCachedOrder } from '../../../api/advanceCachedOrder';
import { useMoveOrderMutation } from '../../../api/ordersApi';
import { useErrorToast } from '../../../components';
import { useAppDispatch } from '../../../store/hooks';

/** `moveOrder` resolves to whether the move succeeded, and shows a failure in a toast. */
export function useMoveOrder(orderId: string) {
  const dispatch = useAppDispatch();
  const showErrorToast = useErrorToast();
  const [sendMove, { isLoading: isMoving }] = useMoveOrderMutation();

  async function moveOrder(input: MoveOrderInput): Promise<boolean> {
    const { data: order, error } = await sendMove({ orderId, ...input });
    const move = order?.history.at(-1);
    if (move) dispatch(advanceCachedOrder({ orderId, status: move.status, at: move.at }));
    if (error) showErrorToast(error);
    return !error;
  }

  return { moveOrder, isMoving };
}
