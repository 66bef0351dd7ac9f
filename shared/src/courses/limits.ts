/** The largest course, `lessonCount` × `lessonLength` characters, fits in the app's offline cache. */
export const COURSE_LIMITS = {
  courseCount: 100,
  lessonCount: 50,
  lessonLength: 20_000,
  descriptionLength: 300,
  progressChangeCount: 500,
} as const;
