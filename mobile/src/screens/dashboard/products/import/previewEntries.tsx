import { getColumnOptions, type ColumnValue } from '@nahar/shared/price-lists/column-values';
import type { ColumnKey } from '@nahar/shared/price-lists/columns';
import {
  IMPORT_PROBLEM_CODES,
  type ImportedRow,
  type ImportProblem,
  type ImportWarning,
} from '@nahar/shared/price-lists/types';
import { isolateText } from '@nahar/shared/text/bidi';
import { Icon, Row, Text } from '../../../../components';
import { useFormat, useIssueMessage } from '../../../../i18n';
import { usePriceListsText } from '../../../../i18n/priceLists';
import { useStoreProductsText } from '../../../../i18n/storeProducts';
import { useFieldLabel } from '../hooks/useFieldLabel';
import { useFieldOptions } from '../hooks/useFieldOptions';
import { formatRowRanges, type ProblemGroup } from './groupProblems';

const MAX_FRACTION_DIGITS = 3;

function useValueFormatter(): (field: ColumnKey, value: ColumnValue) => string {
  const t = usePriceListsText();
  const format = useFormat();
  return (field, value) => {
    if (value === null) return t('noValue');
    if (typeof value === 'number') return format.number(value, MAX_FRACTION_DIGITS);
    const option = getColumnOptions(field)?.[String(value)];
    return option ? format.localized(option) : isolateText(String(value));
  };
}

function EntryText({ title, message }: { title: string; message?: string }) {
  return (
    <>
      <Text variant="label" userText>
        {title}
      </Text>
      {message ? (
        <Text variant="small" tone="secondary">
          {message}
        </Text>
      ) : null}
    </>
  );
}

function useProblemMessage({ field, code, limit = 0 }: ImportProblem): string {
  const t = usePriceListsText();
  const format = useFormat();
  const getIssueMessage = useIssueMessage();
  const getOptions = useFieldOptions();
  const options = format.list(field ? getOptions(field).map(({ label }) => label) : []);
  if (code === 'required') return options ? t('requiredOption', { options }) : t('requiredValue');
  const importCode = IMPORT_PROBLEM_CODES.find((candidate) => candidate === code);
  return importCode
    ? t(`problems.${importCode}`, { options, limit: format.number(limit) })
    : getIssueMessage(`${code}:${limit}`);
}

export function ProblemEntry({ problem }: { problem: ProblemGroup }) {
  const t = usePriceListsText();
  const format = useFormat();
  const getLabel = useFieldLabel();
  const message = useProblemMessage(problem);
  const { column, field, value, rows } = problem;
  const columnName = field && column === field ? getLabel(field) : column;
  return (
    <>
      <EntryText title={value ? `${columnName}: ${isolateText(value)}` : columnName} message={message} />
      {rows.length > 1 && (
        <Text variant="caption" tone="muted">
          {t('rows', { rows: format.list(formatRowRanges(rows)) })}
        </Text>
      )}
    </>
  );
}

export function WarningEntry({ warning: { code, title, priceIqd = 0 } }: { warning: ImportWarning }) {
  const t = usePriceListsText();
  const productsText = useStoreProductsText();
  const format = useFormat();
  if (code === 'same_title') return <EntryText title={title} message={t('sameTitle')} />;
  const messageKey = code === 'price_low' ? 'implausible.low' : 'implausible.high';
  return <EntryText title={title} message={productsText(messageKey, { price: format.iqd(priceIqd) })} />;
}

export function CreatedEntry({ row: { title, changes } }: { row: ImportedRow }) {
  const getLabel = useFieldLabel();
  const formatValue = useValueFormatter();
  const details = changes.map(({ field, to }) => `${getLabel(field)}: ${formatValue(field, to)}`);
  return <EntryText title={title} message={details.join(' · ')} />;
}

export function UpdatedEntry({ row: { title, changes } }: { row: ImportedRow }) {
  const getLabel = useFieldLabel();
  const formatValue = useValueFormatter();
  return (
    <>
      <EntryText title={title} />
      {changes.map(({ field, from, to }) => (
        <Row key={field} wrap gap="xs">
          <Text variant="small" tone="secondary">{`${getLabel(field)}:`}</Text>
          <Text variant="small" tone="muted" strikethrough={from !== null} numberOfLines={2}>
            {formatValue(field, from)}
          </Text>
          <Icon name="arrow-right" size={16} tone="muted" />
          <Text variant="small" weight="bold" tone="accent" numberOfLines={2}>
            {formatValue(field, to)}
          </Text>
        </Row>
      ))}
    </>
  );
}
