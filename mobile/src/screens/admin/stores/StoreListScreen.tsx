import type { AdminStore } from '@nahar/shared/admin/types';
import { Icon, Pressable, Row, Stack, StatusCard, StoreAvatar, StoreName, Text } from '../../../components';
import type { Column } from '../../../components/data';
import { useFormat } from '../../../i18n';
import { useAdminText } from '../../../i18n/admin';
import { useIsWide } from '../../../theme';
import { AdminListScreen, type AdminListScreenProps } from '../components/AdminListScreen';
import { useDetailSelection } from '../hooks/useDetailSelection';
import { StoreDetail } from './StoreDetail';
import { STORE_STATUS_COLORS, StoreStatusBadge } from './StoreStatusBadge';

function StoreCard({ store, onPress }: { store: AdminStore; onPress: () => void }) {
  const t = useAdminText();
  const format = useFormat();
  return (
    <StatusCard color={STORE_STATUS_COLORS[store.status]} statusLabel={t(`stores.statuses.${store.status}`)}>
      <Pressable onPress={onPress}>
        <Row gap="md">
          <StoreAvatar store={store} size={48} />
          <Stack flex gap="xs">
            <StoreName store={store} numberOfLines={2} />
            <Text variant="small" tone="secondary" userText>
              {store.ownerName ?? t('unnamedUser')}
            </Text>
            <Text variant="small" tone="muted">
              {t('stores.appliedAt', { time: format.timeAgo(store.submittedAt) })}
            </Text>
          </Stack>
          <Icon name="chevron-right" tone="muted" />
        </Row>
      </Pressable>
    </StatusCard>
  );
}

function renderStoreCell(store: AdminStore) {
  return (
    <Row>
      <StoreAvatar store={store} size={32} />
      <StoreName store={store} variant="label" />
    </Row>
  );
}

type StoreListScreenProps = Pick<
  AdminListScreenProps<AdminStore>,
  'title' | 'query' | 'empty' | 'filters' | 'selectedId'
> & {
  /** A queue opens its first store in the split view, and moves on after each decision. */
  isQueue?: boolean;
};

export function StoreListScreen({ isQueue, ...listProps }: StoreListScreenProps) {
  const t = useAdminText();
  const format = useFormat();
  const isWide = useIsWide();
  const { query, selectedId } = listProps;
  const nextStore = isQueue ? query.data?.pages[0]?.items.find(({ id }) => id !== selectedId) : undefined;
  const { openDetail, closeDetail } = useDetailSelection({
    paramName: 'storeId',
    selectedId,
    defaultId: nextStore?.id,
  });

  function advanceQueue() {
    if (isWide && nextStore) openDetail(nextStore);
    else closeDetail();
  }

  const secondaryColumns: Column<AdminStore>[] = [
    { key: 'owner', title: t('stores.owner'), render: ({ ownerName }) => ownerName ?? t('unnamedUser') },
    {
      key: 'phone',
      title: t('stores.contactPhone'),
      width: 136,
      render: ({ contactPhone }) => contactPhone && format.phone(contactPhone),
    },
  ];
  const submittedColumn: Column<AdminStore> = {
    key: 'submittedAt',
    title: t('stores.applied'),
    render: ({ submittedAt }) => format.timeAgo(submittedAt),
  };
  const statusColumn: Column<AdminStore> = {
    key: 'status',
    title: t('labels.status'),
    width: 130,
    render: ({ status }) => <StoreStatusBadge status={status} />,
  };
  const columns: Column<AdminStore>[] = [
    { key: 'name', title: t('labels.store'), flex: 1.5, render: renderStoreCell },
    ...(selectedId ? [] : secondaryColumns),
    isQueue ? submittedColumn : statusColumn,
  ];

  return (
    <AdminListScreen
      {...listProps}
      columns={columns}
      renderCard={(store) => <StoreCard store={store} onPress={() => openDetail(store)} />}
      onSelect={openDetail}
      detail={
        selectedId && (
          <StoreDetail
            key={selectedId}
            storeId={selectedId}
            onClose={closeDetail}
            onDecided={isQueue ? advanceQueue : undefined}
          />
        )
      }
    />
  );
}
