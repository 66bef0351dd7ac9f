import type { MoveOrderInput } from '@nahar/shared/orders/schemas';
import { useMoveOrderMutation } from '../../../api/ordersApi';
import { useErrorToast } from '../../../components';

/** `moveOrder` resolves to whether the move succeeded, and shows a failure in a toast. */
export function useMoveOrder(orderId: string) {
  const showErrorToast = useErrorToast();
  const [sendMove, { isLoading: isMoving }] = useMoveOrderMutation();

  async function moveOrder(input: MoveOrderInput): Promise<boolean> {
    const { error } = await sendMove({ orderId, ...input });
    if (error) showErrorToast(error);
    return !error;
  }

  return { moveOrder, isMoving };
}
