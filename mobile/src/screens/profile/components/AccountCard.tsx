import { Button, Card, IconButton, IconDisc, Row, Stack, Text } from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormat } from '../../../i18n';
import { useNavigationText } from '../../../i18n/navigation';
import { useProfileText } from '../../../i18n/profile';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

const AVATAR_SIZE = 56;

function GuestCard() {
  const t = useProfileText();
  const navigationText = useNavigationText();
  const navigation = useAppNavigation();
  return (
    <Card padding="lg">
      <Row gap="md">
        <IconDisc name="account-outline" size={AVATAR_SIZE} />
        <Stack flex gap="none">
          <Text variant="heading">{t('guest.title')}</Text>
          <Text variant="small" tone="secondary">
            {t('guest.message')}
          </Text>
        </Stack>
      </Row>
      <Button label={navigationText('signIn')} onPress={() => navigation.navigate('SignIn')} />
    </Card>
  );
}

export function AccountCard() {
  const t = useProfileText();
  const format = useFormat();
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  if (!user?.name || !user.governorate) return <GuestCard />;

  return (
    <Card padding="lg">
      <Row gap="md">
        <IconDisc name="account" size={AVATAR_SIZE} />
        <Stack flex gap="none">
          <Text userText variant="heading">
            {user.name}
          </Text>
          <Text variant="small" tone="secondary">
            {format.phone(user.phone)}
          </Text>
          <Text variant="small" tone="muted">
            {format.governorate(user.governorate)}
          </Text>
        </Stack>
        <IconButton
          variant="secondary"
          icon="pencil-outline"
          label={t('editProfile')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </Row>
    </Card>
  );
}
