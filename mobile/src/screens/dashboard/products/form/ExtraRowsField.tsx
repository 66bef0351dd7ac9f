import { PRODUCT_LIMITS } from '@nahar/shared/catalogue/product-limits';
import { Button, Card, IconButton, Row, Stack } from '../../../../components';
import { FormTextField, useFormField } from '../../../../components/forms';
import { useStoreProductsText } from '../../../../i18n/storeProducts';
import { FieldGrid } from './FormSection';
import type { ExtraRow } from './productFormValues';

export function ExtraRowsField() {
  const t = useStoreProductsText();
  const { value: rows, onChange } = useFormField<ExtraRow[]>('extraRows');
  return (
    <>
      {rows.map((_, index) => (
        <Card key={index}>
          <Row align="end">
            <Stack flex>
              <FieldGrid>
                <FormTextField
                  name={`extraRows.${index}.label`}
                  label={t('form.extraLabel', { position: index + 1 })}
                />
                <FormTextField
                  name={`extraRows.${index}.value`}
                  label={t('form.extraValue', { position: index + 1 })}
                />
              </FieldGrid>
            </Stack>
            <IconButton
              icon="trash-can-outline"
              variant="plain"
              tone="error"
              label={t('form.removeExtra', { position: index + 1 })}
              onPress={() => onChange(rows.filter((_row, rowIndex) => rowIndex !== index))}
            />
          </Row>
        </Card>
      ))}
      {rows.length < PRODUCT_LIMITS.extraSpecCount && (
        <Button
          variant="text"
          icon="plus"
          label={t('form.addExtra')}
          onPress={() => onChange([...rows, { label: '', value: '' }])}
        />
      )}
    </>
  );
}
