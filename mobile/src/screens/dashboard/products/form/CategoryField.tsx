import { CATEGORY_LABELS } from '@nahar/shared/catalogue/labels';
import { CATEGORIES, type Category } from '@nahar/shared/catalogue/types';
import { withTint } from '@nahar/shared/tokens/colors';
import { View } from 'react-native';
import { CategoryArt, Field, Grid, Pressable, Text } from '../../../../components';
import { useFormField } from '../../../../components/forms';
import { useFormat } from '../../../../i18n';
import { createStyles, useIsWide } from '../../../../theme';
import { useFieldLabel } from '../hooks/useFieldLabel';

export function CategoryField() {
  const format = useFormat();
  const styles = useStyles();
  const isWide = useIsWide();
  const label = useFieldLabel()('category');
  const { value, onChange } = useFormField<Category>('category');
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label}>
        <Grid minItemWidth={64} maxColumns={isWide ? CATEGORIES.length : 3} gap="sm">
          {CATEGORIES.map((category) => (
            <Pressable
              key={category}
              role="radio"
              aria-checked={category === value}
              onPress={() => onChange(category)}
              style={[styles.tile, category === value && styles.selected]}
            >
              <CategoryArt category={category} size={40} />
              <Text variant="caption" weight={category === value ? 'bold' : 'medium'} align="center">
                {format.localized(CATEGORY_LABELS[category])}
              </Text>
            </Pressable>
          ))}
        </Grid>
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors, spacing, radius, sizes }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    borderWidth: sizes.hairline,
    borderColor: colors.divider,
    backgroundColor: colors.page,
  },
  selected: { borderColor: colors.brand, backgroundColor: withTint(colors.brand) },
}));
