import { formatDayRange } from '@nahar/shared/reports/format-report';
import { getPresetRange, RANGE_PRESETS, type RangePreset } from '@nahar/shared/reports/ranges';
import type { DayRange } from '@nahar/shared/reports/types';
import { useState } from 'react';
import { Chip, ChipRow, Icon, InputFrame, Pressable, Text } from '../../../../components';
import { useLanguage } from '../../../../i18n';
import { useReportsText } from '../../../../i18n/reports';
import { RangeDialog } from './RangeDialog';

interface RangePickerProps {
  range: DayRange;
  onChange: (range: DayRange) => void;
}

export function RangeField({ range, onChange }: RangePickerProps) {
  const t = useReportsText();
  const rangeLabel = formatDayRange(range, useLanguage());
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function applyRange(nextRange: DayRange) {
    setIsDialogVisible(false);
    onChange(nextRange);
  }

  return (
    <>
      <Pressable label={t('range.button', { range: rangeLabel })} onPress={() => setIsDialogVisible(true)}>
        <InputFrame filled>
          <Icon name="calendar-range" tone="accent" />
          <Text flex variant="label">
            {rangeLabel}
          </Text>
          <Icon name="chevron-down" tone="muted" />
        </InputFrame>
      </Pressable>
      {isDialogVisible && (
        <RangeDialog range={range} onApply={applyRange} onClose={() => setIsDialogVisible(false)} />
      )}
    </>
  );
}

export function RangePresets({ range, onChange }: RangePickerProps) {
  const t = useReportsText();
  // Two presets can be equal, such as this month and this year in January, so the pressed one goes first.
  const [pressedPreset, setPressedPreset] = useState<RangePreset>(RANGE_PRESETS[0]);
  const selectedPreset = [pressedPreset, ...RANGE_PRESETS].find((preset) => {
    const { from, to } = getPresetRange(preset);
    return from === range.from && to === range.to;
  });

  function selectPreset(preset: RangePreset) {
    setPressedPreset(preset);
    onChange(getPresetRange(preset));
  }

  return (
    <ChipRow>
      {RANGE_PRESETS.map((preset) => (
        <Chip
          key={preset}
          label={t(`presets.${preset}`)}
          selected={preset === selectedPreset}
          onPress={() => selectPreset(preset)}
        />
      ))}
    </ChipRow>
  );
}
