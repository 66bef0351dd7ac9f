import type { StoreStatus } from '@nahar/shared/stores/types';
import { ORDER_STATUS_COLORS } from '@nahar/shared/tokens/colors';
import { Badge } from '../../../components';
import { useAdminText } from '../../../i18n/admin';

export const STORE_STATUS_COLORS: Record<StoreStatus, string> = {
  pending: ORDER_STATUS_COLORS.pending,
  approved: ORDER_STATUS_COLORS.delivered,
  rejected: ORDER_STATUS_COLORS.rejected,
  suspended: ORDER_STATUS_COLORS.confirmed,
  closed: ORDER_STATUS_COLORS.cancelled,
};

export function StoreStatusBadge({ status }: { status: StoreStatus }) {
  const t = useAdminText();
  return <Badge color={STORE_STATUS_COLORS[status]} label={t(`stores.statuses.${status}`)} />;
}
