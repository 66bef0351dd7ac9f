import { isSpecRequired, isTopLevelSpecKey, SPECS, type SpecKey } from '@nahar/shared/catalogue/specs';
import type { Category } from '@nahar/shared/catalogue/types';
import { isolateLtr } from '@nahar/shared/text/bidi';
import { FormSelect, FormTextField } from '../../../../components/forms';
import { useLanguage } from '../../../../i18n';
import { useStoreProductsText } from '../../../../i18n/storeProducts';
import { useFieldOptions } from '../hooks/useFieldOptions';

export function SpecField({ category, specKey }: { category: Category; specKey: SpecKey }) {
  const t = useStoreProductsText();
  const language = useLanguage();
  const getOptions = useFieldOptions();
  const spec = SPECS[specKey];
  const fieldProps = {
    name: isTopLevelSpecKey(specKey) ? specKey : `specs.${specKey}`,
    label: spec.label[language],
  };

  if (spec.type === 'text') return <FormTextField {...fieldProps} placeholder={isolateLtr(spec.example)} />;
  if (spec.type === 'number')
    return (
      <FormTextField
        {...fieldProps}
        kind={spec.integer ? 'integer' : 'decimal'}
        suffix={spec.unit?.[language]}
      />
    );

  if (isSpecRequired(category, specKey)) return <FormSelect {...fieldProps} options={getOptions(specKey)} />;
  const blankOption = { value: '', label: t('form.unspecified') };
  return (
    <FormSelect
      {...fieldProps}
      placeholder={blankOption.label}
      options={[blankOption, ...getOptions(specKey)]}
    />
  );
}
