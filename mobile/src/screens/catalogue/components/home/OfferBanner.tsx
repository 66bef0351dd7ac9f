import { getEffectivePrice, getSaving } from '@nahar/shared/catalogue/price';
import type { ProductCard } from '@nahar/shared/catalogue/types';
import { Price, Row, Text } from '../../../../components';
import { useFormat } from '../../../../i18n';
import { useCatalogueText } from '../../../../i18n/catalogue';
import { useAppNavigation } from '../../../../navigation/useAppNavigation';
import { HomeBanner } from './HomeBanner';

/** From this amount a price needs the smaller size to fit one line on a narrow phone. */
const LONG_PRICE_IQD = 10_000_000;

export function OfferBanner({ offer, colorIndex }: { offer: ProductCard; colorIndex: number }) {
  const t = useCatalogueText();
  const format = useFormat();
  const navigation = useAppNavigation();

  return (
    <HomeBanner
      tag={t('home.saving', { amount: format.iqd(getSaving(offer)) })}
      category={offer.category}
      colorIndex={colorIndex}
      onPress={() => navigation.navigate('Product', { productId: offer.id })}
    >
      <Text variant="subheading" tone="white" numberOfLines={2} userText>
        {offer.title}
      </Text>
      <Price
        amountIqd={getEffectivePrice(offer)}
        size={offer.priceIqd < LONG_PRICE_IQD ? 'title' : 'body'}
        tone="white"
      />
      <Row>
        <Text variant="caption" tone="white" strikethrough>
          {format.number(offer.priceIqd)}
        </Text>
        <Text flex variant="caption" tone="white" numberOfLines={1} userText>
          {offer.store.name}
        </Text>
      </Row>
    </HomeBanner>
  );
}
