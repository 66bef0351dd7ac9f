import { SIZES } from '@nahar/shared/tokens/metrics';
import { useWindowDimensions } from 'react-native';
import { Divider, Stack } from '../../../../components';
import { SplitView } from '../../../../components/data';
import { useAutoSelection } from '../../../../hooks/useAutoSelection';
import { useStoreOrders } from '../hooks/useStoreOrders';
import { OrderFilters } from './OrderFilters';
import { OrderTable } from './OrderTable';
import { StoreOrderDetail } from './StoreOrderDetail';

interface OrderSplitViewProps {
  orderId: string | undefined;
  onSelect: (orderId: string) => void;
}

export function OrderSplitView({ orderId, onSelect }: OrderSplitViewProps) {
  const orderList = useStoreOrders();
  const orders = orderList.query.currentData?.pages[0]?.items ?? [];
  const oldestPendingOrder = orders.filter(({ status }) => status === 'pending').at(-1);
  const { closePane } = useAutoSelection({
    paramName: 'orderId',
    selectedId: orderId,
    defaultId: (oldestPendingOrder ?? orders[0])?.id,
    filterKey: orderList.filterKey,
  });

  const filtersFitBesidePane = useWindowDimensions().width >= SIZES.wideContent;
  const filters = <OrderFilters orderList={orderList} />;

  return (
    <Stack flex gap="none">
      {!filtersFitBesidePane && (
        <>
          <Stack padding="lg">{filters}</Stack>
          <Divider />
        </>
      )}
      <SplitView
        list={
          <OrderTable
            orderList={orderList}
            header={filtersFitBesidePane && filters}
            selectedOrderId={orderId}
            onSelect={onSelect}
          />
        }
        detail={
          orderId && <StoreOrderDetail key={orderId} layout="pane" orderId={orderId} onClose={closePane} />
        }
      />
    </Stack>
  );
}
