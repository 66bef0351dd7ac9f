import { showToast } from '../../components';
import { useCommonText } from '../../i18n';
import { useProfileText } from '../../i18n/profile';
import type { ScreenProps } from '../../navigation/types';
import { ProfileFields, ProfileForm } from '../auth/components/ProfileForm';
import { FormScreen } from './components/FormScreen';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const t = useProfileText();
  const common = useCommonText();

  function handleSaved() {
    showToast({ tone: 'success', message: common('saved') });
    navigation.goBack();
  }

  return (
    <ProfileForm onSaved={handleSaved}>
      <FormScreen title={t('editProfile')}>
        <ProfileFields />
      </FormScreen>
    </ProfileForm>
  );
}
