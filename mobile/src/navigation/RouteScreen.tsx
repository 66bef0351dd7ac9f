import { EmptyState, Screen } from '../components';
import { useNavigationText } from '../i18n/navigation';
import { useAppSelector } from '../store/hooks';
import { selectHasProfile } from '../store/sessionSlice';
import { LazyScreen } from './LazyScreen';
import { NotFoundScreen } from './NotFoundScreen';
import { findRoute } from './routes';
import { useAppNavigation } from './useAppNavigation';

const GUEST_TAB_ICONS = { Orders: 'truck-fast-outline', Chats: 'chat-processing-outline' } as const;

function GuestTabScreen({ tab }: { tab: keyof typeof GUEST_TAB_ICONS }) {
  const t = useNavigationText();
  const navigation = useAppNavigation();
  return (
    <Screen title={t(`tabs.${tab}`)} showBack={false}>
      <EmptyState
        icon={GUEST_TAB_ICONS[tab]}
        title={t(`guest${tab}.title`)}
        message={t(`guest${tab}.message`)}
        action={{ label: t('signIn'), onPress: () => navigation.navigate('SignIn') }}
      />
    </Screen>
  );
}

/** Renders a route. Sign-in replaces a protected screen in place, so its URL and parameters are kept. */
export function RouteScreen(screenProps: { route: { name: string } }) {
  const { name } = screenProps.route;
  const hasProfile = useAppSelector(selectHasProfile);
  const needsSignIn = findRoute(name)?.signedIn && !hasProfile;
  if (needsSignIn && (name === 'Orders' || name === 'Chats')) return <GuestTabScreen tab={name} />;

  const definition = findRoute(needsSignIn ? 'SignIn' : name);
  if (!definition) return <NotFoundScreen />;
  return <LazyScreen key={definition.name} definition={definition} screenProps={screenProps} />;
}
