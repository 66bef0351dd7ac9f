import { UNIT_LABELS } from '@nahar/shared/catalogue/labels';
import { ASSUMPTION_KEYS, DEFAULT_ASSUMPTIONS } from '@nahar/shared/planner/assumptions';
import { assumptionsSchema } from '@nahar/shared/planner/schemas';
import { FormikProvider, useFormik } from 'formik';
import { useState } from 'react';
import { Button, Row, Text } from '../../../components';
import { FormDialog, FormSubmitButton, FormTextField } from '../../../components/forms';
import { useCommonText, useFormat } from '../../../i18n';
import { usePlannerText } from '../../../i18n/planner';
import { formatPercent } from '../format';
import { usePlannerInput } from '../hooks/usePlannerInput';

function AssumptionsDialog({ onClose }: { onClose: () => void }) {
  const t = usePlannerText();
  const format = useFormat();
  const [{ assumptions }, updateInput] = usePlannerInput();
  const formik = useFormik({
    initialValues: assumptions,
    validationSchema: assumptionsSchema,
    onSubmit(values) {
      updateInput({ assumptions: assumptionsSchema.cast(values) });
      onClose();
    },
  });
  const footer = (
    <Row>
      <FormSubmitButton flex label={t('assumptions.apply')} requiresNetwork={false} />
      <Button
        variant="secondary"
        label={t('assumptions.reset')}
        onPress={() => formik.setValues(DEFAULT_ASSUMPTIONS)}
      />
    </Row>
  );

  return (
    <FormikProvider value={formik}>
      <FormDialog title={t('assumptions.title')} footer={footer} onClose={onClose}>
        {ASSUMPTION_KEYS.map((key) => (
          <FormTextField
            key={key}
            name={key}
            kind="integer"
            label={t(`assumptions.labels.${key}`)}
            hint={t(`assumptions.hints.${key}`)}
            suffix={format.localized(key === 'acVolts' ? UNIT_LABELS.volt : UNIT_LABELS.percent)}
          />
        ))}
      </FormDialog>
    </FormikProvider>
  );
}

export function AssumptionsRow() {
  const t = usePlannerText();
  const common = useCommonText();
  const [{ assumptions }] = usePlannerInput();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Row>
      <Text flex variant="caption" tone="muted">
        {t('assumptions.summary', {
          volts: assumptions.acVolts,
          performance: formatPercent(assumptions.performancePercent),
          discharge: formatPercent(assumptions.lithiumDischargePercent),
        })}
      </Text>
      <Button
        variant="text"
        label={common('edit')}
        accessibilityLabel={t('assumptions.edit')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <AssumptionsDialog onClose={() => setIsEditing(false)} />}
    </Row>
  );
}
