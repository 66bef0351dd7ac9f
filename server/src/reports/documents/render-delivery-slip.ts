import { formatDate } from '@nahar/shared/dates/format-date';
import { GOVERNORATE_NAMES } from '@nahar/shared/geography/governorates';
import { formatIqd } from '@nahar/shared/money/iqd';
import { isOrderOpen, ORDER_STATUS_LABELS } from '@nahar/shared/orders/status';
import type { Order } from '@nahar/shared/orders/types';
import { formatPhone } from '@nahar/shared/phone/format-phone';
import { isolateText } from '@nahar/shared/text/bidi';
import { formatNumber } from '@nahar/shared/text/numbers';
import { compilePdf } from './compile-pdf';

const SLIP_LANGUAGE = 'ar';

/** Returns label and value pairs, without the fields that the order lacks. */
function listDetailRows(order: Order): string[][] {
  const { governorate, city, details } = order.address;
  const valuesByLabel = {
    المشتري: order.buyerName,
    الهاتف: order.phone && formatPhone(order.phone),
    المحافظة: GOVERNORATE_NAMES[governorate][SLIP_LANGUAGE],
    المدينة: city,
    العنوان: details,
    ملاحظة: order.note,
    السائق: order.driverName,
    'هاتف السائق': order.driverPhone && formatPhone(order.driverPhone),
    'موعد التسليم': order.expectedDay && formatDate(order.expectedDay, SLIP_LANGUAGE),
  };
  return Object.entries(valuesByLabel).flatMap(([label, value]) =>
    value ? [[label, isolateText(value)]] : [],
  );
}

export function renderDeliverySlip(order: Order): Buffer {
  const formatAmount = (amountIqd: number) => formatIqd(amountIqd, SLIP_LANGUAGE);
  return compilePdf('delivery-slip.typ', {
    language: SLIP_LANGUAGE,
    number: String(order.number),
    date: formatDate(order.createdAt, SLIP_LANGUAGE),
    storeName: isolateText(order.store.name),
    storePhone: order.store.contactPhone && formatPhone(order.store.contactPhone),
    details: listDetailRows(order),
    items: order.items.map(({ title, qty, unitPriceIqd }) => [
      isolateText(title),
      formatNumber(qty),
      formatAmount(unitPriceIqd),
      formatAmount(unitPriceIqd * qty),
    ]),
    subtotal: formatAmount(order.subtotalIqd),
    deliveryFee: formatAmount(order.deliveryFeeIqd),
    total: formatAmount(order.totalIqd),
    endedStatus: isOrderOpen(order.status) ? null : ORDER_STATUS_LABELS[order.status][SLIP_LANGUAGE],
  });
}
