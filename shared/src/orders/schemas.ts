import { addressSchema } from '../accounts/schemas';
import { pageQuerySchema } from '../api/pagination';
import { getBaghdadDay } from '../dates/baghdad-time';
import { dayField } from '../dates/day-field';
import { governorateField } from '../geography/governorate-field';
import { LIMITS } from '../limits';
import { phoneField } from '../phone/phone-field';
import {
  amountField,
  createChoiceField,
  createTextField,
  idField,
  integerField,
  reasonField,
} from '../validation/fields';
import { encodeIssue } from '../validation/issues';
import { array, object, type InferType } from '../validation/yup';
import { ORDER_STATUSES } from './status';

export const quantityField = integerField.min(1).max(LIMITS.lineQuantity).required();

const itemsField = array(object({ productId: idField.required(), qty: quantityField }).required())
  .min(1)
  .max(LIMITS.checkoutLineCount)
  .required();

export const quoteSchema = object({ items: itemsField, governorate: governorateField.nullable() });
export type QuoteInput = InferType<typeof quoteSchema>;
export type RequestedItem = QuoteInput['items'][number];

export const deliveryDetailsSchema = object({
  address: addressSchema.required(),
  phone: phoneField.required(),
  note: createTextField(LIMITS.noteLength).default(''),
});

export const placeOrdersSchema = deliveryDetailsSchema.shape({
  items: itemsField,
  expectedTotalIqd: amountField.max(Number.MAX_SAFE_INTEGER).required(),
});
export type PlaceOrdersInput = InferType<typeof placeOrdersSchema>;

export const shipmentSchema = object({
  driverName: createTextField(LIMITS.nameLength),
  driverPhone: phoneField,
  expectedDay: dayField.test('future', encodeIssue('date_in_past'), (day) => !day || day >= getBaghdadDay()),
});

export const moveOrderSchema = shipmentSchema.shape({
  status: createChoiceField(ORDER_STATUSES).required(),
  reason: reasonField,
});
export type MoveOrderInput = InferType<typeof moveOrderSchema>;

export const ORDER_STATUS_FILTERS = ['open', 'ended', ...ORDER_STATUSES] as const;
export type OrderStatusFilter = (typeof ORDER_STATUS_FILTERS)[number];

export const buyerOrdersQuerySchema = pageQuerySchema.shape({
  status: createChoiceField(ORDER_STATUS_FILTERS),
  storeId: idField,
});

export const storeOrdersQuerySchema = pageQuerySchema.shape({
  status: createChoiceField(ORDER_STATUS_FILTERS),
  buyerId: idField,
  /** An order number, a phone number, or the first or last digits of a phone number. */
  q: createTextField(LIMITS.searchLength),
});
