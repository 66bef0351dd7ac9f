import { EmptyState, Screen } from '../components';
import { useCommonText } from '../i18n';
import { useNavigationText } from '../i18n/navigation';
import { openTab } from './navigationRef';

export function NotFoundScreen() {
  const t = useNavigationText();
  const common = useCommonText();
  return (
    <Screen title={common('appName')}>
      <EmptyState
        icon="map-marker-off-outline"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.action'), onPress: () => openTab('Home') }}
      />
    </Screen>
  );
}
