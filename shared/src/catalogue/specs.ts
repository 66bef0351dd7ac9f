import type { LocalizedText } from '../language';
import { BATTERY_TYPE_LABELS, UNIT_LABELS } from './labels';
import type { Category } from './types';

export interface NumberSpec {
  type: 'number';
  label: LocalizedText;
  unit?: LocalizedText;
  min: number;
  max: number;
  integer?: boolean;
  /** The direction that Compare marks as best. Absent where neither is better. */
  better?: 'higher' | 'lower';
}

export type SpecDefinition =
  | NumberSpec
  | { type: 'choice'; label: LocalizedText; options: Record<string, LocalizedText> }
  | { type: 'boolean'; label: LocalizedText }
  | { type: 'text'; label: LocalizedText; example: string };

const { watt, volt, amp, ampHour, kilowattHour, percent, squareMillimetre } = UNIT_LABELS;

// prettier-ignore
const DEFINITIONS = {
  watts: { type: 'number', label: { ar: 'القدرة', en: 'Power' }, unit: watt, min: 1, max: 1_000_000, integer: true, better: 'higher' },
  cellType: {
    type: 'choice',
    label: { ar: 'نوع الخلايا', en: 'Cell type' },
    options: {
      mono: { ar: 'مونو', en: 'Mono' },
      poly: { ar: 'بولي', en: 'Poly' },
      topcon: { ar: 'مونو TOPCon', en: 'TOPCon' },
      hjt: { ar: 'مونو HJT', en: 'HJT' },
      thin_film: { ar: 'غشاء رقيق', en: 'Thin film' },
    },
  },
  bifacial: { type: 'boolean', label: { ar: 'ثنائي الوجه', en: 'Bifacial' } },
  efficiency: { type: 'number', label: { ar: 'الكفاءة', en: 'Efficiency' }, unit: percent, min: 1, max: 100, better: 'higher' },
  voc: { type: 'number', label: { ar: 'جهد الدائرة المفتوحة', en: 'Open-circuit voltage' }, unit: volt, min: 1, max: 300 },
  isc: { type: 'number', label: { ar: 'تيار القصر', en: 'Short-circuit current' }, unit: amp, min: 0.1, max: 50 },
  vmp: { type: 'number', label: { ar: 'جهد التشغيل', en: 'Operating voltage' }, unit: volt, min: 1, max: 300 },
  imp: { type: 'number', label: { ar: 'تيار التشغيل', en: 'Operating current' }, unit: amp, min: 0.1, max: 50 },
  size: { type: 'text', label: { ar: 'الأبعاد', en: 'Size' }, example: '2278 × 1134 × 30 mm' },
  batteryType: { type: 'choice', label: { ar: 'نوع البطارية', en: 'Chemistry' }, options: BATTERY_TYPE_LABELS },
  capacityAh: { type: 'number', label: { ar: 'السعة', en: 'Capacity' }, unit: ampHour, min: 1, max: 100_000, integer: true, better: 'higher' },
  volts: { type: 'number', label: { ar: 'الجهد', en: 'Voltage' }, unit: volt, min: 1, max: 1500 },
  kwh: { type: 'number', label: { ar: 'الطاقة المخزّنة', en: 'Stored energy' }, unit: kilowattHour, min: 0.01, max: 10_000, better: 'higher' },
  cycles: { type: 'number', label: { ar: 'عدد الدورات', en: 'Cycles' }, min: 1, max: 50_000, integer: true, better: 'higher' },
  inverterKind: {
    type: 'choice',
    label: { ar: 'نوع الإنفرتر', en: 'Inverter kind' },
    options: {
      hybrid: { ar: 'هجين', en: 'Hybrid' },
      off_grid: { ar: 'منفصل عن الشبكة', en: 'Off-grid' },
      on_grid: { ar: 'مربوط بالشبكة', en: 'On-grid' },
    },
  },
  batteryVolts: { type: 'number', label: { ar: 'جهد البطارية', en: 'Battery voltage' }, unit: volt, min: 6, max: 1500 },
  phases: { type: 'number', label: { ar: 'عدد الأطوار', en: 'Phases' }, min: 1, max: 3, integer: true },
  solarCharger: { type: 'boolean', label: { ar: 'منظّم شحن مدمج', en: 'Built-in solar charger' } },
  maxPvWatts: { type: 'number', label: { ar: 'أقصى قدرة للألواح', en: 'Max PV power' }, unit: watt, min: 1, max: 2_000_000, integer: true, better: 'higher' },
  maxPvVolts: { type: 'number', label: { ar: 'أقصى جهد للألواح', en: 'Max PV voltage' }, unit: volt, min: 1, max: 1500, better: 'higher' },
  controllerKind: {
    type: 'choice',
    label: { ar: 'نوع المنظّم', en: 'Controller kind' },
    options: { mppt: { ar: 'MPPT', en: 'MPPT' }, pwm: { ar: 'PWM', en: 'PWM' } },
  },
  amps: { type: 'number', label: { ar: 'تيار الشحن', en: 'Charge current' }, unit: amp, min: 1, max: 1000, better: 'higher' },
  systemVolts: { type: 'text', label: { ar: 'جهد المنظومة', en: 'System voltage' }, example: '12/24/48 V' },
  crossSection: { type: 'number', label: { ar: 'المقطع', en: 'Cross-section' }, unit: squareMillimetre, min: 0.5, max: 1000 },
  accessoryKind: {
    type: 'choice',
    label: { ar: 'نوع الملحق', en: 'Accessory kind' },
    options: {
      frame: { ar: 'هيكل تثبيت', en: 'Mounting' },
      breaker: { ar: 'قاطع', en: 'Breaker' },
      protection: { ar: 'حماية', en: 'Protection' },
      connector: { ar: 'وصلات', en: 'Connector' },
      monitoring: { ar: 'قياس ومراقبة', en: 'Monitoring' },
      tool: { ar: 'عدّة', en: 'Tool' },
      other: { ar: 'أخرى', en: 'Other' },
    },
  },
} satisfies Record<string, SpecDefinition>;

export type SpecKey = keyof typeof DEFINITIONS;

/** Every typed spec. Keys and labels are unique across categories, so either identifies a price-list column. */
export const SPECS: Record<SpecKey, SpecDefinition> = DEFINITIONS;

export const SPEC_KEYS = Object.keys(SPECS) as SpecKey[];

/** Each category's specs, in display order. */
export const CATEGORY_SPEC_KEYS: Record<Category, SpecKey[]> = {
  panel: ['watts', 'cellType', 'bifacial', 'efficiency', 'voc', 'isc', 'vmp', 'imp', 'size'],
  battery: ['batteryType', 'capacityAh', 'volts', 'kwh', 'cycles'],
  inverter: ['watts', 'inverterKind', 'batteryVolts', 'phases', 'solarCharger', 'maxPvWatts', 'maxPvVolts'],
  controller: ['controllerKind', 'amps', 'systemVolts', 'maxPvVolts'],
  cable: ['crossSection'],
  accessory: ['accessoryKind'],
};

/** The specs that are fields of the product itself. All others are keys of `product.specs`. */
export const TOP_LEVEL_SPEC_KEYS = ['watts', 'batteryType', 'capacityAh'] as const;
export type TopLevelSpecKey = (typeof TOP_LEVEL_SPEC_KEYS)[number];

const REQUIRED_SPEC_KEYS: Partial<Record<Category, SpecKey[]>> = {
  panel: ['watts'],
  battery: ['batteryType', 'capacityAh'],
};

export function isSpecKey(key: string): key is SpecKey {
  return SPEC_KEYS.some((specKey) => specKey === key);
}

export function isTopLevelSpecKey(key: string): key is TopLevelSpecKey {
  return TOP_LEVEL_SPEC_KEYS.some((specKey) => specKey === key);
}

export function isSpecRequired(category: Category, key: SpecKey): boolean {
  return REQUIRED_SPEC_KEYS[category]?.includes(key) ?? false;
}
