import { PUBLICATION_STATUSES, type PublicationStatus } from '@nahar/shared/courses/types';
import { Badge } from '../../../../components';
import { FormSegmentedControl } from '../../../../components/forms';
import { useCourseEditorText } from '../../../../i18n/courseEditor';

export function StatusBadge({ status }: { status: PublicationStatus }) {
  const t = useCourseEditorText();
  return <Badge tone={status === 'published' ? 'success' : 'warning'} label={t(`statuses.${status}`)} />;
}

export function StatusField() {
  const t = useCourseEditorText();
  const options = PUBLICATION_STATUSES.map((value) => ({ value, label: t(`statuses.${value}`) }));
  return <FormSegmentedControl name="status" label={t('fields.status')} options={options} />;
}
