import { foldText } from '@nahar/shared/catalogue/fold-text';
import { DISTRICTS } from '@nahar/shared/geography/districts';
import type { Governorate } from '@nahar/shared/geography/governorates';
import { useFormikContext } from 'formik';
import { Chip, ChipRow, Stack } from '../../../components';
import { FormGovernorateSelect, FormTextField } from '../../../components/forms';
import { useLanguage } from '../../../i18n';
import { useAddressText } from '../../../i18n/address';

interface AddressValues {
  governorate: Governorate | '' | null;
  city: string;
}

/** The `governorate`, `city` and `details` fields of the enclosing Formik form. */
export function AddressFields() {
  const t = useAddressText();
  const language = useLanguage();
  const { values, setFieldValue } = useFormikContext<AddressValues>();
  const districts = values.governorate ? DISTRICTS[values.governorate] : [];
  const suggestions = districts
    .filter(({ ar, en }) => foldText(`${ar} ${en}`).includes(foldText(values.city.trim())))
    .map((district) => district[language])
    .filter((name) => name !== values.city);

  return (
    <>
      <FormGovernorateSelect name="governorate" />
      <Stack gap="xs">
        <FormTextField name="city" label={t('city')} autoComplete="off" />
        {suggestions.length > 0 && (
          <ChipRow wrap>
            {suggestions.map((name) => (
              <Chip key={name} label={name} onPress={() => setFieldValue('city', name)} />
            ))}
          </ChipRow>
        )}
      </Stack>
      <FormTextField
        multiline
        name="details"
        label={t('details')}
        placeholder={t('detailsPlaceholder')}
        hint={t('detailsHint')}
        autoComplete="street-address"
      />
    </>
  );
}
