import { addDays, getBaghdadDay } from '@nahar/shared/dates/baghdad-time';
import { shipmentSchema, type MoveOrderInput } from '@nahar/shared/orders/schemas';
import type { Order } from '@nahar/shared/orders/types';
import { Formik } from 'formik';
import { Chip, ChipRow, Field, Text } from '../../../../components';
import { FormDialog, FormSubmitButton, FormTextField, useFormField } from '../../../../components/forms';
import { useFormat } from '../../../../i18n';
import { useStoreOrdersText } from '../../../../i18n/storeOrders';

const SELECTABLE_DAY_COUNT = 8;

export interface MoveDialogProps {
  order: Order;
  onMove: (input: MoveOrderInput) => Promise<void>;
  onClose: () => void;
}

function ExpectedDayField({ estimatedDay }: { estimatedDay: string }) {
  const t = useStoreOrdersText();
  const format = useFormat();
  const { value, onChange, error } = useFormField<string>('expectedDay');
  const days = Array.from({ length: SELECTABLE_DAY_COUNT }, (_, offset) => addDays(getBaghdadDay(), offset));
  if (estimatedDay && !days.includes(estimatedDay)) days.push(estimatedDay);

  return (
    <Field label={t('shipped.expectedDay')} error={error}>
      <ChipRow wrap>
        {days.map((day) => (
          <Chip
            key={day}
            label={format.relativeDay(day)}
            selected={day === value}
            onPress={() => onChange(day)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

export function ShipmentDialog({ order, onMove, onClose }: MoveDialogProps) {
  const t = useStoreOrdersText();
  const estimatedDay = order.expectedDay && order.expectedDay >= getBaghdadDay() ? order.expectedDay : '';
  return (
    <Formik
      initialValues={{ driverName: '', driverPhone: '', expectedDay: estimatedDay }}
      validationSchema={shipmentSchema}
      onSubmit={(values) => onMove({ ...shipmentSchema.cast(values), status: 'shipped' })}
    >
      <FormDialog
        title={t('shipped.title', { number: order.number })}
        footer={<FormSubmitButton icon="truck-fast-outline" label={t('shipped.confirm')} />}
        onClose={onClose}
      >
        <Text tone="secondary">{t('shipped.message')}</Text>
        <FormTextField optional name="driverName" label={t('shipped.driverName')} autoComplete="off" />
        <FormTextField
          optional
          name="driverPhone"
          kind="phone"
          label={t('shipped.driverPhone')}
          autoComplete="off"
        />
        <ExpectedDayField estimatedDay={estimatedDay} />
      </FormDialog>
    </Formik>
  );
}
