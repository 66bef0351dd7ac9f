import type { LocalizedText } from '../language';
import type { BatteryType, Category, SaleUnit } from './types';

/** Plural names, for tiles and headers. */
export const CATEGORY_LABELS: Record<Category, LocalizedText> = {
  panel: { ar: 'ألواح شمسية', en: 'Solar panels' },
  battery: { ar: 'بطاريات', en: 'Batteries' },
  inverter: { ar: 'إنفرترات', en: 'Inverters' },
  controller: { ar: 'منظّمات شحن', en: 'Charge controllers' },
  cable: { ar: 'كيبلات', en: 'Cables' },
  accessory: { ar: 'ملحقات', en: 'Accessories' },
};

export const BATTERY_TYPE_LABELS: Record<BatteryType, LocalizedText> = {
  gel: { ar: 'جل', en: 'Gel' },
  lithium: { ar: 'ليثيوم', en: 'Lithium' },
  lead_acid: { ar: 'رصاص حمضي', en: 'Lead-acid' },
};

export const SALE_UNIT_LABELS: Record<SaleUnit, LocalizedText> = {
  piece: { ar: 'قطعة', en: 'Piece' },
  metre: { ar: 'متر', en: 'Metre' },
  roll: { ar: 'لفة', en: 'Roll' },
  set: { ar: 'طقم', en: 'Set' },
};

export const UNIT_LABELS = {
  watt: { ar: 'واط', en: 'W' },
  volt: { ar: 'فولت', en: 'V' },
  amp: { ar: 'أمبير', en: 'A' },
  ampHour: { ar: 'أمبير', en: 'Ah' },
  kilowattHour: { ar: 'kWh', en: 'kWh' },
  percent: { ar: '%', en: '%' },
  squareMillimetre: { ar: 'ملم²', en: 'mm²' },
} satisfies Record<string, LocalizedText>;
