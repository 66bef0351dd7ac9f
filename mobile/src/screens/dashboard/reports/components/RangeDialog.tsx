import { getBaghdadDay, toBaghdadTime } from '@nahar/shared/dates/baghdad-time';
import { toLocalizedTime } from '@nahar/shared/dates/format-date';
import { LIMITS } from '@nahar/shared/limits';
import { formatDayRange } from '@nahar/shared/reports/format-report';
import { getMaxRangeEnd } from '@nahar/shared/reports/ranges';
import type { DayRange } from '@nahar/shared/reports/types';
import { encodeIssue } from '@nahar/shared/validation/issues';
import { useState } from 'react';
import { Button, Dialog, IconButton, Row, Stack, Text, type IconName } from '../../../../components';
import { useIssueMessage, useLanguage } from '../../../../i18n';
import { useReportsText } from '../../../../i18n/reports';
import { MonthGrid } from './MonthGrid';

const MONTH_FORMAT = 'YYYY-MM';

interface RangeDialogProps {
  range: DayRange;
  onApply: (range: DayRange) => void;
  onClose: () => void;
}

export function RangeDialog({ range, onApply, onClose }: RangeDialogProps) {
  const t = useReportsText();
  const language = useLanguage();
  const getIssueMessage = useIssueMessage();
  const [selection, setSelection] = useState(range);
  const [isChoosingEnd, setIsChoosingEnd] = useState(false);
  const [month, setMonth] = useState(() => toBaghdadTime(range.to).format(MONTH_FORMAT));
  const currentMonth = toBaghdadTime().format(MONTH_FORMAT);
  const isTooLong = selection.to > getMaxRangeEnd(selection.from);
  const hint = t(isChoosingEnd ? 'range.chooseEnd' : 'range.chooseStart');

  function selectDay(day: string) {
    const otherDay = isChoosingEnd ? selection.from : day;
    setSelection(day < otherDay ? { from: day, to: otherDay } : { from: otherDay, to: day });
    setIsChoosingEnd(!isChoosingEnd);
  }

  function renderPageButton(icon: IconName, label: string, monthOffset: number) {
    const targetMonth = toBaghdadTime(month).add(monthOffset, 'months').format(MONTH_FORMAT);
    return (
      <IconButton
        variant="plain"
        icon={icon}
        label={label}
        disabled={monthOffset > 0 && targetMonth > currentMonth}
        onPress={() => setMonth(targetMonth)}
      />
    );
  }

  return (
    <Dialog
      visible
      title={t('range.title')}
      onClose={onClose}
      footer={<Button label={t('range.apply')} disabled={isTooLong} onPress={() => onApply(selection)} />}
    >
      <Stack gap="none" aria-live="polite">
        <Text variant="label" tone="accent">
          {formatDayRange(selection, language)}
        </Text>
        <Text variant="small" tone={isTooLong ? 'error' : 'muted'}>
          {isTooLong ? getIssueMessage(encodeIssue('max_years', LIMITS.reportRangeYears)) : hint}
        </Text>
      </Stack>
      <Row gap="none">
        {renderPageButton('chevron-double-left', t('range.previousYear'), -12)}
        {renderPageButton('chevron-left', t('range.previousMonth'), -1)}
        <Text flex variant="small" weight="bold" align="center" aria-live="polite">
          {toLocalizedTime(month, language).format('MMMM YYYY')}
        </Text>
        {renderPageButton('chevron-right', t('range.nextMonth'), 1)}
        {renderPageButton('chevron-double-right', t('range.nextYear'), 12)}
      </Row>
      <MonthGrid month={month} selection={selection} maxDay={getBaghdadDay()} onSelect={selectDay} />
    </Dialog>
  );
}
