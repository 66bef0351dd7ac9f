import { useListMembershipsQuery } from '../../api/accountApi';
import { ListRow, Screen, SkeletonList } from '../../components';
import { RetryBanner } from '../../components/feedback/RetryBanner';
import { useIsOnline } from '../../hooks/useConnection';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useNavigationText } from '../../i18n/navigation';
import { usePrivacyText } from '../../i18n/privacy';
import { useProfileText } from '../../i18n/profile';
import { CartButton, InboxButton } from '../../navigation/HeaderButtons';
import type { ScreenProps } from '../../navigation/types';
import { AccountCard } from './components/AccountCard';
import { AppearanceSection } from './components/AppearanceSection';
import { ExportDataRow } from './components/ExportDataRow';
import { ProfileSection } from './components/ProfileSection';
import { SignOutSection } from './components/SignOutSection';
import { StoresSection } from './components/StoresSection';

function UserStores() {
  const isOnline = useIsOnline();
  const { data, error, refetch } = useListMembershipsQuery();

  if (data) return <StoresSection memberships={data.items} />;
  if (!isOnline) return null;
  if (!error) return <SkeletonList count={1} />;
  return <RetryBanner error={error} onRetry={refetch} />;
}

export function ProfileScreen({ navigation: { navigate } }: ScreenProps<'Profile'>) {
  const t = useProfileText();
  const navigationText = useNavigationText();
  const privacyText = usePrivacyText();
  const user = useCurrentUser();

  return (
    <Screen
      title={navigationText('tabs.Profile')}
      showBack={false}
      actions={
        <>
          <CartButton />
          <InboxButton />
        </>
      }
    >
      <AccountCard />
      {user?.role === 'admin' && (
        <ProfileSection>
          <ListRow
            icon="shield-account-outline"
            title={navigationText('admin')}
            onPress={() => navigate('Admin')}
          />
        </ProfileSection>
      )}
      {user ? <UserStores /> : <StoresSection memberships={[]} />}
      {user && (
        <ProfileSection title={t('sections.account')}>
          <ListRow
            icon="map-marker-outline"
            title={t('addresses.title')}
            onPress={() => navigate('Addresses')}
          />
          <ListRow
            icon="bell-outline"
            title={t('notifications.title')}
            onPress={() => navigate('NotificationSettings')}
          />
          <ExportDataRow />
        </ProfileSection>
      )}
      <AppearanceSection />
      <ProfileSection title={t('sections.help')}>
        <ListRow
          icon="headset"
          title={navigationText('support')}
          onPress={() => navigate('NewConversation')}
        />
        <ListRow
          icon="shield-lock-outline"
          title={privacyText('title')}
          onPress={() => navigate('Privacy')}
        />
        <ListRow icon="information-outline" title={t('about.title')} onPress={() => navigate('About')} />
      </ProfileSection>
      {user && <SignOutSection />}
    </Screen>
  );
}
