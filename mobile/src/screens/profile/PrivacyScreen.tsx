import { Banner, Card, IconDisc, Row, Screen, Text } from '../../components';
import { usePrivacyText } from '../../i18n/privacy';

const TOPICS = [
  { key: 'stored', icon: 'lock-outline' },
  { key: 'stores', icon: 'storefront-outline' },
  { key: 'others', icon: 'eye-outline' },
  { key: 'device', icon: 'cellphone' },
] as const;

export function PrivacyScreen() {
  const t = usePrivacyText();
  return (
    <Screen title={t('title')}>
      <Banner tone="success" icon="shield-check-outline" message={t('promise')} />
      {TOPICS.map(({ key, icon }) => (
        <Card key={key} padding="lg" gap="sm">
          <Row gap="md">
            <IconDisc name={icon} />
            <Text flex variant="subheading" role="heading" aria-level={2}>
              {t(`topics.${key}.title`)}
            </Text>
          </Row>
          <Text tone="secondary">{t(`topics.${key}.body`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}
