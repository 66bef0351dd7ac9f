import { useLinkTo } from '@react-navigation/native';
import { useListMembershipsQuery } from '../api/accountApi';
import { Sidebar, type IconName, type NavigationItem } from '../components';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { useNavigationText } from '../i18n/navigation';
import type { TabName } from './tabs';
import { useTabItems } from './useTabItems';

export function MarketSidebar({ activeTab }: { activeTab: TabName | undefined }) {
  const t = useNavigationText();
  const linkTo = useLinkTo();
  const user = useCurrentUser();
  const items = useTabItems(activeTab);
  const { currentData: memberships } = useListMembershipsQuery(undefined, { skip: !user });
  const store = memberships?.items.find(({ role }) => role !== 'invited')?.store;

  function createLink(label: string, icon: IconName, path: string): NavigationItem {
    return { key: path, label, icon, onPress: () => linkTo(path) };
  }

  const footerItems = [
    createLink(t('planner'), 'home-lightning-bolt-outline', '/planner'),
    createLink(t('support'), 'headset', '/chats/new'),
  ];
  if (store) footerItems.push(createLink(t('dashboard'), 'storefront-outline', `/dashboard/${store.id}`));
  if (user?.role === 'admin') footerItems.push(createLink(t('admin'), 'shield-account-outline', '/admin'));

  return <Sidebar items={items} subtitle={t('tagline')} footerItems={footerItems} />;
}
