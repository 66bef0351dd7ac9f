import {
  addAppliance,
  APPLIANCE_KINDS,
  MAX_APPLIANCE_COUNT,
  MAX_APPLIANCE_QTY,
  type Appliance,
  type ApplianceKind,
} from '@nahar/shared/planner/appliances';
import { Fragment, useState } from 'react';
import {
  Card,
  Chip,
  ChipRow,
  CollapsibleSection,
  Divider,
  Icon,
  Pressable,
  QuantityStepper,
  Row,
  Text,
  type IconName,
} from '../../../components';
import { useFormat } from '../../../i18n';
import { usePlannerText } from '../../../i18n/planner';
import { createStyles } from '../../../theme';
import { usePlannerInput } from '../hooks/usePlannerInput';
import { ApplianceDialog } from './ApplianceDialog';

/** With less width for the name and summary, the stepper wraps onto its own line. */
const MIN_DETAILS_WIDTH = 150;

const APPLIANCE_ICONS: Record<ApplianceKind, IconName> = {
  inverterAirConditioner: 'air-conditioner',
  airConditioner: 'air-conditioner',
  airCooler: 'hvac',
  fan: 'fan',
  fridge: 'fridge-outline',
  freezer: 'fridge-industrial-outline',
  light: 'lightbulb-outline',
  television: 'television',
  router: 'router-wireless',
  waterPump: 'water-pump',
  washingMachine: 'washing-machine',
  waterHeater: 'water-boiler',
  other: 'power-plug-outline',
};

interface ApplianceRowProps {
  appliance: Appliance;
  onChange: (appliance: Appliance) => void;
  onEdit: () => void;
}

function countUnits(appliances: Appliance[], kind: ApplianceKind): number {
  return appliances.reduce((total, appliance) => total + (appliance.kind === kind ? appliance.qty : 0), 0);
}

function ApplianceRow({ appliance, onChange, onEdit }: ApplianceRowProps) {
  const t = usePlannerText();
  const format = useFormat();
  const styles = useStyles();
  const { kind, qty, watts, dayHours, nightHours } = appliance;
  const name = t(`appliances.names.${kind}`);
  return (
    <Row wrap justify="end">
      <Pressable label={t('appliances.edit', { name })} onPress={onEdit} style={styles.details}>
        <Row>
          <Icon name={APPLIANCE_ICONS[kind]} tone="info" />
          <Text weight="medium">{name}</Text>
          <Icon name="pencil-outline" size={16} tone="accent" />
        </Row>
        <Text variant="caption" tone="muted">
          {t('appliances.summary', { watts: format.number(watts), dayHours, nightHours })}
        </Text>
      </Pressable>
      <QuantityStepper
        label={t('appliances.quantity', { name })}
        value={qty}
        max={MAX_APPLIANCE_QTY}
        onChange={(nextQty) => onChange({ ...appliance, qty: nextQty })}
      />
    </Row>
  );
}

export function ApplianceList() {
  const t = usePlannerText();
  const [{ appliances }, updateInput] = usePlannerInput();
  const [editedIndex, setEditedIndex] = useState(-1);
  const editedAppliance = appliances[editedIndex];

  function replaceAppliance(targetIndex: number, replacement: Appliance) {
    updateInput({
      appliances: appliances.map((appliance, index) => (index === targetIndex ? replacement : appliance)),
    });
    setEditedIndex(-1);
  }

  function removeEditedAppliance() {
    updateInput({ appliances: appliances.filter((_appliance, index) => index !== editedIndex) });
    setEditedIndex(-1);
  }

  return (
    <>
      <CollapsibleSection title={t('appliances.add')} initiallyOpen={appliances.length === 0}>
        <Text variant="small" tone="secondary">
          {t('appliances.empty')}
        </Text>
        <ChipRow wrap>
          {APPLIANCE_KINDS.map((kind) => (
            <Chip
              key={kind}
              icon={APPLIANCE_ICONS[kind]}
              label={t(`appliances.names.${kind}`)}
              count={countUnits(appliances, kind) || undefined}
              disabled={appliances.length >= MAX_APPLIANCE_COUNT}
              onPress={() => updateInput({ appliances: addAppliance(appliances, kind) })}
            />
          ))}
        </ChipRow>
      </CollapsibleSection>
      {appliances.length > 0 && (
        <Card gap="sm">
          {appliances.map((appliance, index) => (
            <Fragment key={index}>
              {index > 0 && <Divider />}
              <ApplianceRow
                appliance={appliance}
                onChange={(changed) => replaceAppliance(index, changed)}
                onEdit={() => setEditedIndex(index)}
              />
            </Fragment>
          ))}
        </Card>
      )}
      {editedAppliance && (
        <ApplianceDialog
          appliance={editedAppliance}
          onSave={(changed) => replaceAppliance(editedIndex, changed)}
          onRemove={removeEditedAppliance}
          onClose={() => setEditedIndex(-1)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  details: {
    flexGrow: 1,
    flexBasis: MIN_DETAILS_WIDTH,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
  },
}));
