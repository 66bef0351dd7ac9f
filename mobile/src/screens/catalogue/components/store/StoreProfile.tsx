import { getDeliveryTerms } from '@nahar/shared/stores/delivery';
import type { Store } from '@nahar/shared/stores/types';
import {
  Button,
  Card,
  Photo,
  Rating,
  Row,
  Stack,
  StoreAvatar,
  StoreName,
  Text,
} from '../../../../components';
import { useCommonText, useFormat } from '../../../../i18n';
import { useCatalogueText } from '../../../../i18n/catalogue';
import { useAppNavigation } from '../../../../navigation/useAppNavigation';
import { callPhone } from '../../../../services/phone.service';
import { useAppSelector } from '../../../../store/hooks';
import { selectGovernorate } from '../../../../store/preferencesSlice';
import { createStyles } from '../../../../theme';
import { DeliveryLine } from '../DeliveryLine';

const AVATAR_SIZE = 64;
const COVER_ASPECT_RATIO = 3.4;
const MAX_COVER_HEIGHT = 180;
/** The buttons move beside the name when the card has this much room left for the name. */
const MIN_IDENTITY_WIDTH = 420;

export function StoreProfile({ store }: { store: Store }) {
  const common = useCommonText();
  const t = useCatalogueText();
  const format = useFormat();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const governorate = useAppSelector(selectGovernorate);
  const { contactPhone } = store;

  return (
    <Card padding="none" gap="none" style={styles.card}>
      {store.coverUrl ? <Photo url={store.coverUrl} rendition="full" style={styles.cover} /> : null}
      <Row wrap gap="md" padding="md">
        <Stack gap="sm" style={styles.identity}>
          <Row gap="md">
            <StoreAvatar store={store} size={AVATAR_SIZE} />
            <Stack flex gap="none">
              <StoreName store={store} variant="heading" numberOfLines={3} />
              <Rating average={store.ratingAvg} count={store.ratingCount} showCount />
              <DeliveryLine terms={getDeliveryTerms(store, governorate)} governorate={governorate} />
            </Stack>
          </Row>
          {store.about ? (
            <Text variant="small" tone="secondary" userText>
              {store.about}
            </Text>
          ) : null}
        </Stack>
        <Row wrap style={styles.actions}>
          <Button
            flex
            compact
            icon="chat-processing-outline"
            label={t('product.chat')}
            accessibilityLabel={t('product.chatWithStore')}
            onPress={() => navigation.navigate('NewConversation', { storeId: store.id })}
          />
          {contactPhone ? (
            <Button
              flex
              compact
              variant="secondary"
              icon="phone"
              label={format.phone(contactPhone)}
              accessibilityLabel={`${common('call')} ${format.phone(contactPhone)}`}
              onPress={() => callPhone(contactPhone)}
            />
          ) : null}
        </Row>
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  card: { marginTop: spacing.sm },
  cover: {
    width: '100%',
    aspectRatio: COVER_ASPECT_RATIO,
    maxHeight: MAX_COVER_HEIGHT,
    backgroundColor: colors.backdrop,
  },
  identity: { flexGrow: 4, flexShrink: 1, flexBasis: MIN_IDENTITY_WIDTH },
  actions: { flexGrow: 1, flexShrink: 1 },
}));
