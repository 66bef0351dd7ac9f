import { getEffectivePrice } from '@nahar/shared/catalogue/price';
import type { ProductCard, ProductDetail } from '@nahar/shared/catalogue/types';
import {
  Badge,
  Card,
  HorizontalScroll,
  Price,
  Row,
  SectionTitle,
  Stack,
  StoreName,
  Text,
} from '../../../../components';
import { useFormat } from '../../../../i18n';
import { useCatalogueText } from '../../../../i18n/catalogue';
import { useAppNavigation } from '../../../../navigation/useAppNavigation';
import { useAppSelector } from '../../../../store/hooks';
import { selectGovernorate } from '../../../../store/preferencesSlice';
import { createStyles, useIsWide } from '../../../../theme';
import { getDeliveredPrice, isOrderable } from '../../deliveredPrice';
import { DeliveryLine } from '../DeliveryLine';

const MIN_CARD_WIDTH = 124;
const MAX_CARD_WIDTH = 220;

function getOfferTotal(offer: ProductCard): number {
  return getDeliveredPrice(offer) ?? getEffectivePrice(offer);
}

function compareOffers(first: ProductCard, second: ProductCard): number {
  return (
    Number(isOrderable(second)) - Number(isOrderable(first)) || getOfferTotal(first) - getOfferTotal(second)
  );
}

interface OfferCardProps {
  offer: ProductCard;
  isCurrent: boolean;
  isCheapest: boolean;
}

function OfferCard({ offer, isCurrent, isCheapest }: OfferCardProps) {
  const t = useCatalogueText();
  const format = useFormat();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const governorate = useAppSelector(selectGovernorate);
  const linkProps = isCurrent
    ? {}
    : ({ role: 'link', onPress: () => navigation.push('Product', { productId: offer.id }) } as const);

  return (
    <Card padding="sm" gap="none" highlighted={isCurrent} {...linkProps} style={styles.card}>
      <Row gap="xs" style={styles.heading}>
        <StoreName
          store={isCurrent ? { name: t('product.thisStore'), verified: false } : offer.store}
          variant="caption"
          weight="medium"
        />
        {isCheapest && <Badge tone="success" label={t('product.cheapest')} />}
      </Row>
      <Price amountIqd={getOfferTotal(offer)} tone={isOrderable(offer) ? 'text' : 'muted'} />
      {offer.delivery ? (
        <Text variant="caption" tone="muted">
          {`${format.number(getEffectivePrice(offer))} + ${format.number(offer.delivery.feeIqd)}`}
        </Text>
      ) : (
        <DeliveryLine terms={null} governorate={governorate} />
      )}
      {offer.stock === 0 && (
        <Text variant="caption" tone="error">
          {t('product.soldOut')}
        </Text>
      )}
    </Card>
  );
}

/** This product among the other stores' offers for the same model, ranked by price plus delivery. */
export function SameItemOffers({ product }: { product: ProductDetail }) {
  const t = useCatalogueText();
  const isWide = useIsWide();
  if (product.sameModel.length === 0) return null;

  const cards = [product, ...product.sameModel]
    .sort(compareOffers)
    .map((offer) => (
      <OfferCard
        key={offer.id}
        offer={offer}
        isCurrent={offer.id === product.id}
        isCheapest={offer.id === product.cheapestProductId}
      />
    ));
  return (
    <Stack role="group" aria-label={t('product.sameItem')} gap="sm">
      <SectionTitle title={t('product.sameItem')} hint={t('product.sameItemHint')} />
      {isWide ? (
        <Row wrap align="stretch">
          {cards}
        </Row>
      ) : (
        <HorizontalScroll>{cards}</HorizontalScroll>
      )}
    </Stack>
  );
}

const useStyles = createStyles(({ spacing, radius }) => ({
  card: { minWidth: MIN_CARD_WIDTH, maxWidth: MAX_CARD_WIDTH, borderRadius: radius.md },
  heading: { minHeight: spacing.xxl },
}));
