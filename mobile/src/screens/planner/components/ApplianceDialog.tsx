import { UNIT_LABELS } from '@nahar/shared/catalogue/labels';
import { APPLIANCE_PROFILES, type Appliance } from '@nahar/shared/planner/appliances';
import { applianceSchema } from '@nahar/shared/planner/schemas';
import { Formik } from 'formik';
import { Banner, Button, Row } from '../../../components';
import { FormDialog, FormSubmitButton, FormTextField } from '../../../components/forms';
import { useCommonText, useFormat } from '../../../i18n';
import { usePlannerText } from '../../../i18n/planner';

const HOUR_FIELDS = ['dayHours', 'nightHours'] as const;

interface ApplianceDialogProps {
  appliance: Appliance;
  onSave: (appliance: Appliance) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function ApplianceDialog({ appliance, onSave, onRemove, onClose }: ApplianceDialogProps) {
  const t = usePlannerText();
  const common = useCommonText();
  const format = useFormat();
  const footer = (
    <Row>
      <FormSubmitButton flex label={common('save')} requiresNetwork={false} />
      <Button variant="danger" icon="trash-can-outline" label={common('remove')} onPress={onRemove} />
    </Row>
  );

  return (
    <Formik
      initialValues={appliance}
      validationSchema={applianceSchema}
      onSubmit={(values) => onSave(applianceSchema.cast(values))}
    >
      <FormDialog title={t(`appliances.names.${appliance.kind}`)} footer={footer} onClose={onClose}>
        <FormTextField
          name="watts"
          kind="integer"
          label={t('fields.watts')}
          hint={t('appliances.wattsHint')}
          suffix={format.localized(UNIT_LABELS.watt)}
        />
        <Row align="start">
          {HOUR_FIELDS.map((name) => (
            <FormTextField
              key={name}
              name={name}
              kind="decimal"
              label={t(`fields.${name}`)}
              suffix={t('units.hours')}
              style={{ flex: 1 }}
            />
          ))}
        </Row>
        {APPLIANCE_PROFILES[appliance.kind].dutyCycle < 1 && (
          <Banner message={t('appliances.thermostatHint')} />
        )}
      </FormDialog>
    </Formik>
  );
}
