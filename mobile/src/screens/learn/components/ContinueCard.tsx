import type { CourseSummary } from '@nahar/shared/courses/types';
import { Button, Card, IconDisc, Row, Stack, Text } from '../../../components';
import { useLearnText } from '../../../i18n/learn';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useCourseProgress } from '../hooks/useCourseProgress';

/** Offers the next lesson of the last opened course, or else of the first course that is partly done. */
export function ContinueCard({ courses }: { courses: CourseSummary[] }) {
  const t = useLearnText();
  const navigation = useAppNavigation();
  const getCourseProgress = useCourseProgress();
  const unfinishedCourses = courses
    .map((course) => ({ ...course, ...getCourseProgress(course) }))
    .filter(({ nextLesson }) => nextLesson);
  const course =
    unfinishedCourses.find(({ isLastOpened }) => isLastOpened) ??
    unfinishedCourses.find(({ doneCount }) => doneCount > 0);
  if (!course?.nextLesson) return null;
  const lessonParams = { courseId: course.id, lessonId: course.nextLesson.id };

  return (
    <Card highlighted label={t('continueTitle')}>
      <Row gap="md">
        <IconDisc name="book-open-page-variant-outline" size={48} />
        <Stack flex gap="none">
          <Text variant="caption" weight="medium" tone="accent">
            {t('continueTitle')}
          </Text>
          <Text variant="subheading" numberOfLines={2} userText>
            {course.nextLesson.title}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={1} userText>
            {course.title}
          </Text>
        </Stack>
        <Button compact label={t('continue')} onPress={() => navigation.navigate('Lesson', lessonParams)} />
      </Row>
    </Card>
  );
}
