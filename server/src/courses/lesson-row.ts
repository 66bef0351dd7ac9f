import { estimateReadingMinutes, extractImageUrls } from '@nahar/shared/courses/lesson-markdown';
import type { LessonInput } from '@nahar/shared/courses/schemas';

/** Adds the columns that are derived from the markdown. */
export function toLessonRow(input: LessonInput) {
  return {
    ...input,
    imageUrls: extractImageUrls(input.bodyMarkdown),
    readingMinutes: estimateReadingMinutes(input.bodyMarkdown),
  };
}
