import type { MoveOrderInput } from '@nahar/shared/orders/schemas';
import { listNextStatuses } from '@nahar/shared/orders/status';
import type { Order } from '@nahar/shared/orders/types';
import { useState } from 'react';
import { Button, showToast, type IconName } from '../../../../components';
import { useStoreOrdersText } from '../../../../i18n/storeOrders';
import { useMoveOrder } from '../../../orders/hooks/useMoveOrder';
import { useOrderFormat } from '../../../orders/hooks/useOrderFormat';
import { MoveDialog } from './MoveDialog';

const STORE_MOVES = ['confirmed', 'shipped', 'delivered', 'rejected', 'undelivered'] as const;
type StoreMove = (typeof STORE_MOVES)[number];

/** The moves that lead towards delivery. The others end the order. */
const FORWARD_MOVE_ICONS: Partial<Record<StoreMove, IconName>> = {
  confirmed: 'check',
  shipped: 'truck-fast-outline',
  delivered: 'package-variant-closed-check',
};

interface MoveButtonsProps {
  order: Order;
  /** The variant of the forward move's button. */
  variant: 'primary' | 'outline';
  /** A card leaves "undelivered" to the order's detail. */
  compact?: boolean;
}

function MoveButton({ order, status, variant, compact }: MoveButtonsProps & { status: StoreMove }) {
  const t = useStoreOrdersText();
  const format = useOrderFormat();
  const { moveOrder, isMoving } = useMoveOrder(order.id);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const icon = FORWARD_MOVE_ICONS[status];

  async function submitMove(input: MoveOrderInput) {
    if (!(await moveOrder(input))) return;
    setIsDialogVisible(false);
    showToast({
      tone: 'success',
      message: t('moved', { number: order.number, status: format.status(status) }),
    });
  }

  return (
    <>
      <Button
        flex
        requiresNetwork
        compact={compact}
        icon={icon}
        variant={icon ? variant : 'danger'}
        label={t(`actions.${status}`)}
        loading={isMoving}
        onPress={() => (status === 'confirmed' ? submitMove({ status }) : setIsDialogVisible(true))}
      />
      {isDialogVisible && status !== 'confirmed' && (
        <MoveDialog
          order={order}
          status={status}
          isMoving={isMoving}
          onMove={submitMove}
          onClose={() => setIsDialogVisible(false)}
        />
      )}
    </>
  );
}

/** One button for each move that the status table allows the store. */
export function MoveButtons(props: MoveButtonsProps) {
  const nextStatuses = listNextStatuses(props.order.status, 'store');
  return STORE_MOVES.filter((status) => nextStatuses.includes(status))
    .filter((status) => !props.compact || status !== 'undelivered')
    .map((status) => <MoveButton key={status} {...props} status={status} />);
}
