import { pageQuerySchema } from '../api/pagination';
import { LIMITS } from '../limits';
import { STORE_STATUSES } from '../stores/types';
import { createChoiceField, createTextField, idField, reasonField } from '../validation/fields';
import { boolean, object, type InferType } from '../validation/yup';
import { AUDIT_GROUPS } from './audit';

function requireReasonWhen(fieldName: string, value: string | boolean) {
  return reasonField.when(fieldName, { is: value, then: (field) => field.required() });
}

export const adminSearchQuerySchema = pageQuerySchema.shape({ q: createTextField(LIMITS.searchLength) });
export type AdminSearchQuery = InferType<typeof adminSearchQuerySchema>;

export const adminStoresQuerySchema = adminSearchQuerySchema.shape({
  status: createChoiceField(STORE_STATUSES),
});
export type AdminStoresQuery = InferType<typeof adminStoresQuerySchema>;

export const auditLogQuerySchema = pageQuerySchema.shape({
  group: createChoiceField(AUDIT_GROUPS),
  storeId: idField,
});
export type AuditLogQuery = InferType<typeof auditLogQuerySchema>;

export const storeDecisionSchema = object({
  status: createChoiceField(STORE_STATUSES),
  verified: boolean(),
  reason: requireReasonWhen('status', 'rejected'),
});
export type StoreDecisionInput = InferType<typeof storeDecisionSchema>;

export const productVisibilitySchema = object({
  hidden: boolean().required(),
  reason: requireReasonWhen('hidden', true),
});
export type ProductVisibilityInput = InferType<typeof productVisibilitySchema>;

export const buyerBlockSchema = object({
  orderingBlocked: boolean().required(),
  reason: requireReasonWhen('orderingBlocked', true),
});
export type BuyerBlockInput = InferType<typeof buyerBlockSchema>;
