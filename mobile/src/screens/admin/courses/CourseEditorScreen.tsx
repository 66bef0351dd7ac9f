import type { Course } from '@nahar/shared/courses/types';
import { useState } from 'react';
import {
  useDeleteCourseMutation,
  useGetEditableCourseQuery,
  useReorderLessonsMutation,
} from '../../../api/courseEditorApi';
import {
  AsyncContent,
  Button,
  Card,
  EmptyState,
  Row,
  Screen,
  SectionTitle,
  showToast,
  Text,
} from '../../../components';
import { useCourseEditorText } from '../../../i18n/courseEditor';
import { useCoursesText } from '../../../i18n/courses';
import type { AdminScreenProps } from '../navigation';
import { CourseDialog } from './components/CourseDialog';
import { DeleteButton } from './components/DeleteButton';
import { StatusBadge } from './components/publicationStatus';
import { ReorderableList } from './components/ReorderableList';
import { NEW_LESSON_ID } from './LessonEditorScreen';

function CourseDetailsCard({ course }: { course: Course }) {
  const t = useCourseEditorText();
  const coursesText = useCoursesText();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card gap="sm">
      <Row justify="between">
        <Text variant="label" tone="accent">
          {coursesText(`topics.${course.topic}`)}
        </Text>
        <StatusBadge status={course.status} />
      </Row>
      <Text variant="heading" userText>
        {course.title}
      </Text>
      {course.description !== '' && (
        <Text variant="small" tone="secondary" userText>
          {course.description}
        </Text>
      )}
      <Button
        compact
        variant="secondary"
        icon="pencil-outline"
        label={t('editCourse')}
        requiresNetwork
        onPress={() => setIsEditing(true)}
      />
      <CourseDialog visible={isEditing} course={course} onClose={() => setIsEditing(false)} />
    </Card>
  );
}

export function CourseEditorScreen({ route, navigation }: AdminScreenProps<'AdminCourse'>) {
  const { courseId } = route.params;
  const t = useCourseEditorText();
  const coursesText = useCoursesText();
  const query = useGetEditableCourseQuery(courseId);
  const [reorderLessons, reorderRequest] = useReorderLessonsMutation();
  const [deleteCourse, deleteRequest] = useDeleteCourseMutation();

  function openLesson(lessonId: string) {
    navigation.navigate('AdminLesson', { courseId, lessonId });
  }

  async function confirmDeletion() {
    const { error } = await deleteCourse(courseId);
    if (error) return;
    showToast({ tone: 'success', message: t('deleted') });
    navigation.popTo('AdminCourses');
  }

  return (
    <Screen
      title={query.currentData?.title ?? t('editCourse')}
      subtitle={t('title')}
      actions={
        query.currentData && (
          <DeleteButton
            label={t('deleteCourse')}
            message={t('deleteCourseMessage')}
            request={deleteRequest}
            onConfirm={confirmDeletion}
          />
        )
      }
      footer={
        query.currentData && (
          <Button icon="plus" label={t('newLesson')} onPress={() => openLesson(NEW_LESSON_ID)} />
        )
      }
    >
      <AsyncContent query={query}>
        {(course) => (
          <>
            <CourseDetailsCard course={course} />
            <SectionTitle
              title={coursesText('lessonsTitle')}
              hint={coursesText('lessons', { count: course.lessons.length })}
            />
            <ReorderableList
              items={course.lessons.map((lesson) => ({
                ...lesson,
                detail: coursesText('minutes', { count: lesson.readingMinutes }),
              }))}
              isBusy={reorderRequest.isLoading || query.isFetching}
              onOpen={openLesson}
              onReorder={(ids) => reorderLessons({ courseId, ids })}
            />
            {course.lessons.length === 0 && <EmptyState icon="note-edit-outline" title={t('noLessons')} />}
          </>
        )}
      </AsyncContent>
    </Screen>
  );
}
