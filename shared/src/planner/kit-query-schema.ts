import { governorateField } from '../geography/governorate-field';
import { integerField } from '../validation/fields';
import { object, type InferType } from '../validation/yup';

/** Above any size that the planner's form can produce, and within PostgreSQL's `integer`. */
const MAX_RATING = 2_000_000_000;

const ratingField = integerField.min(1).max(MAX_RATING).required();

export const kitQuerySchema = object({
  governorate: governorateField.required(),
  arrayWatts: ratingField,
  inverterWatts: ratingField,
  lithiumWh: ratingField,
  /** Without it, kits have lithium batteries only. */
  leadAcidWh: ratingField.optional(),
});
export type KitQuery = InferType<typeof kitQuerySchema>;
