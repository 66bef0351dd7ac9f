import { createChoiceField, decimalField, integerField } from '../validation/fields';
import { object } from '../validation/yup';
import { APPLIANCE_KINDS, MAX_APPLIANCE_QTY } from './appliances';

const MAX_APPLIANCE_WATTS = 8000;
const MAX_AMPS = 200;
const MAX_DAY_HOURS = 12;
export const HOURS_PER_DAY = 24;

const ampsField = decimalField.min(0).max(MAX_AMPS).required();

const HOURS_FIELDS = {
  dayHours: decimalField.min(0).max(MAX_DAY_HOURS).required(),
  nightHours: decimalField
    .min(0)
    .required()
    .when('dayHours', ([dayHours], schema) =>
      schema.max(dayHours > 0 && dayHours <= MAX_DAY_HOURS ? HOURS_PER_DAY - dayHours : HOURS_PER_DAY),
    ),
};

export const ampereUsageSchema = object({ dayAmps: ampsField, nightAmps: ampsField, ...HOURS_FIELDS });

export const applianceSchema = object({
  kind: createChoiceField(APPLIANCE_KINDS).required(),
  qty: integerField.min(1).max(MAX_APPLIANCE_QTY).required(),
  watts: integerField.min(1).max(MAX_APPLIANCE_WATTS).required(),
  ...HOURS_FIELDS,
});

export const assumptionsSchema = object({
  acVolts: integerField.min(180).max(250).required(),
  loadMarginPercent: integerField.min(0).max(100).required(),
  performancePercent: integerField.min(50).max(95).required(),
  batteryEfficiencyPercent: integerField.min(70).max(100).required(),
  lithiumDischargePercent: integerField.min(50).max(95).required(),
  leadAcidDischargePercent: integerField.min(30).max(80).required(),
  inverterMarginPercent: integerField.min(0).max(100).required(),
  arrayOversizePercent: integerField.min(0).max(100).required(),
});
