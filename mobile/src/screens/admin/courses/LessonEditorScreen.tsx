import type { Course } from '@nahar/shared/courses/types';
import { useState } from 'react';
import { useGetEditableCourseQuery } from '../../../api/courseEditorApi';
import { AsyncContent, EmptyState, Screen, SkeletonList } from '../../../components';
import { useCourseEditorText } from '../../../i18n/courseEditor';
import type { AdminScreenProps } from '../navigation';
import { LessonForm } from './components/LessonForm';

/** The `lessonId` parameter that adds a lesson. */
export const NEW_LESSON_ID = 'new';

export function LessonEditorScreen({ route, navigation }: AdminScreenProps<'AdminLesson'>) {
  const { courseId, lessonId } = route.params;
  const t = useCourseEditorText();
  const query = useGetEditableCourseQuery(courseId);
  // The form opens on up-to-date text and then ignores refetches, which must not discard what was typed.
  const [course, setCourse] = useState<Course>();
  if (!course && query.currentData && !query.isFetching) setCourse(query.currentData);
  const lesson = course?.lessons.find(({ id }) => id === lessonId);

  if (course && (lesson || lessonId === NEW_LESSON_ID))
    return <LessonForm key={lessonId} course={course} lesson={lesson} />;

  const missingState = (
    <EmptyState
      icon="note-edit-outline"
      title={t('lessonMissing')}
      action={{ label: t('courseLessons'), onPress: () => navigation.popTo('AdminCourse', { courseId }) }}
    />
  );
  return (
    <Screen title={t('editLesson')}>
      <AsyncContent query={query}>{() => (course ? missingState : <SkeletonList />)}</AsyncContent>
    </Screen>
  );
}
