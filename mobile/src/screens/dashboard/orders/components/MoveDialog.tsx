import { ConfirmDialog, ReasonDialog } from '../../../../components';
import { useFormat } from '../../../../i18n';
import { useStoreOrdersText } from '../../../../i18n/storeOrders';
import { ShipmentDialog, type MoveDialogProps } from './ShipmentDialog';

interface StatusDialogProps extends MoveDialogProps {
  status: 'shipped' | 'delivered' | 'rejected' | 'undelivered';
  isMoving: boolean;
}

/** Asks for the details, the confirmation or the reason that a move to `status` takes. */
export function MoveDialog({ status, isMoving, order, onMove, onClose }: StatusDialogProps) {
  const t = useStoreOrdersText();
  const format = useFormat();
  if (status === 'shipped') return <ShipmentDialog order={order} onMove={onMove} onClose={onClose} />;

  const dialogProps = {
    visible: true,
    title: t(`${status}.title`, { number: order.number }),
    confirmLabel: t(`${status}.confirm`),
    loading: isMoving,
    onClose,
  };
  if (status === 'delivered') {
    const message = t('delivered.message', { total: format.iqd(order.totalIqd) });
    return <ConfirmDialog {...dialogProps} message={message} onConfirm={() => onMove({ status })} />;
  }

  const reasonsByStatus = {
    rejected: [t('rejected.outOfStock'), t('rejected.outOfArea'), t('rejected.unreachable')],
    undelivered: [t('undelivered.refused'), t('undelivered.unreachable')],
  };
  return (
    <ReasonDialog
      {...dialogProps}
      message={t('reasonMessage')}
      reasons={reasonsByStatus[status]}
      onConfirm={(reason) => onMove({ status, reason })}
    />
  );
}
