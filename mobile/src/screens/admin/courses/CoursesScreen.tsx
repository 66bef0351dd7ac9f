import { useState } from 'react';
import { useListEditableCoursesQuery, useReorderCoursesMutation } from '../../../api/courseEditorApi';
import { AsyncContent, Button, EmptyState } from '../../../components';
import { useCourseEditorText } from '../../../i18n/courseEditor';
import { useCoursesText } from '../../../i18n/courses';
import { AdminSectionScreen } from '../components/AdminSectionScreen';
import type { AdminScreenProps } from '../navigation';
import { CourseDialog } from './components/CourseDialog';
import { ReorderableList } from './components/ReorderableList';

export function CoursesScreen({ navigation }: AdminScreenProps<'AdminCourses'>) {
  const t = useCourseEditorText();
  const coursesText = useCoursesText();
  const query = useListEditableCoursesQuery();
  const [reorderCourses, reorderRequest] = useReorderCoursesMutation();
  const [isAdding, setIsAdding] = useState(false);

  function openCourse(courseId: string) {
    navigation.navigate('AdminCourse', { courseId });
  }

  return (
    <AdminSectionScreen
      title={t('title')}
      footer={<Button icon="plus" label={t('newCourse')} requiresNetwork onPress={() => setIsAdding(true)} />}
      onRefresh={query.refetch}
    >
      <AsyncContent query={query}>
        {({ items: courses }) =>
          courses.length === 0 ? (
            <EmptyState icon="school-outline" title={t('noCourses')} message={t('noCoursesMessage')} />
          ) : (
            <ReorderableList
              items={courses.map(({ topic, lessons, ...course }) => ({
                ...course,
                detail: `${coursesText(`topics.${topic}`)} · ${coursesText('lessons', { count: lessons.length })}`,
              }))}
              isBusy={reorderRequest.isLoading || query.isFetching}
              onOpen={openCourse}
              onReorder={reorderCourses}
            />
          )
        }
      </AsyncContent>
      <CourseDialog
        visible={isAdding}
        onSaved={({ id }) => openCourse(id)}
        onClose={() => setIsAdding(false)}
      />
    </AdminSectionScreen>
  );
}
