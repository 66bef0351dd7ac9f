import type { AdminBuyer } from '@nahar/shared/admin/types';
import { useState } from 'react';
import { useListBuyersInfiniteQuery } from '../../../api/adminApi';
import { EmptyState, ListRow, SearchField, SectionTitle } from '../../../components';
import type { Column } from '../../../components/data';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useCommonText, useFormat } from '../../../i18n';
import { useAdminText } from '../../../i18n/admin';
import { AdminListScreen } from '../components/AdminListScreen';
import { BlockButton, BuyerCard, OrderCounts } from './BuyerCard';

export function BuyersScreen() {
  const t = useAdminText();
  const common = useCommonText();
  const format = useFormat();
  const [searchText, setSearchText] = useState('');
  const q = useDebouncedValue(searchText.trim());
  const query = useListBuyersInfiniteQuery({ q });
  const emptyKey = q ? 'noMatch' : 'noneBlocked';

  const columns: Column<AdminBuyer>[] = [
    {
      key: 'buyer',
      title: t('labels.buyer'),
      render: ({ name, phone }) => (
        <ListRow title={name ?? t('unnamedUser')} subtitle={format.phone(phone)} />
      ),
    },
    {
      key: 'orders',
      title: t('sections.AdminOrders'),
      flex: 2,
      render: (buyer) => <OrderCounts buyer={buyer} />,
    },
    {
      key: 'reason',
      title: common('reason'),
      render: (buyer) => (buyer.orderingBlocked ? (buyer.blockReason ?? t('buyers.inheritedBlock')) : '—'),
    },
    {
      key: 'action',
      title: t('labels.action'),
      width: 150,
      render: (buyer) => <BlockButton buyer={buyer} />,
    },
  ];
  const filters = (
    <>
      <SearchField
        inputMode="tel"
        label={t('buyers.search')}
        value={searchText}
        onChangeText={setSearchText}
        ltr={searchText !== ''}
      />
      {!q && <SectionTitle title={t('buyers.blockedList')} />}
    </>
  );

  return (
    <AdminListScreen
      title={t('sections.AdminBuyers')}
      query={query}
      columns={columns}
      renderCard={(buyer) => <BuyerCard buyer={buyer} />}
      filters={filters}
      empty={
        <EmptyState
          icon="account-check-outline"
          title={t(`buyers.${emptyKey}.title`)}
          message={t(`buyers.${emptyKey}.message`)}
        />
      }
    />
  );
}
