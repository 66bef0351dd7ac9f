import { listGrantedPermissions } from '@nahar/shared/stores/permissions';
import { inviteStaffSchema, updateStaffSchema } from '@nahar/shared/stores/schemas';
import { STORE_PERMISSIONS, type StaffMember, type StorePermissions } from '@nahar/shared/stores/types';
import { isolateText } from '@nahar/shared/text/bidi';
import { Formik, type FormikHelpers } from 'formik';
import { useInviteStaffMutation, useUpdateStaffMutation } from '../../../../api/storesApi';
import { Banner, Field, showToast, Stack } from '../../../../components';
import {
  FormCheckbox,
  FormDialog,
  FormSubmitButton,
  FormTextField,
  useFormField,
  useSubmitErrorHandler,
} from '../../../../components/forms';
import { useCommonText } from '../../../../i18n';
import { useStaffText } from '../../../../i18n/staff';
import { useDashboardStore } from '../../useDashboardStore';
import { getMemberName } from '../getMemberName';

interface StaffFormValues {
  phone: string;
  perms: StorePermissions;
  reason: string;
}

const INITIAL_PERMISSIONS: StorePermissions = { orders: true, products: false, chat: false, reports: false };

function PermissionFields() {
  const t = useStaffText();
  const { value: perms } = useFormField<StorePermissions>('perms');
  return (
    <Field label={t('columns.permissions')}>
      <Stack gap="xs" role="group" aria-label={t('columns.permissions')}>
        {STORE_PERMISSIONS.map((permission) => (
          <FormCheckbox
            key={permission}
            name={`perms.${permission}`}
            label={t(`permissions.${permission}.label`)}
            description={t(`permissions.${permission}.description`)}
          />
        ))}
        {listGrantedPermissions(perms).length === 0 && (
          <Banner tone="warning" message={t('noPermissionsWarning')} />
        )}
      </Stack>
    </Field>
  );
}

/** Edits the permissions of `member`. Without one, invites a phone number. */
export function StaffFormDialog({ member, onClose }: { member?: StaffMember; onClose: () => void }) {
  const t = useStaffText();
  const common = useCommonText();
  const handleSubmitError = useSubmitErrorHandler();
  const { storeId } = useDashboardStore();
  const [inviteStaff] = useInviteStaffMutation();
  const [updateStaff] = useUpdateStaffMutation();

  async function saveMember(values: StaffFormValues, helpers: FormikHelpers<StaffFormValues>) {
    const { error } = await (member
      ? updateStaff({ ...updateStaffSchema.cast(values), storeId, memberId: member.id })
      : inviteStaff({ ...inviteStaffSchema.cast(values), storeId }));
    if (error) return handleSubmitError(error, helpers);
    onClose();
    showToast({ tone: 'success', message: member ? common('saved') : t('invite.done') });
  }

  return (
    <Formik
      initialValues={{ phone: '', perms: member?.perms ?? INITIAL_PERMISSIONS, reason: '' }}
      validationSchema={member ? updateStaffSchema : inviteStaffSchema}
      onSubmit={saveMember}
    >
      <FormDialog
        title={member ? t('edit.title', { name: isolateText(getMemberName(member)) }) : t('invite.title')}
        footer={<FormSubmitButton label={member ? common('save') : t('invite.submit')} />}
        onClose={onClose}
      >
        {!member && (
          <FormTextField
            name="phone"
            kind="phone"
            autoComplete="off"
            label={t('columns.phone')}
            hint={t('invite.hint')}
          />
        )}
        <PermissionFields />
        {member && <FormTextField name="reason" optional label={common('reason')} hint={t('reasonHint')} />}
      </FormDialog>
    </Formik>
  );
}
