import { CATEGORY_LABELS } from '@nahar/shared/catalogue/labels';
import { CATEGORIES } from '@nahar/shared/catalogue/types';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Card, CategoryArt, Grid, SectionTitle, Stack, Text } from '../../../components';
import { useFormat } from '../../../i18n';
import { useCatalogueText } from '../../../i18n/catalogue';
import { useIsWide } from '../../../theme';
import { useOpenProducts } from '../hooks/useOpenProducts';

const MIN_TILE_WIDTH = 80;

export const CategoryTiles = memo(function CategoryTiles() {
  const t = useCatalogueText();
  const format = useFormat();
  const isWide = useIsWide();
  const openProducts = useOpenProducts();
  return (
    <Stack gap="sm">
      <SectionTitle title={t('home.categories')} />
      <Grid minItemWidth={MIN_TILE_WIDTH} maxColumns={isWide ? 6 : 3} gap="sm">
        {CATEGORIES.map((category) => (
          <Card
            key={category}
            padding="sm"
            gap="none"
            onPress={() => openProducts({ category })}
            style={styles.tile}
          >
            <CategoryArt category={category} size={isWide ? 88 : 56} />
            <Text variant="label" align="center">
              {format.localized(CATEGORY_LABELS[category])}
            </Text>
          </Card>
        ))}
      </Grid>
    </Stack>
  );
});

const styles = StyleSheet.create({ tile: { flexGrow: 1, alignItems: 'center', paddingHorizontal: 0 } });
