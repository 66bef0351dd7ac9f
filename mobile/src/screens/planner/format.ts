import { toLocalizedTime } from '@nahar/shared/dates/format-date';
import type { Language } from '@nahar/shared/language';
import { isolateLtr } from '@nahar/shared/text/bidi';
import { formatNumber } from '@nahar/shared/text/numbers';

/** Formats watts as kW, or Wh as kWh, without the unit. */
export function formatThousands(value: number): string {
  return formatNumber(value / 1000, value < 1000 ? 2 : 1);
}

export function formatKw(watts: number): string {
  return isolateLtr(`${formatThousands(watts)}\u00a0kW`);
}

export function formatKwh(energyWh: number): string {
  return isolateLtr(`${formatThousands(energyWh)}\u00a0kWh`);
}

export function formatPercent(percent: number): string {
  return isolateLtr(`${percent}%`);
}

export function formatMonthName(monthIndex: number, language: Language): string {
  return toLocalizedTime(0, language).month(monthIndex).format('MMMM');
}
