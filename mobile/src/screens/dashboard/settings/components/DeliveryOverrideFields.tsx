import { GOVERNORATES, type Governorate } from '@nahar/shared/geography/governorates';
import { SIZES } from '@nahar/shared/tokens/metrics';
import { useFormikContext } from 'formik';
import { StyleSheet, View } from 'react-native';
import { Card, Chip, ChipRow, Row, SectionTitle, Text } from '../../../../components';
import { FormTextField } from '../../../../components/forms';
import { useCommonText, useFormat } from '../../../../i18n';
import { useStoreSettingsText } from '../../../../i18n/storeSettings';
import type { DeliveryFormValues } from '../deliveryFormValues';

const COMMON_DELIVERY_DAYS = [1, 2, 3, 5];

function OverrideRow({ governorate, defaultFee }: { governorate: Governorate; defaultFee: string }) {
  const t = useStoreSettingsText();
  const name = useFormat().governorate(governorate);
  return (
    <Row align="start">
      <View style={[styles.nameColumn, styles.nameCell]}>
        <Text variant="label">{name}</Text>
      </View>
      <View style={styles.feeColumn}>
        <FormTextField
          hideLabel
          kind="integer"
          name={`deliveryOverrides.${governorate}.feeIqd`}
          label={t('delivery.feeTo', { governorate: name })}
          placeholder={defaultFee}
        />
      </View>
      <View style={styles.daysColumn}>
        <FormTextField
          hideLabel
          kind="integer"
          name={`deliveryOverrides.${governorate}.days`}
          label={t('delivery.daysTo', { governorate: name })}
        />
      </View>
    </Row>
  );
}

export function DeliveryOverrideFields() {
  const t = useStoreSettingsText();
  const common = useCommonText();
  const { values, errors, setFieldValue } = useFormikContext<DeliveryFormValues>();
  // An invalid row stays visible after its governorate is deselected, because it still blocks Save.
  const visibleGovernorates = GOVERNORATES.filter(
    (governorate) => values.governorates.includes(governorate) || errors.deliveryOverrides?.[governorate],
  );
  if (visibleGovernorates.length === 0) return null;

  function setAllDays(dayCount: number) {
    const entries = Object.entries(values.deliveryOverrides).map(([governorate, override]) => [
      governorate,
      { ...override, days: String(dayCount) },
    ]);
    void setFieldValue('deliveryOverrides', Object.fromEntries(entries));
  }

  return (
    <>
      <SectionTitle title={t('delivery.byGovernorate')} />
      <Text variant="small" tone="muted">
        {t('delivery.byGovernorateHint')}
      </Text>
      <ChipRow wrap>
        {COMMON_DELIVERY_DAYS.map((count) => (
          <Chip
            key={count}
            variant="outline"
            label={common('days', { count })}
            onPress={() => setAllDays(count)}
          />
        ))}
      </ChipRow>
      <Card gap="sm">
        <Row>
          <Text variant="caption" tone="muted" style={styles.nameColumn}>
            {common('governorate')}
          </Text>
          <Text variant="caption" tone="muted" style={styles.feeColumn}>
            {t('delivery.fee')}
          </Text>
          <Text variant="caption" tone="muted" style={styles.daysColumn}>
            {t('delivery.days')}
          </Text>
        </Row>
        {visibleGovernorates.map((governorate) => (
          <OverrideRow key={governorate} governorate={governorate} defaultFee={values.deliveryFeeIqd} />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  nameColumn: { flex: 5 },
  nameCell: { minHeight: SIZES.control, justifyContent: 'center' },
  feeColumn: { flex: 5 },
  daysColumn: { flex: 3 },
});
