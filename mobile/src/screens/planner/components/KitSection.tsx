import type { Governorate } from '@nahar/shared/geography/governorates';
import type { KitSearchResult } from '@nahar/shared/planner/kit';
import {
  AsyncContent,
  Banner,
  Card,
  EmptyState,
  SectionTitle,
  SkeletonList,
  Stack,
  Switch,
  type AsyncQuery,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useConnection';
import { useFormat } from '../../../i18n';
import { useKitsText } from '../../../i18n/kits';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { usePlannerInput } from '../hooks/usePlannerInput';
import { KitCard } from './KitCard';
import { OtherPartsBanner } from './OtherPartsBanner';

const KIT_CARD_HEIGHT = 320;

function KitResults({
  singleStore,
  multiStore,
  governorate,
}: KitSearchResult & { governorate: Governorate }) {
  const t = useKitsText();
  const format = useFormat();
  const navigation = useAppNavigation();
  if (!singleStore && !multiStore) {
    return (
      <Card padding="none">
        <EmptyState
          icon="package-variant-closed-remove"
          title={t('none')}
          message={t('noneMessage', { governorate: format.governorate(governorate) })}
          action={{ label: t('browseStores'), onPress: () => navigation.push('Stores', { governorate }) }}
        />
      </Card>
    );
  }
  return (
    <>
      <OtherPartsBanner kits={[singleStore, multiStore].filter((kit) => kit !== null)} />
      {singleStore && <KitCard kit={singleStore} governorate={governorate} />}
      {multiStore && (
        <KitCard
          kit={multiStore}
          governorate={governorate}
          savingIqd={singleStore ? singleStore.totalIqd - multiStore.totalIqd : undefined}
        />
      )}
    </>
  );
}

export function KitSection({
  query,
  governorate,
}: {
  query: AsyncQuery<KitSearchResult>;
  governorate: Governorate;
}) {
  const t = useKitsText();
  const isOnline = useIsOnline();
  const [{ lithiumOnly }, updateInput] = usePlannerInput();
  return (
    <Stack>
      <Stack gap="none">
        <SectionTitle title={t('title')} />
        <Switch
          label={t('lithiumOnly')}
          value={lithiumOnly}
          onChange={(value) => updateInput({ lithiumOnly: value })}
        />
      </Stack>
      {isOnline || query.currentData ? (
        <AsyncContent query={query} skeleton={<SkeletonList count={1} height={KIT_CARD_HEIGHT} />}>
          {(kits) => <KitResults {...kits} governorate={governorate} />}
        </AsyncContent>
      ) : (
        <Banner icon="wifi-off" message={t('offline')} />
      )}
      <SectionTitle title={t('beforeBuying')} />
      <Banner tone="warning" icon="wrench-outline" title={t('installerTitle')} message={t('installer')} />
      <Banner icon="cash-multiple" title={t('extrasTitle')} message={t('extras')} />
    </Stack>
  );
}
