import { useListMembershipsQuery } from '../../api/accountApi';
import { AsyncContent, EmptyState, Screen, SkeletonList } from '../../components';
import { useDashboardText } from '../../i18n/dashboard';
import { openTab } from '../../navigation/navigationRef';
import type { ScreenProps } from '../../navigation/types';
import { DashboardNavigator } from './DashboardNavigator';
import { MembershipContext } from './useDashboardStore';

export function DashboardScreen({ route }: ScreenProps<'Dashboard'>) {
  const t = useDashboardText();
  const { storeId } = route.params;
  const query = useListMembershipsQuery();
  const membership = query.data?.items.find(({ store, role }) => store.id === storeId && role !== 'invited');

  if (membership) {
    return (
      <MembershipContext value={membership}>
        <DashboardNavigator key={storeId} />
      </MembershipContext>
    );
  }

  const noAccessState = (
    <EmptyState
      icon="lock-outline"
      title={t('noAccess.title')}
      message={t('noAccess.message')}
      action={{ label: t('backToMarket'), onPress: () => openTab('Home') }}
    />
  );
  return (
    <Screen title={t('title')}>
      <AsyncContent query={query}>{() => (query.isFetching ? <SkeletonList /> : noAccessState)}</AsyncContent>
    </Screen>
  );
}
