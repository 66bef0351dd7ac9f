import { useState } from 'react';
import { Card, Divider, ListRow, Screen, SectionTitle } from '../../../components';
import { useDashboardText } from '../../../i18n/dashboard';
import { useStoreSettingsText } from '../../../i18n/storeSettings';
import { StoreIdentity } from '../components/StoreIdentity';
import { useDashboardNavigation } from '../navigation';
import { useDashboardStore } from '../useDashboardStore';
import { CloseStoreDialog, getClosureKind } from './components/CloseStoreDialog';

const SECTION_LINKS = {
  profile: { icon: 'store-cog-outline', route: 'StoreProfile' },
  delivery: { icon: 'truck-fast-outline', route: 'StoreDelivery' },
  policy: { icon: 'shield-check-outline', route: 'StorePolicy' },
  support: { icon: 'headset', route: 'StoreSupport' },
  transfer: { icon: 'account-switch-outline', route: 'StoreTransfer' },
} as const;

function SectionRow({ section }: { section: keyof typeof SECTION_LINKS }) {
  const t = useStoreSettingsText();
  const navigation = useDashboardNavigation();
  const { icon, route } = SECTION_LINKS[section];
  return (
    <ListRow
      icon={icon}
      title={t(`${section}.title`)}
      subtitle={t(`${section}.summary`)}
      onPress={() => navigation.navigate(route)}
    />
  );
}

export function StoreSettingsScreen() {
  const t = useStoreSettingsText();
  const dashboardText = useDashboardText();
  const { store } = useDashboardStore();
  const [isClosing, setIsClosing] = useState(false);
  const closureKind = getClosureKind(store);

  return (
    <Screen title={dashboardText('settings')} subtitle={store.name}>
      <Card padding="lg">
        <StoreIdentity />
      </Card>
      <Card gap="sm">
        <SectionRow section="profile" />
        <Divider />
        <SectionRow section="delivery" />
        <Divider />
        <SectionRow section="policy" />
        <Divider />
        <SectionRow section="support" />
      </Card>
      <SectionTitle title={t('ownership')} />
      <Card gap="sm">
        <SectionRow section="transfer" />
        <Divider />
        <ListRow
          icon="store-off-outline"
          tone="error"
          title={t(`${closureKind}.action`)}
          subtitle={t(`${closureKind}.summary`)}
          onPress={() => setIsClosing(true)}
        />
      </Card>
      {isClosing && <CloseStoreDialog store={store} onClose={() => setIsClosing(false)} />}
    </Screen>
  );
}
