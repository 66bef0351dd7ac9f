import { Button, Card, IconDisc, Row, Stack, Text } from '../../../../components';
import { useCatalogueText } from '../../../../i18n/catalogue';
import { useAppNavigation } from '../../../../navigation/useAppNavigation';

export function PlannerCard() {
  const t = useCatalogueText();
  const navigation = useAppNavigation();
  return (
    <Card highlighted label={t('home.plannerTitle')}>
      <Row gap="md">
        <IconDisc name="home-lightning-bolt-outline" size={48} />
        <Stack flex gap="none">
          <Text variant="subheading">{t('home.plannerTitle')}</Text>
          <Text variant="caption" tone="secondary">
            {t('home.plannerMessage')}
          </Text>
        </Stack>
        <Button compact label={t('home.plannerAction')} onPress={() => navigation.navigate('Planner')} />
      </Row>
    </Card>
  );
}
