import type { ProductPage } from '@nahar/shared/catalogue/listing';
import { amountField } from '@nahar/shared/validation/fields';
import { object } from '@nahar/shared/validation/yup';
import { FormikProvider, useFormik } from 'formik';
import { StyleSheet } from 'react-native';
import { Button, Dialog, Row, Select, Stack } from '../../../../components';
import { FormTextField } from '../../../../components/forms';
import { useCommonText, useFormat } from '../../../../i18n';
import { useCatalogueText } from '../../../../i18n/catalogue';
import type { FilterProps } from '../../hooks/useFilterParams';
import { FlagSwitch } from './FlagSwitch';
import { GovernorateFilter } from './GovernorateFilter';
import { NO_REFINEMENTS } from './refinements';

const priceRangeSchema = object({
  minPrice: amountField,
  maxPrice: amountField.when('minPrice', ([minPrice], field) => (minPrice > 0 ? field.min(minPrice) : field)),
});

interface FilterDialogProps extends FilterProps {
  firstPage: ProductPage | undefined;
  onClose: () => void;
}

/** Each change applies at once, so that the brand counts and the total stay live. */
export function FilterDialog({ firstPage, onClose, ...filterProps }: FilterDialogProps) {
  const { filters, onChange } = filterProps;
  const common = useCommonText();
  const t = useCatalogueText();
  const format = useFormat();

  const formatBound = (amountIqd: number | undefined) =>
    amountIqd === undefined ? '' : format.number(amountIqd);
  const priceForm = useFormik({
    initialValues: { minPrice: formatBound(filters.minPrice), maxPrice: formatBound(filters.maxPrice) },
    validationSchema: priceRangeSchema,
    onSubmit: async (values) => applyPriceRange(values),
  });

  const brandCounts = { ...(filters.brand && { [filters.brand]: 0 }), ...firstPage?.facets?.brand };
  const brandOptions = Object.entries(brandCounts)
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(([brand, count]) => ({ value: brand, label: brand, description: format.number(count) }));

  function applyPriceRange(values: { minPrice: string; maxPrice: string }) {
    const { minPrice, maxPrice } = priceRangeSchema.cast(values);
    if (minPrice !== filters.minPrice || maxPrice !== filters.maxPrice) onChange({ minPrice, maxPrice });
  }

  function showResults() {
    if (priceRangeSchema.isValidSync(priceForm.values)) {
      applyPriceRange(priceForm.values);
      onClose();
    } else {
      // Submitting shows each field's error.
      void priceForm.submitForm();
    }
  }

  function clearFilters() {
    priceForm.resetForm({ values: { minPrice: '', maxPrice: '' } });
    onChange(NO_REFINEMENTS);
  }

  const total = firstPage?.total;
  const footer = (
    <Row wrap>
      <Button
        flex
        label={total === undefined ? common('done') : t('filters.show', { total: format.number(total) })}
        onPress={showResults}
      />
      <Button label={t('filters.clear')} variant="text" onPress={clearFilters} />
    </Row>
  );

  return (
    <Dialog visible deferred title={t('filters.title')} onClose={onClose} footer={footer}>
      {!filters.storeId && <GovernorateFilter {...filterProps} />}
      <Select<string | undefined>
        label={t('filters.brand')}
        options={[{ value: undefined, label: t('filters.allBrands') }, ...brandOptions]}
        value={filters.brand}
        onChange={(brand) => onChange({ brand })}
      />
      <FormikProvider value={priceForm}>
        <Row align="start">
          {(['minPrice', 'maxPrice'] as const).map((name) => (
            <FormTextField
              key={name}
              name={name}
              kind="money"
              label={t(`filters.${name}`)}
              onBlur={priceForm.submitForm}
              style={styles.priceField}
            />
          ))}
        </Row>
      </FormikProvider>
      <Stack gap="none">
        <FlagSwitch name="inStock" {...filterProps} />
        <FlagSwitch name="onOffer" {...filterProps} />
      </Stack>
    </Dialog>
  );
}

const styles = StyleSheet.create({ priceField: { flex: 1 } });
