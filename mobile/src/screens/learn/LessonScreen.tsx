import { useEffect } from 'react';
import { AsyncContent, Button, EmptyState, IconButton, Screen, type Action } from '../../components';
import { useLearnText } from '../../i18n/learn';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../store/hooks';
import { lessonOpened } from '../../store/lessonProgressSlice';
import { LessonFooter } from './components/LessonFooter';
import { useOfflineCourse } from './hooks/useOfflineCourse';
import { LessonArticle } from './markdown/LessonArticle';

export function LessonScreen({ route, navigation }: ScreenProps<'Lesson'>) {
  const { courseId, lessonId } = route.params;
  const t = useLearnText();
  const dispatch = useAppDispatch();
  const { query, course } = useOfflineCourse(courseId);
  const lessons = course?.lessons ?? [];
  const lessonIndex = lessons.findIndex(({ id }) => id === lessonId);
  const lesson = lessons[lessonIndex];
  const previousLesson = lessons[lessonIndex - 1];
  const nextLesson = lessons[lessonIndex + 1];

  useEffect(() => {
    if (lesson) dispatch(lessonOpened({ courseId: lesson.courseId, lessonId: lesson.id }));
  }, [lesson, dispatch]);

  const courseAction: Action = {
    label: t('courseLessons'),
    onPress: () => navigation.popTo('Course', { courseId }),
  };
  const nextAction: Action = nextLesson
    ? { label: t('nextLesson'), onPress: () => navigation.setParams({ lessonId: nextLesson.id }) }
    : courseAction;

  return (
    <Screen
      // The key resets the scroll offset for each lesson.
      key={lessonId}
      title={course?.title ?? t('title')}
      subtitle={lesson && t('position', { position: lessonIndex + 1, total: lessons.length })}
      actions={lesson && <IconButton {...courseAction} icon="format-list-bulleted" />}
      footer={lesson && <LessonFooter lessonId={lessonId} nextAction={nextAction} />}
    >
      <AsyncContent query={query}>
        {() =>
          lesson ? (
            <LessonArticle title={lesson.title} markdown={lesson.bodyMarkdown} />
          ) : (
            <EmptyState icon="book-open-variant" title={t('lessonMissing')} action={courseAction} />
          )
        }
      </AsyncContent>
      {previousLesson && (
        <Button
          variant="text"
          icon="arrow-left"
          label={t('previousLesson')}
          onPress={() => navigation.setParams({ lessonId: previousLesson.id })}
        />
      )}
    </Screen>
  );
}
