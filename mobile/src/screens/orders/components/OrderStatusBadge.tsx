import type { OrderStatus } from '@nahar/shared/orders/status';
import { Badge } from '../../../components';
import { useTheme } from '../../../theme';
import { useOrderFormat } from '../hooks/useOrderFormat';

export function OrderStatusBadge({ status }: { status: OrderStatus }) {
  const format = useOrderFormat();
  const { statusColors } = useTheme();
  return <Badge label={format.status(status)} color={statusColors[status]} />;
}
