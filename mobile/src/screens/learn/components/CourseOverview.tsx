import type { CourseSummary } from '@nahar/shared/courses/types';
import { ProgressBar, Row, Stack, Text } from '../../../components';
import { useCoursesText } from '../../../i18n/courses';
import { useLearnText } from '../../../i18n/learn';
import { useCourseProgress } from '../hooks/useCourseProgress';
import { TopicArt } from './TopicArt';

const ART_SIZE = 88;

/** The content of a course's card: topic, title, length, description and progress. */
export function CourseOverview({ course }: { course: CourseSummary }) {
  const t = useLearnText();
  const coursesText = useCoursesText();
  const getCourseProgress = useCourseProgress();
  const { doneCount, isComplete } = getCourseProgress(course);
  const lessonCount = course.lessons.length;
  const minuteCount = course.lessons.reduce((total, lesson) => total + lesson.readingMinutes, 0);
  const progressText = t('progress', { done: doneCount, total: lessonCount });

  return (
    <>
      <Row gap="md">
        <TopicArt topic={course.topic} size={ART_SIZE} />
        <Stack flex gap="none">
          <Text variant="caption" weight="medium" tone="accent">
            {coursesText(`topics.${course.topic}`)}
          </Text>
          <Text variant="heading" userText>
            {course.title}
          </Text>
          <Text variant="caption" tone="muted">
            {coursesText('lessons', { count: lessonCount })} ·{' '}
            {coursesText('minutes', { count: minuteCount })}
          </Text>
        </Stack>
      </Row>
      {course.description !== '' && (
        <Text variant="small" tone="secondary" userText>
          {course.description}
        </Text>
      )}
      {lessonCount > 0 && (
        <Row gap="md" style={{ marginTop: 'auto' }}>
          <Stack flex>
            <ProgressBar
              value={doneCount / lessonCount}
              label={progressText}
              tone={isComplete ? 'success' : undefined}
            />
          </Stack>
          <Text variant="caption" weight="medium" tone={isComplete ? 'success' : 'muted'}>
            {isComplete ? t('completed') : progressText}
          </Text>
        </Row>
      )}
    </>
  );
}
