import type { DeliveryAddress } from '@nahar/shared/accounts/types';
import { getBaghdadDay } from '@nahar/shared/dates/baghdad-time';
import { ORDER_STATUS_LABELS, type OrderStatus } from '@nahar/shared/orders/status';
import { isolateText } from '@nahar/shared/text/bidi';
import { useFormat } from '../../../i18n';
import { useOrdersText } from '../../../i18n/orders';

/** `useFormat` with the formatters that order screens add. */
export function useOrderFormat() {
  const t = useOrdersText();
  const format = useFormat();
  return {
    ...format,
    status: (status: OrderStatus) => format.localized(ORDER_STATUS_LABELS[status]),
    area: ({ governorate, city }: DeliveryAddress) =>
      format.list([format.governorate(governorate), ...(city ? [isolateText(city)] : [])]),
    expectedDay: (day: string) =>
      t(day < getBaghdadDay() ? 'overdue' : 'expected', { day: format.relativeDay(day) }),
  };
}
