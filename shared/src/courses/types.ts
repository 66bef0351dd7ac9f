export const COURSE_TOPICS = ['basics', 'types', 'design_install', 'maintenance'] as const;
export type CourseTopic = (typeof COURSE_TOPICS)[number];

export const PUBLICATION_STATUSES = ['draft', 'published'] as const;
export type PublicationStatus = (typeof PUBLICATION_STATUSES)[number];

export interface LessonSummary {
  id: string;
  courseId: string;
  title: string;
  status: PublicationStatus;
  readingMinutes: number;
}

export interface Lesson extends LessonSummary {
  bodyMarkdown: string;
  imageUrls: string[];
}

export interface CourseSummary {
  id: string;
  topic: CourseTopic;
  title: string;
  description: string;
  status: PublicationStatus;
  lessons: LessonSummary[];
}

export interface Course extends CourseSummary {
  lessons: Lesson[];
}

export interface LessonRef {
  courseId: string;
  lessonId: string;
}

export interface LessonProgress extends LessonRef {
  userId: string;
  doneAt: string;
}

export interface ProgressChange {
  lessonId: string;
  done: boolean;
}
