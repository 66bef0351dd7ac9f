import type { ProductFilters } from '@nahar/shared/catalogue/listing-schemas';
import { HOURS_PER_DAY } from '@nahar/shared/planner/schemas';
import { formatNumber } from '@nahar/shared/text/numbers';
import {
  Card,
  CategoryArt,
  Divider,
  Icon,
  Pressable,
  Row,
  SectionTitle,
  Stack,
  Text,
} from '../../../components';
import { usePlannerText } from '../../../i18n/planner';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import type { Plan } from '../createPlan';
import { formatKwh, formatThousands } from '../format';
import { AssumptionsRow } from './AssumptionsRow';
import { MonthlyChart } from './MonthlyChart';
import { Note } from './Note';

interface SizeTileProps {
  category: 'panel' | 'battery' | 'inverter';
  /** Watts, or Wh for a battery. */
  rating: number;
  filters: ProductFilters;
}

function SizeTile({ category, rating, filters }: SizeTileProps) {
  const t = usePlannerText();
  const navigation = useAppNavigation();
  const unit = category === 'battery' ? 'kWh' : 'kW';
  return (
    <Pressable
      accessibilityHint={t('size.browse')}
      onPress={() => navigation.push('Products', { category, ...filters })}
      style={{ flex: 1, alignItems: 'center' }}
    >
      <CategoryArt category={category} />
      <Text variant="title" align="center" ltr>
        {formatThousands(rating)}
        <Text variant="small" tone="secondary" ltr>{` ${unit}`}</Text>
      </Text>
      <Row gap="none">
        <Text variant="small" tone="muted">
          {t(`size.${category}`)}
        </Text>
        <Icon name="chevron-right" size={16} tone="accent" />
      </Row>
    </Pressable>
  );
}

export function SizeCard({ plan }: { plan: Plan }) {
  const t = usePlannerText();
  const { load, size, poweredHours, governorate } = plan;
  const orderable: ProductFilters = { governorate, inStock: true };
  return (
    <Card label={t('size.title')} gap="sm">
      <SectionTitle
        title={t('size.title')}
        hint={t('size.dailyUse', { energy: formatKwh(load.dayWh + load.nightWh) })}
      />
      <Row gap="xs" align="stretch">
        <SizeTile category="panel" rating={size.arrayWatts} filters={{ ...orderable, sort: 'unit_price' }} />
        <Divider vertical />
        <SizeTile
          category="battery"
          rating={size.lithiumWh}
          filters={{ ...orderable, batteryType: 'lithium', sort: 'unit_price' }}
        />
        <Divider vertical />
        <SizeTile
          category="inverter"
          rating={size.inverterWatts}
          filters={{ ...orderable, minWatts: size.inverterWatts, sort: 'price_asc' }}
        />
      </Row>
      <Divider />
      <MonthlyChart plan={plan} />
      <Divider />
      <Stack gap="xs">
        {poweredHours !== null && poweredHours < HOURS_PER_DAY && (
          <Note text={t('size.uncoveredHours', { hours: formatNumber(poweredHours, 1) })} />
        )}
        <Note text={t('size.leadAcid', { energy: formatKwh(size.leadAcidWh) })} />
        <AssumptionsRow />
      </Stack>
    </Card>
  );
}
