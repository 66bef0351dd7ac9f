import { AUDIT_GROUPS, type AuditGroup } from '@nahar/shared/admin/audit';
import { useState } from 'react';
import { useListAuditEntriesInfiniteQuery } from '../../../api/adminApi';
import { Chip, ChipRow, EmptyState } from '../../../components';
import { useCommonText } from '../../../i18n';
import { useAdminText } from '../../../i18n/admin';
import { useAuditLogText } from '../../../i18n/auditLog';
import { AdminListScreen } from '../components/AdminListScreen';
import { StoreFilterChip } from '../components/StoreFilterChip';
import type { AdminScreenProps } from '../navigation';
import { AuditEntryCard, useAuditColumns } from './auditEntryParts';

export function AuditLogScreen({ route, navigation }: AdminScreenProps<'AdminLog'>) {
  const t = useAuditLogText();
  const adminText = useAdminText();
  const common = useCommonText();
  const columns = useAuditColumns();
  const storeId = route.params?.storeId;
  const [selectedGroup, setSelectedGroup] = useState<AuditGroup>();
  // Review, FAQ and course edits add entries without invalidating this list.
  const query = useListAuditEntriesInfiniteQuery(
    { group: selectedGroup, storeId },
    { refetchOnMountOrArgChange: true },
  );
  const emptyKey = selectedGroup || storeId ? 'noMatch' : 'empty';

  const filters = (
    <ChipRow>
      {storeId ? (
        <StoreFilterChip storeId={storeId} onRemove={() => navigation.setParams({ storeId: undefined })} />
      ) : null}
      <Chip label={common('all')} selected={!selectedGroup} onPress={() => setSelectedGroup(undefined)} />
      {AUDIT_GROUPS.map((group) => (
        <Chip
          key={group}
          label={t(`groups.${group}`)}
          selected={group === selectedGroup}
          onPress={() => setSelectedGroup(group)}
        />
      ))}
    </ChipRow>
  );
  return (
    <AdminListScreen
      title={adminText('sections.AdminLog')}
      query={query}
      columns={columns}
      renderCard={(entry) => <AuditEntryCard entry={entry} />}
      filters={filters}
      empty={<EmptyState icon="history" title={t(`${emptyKey}.title`)} message={t(`${emptyKey}.message`)} />}
    />
  );
}
