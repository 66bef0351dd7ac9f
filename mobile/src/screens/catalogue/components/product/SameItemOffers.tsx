import { getEffectivePrice } from '@nahar/shared/catalogue/price';
import type { ProductCard, ProductDetail } from '@nahar/shared/catalogue/types';
import { memo } from 'react';
import {
  Badge,
  Card,
  Grid,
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
const MIN_GRID_CARD_WIDTH = 150;
const MAX_CARD_WIDTH = 240;

function getOfferTotal(offer: ProductCard, quantity: number): number {
  return getDeliveredPrice(offer, quantity) ?? getEffectivePrice(offer) * quantity;
}

/** Sorts the orderable offers first, then by total. Equal offers keep their order. */
function rankOffers(offers: ProductCard[], quantity: number): ProductCard[] {
  return [...offers].sort(
    (first, second) =>
      Number(isOrderable(second, quantity)) - Number(isOrderable(first, quantity)) ||
      getOfferTotal(first, quantity) - getOfferTotal(second, quantity),
  );
}

interface OfferCardProps {
  offer: ProductCard;
  quantity: number;
  isCurrent: boolean;
  isCheapest: boolean;
}

function OfferCard({ offer, quantity, isCurrent, isCheapest }: OfferCardProps) {
  const t = useCatalogueText();
  const format = useFormat();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const governorate = useAppSelector(selectGovernorate);
  const params = { productId: offer.id, qty: quantity > 1 ? quantity : undefined };
  const stockUnits = t(`units.${offer.saleUnit}`, { count: offer.stock });
  const linkProps = isCurrent
    ? {}
    : ({ role: 'link', onPress: () => navigation.push('Product', params) } as const);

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
      <Price
        amountIqd={getOfferTotal(offer, quantity)}
        tone={isOrderable(offer, quantity) ? 'text' : 'muted'}
      />
      {offer.delivery ? (
        <Text variant="caption" tone="muted">
          {`${format.number(getEffectivePrice(offer) * quantity)} + ${format.number(offer.delivery.feeIqd)}`}
        </Text>
      ) : (
        <DeliveryLine terms={null} governorate={governorate} />
      )}
      {offer.stock < quantity && (
        <Text variant="caption" tone="error">
          {offer.stock === 0 ? t('product.soldOut') : t('product.lowStock', { units: stockUnits })}
        </Text>
      )}
    </Card>
  );
}

/** This product among the other stores' offers for the same model, ranked by the delivered price of `quantity`. */
export const SameItemOffers = memo(function SameItemOffers({
  product,
  quantity,
}: {
  product: ProductDetail;
  quantity: number;
}) {
  const t = useCatalogueText();
  const isWide = useIsWide();
  if (product.sameModel.length === 0) return null;

  const units = t(`units.${product.saleUnit}`, { count: quantity });
  const hint = quantity > 1 ? t('product.sameItemQuantityHint', { units }) : t('product.sameItemHint');
  const cards = rankOffers([product, ...product.sameModel], quantity).map((offer, index) => (
    <OfferCard
      key={offer.id}
      offer={offer}
      quantity={quantity}
      isCurrent={offer.id === product.id}
      isCheapest={index === 0 && isOrderable(offer, quantity)}
    />
  ));
  return (
    <Stack role="group" aria-label={t('product.sameItem')} gap="sm">
      <SectionTitle title={t('product.sameItem')} hint={hint} />
      {isWide ? (
        <Grid minItemWidth={MIN_GRID_CARD_WIDTH} gap="sm">
          {cards}
        </Grid>
      ) : (
        <HorizontalScroll>{cards}</HorizontalScroll>
      )}
    </Stack>
  );
});

const useStyles = createStyles(({ spacing, radius }) => ({
  card: { flexGrow: 1, minWidth: MIN_CARD_WIDTH, maxWidth: MAX_CARD_WIDTH, borderRadius: radius.md },
  heading: { minHeight: spacing.xxl },
}));
