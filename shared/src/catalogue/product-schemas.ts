import { LIMITS } from '../limits';
import { photoUrlField } from '../media/photo-url-field';
import { normalizeDigits } from '../text/digits';
import { createTextField, integerField, priceField } from '../validation/fields';
import { array, boolean, object, type InferType, type Schema } from '../validation/yup';
import { BATTERY_TYPE_LABELS, CATEGORY_LABELS, SALE_UNIT_LABELS } from './labels';
import { PRODUCT_LIMITS } from './product-limits';
import { createLabelledChoiceField, createMeasurementField, specsField } from './spec-fields';
import { isSpecRequired, SPECS, type NumberSpec, type TopLevelSpecKey } from './specs';
import { CATEGORIES } from './types';

/** Every product field, optional. A price list validates single cells with these. */
export const PRODUCT_FIELDS = {
  category: createLabelledChoiceField(CATEGORY_LABELS),
  title: createTextField(LIMITS.titleLength),
  sku: createTextField(PRODUCT_LIMITS.skuLength).transform((value: unknown) =>
    typeof value === 'string' ? normalizeDigits(value).trim() : value,
  ),
  brand: createTextField(PRODUCT_LIMITS.brandLength),
  modelKey: createTextField(PRODUCT_LIMITS.modelKeyLength),
  description: createTextField(PRODUCT_LIMITS.descriptionLength),
  warrantyMonths: integerField.min(0).max(PRODUCT_LIMITS.warrantyMonths).nullable(),
  saleUnit: createLabelledChoiceField(SALE_UNIT_LABELS),
  priceIqd: priceField,
  offerPriceIqd: priceField.nullable(),
  photos: array(photoUrlField.required()).max(LIMITS.productPhotoCount),
  watts: createMeasurementField(SPECS.watts as NumberSpec).nullable(),
  batteryType: createLabelledChoiceField(BATTERY_TYPE_LABELS).nullable(),
  capacityAh: createMeasurementField(SPECS.capacityAh as NumberSpec).nullable(),
  specs: specsField,
  active: boolean(),
};

export const stockField = integerField.min(0).max(LIMITS.stock);

function requireByCategory<Field extends Schema>(key: TopLevelSpecKey, field: Field): Field {
  const requiredField = field.required();
  const categories: unknown[] = CATEGORIES.filter((category) => isSpecRequired(category, key));
  return field.when('category', ([category]) => (categories.includes(category) ? requiredField : field));
}

export const createProductSchema = object({
  ...PRODUCT_FIELDS,
  category: PRODUCT_FIELDS.category.required(),
  title: PRODUCT_FIELDS.title.required(),
  priceIqd: PRODUCT_FIELDS.priceIqd.required(),
  stock: stockField.required(),
  watts: requireByCategory('watts', PRODUCT_FIELDS.watts),
  batteryType: requireByCategory('batteryType', PRODUCT_FIELDS.batteryType),
  capacityAh: requireByCategory('capacityAh', PRODUCT_FIELDS.capacityAh),
});
export type CreateProductInput = InferType<typeof createProductSchema>;

/** An absent field is left alone; `photos` and `specs` are replaced whole. Stock changes by a difference. */
export const updateProductSchema = object({
  ...PRODUCT_FIELDS,
  title: PRODUCT_FIELDS.title.min(1),
  stockDelta: integerField.min(-LIMITS.stock).max(LIMITS.stock),
});
export type UpdateProductInput = InferType<typeof updateProductSchema>;
