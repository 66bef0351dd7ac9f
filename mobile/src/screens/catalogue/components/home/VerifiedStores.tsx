import type { StoreListing } from '@nahar/shared/stores/types';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import {
  Card,
  getVisibleData,
  ListRow,
  Rating,
  Row,
  SectionTitle,
  Skeleton,
  Stack,
  StoreAvatar,
  StoreName,
  Text,
  type PagedQuery,
} from '../../../../components';
import { useCommonText } from '../../../../i18n';
import { useCatalogueText } from '../../../../i18n/catalogue';
import { useAppNavigation } from '../../../../navigation/useAppNavigation';
import { useDeliveryText } from '../../hooks/useDeliveryText';
import { CardScroll } from './CardScroll';

const MAX_STORE_COUNT = 10;
const SKELETON_HEIGHT = 92;
const MAX_NAME_WIDTH = 200;
const MIN_CARD_WIDTH = 140;

export const VerifiedStores = memo(function VerifiedStores({ query }: { query: PagedQuery<StoreListing> }) {
  const common = useCommonText();
  const t = useCatalogueText();
  const navigation = useAppNavigation();
  const { describeCoverage } = useDeliveryText();
  const stores = getVisibleData(query)?.pages[0]?.items.slice(0, MAX_STORE_COUNT);
  const openDirectory = () => navigation.navigate('Stores');

  if (!stores) return query.error ? null : <Skeleton height={SKELETON_HEIGHT} />;
  if (stores.length === 0) {
    return (
      <Card>
        <ListRow icon="storefront-outline" title={t('home.allStores')} onPress={openDirectory} />
      </Card>
    );
  }
  return (
    <Stack gap="sm">
      <SectionTitle
        title={t('home.verifiedStores')}
        action={{ label: common('seeAll'), onPress: openDirectory }}
      />
      <CardScroll minCardWidth={MIN_CARD_WIDTH}>
        {stores.map((store) => (
          <Card
            key={store.id}
            role="link"
            padding="sm"
            style={styles.card}
            onPress={() => navigation.navigate('Store', { storeId: store.id })}
          >
            <Row>
              <StoreAvatar store={store} />
              <Stack gap="none" style={styles.details}>
                <StoreName store={store} variant="label" />
                <Row gap="xs">
                  <Rating average={store.ratingAvg} count={store.ratingCount} />
                  <Text
                    variant="caption"
                    tone="muted"
                    numberOfLines={1}
                  >{`· ${describeCoverage(store.governorates)}`}</Text>
                </Row>
              </Stack>
            </Row>
          </Card>
        ))}
      </CardScroll>
    </Stack>
  );
});

const styles = StyleSheet.create({
  card: { minWidth: MIN_CARD_WIDTH },
  details: { maxWidth: MAX_NAME_WIDTH },
});
