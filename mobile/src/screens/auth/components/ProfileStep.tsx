import { Button, Stack } from '../../../components';
import { FormSubmitButton } from '../../../components/forms';
import { useAuthText } from '../../../i18n/auth';
import { useAppDispatch } from '../../../store/hooks';
import { signOut } from '../../../store/sessionThunks';
import { useIsFirstRoute } from '../hooks/useIsFirstRoute';
import { ProfileFields, ProfileForm } from './ProfileForm';
import { StepHeading } from './StepHeading';

export function ProfileStep({ onChangeNumber }: { onChangeNumber: () => void }) {
  const t = useAuthText();
  const dispatch = useAppDispatch();
  const isFirstRoute = useIsFirstRoute();

  function changeNumber() {
    void dispatch(signOut());
    onChangeNumber();
  }

  return (
    <ProfileForm>
      <Stack gap="lg">
        <StepHeading title={t('profileTitle')} description={t('profileIntro')} />
        <ProfileFields />
        <FormSubmitButton label={t(isFirstRoute ? 'start' : 'continue')} />
        <Button compact variant="text" label={t('changeNumber')} onPress={changeNumber} />
      </Stack>
    </ProfileForm>
  );
}
