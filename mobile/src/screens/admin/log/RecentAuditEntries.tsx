import { useListAuditEntriesInfiniteQuery } from '../../../api/adminApi';
import { AsyncContent, EmptyState, SectionTitle, usePagedItems } from '../../../components';
import { DataTable } from '../../../components/data';
import { useCommonText } from '../../../i18n';
import { useAuditLogText } from '../../../i18n/auditLog';
import { useAdminNavigation } from '../navigation';
import { useAuditColumns } from './auditEntryParts';

const RECENT_ENTRY_COUNT = 7;

export function RecentAuditEntries() {
  const t = useAuditLogText();
  const common = useCommonText();
  const navigation = useAdminNavigation();
  const columns = useAuditColumns();
  const query = useListAuditEntriesInfiniteQuery({});
  const { items } = usePagedItems(query);
  return (
    <>
      <SectionTitle
        title={t('recent')}
        action={{ label: common('seeAll'), onPress: () => navigation.navigate('AdminLog') }}
      />
      <AsyncContent query={query}>
        {() => (
          <DataTable
            label={t('recent')}
            scroll={false}
            columns={columns}
            rows={items.slice(0, RECENT_ENTRY_COUNT)}
            getRowKey={({ id }) => id}
            empty={<EmptyState icon="history" title={t('empty.title')} message={t('empty.message')} />}
          />
        )}
      </AsyncContent>
    </>
  );
}
