import { toLocalizedTime } from '@nahar/shared/dates/format-date';
import type { DayRange } from '@nahar/shared/reports/types';
import { withTint } from '@nahar/shared/tokens/colors';
import { View } from 'react-native';
import { Pressable, Row, Stack, Text } from '../../../../components';
import { useFormat, useLanguage } from '../../../../i18n';
import { createStyles } from '../../../../theme';
import { listCalendarWeeks } from '../listCalendarWeeks';

interface MonthGridProps {
  /** `YYYY-MM` */
  month: string;
  selection: DayRange;
  maxDay: string;
  onSelect: (day: string) => void;
}

export function MonthGrid({ month, selection: { from, to }, maxDay, onSelect }: MonthGridProps) {
  const styles = useStyles();
  const format = useFormat();
  const language = useLanguage();
  const weeks = listCalendarWeeks(`${month}-01`);

  function renderDay(day: string) {
    if (!day.startsWith(month)) return <View key={day} style={styles.cell} />;
    const isSelected = from <= day && day <= to;
    const isEdge = day === from || day === to;
    return (
      <Pressable
        key={day}
        label={format.date(day)}
        aria-pressed={isSelected}
        accessibilityState={{ selected: isSelected }}
        disabled={day > maxDay}
        onPress={() => onSelect(day)}
        style={[
          styles.cell,
          isSelected && styles.selected,
          day === from && styles.start,
          day === to && styles.end,
        ]}
      >
        <View style={[styles.disc, isEdge && styles.edgeDisc]}>
          <Text
            align="center"
            weight={isEdge ? 'bold' : 'regular'}
            tone={isEdge ? 'onBrand' : 'text'}
            maxFontSizeMultiplier={1.3}
          >
            {toLocalizedTime(day, language).date()}
          </Text>
        </View>
      </Pressable>
    );
  }

  return (
    <Stack gap="xs" style={styles.grid}>
      <Row gap="none">
        {weeks[0]?.map((day) => (
          <Text key={day} flex variant="caption" tone="muted" align="center" maxFontSizeMultiplier={1.1}>
            {toLocalizedTime(day, language).format('ddd')}
          </Text>
        ))}
      </Row>
      {weeks.map((days) => (
        <Row key={days[0]} gap="none">
          {days.map(renderDay)}
        </Row>
      ))}
    </Stack>
  );
}

const MAX_WEEKS_PER_MONTH = 6;

const useStyles = createStyles(({ colors, spacing, radius, sizes }) => ({
  // The margin fits seven touch targets at 320 wide; the height keeps the month buttons still while paging.
  grid: {
    marginHorizontal: -spacing.md,
    minHeight: MAX_WEEKS_PER_MONTH * (sizes.touchTarget + spacing.xs) + spacing.xl,
  },
  cell: { flex: 1, height: sizes.touchTarget, alignItems: 'center' },
  selected: { backgroundColor: withTint(colors.brand) },
  start: { borderTopStartRadius: radius.md, borderBottomStartRadius: radius.md },
  end: { borderTopEndRadius: radius.md, borderBottomEndRadius: radius.md },
  disc: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', borderRadius: radius.md },
  edgeDisc: { backgroundColor: colors.brand },
}));
