import { useListMembershipsQuery } from '../../api/accountApi';
import { useGetOwnedStoreQuery } from '../../api/storesApi';
import { AsyncContent, Screen, type AsyncQuery } from '../../components';
import { useStoreApplicationText } from '../../i18n/storeApplication';
import { findOwnedStore } from '../profile/findOwnedStore';
import { ApplicationForm } from './components/ApplicationForm';
import { ApplicationStatus } from './components/ApplicationStatus';

/** The skeleton or the error of a query that has no data yet. */
function LoadingScreen({ query }: { query: AsyncQuery<unknown> }) {
  const t = useStoreApplicationText();
  return (
    <Screen title={t('title')} subtitle={t('subtitle')}>
      <AsyncContent query={query}>{() => null}</AsyncContent>
    </Screen>
  );
}

function SubmittedApplication({ storeId }: { storeId: string }) {
  const query = useGetOwnedStoreQuery(storeId);
  const store = query.currentData;
  if (!store || store.status === 'closed') return <LoadingScreen query={query} />;
  if (store.status === 'rejected') return <ApplicationForm rejectedStore={store} />;
  return <ApplicationStatus store={store} status={store.status} />;
}

export function StoreApplicationScreen() {
  const query = useListMembershipsQuery();
  if (!query.data) return <LoadingScreen query={query} />;
  const ownedStore = findOwnedStore(query.data.items);
  return ownedStore ? <SubmittedApplication storeId={ownedStore.id} /> : <ApplicationForm />;
}
