import { pageQuerySchema } from '../api/pagination';
import { LIMITS } from '../limits';
import { createTextField, idField, integerField, reasonField } from '../validation/fields';
import { boolean, object, type InferType } from '../validation/yup';

const starsField = integerField.min(1).max(5);
const reviewTextField = createTextField(LIMITS.reviewLength);

export const reviewContentSchema = object({
  stars: starsField.required(),
  text: reviewTextField.default(''),
});

export const createReviewSchema = reviewContentSchema.shape({
  orderId: idField.required(),
  productId: idField.required(),
});
export type CreateReviewInput = InferType<typeof createReviewSchema>;

export const reviewReplySchema = object({ text: reviewTextField.required() });

export const reviewsQuerySchema = pageQuerySchema.shape({
  productId: idField.when('storeId', ([storeId], field) => (storeId ? field : field.required())),
  storeId: idField,
  stars: starsField,
});
export type ReviewsQuery = InferType<typeof reviewsQuerySchema>;

export const moderationQuerySchema = pageQuerySchema.shape({
  hidden: boolean().default(false),
  stars: starsField,
});
export type ModerationQuery = InferType<typeof moderationQuerySchema>;

export const moderateReviewSchema = object({
  hidden: boolean().required(),
  reason: reasonField.when('hidden', ([hidden], field) => (hidden ? field.required() : field)),
});
export type ModerateReviewInput = InferType<typeof moderateReviewSchema>;
