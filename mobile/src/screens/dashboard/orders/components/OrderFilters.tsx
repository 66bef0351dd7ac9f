import type { OrderStatusFilter } from '@nahar/shared/orders/schemas';
import { ORDER_STATUSES } from '@nahar/shared/orders/status';
import { Chip, ChipRow, Row, SearchField, Stack } from '../../../../components';
import { useCommonText } from '../../../../i18n';
import { useOrdersText } from '../../../../i18n/orders';
import { useStoreOrdersText } from '../../../../i18n/storeOrders';
import { useTheme } from '../../../../theme';
import { LiveBadge } from '../../../orders/components/LiveBadge';
import { countOrders } from '../../../orders/countOrders';
import { useOrderFormat } from '../../../orders/hooks/useOrderFormat';
import type { StoreOrderList } from '../hooks/useStoreOrders';

export function OrderFilters({ orderList }: { orderList: StoreOrderList }) {
  const t = useStoreOrdersText();
  const ordersText = useOrdersText();
  const common = useCommonText();
  const format = useOrderFormat();
  const { statusColors } = useTheme();
  const counts = orderList.query.data?.pages[0]?.counts;

  function getChipProps(filter: OrderStatusFilter | undefined) {
    return {
      count: counts && countOrders(counts, filter),
      selected: filter === orderList.status,
      onPress: () => orderList.setStatus(filter),
    };
  }

  return (
    <Stack gap="xs">
      <Row>
        <Stack flex>
          <SearchField
            label={t('search')}
            value={orderList.searchText}
            onChangeText={orderList.changeSearchText}
          />
        </Stack>
        <LiveBadge />
      </Row>
      <ChipRow>
        <Chip label={ordersText('filters.open')} {...getChipProps('open')} />
        {ORDER_STATUSES.map((status) => (
          <Chip
            key={status}
            label={format.status(status)}
            dotColor={statusColors[status]}
            {...getChipProps(status)}
          />
        ))}
        <Chip label={common('all')} {...getChipProps(undefined)} />
      </ChipRow>
    </Stack>
  );
}
