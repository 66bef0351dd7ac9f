import { Badge } from '../../../components';
import { useIsLive, useIsOnline } from '../../../hooks/useConnection';
import { useOrdersText } from '../../../i18n/orders';

export function LiveBadge() {
  const t = useOrdersText();
  const isLive = useIsLive();
  const isOnline = useIsOnline();
  if (isLive) return <Badge dot tone="success" label={t('live')} />;
  return <Badge dot tone="muted" label={t(isOnline ? 'reconnecting' : 'offline')} />;
}
