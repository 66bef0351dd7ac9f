import { use } from 'react';
import { Linking, Platform } from 'react-native';
import { useUpdateUserMutation } from '../../api/accountApi';
import { Banner, Card, Divider, Screen, Switch, useErrorToast } from '../../components';
import { useIsOnline } from '../../hooks/useConnection';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useProfileText } from '../../i18n/profile';
import { PushGatewayContext, type PushGateway } from '../../services/pushGateway';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPushPermission } from '../../store/preferencesSlice';
import { registerForPush } from '../../store/registerForPush';

function PushSwitch({ setting }: { setting: 'pushOrders' | 'pushChat' }) {
  const t = useProfileText();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const showErrorToast = useErrorToast();
  const [updateUser, { isLoading, originalArgs }] = useUpdateUserMutation();
  const settings = isLoading ? originalArgs : user;

  return (
    <Switch
      label={t(`notifications.${setting}`)}
      description={t(`notifications.${setting}Hint`)}
      value={settings?.[setting] ?? false}
      disabled={!isOnline}
      onChange={(value) =>
        updateUser({ [setting]: value })
          .unwrap()
          .catch(showErrorToast)
      }
    />
  );
}

function PermissionBanner({ pushGateway }: { pushGateway: PushGateway }) {
  const t = useProfileText();
  const dispatch = useAppDispatch();
  const permission = useAppSelector(selectPushPermission);
  if (permission === 'granted') return null;

  async function requestPermission() {
    const granted = await dispatch(registerForPush(pushGateway));
    // After a denial, a phone no longer shows its own prompt.
    if (!granted && permission === 'denied' && Platform.OS !== 'web') await Linking.openSettings();
  }

  return (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      message={t(`notifications.${permission}`)}
      action={{ label: t('notifications.allow'), onPress: requestPermission }}
    />
  );
}

export function NotificationSettingsScreen() {
  const t = useProfileText();
  const pushGateway = use(PushGatewayContext);
  return (
    <Screen title={t('notifications.title')}>
      {pushGateway && <PermissionBanner pushGateway={pushGateway} />}
      <Card>
        <PushSwitch setting="pushOrders" />
        <Divider />
        <PushSwitch setting="pushChat" />
      </Card>
      <Banner tone="info" message={t('notifications.inbox')} />
    </Screen>
  );
}
