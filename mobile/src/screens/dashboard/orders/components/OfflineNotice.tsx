import { Text } from '../../../../components';
import { useIsOnline } from '../../../../hooks/useConnection';
import { useStoreOrdersText } from '../../../../i18n/storeOrders';

export function OfflineNotice() {
  const t = useStoreOrdersText();
  if (useIsOnline()) return null;
  return (
    <Text role="status" variant="small" tone="warning">
      {t('offline')}
    </Text>
  );
}
