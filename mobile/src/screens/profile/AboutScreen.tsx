import Constants from 'expo-constants';
import { Linking } from 'react-native';
import { Card, Icon, Logo, Row, Screen, SectionTitle, Stack, Text } from '../../components';
import { useCommonText } from '../../i18n';
import { useProfileText } from '../../i18n/profile';

const CREDITS = [
  { key: 'solar', url: 'https://power.larc.nasa.gov/' },
  { key: 'districts', url: 'https://github.com/open-admin-data/iraq-administrative-divisions' },
  { key: 'phones', url: 'https://github.com/google/libphonenumber' },
  { key: 'font', url: 'https://github.com/IBM/plex' },
  { key: 'icons', url: 'https://pictogrammers.com/library/mdi/' },
] as const;

export function AboutScreen() {
  const t = useProfileText();
  const common = useCommonText();
  return (
    <Screen title={t('about.title')}>
      <Stack align="center" gap="xs" padding="lg">
        <Logo size={96} />
        <Text variant="display">{common('appName')}</Text>
        <Text variant="small" tone="accent">
          {t('about.version', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
        <Text tone="secondary" align="center">
          {t('about.description')}
        </Text>
      </Stack>
      <SectionTitle title={t('about.credits')} />
      {CREDITS.map(({ key, url }) => (
        <Card key={key} onPress={() => Linking.openURL(url)}>
          <Row gap="md">
            <Stack flex gap="none">
              <Text variant="subheading">{t(`about.${key}Title`)}</Text>
              <Text variant="small" tone="secondary">
                {t(`about.${key}`)}
              </Text>
            </Stack>
            <Icon name="open-in-new" tone="muted" />
          </Row>
        </Card>
      ))}
    </Screen>
  );
}
