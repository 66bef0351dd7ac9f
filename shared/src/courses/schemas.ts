import { LIMITS } from '../limits';
import { createChoiceField, createTextField, idField } from '../validation/fields';
import { array, boolean, object, type InferType } from '../validation/yup';
import { COURSE_LIMITS } from './limits';
import { COURSE_TOPICS, PUBLICATION_STATUSES } from './types';

const titleField = createTextField(LIMITS.titleLength).required();
const statusField = createChoiceField(PUBLICATION_STATUSES).required();

export const courseSchema = object({
  topic: createChoiceField(COURSE_TOPICS).required(),
  title: titleField,
  description: createTextField(COURSE_LIMITS.descriptionLength).default(''),
  status: statusField,
});
export type CourseInput = InferType<typeof courseSchema>;

export const lessonSchema = object({
  title: titleField,
  bodyMarkdown: createTextField(COURSE_LIMITS.lessonLength).required(),
  status: statusField,
});
export type LessonInput = InferType<typeof lessonSchema>;

export const reorderSchema = object({
  ids: array(idField.required()).max(COURSE_LIMITS.courseCount).required(),
});

export const progressChangesSchema = object({
  changes: array(object({ lessonId: idField.required(), done: boolean().required() }).required())
    .max(COURSE_LIMITS.progressChangeCount)
    .required(),
});
