import type { Governorate } from '@nahar/shared/geography/governorates';
import type { DeliveryTerms } from '@nahar/shared/stores/types';
import { Text } from '../../../components';
import { useDeliveryText } from '../hooks/useDeliveryText';

interface DeliveryLineProps {
  terms: DeliveryTerms | null;
  governorate: Governorate | null;
}

export function DeliveryLine({ terms, governorate }: DeliveryLineProps) {
  const { describeDelivery } = useDeliveryText();
  return (
    <Text variant="caption" tone={terms ? 'secondary' : 'warning'}>
      {describeDelivery(terms, governorate)}
    </Text>
  );
}
