import { createProductSchema } from '@nahar/shared/catalogue/product-schemas';
import type { StoreProduct } from '@nahar/shared/catalogue/types';
import { parseIqd } from '@nahar/shared/money/iqd';
import { Formik, type FormikHelpers } from 'formik';
import { useState } from 'react';
import { IconButton, Row, Stack, Text } from '../../../../components';
import { FormDialog, FormSubmitButton, FormTextField } from '../../../../components/forms';
import { useCommonText } from '../../../../i18n';
import { useStoreProductsText } from '../../../../i18n/storeProducts';
import { useIsWide } from '../../../../theme';
import { toFormValues, toProductInput } from '../form/productFormValues';
import { useFieldLabel } from '../hooks/useFieldLabel';
import { usePriceConfirmation } from '../hooks/usePriceConfirmation';
import { usePriceHint } from '../hooks/usePriceHint';
import { useSaveProduct } from '../hooks/useSaveProduct';

export type QuickField = 'priceIqd' | 'offerPriceIqd' | 'stock';
type QuickValues = Partial<Record<QuickField, string>>;

interface QuickEditorProps {
  product: StoreProduct;
  field: QuickField;
  onClose: () => void;
}

/** Edits one number: inside its table cell on a wide screen, and in a sheet above the keyboard on a phone. */
export function QuickEditor({ product, field, onClose }: QuickEditorProps) {
  const t = useStoreProductsText();
  const common = useCommonText();
  const label = useFieldLabel()(field);
  const getPriceHint = usePriceHint();
  const isWide = useIsWide();
  const { confirmPrice, priceDialog } = usePriceConfirmation();
  // The list keeps refreshing, but the stock difference is taken from the number that the user saw.
  const [initialProduct] = useState(product);
  const saveProduct = useSaveProduct(product.storeId, initialProduct);
  const schema = createProductSchema.pick([field]);

  function getHint(text = ''): string | undefined {
    if (field === 'stock') return isWide ? undefined : t('stockHint');
    if (field === 'priceIqd') return getPriceHint(text);
    return parseIqd(text) >= product.priceIqd ? t('offerTooHigh') : (getPriceHint(text) ?? t('offerHint'));
  }

  async function saveValue(values: QuickValues, form: FormikHelpers<QuickValues>) {
    const input = toProductInput({ ...toFormValues(initialProduct), ...values });
    const isPriceNew = field !== 'stock' && input[field] !== initialProduct[field];
    if (isPriceNew && !(await confirmPrice(input))) return;
    if (await saveProduct(input, form)) onClose();
  }

  return (
    <Formik<QuickValues>
      initialValues={{ [field]: String(initialProduct[field] ?? '') }}
      validationSchema={schema}
      onSubmit={saveValue}
    >
      {({ values, submitForm, isSubmitting }) => {
        const input = (
          <FormTextField
            autoFocus
            selectTextOnFocus
            name={field}
            kind={field === 'stock' || isWide ? 'integer' : 'money'}
            label={label}
            hideLabel={isWide}
            hint={getHint(values[field])}
            enterKeyHint="done"
            onSubmitEditing={isSubmitting ? undefined : submitForm}
            onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && onClose()}
          />
        );
        return isWide ? (
          <Stack gap="xs">
            {input}
            <Row gap="xs">
              <IconButton
                requiresNetwork
                icon="check"
                variant="primary"
                label={common('save')}
                loading={isSubmitting}
                onPress={submitForm}
              />
              <IconButton icon="close" variant="secondary" label={common('cancel')} onPress={onClose} />
            </Row>
            {priceDialog}
          </Stack>
        ) : (
          <FormDialog title={label} onClose={onClose} footer={<FormSubmitButton label={common('save')} />}>
            <Text tone="secondary" userText>
              {product.title}
            </Text>
            {input}
            {priceDialog}
          </FormDialog>
        );
      }}
    </Formik>
  );
}
