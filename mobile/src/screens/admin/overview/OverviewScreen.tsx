import type { AdminOverview } from '@nahar/shared/admin/types';
import { useGetAdminOverviewQuery } from '../../../api/adminApi';
import { useGetSupportCountsQuery } from '../../../api/chatCountsApi';
import { AsyncContent, Card, Grid, ListRow, SectionTitle } from '../../../components';
import { MetricCard } from '../../../components/data';
import { useFormat } from '../../../i18n';
import { useAdminText } from '../../../i18n/admin';
import { useIsWide } from '../../../theme';
import { AdminSectionScreen } from '../components/AdminSectionScreen';
import { useAdminSections } from '../hooks/useAdminSections';
import { RecentAuditEntries } from '../log/RecentAuditEntries';
import { useAdminNavigation } from '../navigation';

/** Fits the longest word of a label beside the icon. */
const MIN_METRIC_WIDTH = 158;

function Metrics({ overview }: { overview: AdminOverview }) {
  const t = useAdminText();
  const format = useFormat();
  const navigation = useAdminNavigation();
  const { data: supportCounts } = useGetSupportCountsQuery();
  const metrics = [
    {
      route: 'AdminApplications',
      icon: 'store-plus-outline',
      tone: 'accent',
      count: overview.storeCounts.pending,
    },
    {
      route: 'AdminSupport',
      icon: 'headset',
      tone: 'info',
      count: supportCounts && supportCounts.buyers + supportCounts.stores,
    },
    { route: 'AdminOrders', icon: 'clock-outline', tone: 'warning', count: overview.overdueOrderCount },
    {
      route: 'AdminStores',
      icon: 'store-check-outline',
      tone: 'success',
      count: overview.storeCounts.approved,
    },
    { route: 'AdminProducts', icon: 'eye-off-outline', tone: 'muted', count: overview.hiddenProductCount },
    {
      route: 'AdminBuyers',
      icon: 'account-cancel-outline',
      tone: 'error',
      count: overview.blockedBuyerCount,
    },
  ] as const;

  return (
    <Grid minItemWidth={MIN_METRIC_WIDTH} maxColumns={3}>
      {metrics.map(({ route, icon, tone, count }) => (
        <MetricCard
          key={route}
          icon={icon}
          tone={tone}
          label={t(`metrics.${route}.label`)}
          hint={t(`metrics.${route}.hint`)}
          value={count === undefined ? '—' : format.number(count)}
          onPress={() =>
            route === 'AdminProducts'
              ? navigation.navigate(route, { view: 'hidden' })
              : navigation.navigate(route)
          }
        />
      ))}
    </Grid>
  );
}

function SectionMenu() {
  const t = useAdminText();
  const sections = useAdminSections('AdminOverview').filter(({ active }) => !active);
  return (
    <>
      <SectionTitle title={t('allSections')} />
      <Card gap="sm">
        {sections.map(({ key, icon, label, count, onPress }) => (
          <ListRow key={key} icon={icon} title={label} count={count} onPress={onPress} />
        ))}
      </Card>
    </>
  );
}

export function OverviewScreen() {
  const t = useAdminText();
  const isWide = useIsWide();
  const query = useGetAdminOverviewQuery();
  return (
    <AdminSectionScreen title={t('sections.AdminOverview')} width="full" onRefresh={query.refetch}>
      <AsyncContent query={query}>{(overview) => <Metrics overview={overview} />}</AsyncContent>
      {isWide ? <RecentAuditEntries /> : <SectionMenu />}
    </AdminSectionScreen>
  );
}
