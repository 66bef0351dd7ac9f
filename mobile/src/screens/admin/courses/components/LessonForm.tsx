import { lessonSchema, type LessonInput } from '@nahar/shared/courses/schemas';
import type { Course, Lesson } from '@nahar/shared/courses/types';
import { FormikProvider, useFormik } from 'formik';
import { useEffect } from 'react';
import { useDeleteLessonMutation, useSaveLessonMutation } from '../../../../api/courseEditorApi';
import { Grid, Screen, showToast } from '../../../../components';
import { FormSubmitButton, FormTextField, useSubmitErrorHandler } from '../../../../components/forms';
import { useCommonText } from '../../../../i18n';
import { useCourseEditorText } from '../../../../i18n/courseEditor';
import { DiscardGuard } from '../../../../navigation/DiscardGuard';
import { useAdminNavigation } from '../../navigation';
import { useMarkdownEditor } from '../useMarkdownEditor';
import { DeleteButton } from './DeleteButton';
import { LessonBodyEditor } from './LessonBodyEditor';
import { StatusField } from './publicationStatus';

const NEW_LESSON: LessonInput = { title: '', bodyMarkdown: '', status: 'draft' };
const MIN_FIELD_WIDTH = 280;

/** Without `lesson`, the form adds a lesson to `course`. */
export function LessonForm({ course, lesson }: { course: Course; lesson?: Lesson }) {
  const t = useCourseEditorText();
  const common = useCommonText();
  const navigation = useAdminNavigation();
  const handleSubmitError = useSubmitErrorHandler();
  const [saveLesson, saveRequest] = useSaveLessonMutation();
  const [deleteLesson, deleteRequest] = useDeleteLessonMutation();
  const courseId = course.id;
  const { title, bodyMarkdown, status } = lesson ?? NEW_LESSON;

  const formik = useFormik<LessonInput>({
    initialValues: { title, bodyMarkdown, status },
    validationSchema: lessonSchema,
    async onSubmit(values, helpers) {
      const { error } = await saveLesson({ courseId, lessonId: lesson?.id, data: lessonSchema.cast(values) });
      if (error) handleSubmitError(error, helpers);
    },
  });
  const editor = useMarkdownEditor(
    formik.values.bodyMarkdown,
    (text) => void formik.setFieldValue('bodyMarkdown', text),
  );
  const hasPendingUploads = editor.pictures.uploads.length > 0;
  const isDeleted = deleteRequest.isSuccess;
  const isFinished = saveRequest.isSuccess || isDeleted;

  // Navigating in an effect lets the discard guard be released first.
  useEffect(() => {
    if (!isFinished) return;
    showToast({ tone: 'success', message: isDeleted ? t('deleted') : common('saved') });
    navigation.popTo('AdminCourse', { courseId });
  }, [isFinished, isDeleted, courseId, navigation, t, common]);

  const deleteButton = lesson && (
    <DeleteButton
      label={t('deleteLesson')}
      message={t('deleteLessonMessage')}
      request={deleteRequest}
      onConfirm={() => deleteLesson({ courseId, lessonId: lesson.id })}
    />
  );
  return (
    <FormikProvider value={formik}>
      <Screen
        title={t(lesson ? 'editLesson' : 'newLesson')}
        subtitle={course.title}
        width="wide"
        actions={deleteButton}
        footer={<FormSubmitButton label={common('save')} disabled={hasPendingUploads} />}
      >
        <Grid minItemWidth={MIN_FIELD_WIDTH} maxColumns={2} gap="lg">
          <FormTextField name="title" label={t('fields.title')} />
          <StatusField />
        </Grid>
        <LessonBodyEditor editor={editor} />
        <DiscardGuard hasChanges={(formik.dirty || hasPendingUploads) && !isFinished} />
      </Screen>
    </FormikProvider>
  );
}
