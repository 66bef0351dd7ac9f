import { formatPhoneForInput } from '@nahar/shared/phone/format-phone';
import { storeProfileSchema } from '@nahar/shared/stores/schemas';
import { canRenameStore } from '@nahar/shared/stores/status';
import type { Store } from '@nahar/shared/stores/types';
import { useState } from 'react';
import { FormTextField } from '../../../components/forms';
import { useStoreSettingsText } from '../../../i18n/storeSettings';
import { FormPhotoField } from '../../photos/FormPhotoField';
import { useDashboardStore } from '../useDashboardStore';
import { SettingsForm } from './components/SettingsForm';

function getInitialValues({ name, contactPhone, logoUrl, coverUrl, about }: Store) {
  return { name, contactPhone: formatPhoneForInput(contactPhone ?? ''), logoUrl, coverUrl, about };
}

export function StoreProfileScreen() {
  const t = useStoreSettingsText();
  const { store } = useDashboardStore();
  const isNameLocked = !canRenameStore(store);
  const [isLogoUploading, setIsLogoUploading] = useState(false);
  const [isCoverUploading, setIsCoverUploading] = useState(false);

  return (
    <SettingsForm
      title={t('profile.title')}
      schema={storeProfileSchema}
      getInitialValues={getInitialValues}
      isUploading={isLogoUploading || isCoverUploading}
    >
      <FormTextField
        name="name"
        label={t('fields.name')}
        readOnly={isNameLocked}
        icon={isNameLocked ? 'lock-outline' : undefined}
        hint={isNameLocked ? t('profile.lockedNameHint') : undefined}
      />
      <FormTextField
        name="contactPhone"
        kind="phone"
        label={t('fields.contactPhone')}
        hint={t('fields.contactPhoneHint')}
      />
      <FormTextField
        name="about"
        multiline
        optional
        label={t('profile.about')}
        hint={t('profile.aboutHint')}
      />
      <FormPhotoField
        name="logoUrl"
        kind="logo"
        shape="square"
        optional
        label={t('profile.logo')}
        onPendingChange={setIsLogoUploading}
      />
      <FormPhotoField
        name="coverUrl"
        kind="cover"
        shape="wide"
        optional
        label={t('profile.cover')}
        hint={t('profile.coverHint')}
        onPendingChange={setIsCoverUploading}
      />
    </SettingsForm>
  );
}
