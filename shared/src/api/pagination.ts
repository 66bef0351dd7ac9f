import { LIMITS } from '../limits';
import { idField, integerField } from '../validation/fields';
import { object, type InferType } from '../validation/yup';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

const DEFAULT_PAGE_SIZE = 24;

export const pageSizeField = integerField.min(1).max(LIMITS.pageSize).default(DEFAULT_PAGE_SIZE);

/** Query of a list that is sorted by id alone. Ids are time-ordered, so the cursor is the last id. */
export const pageQuerySchema = object({ cursor: idField, limit: pageSizeField });
export type PageQuery = InferType<typeof pageQuerySchema>;
