import { Header, IconButton, Screen, type ScreenProps } from '../../../components';
import { useDashboardText } from '../../../i18n/dashboard';
import { InboxButton } from '../../../navigation/HeaderButtons';
import { useIsWide } from '../../../theme';
import { useDashboardNavigation } from '../navigation';
import { useDashboardStore } from '../useDashboardStore';
import { StoreMenuButton } from './StoreMenuButton';
import { StoreStatusBanner } from './StoreStatusBanner';

/** `Screen` for the root of a dashboard tab: it adds the store menu, inbox, settings and status banner. */
export function DashboardTabScreen(props: Omit<ScreenProps, 'header'>) {
  const t = useDashboardText();
  const isWide = useIsWide();
  const navigation = useDashboardNavigation();
  const { store, isOwner } = useDashboardStore();
  const { showBack = false, subtitle = store.name } = props;

  const actions = (
    <>
      {props.actions}
      <InboxButton />
      {isOwner && (
        <IconButton
          icon="cog-outline"
          label={t('settings')}
          onPress={() => navigation.navigate('StoreSettings')}
        />
      )}
    </>
  );
  const header = (
    <>
      <Header
        leading={!isWide && !showBack && <StoreMenuButton />}
        {...props}
        showBack={showBack}
        subtitle={subtitle}
        actions={actions}
      />
      <StoreStatusBanner />
    </>
  );
  return <Screen {...props} header={header} />;
}
