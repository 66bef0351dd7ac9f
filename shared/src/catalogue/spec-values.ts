import type { Language, LocalizedText } from '../language';
import { getTextDirection, isolateLtr } from '../text/bidi';
import { formatNumber } from '../text/numbers';
import {
  CATEGORY_SPEC_KEYS,
  isSpecKey,
  isTopLevelSpecKey,
  SPECS,
  type SpecKey,
  type TopLevelSpecKey,
} from './specs';
import type { Product, ProductSpecs } from './types';

export type SpecValue = ProductSpecs[string];
export type SpecifiedProduct = Pick<Product, 'category' | 'specs' | TopLevelSpecKey>;

export interface SpecRow {
  key: string;
  label: string;
  value: SpecValue;
  /** The value for display, with its unit. */
  text: string;
}

const MAX_FRACTION_DIGITS = 2;

export const BOOLEAN_LABELS = {
  true: { ar: 'نعم', en: 'Yes' },
  false: { ar: 'لا', en: 'No' },
} satisfies Record<string, LocalizedText>;

/** Returns the stated kWh, or volts × Ah. Returns null when neither is known. */
export function getBatteryKwh({ specs, capacityAh }: Pick<Product, 'specs' | 'capacityAh'>): number | null {
  if (typeof specs.kwh === 'number') return specs.kwh;
  return typeof specs.volts === 'number' && capacityAh ? Math.round(specs.volts * capacityAh) / 1000 : null;
}

export function getSpecValue(product: SpecifiedProduct, key: SpecKey): SpecValue | null {
  if (key === 'kwh') return getBatteryKwh(product);
  return isTopLevelSpecKey(key) ? product[key] : (product.specs[key] ?? null);
}

/** Formats a number with its unit. A Latin unit is isolated so that it follows the number in Arabic text. */
export function formatMeasurement(value: number, unit: LocalizedText, language: Language): string {
  const separator = unit[language] === '%' ? '' : ' ';
  const text = `${formatNumber(value, MAX_FRACTION_DIGITS)}${separator}${unit[language]}`;
  return language === 'ar' && getTextDirection(text) !== 'rtl' ? isolateLtr(text) : text;
}

export function formatSpecValue(key: SpecKey, value: SpecValue, language: Language): string {
  const spec = SPECS[key];
  if (spec.type === 'boolean') return BOOLEAN_LABELS[value ? 'true' : 'false'][language];
  if (spec.type === 'choice') return spec.options[String(value)]?.[language] ?? String(value);
  if (spec.type === 'text') return String(value);
  return spec.unit ? formatMeasurement(Number(value), spec.unit, language) : formatNumber(Number(value));
}

/** Lists the specs that have a value: the category's own first, then the free extra rows. */
export function listSpecRows(product: SpecifiedProduct, language: Language): SpecRow[] {
  const keys = new Set([...CATEGORY_SPEC_KEYS[product.category], ...Object.keys(product.specs)]);
  return [...keys].flatMap((key): SpecRow[] => {
    const value = isSpecKey(key) ? getSpecValue(product, key) : product.specs[key];
    if (value === null || value === undefined) return [];
    if (!isSpecKey(key)) return [{ key, label: key, value, text: String(value) }];
    return [{ key, label: SPECS[key].label[language], value, text: formatSpecValue(key, value, language) }];
  });
}
