import { pageQuerySchema } from '../api/pagination';
import { governorateField } from '../geography/governorate-field';
import { GOVERNORATES, type Governorate } from '../geography/governorates';
import { LIMITS } from '../limits';
import { photoUrlField } from '../media/photo-url-field';
import { phoneField } from '../phone/phone-field';
import { amountField, createTextField, idField, integerField, reasonField } from '../validation/fields';
import { array, boolean, object, type InferType } from '../validation/yup';
import { STORE_LIMITS } from './limits';

const nameField = createTextField(LIMITS.nameLength).required();

const governoratesField = array(governorateField.required())
  .transform((value: unknown) => (Array.isArray(value) ? [...new Set(value)] : value))
  .min(1)
  .max(GOVERNORATES.length)
  .required();

const deliveryOverrideField = object({
  feeIqd: amountField.nullable().default(null),
  days: integerField.min(1).max(STORE_LIMITS.deliveryDays).nullable().default(null),
})
  .optional()
  .default(undefined);

const deliveryOverrideFields = Object.fromEntries(
  GOVERNORATES.map((governorate) => [governorate, deliveryOverrideField]),
) as Record<Governorate, typeof deliveryOverrideField>;

export const storeApplicationSchema = object({
  name: nameField,
  licencePhotoUrl: photoUrlField.required(),
  governorates: governoratesField,
  contactPhone: phoneField.required(),
  deliveryFeeIqd: amountField.required(),
});
export type StoreApplicationInput = InferType<typeof storeApplicationSchema>;

export const storeProfileSchema = object({
  name: nameField,
  contactPhone: phoneField.required(),
  logoUrl: photoUrlField.nullable(),
  coverUrl: photoUrlField.nullable(),
  about: createTextField(STORE_LIMITS.aboutLength),
});

export const storeDeliverySchema = object({
  governorates: governoratesField,
  deliveryFeeIqd: amountField.required(),
  deliveryOverrides: object(deliveryOverrideFields).optional().default(undefined),
});

export const storePolicySchema = object({ policy: createTextField(STORE_LIMITS.policyLength) });

export const storeSettingsSchema = storeProfileSchema
  .concat(storeDeliverySchema)
  .concat(storePolicySchema)
  .partial();
export type StoreSettingsInput = InferType<typeof storeSettingsSchema>;

export const storeDirectoryQuerySchema = pageQuerySchema.shape({
  q: createTextField(LIMITS.searchLength),
  verified: boolean(),
  governorate: governorateField,
});
export type StoreDirectoryQuery = InferType<typeof storeDirectoryQuerySchema>;

const permissionField = boolean().default(false);

const permissionsField = object({
  orders: permissionField,
  products: permissionField,
  chat: permissionField,
  reports: permissionField,
})
  .default(undefined)
  .required();

export const inviteStaffSchema = object({ phone: phoneField.required(), perms: permissionsField });
export type InviteStaffInput = InferType<typeof inviteStaffSchema>;

export const updateStaffSchema = object({ perms: permissionsField, reason: reasonField });
export type UpdateStaffInput = InferType<typeof updateStaffSchema>;

export const removeStaffSchema = object({ reason: reasonField });

export const offerTransferSchema = object({ memberId: idField.required() });
