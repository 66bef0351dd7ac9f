import { useWindowDimensions, View } from 'react-native';
import { Button, Icon, Pressable, ProductImage, Row, Stack, Text } from '../../../components';
import { useCatalogueText } from '../../../i18n/catalogue';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { comparedProductRemoved, selectComparedProducts } from '../../../store/compareSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { createStyles, useTheme } from '../../../theme';

const MIN_WIDTH_FOR_TEXT = 280;

export function CompareTray() {
  const t = useCatalogueText();
  const styles = useStyles();
  const { sizes } = useTheme();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const products = useAppSelector(selectComparedProducts);
  const hasRoomForText =
    useWindowDimensions().width - products.length * sizes.touchTarget >= MIN_WIDTH_FOR_TEXT;
  const canCompare = products.length > 1;

  return (
    <Row>
      {products.map(({ id, title, photo, category }) => (
        <Pressable
          key={id}
          label={t('compare.remove', { title })}
          onPress={() => dispatch(comparedProductRemoved(id))}
        >
          <ProductImage photo={photo} category={category} size={sizes.touchTarget} />
          <View style={styles.removeMark}>
            <Icon name="close" size={14} tone="onBrand" />
          </View>
        </Pressable>
      ))}
      <Stack flex gap="none">
        {hasRoomForText && (
          <>
            <Text variant="small" weight="bold" numberOfLines={2}>
              {t('compare.selected', { count: products.length })}
            </Text>
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {t(canCompare ? 'compare.upToLimit' : 'compare.needsAnother')}
            </Text>
          </>
        )}
      </Stack>
      <Button
        label={t('compare.action')}
        icon={hasRoomForText ? 'compare-horizontal' : undefined}
        compact
        disabled={!canCompare}
        onPress={() => navigation.navigate('Compare')}
        style={styles.button}
      />
    </Row>
  );
}

const useStyles = createStyles(({ colors, spacing, radius, sizes }) => ({
  removeMark: {
    position: 'absolute',
    top: -spacing.xs,
    end: -spacing.xs,
    padding: sizes.hairline,
    borderRadius: radius.pill,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.white,
  },
  button: { marginStart: -spacing.sm },
}));
