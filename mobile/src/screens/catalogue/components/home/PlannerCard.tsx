import { memo } from 'react';
import { Text } from '../../../../components';
import { useCatalogueText } from '../../../../i18n/catalogue';
import { useAppNavigation } from '../../../../navigation/useAppNavigation';
import { ActionCard } from './ActionCard';

export const PlannerCard = memo(function PlannerCard() {
  const t = useCatalogueText();
  const navigation = useAppNavigation();
  return (
    <ActionCard
      icon="home-lightning-bolt-outline"
      actionLabel={t('home.plannerAction')}
      onPress={() => navigation.navigate('Planner')}
    >
      <Text variant="subheading">{t('home.plannerTitle')}</Text>
      <Text variant="caption" tone="secondary">
        {t('home.plannerMessage')}
      </Text>
    </ActionCard>
  );
});
