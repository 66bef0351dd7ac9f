import { UNIT_LABELS } from '@nahar/shared/catalogue/labels';
import type { AmpereUsage } from '@nahar/shared/planner/load';
import { ampereUsageSchema } from '@nahar/shared/planner/schemas';
import { yupToFormErrors, type FormikErrors } from 'formik';
import { Icon, Row, Stack, Text, TextField, type IconName } from '../../../components';
import { useFormat, useIssueMessage } from '../../../i18n';
import { usePlannerText } from '../../../i18n/planner';
import type { PlannerInput } from '../../../store/plannerSlice';
import { createStyles, type Tone } from '../../../theme';
import { usePlannerInput } from '../hooks/usePlannerInput';

interface UsageFieldProps {
  name: keyof AmpereUsage;
  icon: IconName;
  tone: Tone;
  unit: string;
  issues: FormikErrors<AmpereUsage>;
}

function findUsageIssues(usage: PlannerInput['usage']): FormikErrors<AmpereUsage> {
  try {
    ampereUsageSchema.validateSync(usage, { abortEarly: false });
    return {};
  } catch (error) {
    return yupToFormErrors(error);
  }
}

function UsageField({ name, icon, tone, unit, issues }: UsageFieldProps) {
  const t = usePlannerText();
  const getIssueMessage = useIssueMessage();
  const styles = useStyles();
  const [{ usage }, updateInput] = usePlannerInput();
  const label = t(`fields.${name}`);
  const issue = issues[name];
  return (
    <Stack flex gap="xs">
      <Row aria-hidden gap="xs">
        <Icon name={icon} size={18} tone={tone} />
        <Text variant="label" tone="secondary">
          {label}
        </Text>
      </Row>
      <TextField
        label={label}
        hideLabel
        ltr
        inputMode="decimal"
        selectTextOnFocus
        suffix={unit}
        value={usage[name]}
        error={issue && getIssueMessage(issue)}
        onChangeText={(text) => updateInput({ usage: { ...usage, [name]: text } })}
        inputStyle={styles.input}
      />
    </Stack>
  );
}

export function AmpereFields() {
  const t = usePlannerText();
  const format = useFormat();
  const [{ usage }] = usePlannerInput();
  const issues = findUsageIssues(usage);
  const ampereProps = { issues, unit: format.localized(UNIT_LABELS.amp) };
  const hourProps = { issues, unit: t('units.hours') };
  return (
    <>
      <Row align="start">
        <UsageField name="dayAmps" icon="white-balance-sunny" tone="warning" {...ampereProps} />
        <UsageField name="dayHours" icon="clock-outline" tone="warning" {...hourProps} />
      </Row>
      <Row align="start">
        <UsageField name="nightAmps" icon="weather-night" tone="info" {...ampereProps} />
        <UsageField name="nightHours" icon="clock-outline" tone="info" {...hourProps} />
      </Row>
    </>
  );
}

const useStyles = createStyles(({ fonts, fontSize }) => ({
  input: { fontFamily: fonts.bold, fontSize: fontSize.title },
}));
