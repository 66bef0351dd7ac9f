import type { CourseSummary } from '@nahar/shared/courses/types';
import { Text } from '../../../components';
import { useLearnText } from '../../../i18n/learn';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { ActionCard } from '../../catalogue/components/home/ActionCard';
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
    <ActionCard
      icon="book-open-page-variant-outline"
      actionLabel={t('continue')}
      onPress={() => navigation.navigate('Lesson', lessonParams)}
    >
      <Text variant="caption" weight="medium" tone="accent">
        {t('continueTitle')}
      </Text>
      <Text variant="subheading" numberOfLines={2} userText>
        {course.nextLesson.title}
      </Text>
      <Text variant="caption" tone="muted" numberOfLines={1} userText>
        {course.title}
      </Text>
    </ActionCard>
  );
}
