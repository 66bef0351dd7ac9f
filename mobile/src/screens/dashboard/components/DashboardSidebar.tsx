import { getFocusedRouteNameFromRoute, type NavigationState } from '@react-navigation/native';
import { useState } from 'react';
import { Card, Sidebar } from '../../../components';
import { useDashboardText } from '../../../i18n/dashboard';
import { useDashboardLinks } from '../hooks/useDashboardLinks';
import { useDashboardTabItems } from '../hooks/useDashboardTabItems';
import { usePermittedTabs } from '../hooks/usePermittedTabs';
import type { DashboardTabName } from '../navigation';
import { StoreIdentity } from './StoreIdentity';
import { StoreMenu } from './StoreMenu';

/** The tab that stays highlighted while a screen is open above the tabs. */
const PARENT_TABS: Record<string, DashboardTabName> = {
  ProductForm: 'StoreProducts',
  ImportProducts: 'StoreProducts',
  CannedReplies: 'StoreChats',
};

function findActiveTab(state: NavigationState, initialTab: string | undefined): string | undefined {
  const route = state.routes[state.index];
  if (route?.name === 'DashboardTabs') return getFocusedRouteNameFromRoute(route) ?? initialTab;
  return route && PARENT_TABS[route.name];
}

export function DashboardSidebar({ state }: { state: NavigationState }) {
  const t = useDashboardText();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [initialTab] = usePermittedTabs();
  const items = useDashboardTabItems(findActiveTab(state, initialTab));
  const links = useDashboardLinks();

  const storeCard = (
    <Card onPress={() => setIsMenuOpen(true)}>
      <StoreIdentity compact />
    </Card>
  );
  return (
    <>
      <Sidebar subtitle={t('title')} header={storeCard} items={items} footerItems={links} />
      {isMenuOpen && <StoreMenu onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}
