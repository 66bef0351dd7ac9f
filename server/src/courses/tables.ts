import type { CourseTopic, PublicationStatus } from '@nahar/shared/courses/types';
import type { Generated } from 'kysely';

declare module '../platform/database/tables' {
  interface Tables {
    courses: {
      id: Generated<string>;
      topic: CourseTopic;
      title: string;
      description: string;
      status: PublicationStatus;
      position: Generated<number>;
    };
    lessons: {
      id: Generated<string>;
      courseId: string;
      title: string;
      bodyMarkdown: string;
      imageUrls: string[];
      readingMinutes: number;
      status: PublicationStatus;
      position: Generated<number>;
    };
    lessonProgress: { userId: string; lessonId: string; doneAt: Generated<string> };
    installedCourseContent: { key: string; rowId: string };
  }
}
