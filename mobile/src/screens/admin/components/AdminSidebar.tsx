import { Sidebar, type NavigationItem } from '../../../components';
import { useAdminText } from '../../../i18n/admin';
import { openTab } from '../../../navigation/navigationRef';
import { useAdminSections } from '../hooks/useAdminSections';

export function AdminSidebar({ routeName }: { routeName: string | undefined }) {
  const t = useAdminText();
  const sections = useAdminSections(routeName);
  const marketLink: NavigationItem = {
    key: 'Home',
    label: t('backToMarket'),
    icon: 'storefront-outline',
    onPress: () => openTab('Home'),
  };
  return <Sidebar subtitle={t('title')} items={sections} footerItems={[marketLink]} />;
}
