import { useState } from 'react';
import { Button, ConfirmDialog } from '../../../components';
import { useOrdersText } from '../../../i18n/orders';
import { useMoveOrder } from '../hooks/useMoveOrder';

export function CancelOrderButton({ orderId }: { orderId: string }) {
  const t = useOrdersText();
  const { moveOrder, isMoving } = useMoveOrder(orderId);
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  async function cancelOrder() {
    if (await moveOrder({ status: 'cancelled' })) setIsDialogVisible(false);
  }

  return (
    <>
      <Button
        flex
        requiresNetwork
        variant="danger"
        label={t('cancel.action')}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        destructive
        visible={isDialogVisible}
        title={t('cancel.title')}
        message={t('cancel.message')}
        confirmLabel={t('cancel.confirm')}
        cancelLabel={t('cancel.keep')}
        loading={isMoving}
        onConfirm={cancelOrder}
        onClose={() => setIsDialogVisible(false)}
      />
    </>
  );
}
