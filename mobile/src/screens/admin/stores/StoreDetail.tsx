import type { AdminStoreDetail } from '@nahar/shared/admin/types';
import { GOVERNORATES } from '@nahar/shared/geography/governorates';
import { isolateText } from '@nahar/shared/text/bidi';
import { useGetAdminStoreQuery } from '../../../api/adminApi';
import {
  AsyncContent,
  Banner,
  Card,
  Divider,
  IconDisc,
  ListRow,
  Rating,
  Row,
  SpecRows,
  Stack,
  StoreAvatar,
  StoreName,
} from '../../../components';
import { useCommonText, useFormat } from '../../../i18n';
import { useAdminText } from '../../../i18n/admin';
import { ContactRow } from '../../orders/components/ContactRow';
import { AdminDetail } from '../components/AdminDetail';
import { useAdminNavigation } from '../navigation';
import { LicenceCard } from './LicenceCard';
import { StoreDecisionButtons } from './StoreDecisionButtons';
import { StoreStatusBadge } from './StoreStatusBadge';

interface StoreProps {
  store: AdminStoreDetail;
}

function StoreSummaryCard({ store }: StoreProps) {
  const t = useAdminText();
  const common = useCommonText();
  return (
    <Card>
      <Row gap="md">
        <StoreAvatar store={store} size={56} />
        <Stack flex gap="xs">
          <StoreName store={store} variant="heading" numberOfLines={3} />
          <Row wrap>
            <StoreStatusBadge status={store.status} />
            {store.ratingCount > 0 && (
              <Rating showCount average={store.ratingAvg} count={store.ratingCount} />
            )}
          </Row>
        </Stack>
      </Row>
      {store.statusReason ? (
        <Banner tone="warning" title={common('reason')} message={isolateText(store.statusReason)} />
      ) : null}
      <Divider />
      <ContactRow
        leading={<IconDisc name="crown-outline" />}
        name={store.ownerName ?? t('unnamedUser')}
        phone={store.ownerPhone}
      />
    </Card>
  );
}

function StoreFactsCard({ store }: StoreProps) {
  const t = useAdminText();
  const format = useFormat();
  const servesAllGovernorates = store.governorates.length === GOVERNORATES.length;
  const rows = [
    { label: t('stores.contactPhone'), value: store.contactPhone ? format.phone(store.contactPhone) : '—' },
    {
      label: t('stores.deliversTo'),
      value: servesAllGovernorates
        ? t('stores.allGovernorates')
        : format.list(store.governorates.map(format.governorate)),
    },
    { label: t('stores.deliveryFee'), value: format.iqd(store.deliveryFeeIqd) },
    { label: t('sections.AdminProducts'), value: format.number(store.activeProductCount) },
    { label: t('stores.applied'), value: format.dateTime(store.submittedAt) },
  ];
  return (
    <Card>
      <SpecRows rows={rows} />
    </Card>
  );
}

function StoreLinksCard({ store }: StoreProps) {
  const t = useAdminText();
  const navigation = useAdminNavigation();
  const params = { storeId: store.id };
  return (
    <Card gap="sm">
      {store.status === 'approved' && (
        <>
          <ListRow
            icon="eye-outline"
            title={t('stores.openPage')}
            onPress={() => navigation.navigate('Store', params)}
          />
          <ListRow
            icon="package-variant-closed"
            title={t('stores.openProducts')}
            onPress={() => navigation.navigate('AdminProducts', params)}
          />
        </>
      )}
      <ListRow
        icon="history"
        title={t('stores.openLog')}
        onPress={() => navigation.navigate('AdminLog', params)}
      />
    </Card>
  );
}

interface StoreDetailProps {
  storeId: string;
  onClose: () => void;
  onDecided?: () => void;
}

export function StoreDetail({ storeId, onClose, onDecided }: StoreDetailProps) {
  const t = useAdminText();
  const query = useGetAdminStoreQuery(storeId);
  const { currentData } = query;
  const footer = currentData && currentData.status !== 'closed' && (
    <StoreDecisionButtons store={currentData} onDecided={onDecided} />
  );
  return (
    <AdminDetail title={t('stores.detailTitle')} footer={footer} onClose={onClose}>
      <AsyncContent query={query}>
        {(store) => (
          <>
            <StoreSummaryCard store={store} />
            {store.licencePhotoUrl ? <LicenceCard url={store.licencePhotoUrl} /> : null}
            <StoreFactsCard store={store} />
            <StoreLinksCard store={store} />
          </>
        )}
      </AsyncContent>
    </AdminDetail>
  );
}
