import { courseSchema, type CourseInput } from '@nahar/shared/courses/schemas';
import { COURSE_TOPICS, type Course } from '@nahar/shared/courses/types';
import { Formik, type FormikHelpers } from 'formik';
import { useSaveCourseMutation } from '../../../../api/courseEditorApi';
import { Dialog } from '../../../../components';
import {
  FormRadioGroup,
  FormSubmitButton,
  FormTextField,
  useSubmitErrorHandler,
} from '../../../../components/forms';
import { useCommonText } from '../../../../i18n';
import { useCourseEditorText } from '../../../../i18n/courseEditor';
import { useCoursesText } from '../../../../i18n/courses';
import { StatusField } from './publicationStatus';

const NEW_COURSE: CourseInput = { title: '', description: '', topic: 'basics', status: 'draft' };

interface CourseDialogProps {
  visible: boolean;
  /** Without it, the dialog adds a course. */
  course?: Course;
  onSaved?: (course: Course) => void;
  onClose: () => void;
}

/** The form's state lives outside the dialog, so closing it keeps what was typed. */
export function CourseDialog({ visible, course, onSaved, onClose }: CourseDialogProps) {
  const t = useCourseEditorText();
  const coursesText = useCoursesText();
  const common = useCommonText();
  const handleSubmitError = useSubmitErrorHandler();
  const [saveCourse] = useSaveCourseMutation();
  const { title, description, topic, status } = course ?? NEW_COURSE;
  const topicOptions = COURSE_TOPICS.map((value) => ({ value, label: coursesText(`topics.${value}`) }));

  async function submitCourse(values: CourseInput, helpers: FormikHelpers<CourseInput>) {
    const { data, error } = await saveCourse({ courseId: course?.id, data: courseSchema.cast(values) });
    if (error) return handleSubmitError(error, helpers);
    onClose();
    if (!course) helpers.resetForm();
    onSaved?.(data);
  }

  return (
    <Formik
      enableReinitialize
      initialValues={{ title, description, topic, status }}
      validationSchema={courseSchema}
      onSubmit={submitCourse}
    >
      <Dialog
        visible={visible}
        title={t(course ? 'editCourse' : 'newCourse')}
        footer={<FormSubmitButton label={common('save')} />}
        onClose={onClose}
      >
        <FormTextField name="title" label={t('fields.title')} />
        <FormTextField name="description" label={t('fields.description')} multiline optional />
        <FormRadioGroup name="topic" label={t('fields.topic')} options={topicOptions} />
        <StatusField />
      </Dialog>
    </Formik>
  );
}
