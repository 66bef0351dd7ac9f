import type { Course } from '@nahar/shared/courses/types';
import { AsyncContent, Banner, Button, Card, EmptyState, Screen, SectionTitle } from '../../components';
import { useCoursesText } from '../../i18n/courses';
import { useLearnText } from '../../i18n/learn';
import { openTab } from '../../navigation/navigationRef';
import type { ScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { CourseOverview } from './components/CourseOverview';
import { LessonList } from './components/LessonList';
import { useCourseProgress } from './hooks/useCourseProgress';
import { useOfflineCourse } from './hooks/useOfflineCourse';

function CourseAction({ course }: { course: Course }) {
  const t = useLearnText();
  const navigation = useAppNavigation();
  const getCourseProgress = useCourseProgress();
  const { nextLesson, doneCount, isLastOpened } = getCourseProgress(course);
  if (!nextLesson) return <Button label={t('allCourses')} onPress={() => openTab('Learn')} />;
  return (
    <Button
      icon="book-open-page-variant-outline"
      label={t(doneCount > 0 || isLastOpened ? 'continueCourse' : 'start')}
      onPress={() => navigation.navigate('Lesson', { courseId: course.id, lessonId: nextLesson.id })}
    />
  );
}

function CourseContent({ course, isAvailableOffline }: { course: Course; isAvailableOffline: boolean }) {
  const t = useLearnText();
  const coursesText = useCoursesText();
  const navigation = useAppNavigation();
  const getCourseProgress = useCourseProgress();
  const { nextLesson, isComplete } = getCourseProgress(course);
  if (course.lessons.length === 0) return <EmptyState icon="book-open-variant" title={t('noLessons')} />;

  return (
    <>
      <Card>
        <CourseOverview course={course} />
      </Card>
      {isComplete && (
        <Banner
          tone="success"
          title={t('completedTitle')}
          message={t('completedMessage')}
          action={{ label: t('openPlanner'), onPress: () => navigation.navigate('Planner') }}
        />
      )}
      <SectionTitle
        title={coursesText('lessonsTitle')}
        hint={isAvailableOffline ? t('savedOffline') : undefined}
      />
      <LessonList lessons={course.lessons} nextLessonId={nextLesson?.id} />
    </>
  );
}

export function CourseScreen({ route }: ScreenProps<'Course'>) {
  const t = useLearnText();
  const coursesText = useCoursesText();
  const { query, course, isAvailableOffline } = useOfflineCourse(route.params.courseId);
  return (
    <Screen
      title={course?.title ?? t('title')}
      subtitle={course && coursesText('lessons', { count: course.lessons.length })}
      footer={course && <CourseAction course={course} />}
      onRefresh={query.refetch}
    >
      <AsyncContent query={query}>
        {(loadedCourse) => <CourseContent course={loadedCourse} isAvailableOffline={isAvailableOffline} />}
      </AsyncContent>
    </Screen>
  );
}
