import { useState } from 'react';
import { useSignOutEverywhereMutation } from '../../../api/authApi';
import { ConfirmDialog, ListRow } from '../../../components';
import { usePrivacyText } from '../../../i18n/privacy';
import { useProfileText } from '../../../i18n/profile';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useSignOut } from '../hooks/useSignOut';
import { ProfileSection } from './ProfileSection';

type SignOutScope = 'here' | 'everywhere';

export function SignOutSection() {
  const t = useProfileText();
  const privacyText = usePrivacyText();
  const navigation = useAppNavigation();
  const signOut = useSignOut();
  const [signOutEverywhere, { isLoading, error, reset }] = useSignOutEverywhereMutation();
  const [scope, setScope] = useState<SignOutScope>('here');
  const [isConfirming, setIsConfirming] = useState(false);

  function requestConfirmation(nextScope: SignOutScope) {
    reset();
    setScope(nextScope);
    setIsConfirming(true);
  }

  async function confirmSignOut() {
    if (scope === 'everywhere') {
      const result = await signOutEverywhere();
      if (result.error) return;
    }
    setIsConfirming(false);
    signOut();
  }

  return (
    <>
      <ProfileSection>
        <ListRow icon="logout" title={t('signOut.here')} onPress={() => requestConfirmation('here')} />
        <ListRow
          icon="laptop"
          title={t('signOut.everywhere')}
          onPress={() => requestConfirmation('everywhere')}
        />
        <ListRow
          icon="trash-can-outline"
          tone="error"
          title={privacyText('deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ProfileSection>
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title={t(`signOut.${scope}Title`)}
        message={t(`signOut.${scope}Message`)}
        confirmLabel={t(`signOut.${scope}`)}
        loading={isLoading}
        error={error}
        onConfirm={confirmSignOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
