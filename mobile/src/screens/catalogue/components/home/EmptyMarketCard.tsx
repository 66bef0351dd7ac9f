import { Button, Card, EmptyState } from '../../../../components';
import { useFormat } from '../../../../i18n';
import { useCatalogueText } from '../../../../i18n/catalogue';
import { useAppNavigation } from '../../../../navigation/useAppNavigation';
import { useAppSelector } from '../../../../store/hooks';
import { selectGovernorate } from '../../../../store/preferencesSlice';

export function EmptyMarketCard() {
  const t = useCatalogueText();
  const format = useFormat();
  const navigation = useAppNavigation();
  const governorate = useAppSelector(selectGovernorate);
  const title = governorate
    ? t('home.noProductsDelivered', { governorate: format.governorate(governorate) })
    : t('home.noProducts');

  return (
    <Card padding="none">
      <EmptyState icon="storefront-outline" title={title} message={t('home.sellerInvitation')}>
        <Button
          variant="outline"
          label={t('home.sell')}
          onPress={() => navigation.navigate('StoreApplication')}
        />
      </EmptyState>
    </Card>
  );
}
