import { View } from 'react-native';
import { Text } from '../../../../components';
import { useCatalogueText } from '../../../../i18n/catalogue';
import { openTab } from '../../../../navigation/navigationRef';
import { HomeBanner } from './HomeBanner';

export function CoursesBanner({ height }: { height: number }) {
  const t = useCatalogueText();
  return (
    <View style={{ height }}>
      <HomeBanner tag={t('home.courses.tag')} category="panel" onPress={() => openTab('Learn')}>
        <Text variant="title" tone="white">
          {t('home.courses.title')}
        </Text>
        <Text variant="caption" tone="white">
          {t('home.courses.message')}
        </Text>
      </HomeBanner>
    </View>
  );
}
