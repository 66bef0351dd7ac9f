import { getSaving } from '@nahar/shared/catalogue/price';
import type { StoreProduct } from '@nahar/shared/catalogue/types';
import { useState } from 'react';
import { Icon, Pressable, Stack, Text } from '../../../../components';
import { useIsOnline } from '../../../../hooks/useConnection';
import { useFormat } from '../../../../i18n';
import { useStoreProductsText } from '../../../../i18n/storeProducts';
import { createStyles, useIsWide, type Tone } from '../../../../theme';
import { useFieldLabel } from '../hooks/useFieldLabel';
import { QuickEditor, type QuickField } from './QuickEditor';

function getValueTone(product: StoreProduct, field: QuickField): Tone {
  if (field !== 'offerPriceIqd') return 'text';
  return getSaving(product) > 0 ? 'accent' : 'muted';
}

/** A product's price, offer or stock, which opens its editor when pressed. */
export function QuickValue({ product, field }: { product: StoreProduct; field: QuickField }) {
  const t = useStoreProductsText();
  const format = useFormat();
  const styles = useStyles();
  const label = useFieldLabel()(field);
  const isWide = useIsWide();
  const isOnline = useIsOnline();
  const [isEditing, setIsEditing] = useState(false);
  const value = product[field];
  const valueText = value === null ? t('noOffer') : format.number(value);
  const editor = isEditing && (
    <QuickEditor product={product} field={field} onClose={() => setIsEditing(false)} />
  );
  if (editor && isWide) return editor;

  return (
    <>
      <Pressable
        label={t('editValue', { field: label, title: product.title, value: valueText })}
        disabled={!isOnline}
        onPress={() => setIsEditing(true)}
        style={[styles.button, !isWide && styles.cardButton]}
      >
        <Stack gap="none">
          {!isWide && (
            <Text variant="caption" tone="muted">
              {label}
            </Text>
          )}
          <Text
            variant="small"
            weight={value === null ? 'regular' : 'bold'}
            tone={getValueTone(product, field)}
          >
            {valueText}
          </Text>
        </Stack>
        <Icon name="pencil-outline" size={14} tone="muted" />
      </Pressable>
      {editor}
    </>
  );
}

const useStyles = createStyles(({ colors, spacing, radius, sizes }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    borderRadius: radius.sm,
  },
  cardButton: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.none,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    backgroundColor: colors.panel,
  },
}));
