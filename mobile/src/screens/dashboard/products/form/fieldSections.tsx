import { CATEGORY_SPEC_KEYS, isTopLevelSpecKey } from '@nahar/shared/catalogue/specs';
import { parseIqd } from '@nahar/shared/money/iqd';
import { useFormikContext } from 'formik';
import { FormSelect, FormTextField } from '../../../../components/forms';
import { useCommonText } from '../../../../i18n';
import { useStoreProductsText } from '../../../../i18n/storeProducts';
import { useFieldLabel } from '../hooks/useFieldLabel';
import { useFieldOptions } from '../hooks/useFieldOptions';
import { usePriceHint } from '../hooks/usePriceHint';
import { CategoryField } from './CategoryField';
import { ExtraRowsField } from './ExtraRowsField';
import { FieldGrid, FormSection } from './FormSection';
import { ModelField } from './ModelField';
import type { ProductFormValues } from './productFormValues';
import { SpecField } from './SpecField';

export function BasicsSection() {
  const t = useStoreProductsText();
  const getLabel = useFieldLabel();
  const { category } = useFormikContext<ProductFormValues>().values;
  return (
    <FormSection title={t('form.basics')}>
      <CategoryField />
      <ModelField />
      <FormTextField
        name="title"
        label={getLabel('title')}
        placeholder={category === 'panel' ? t('form.titleExample') : undefined}
      />
      <FieldGrid>
        {CATEGORY_SPEC_KEYS[category].filter(isTopLevelSpecKey).map((specKey) => (
          <SpecField key={specKey} category={category} specKey={specKey} />
        ))}
        <FormTextField optional name="brand" label={getLabel('brand')} autoCorrect={false} />
      </FieldGrid>
    </FormSection>
  );
}

export function PricingSection() {
  const t = useStoreProductsText();
  const getPriceHint = usePriceHint();
  const getLabel = useFieldLabel();
  const getOptions = useFieldOptions();
  const { values } = useFormikContext<ProductFormValues>();
  const isOfferTooHigh = parseIqd(values.offerPriceIqd) >= parseIqd(values.priceIqd);
  return (
    <FormSection title={t('form.pricing')}>
      <FieldGrid>
        <FormTextField
          name="priceIqd"
          kind="money"
          label={getLabel('priceIqd')}
          hint={getPriceHint(values.priceIqd)}
        />
        <FormTextField
          optional
          name="offerPriceIqd"
          kind="money"
          label={getLabel('offerPriceIqd')}
          hint={isOfferTooHigh ? t('offerTooHigh') : getPriceHint(values.offerPriceIqd)}
        />
        <FormTextField name="stock" kind="integer" label={getLabel('stock')} hint={t('stockHint')} />
        <FormSelect name="saleUnit" label={getLabel('saleUnit')} options={getOptions('saleUnit')} />
      </FieldGrid>
    </FormSection>
  );
}

export function SpecsSection() {
  const t = useStoreProductsText();
  const common = useCommonText();
  const { category } = useFormikContext<ProductFormValues>().values;
  const specKeys = CATEGORY_SPEC_KEYS[category].filter((specKey) => !isTopLevelSpecKey(specKey));
  return (
    <FormSection title={t('form.specs')} hint={common('optional')}>
      <FieldGrid>
        {specKeys.map((specKey) => (
          <SpecField key={specKey} category={category} specKey={specKey} />
        ))}
      </FieldGrid>
      <ExtraRowsField />
    </FormSection>
  );
}

export function DetailsSection() {
  const t = useStoreProductsText();
  const common = useCommonText();
  const getLabel = useFieldLabel();
  return (
    <FormSection title={t('form.details')} hint={common('optional')}>
      <FormTextField multiline name="description" label={getLabel('description')} />
      <FieldGrid>
        <FormTextField name="warrantyMonths" kind="integer" label={getLabel('warrantyMonths')} />
        <FormTextField
          name="sku"
          label={getLabel('sku')}
          hint={t('form.skuHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FieldGrid>
    </FormSection>
  );
}
