import { LIMITS } from '@nahar/shared/limits';
import type { KitQuery } from '@nahar/shared/planner/kit-query-schema';
import { sql } from 'kysely';
import { toJsonb } from '../platform/database/expressions';
import { BATTERY_WIRINGS, VOLTAGE_CLASSES } from './battery-wirings';

/** A product in the smallest quantity that meets its part of the need. */
export interface PartRow {
  productId: string;
  storeId: string;
  qty: number;
  totalIqd: number;
}

interface PanelRow extends PartRow {
  arrayWatts: number;
}

interface BatteryRow extends PartRow {
  bankVolts: number;
  seriesCount: number;
  batteryWh: number;
}

interface InverterRow extends PartRow {
  bankVolts: number;
  maxPvWatts: number;
}

export function selectPanels({ arrayWatts }: KitQuery) {
  return sql<PanelRow>`
    select product_id, store_id, qty, qty * price_iqd as total_iqd, qty * watts as array_watts
    from kit_parts
    cross join lateral (select ceil(${arrayWatts}::float8 / watts)::bigint as qty) as panel_array
    where category = 'panel' and qty <= least(stock, ${sql.lit(LIMITS.lineQuantity)})
  `;
}

export function selectBatteries({ lithiumWh, leadAcidWh }: KitQuery) {
  const wirings = BATTERY_WIRINGS.flatMap((wiring) => {
    const requiredWh = wiring.batteryType === 'lithium' ? lithiumWh : leadAcidWh;
    return requiredWh ? [{ ...wiring, requiredWh }] : [];
  });
  return sql<BatteryRow>`
    select
      product_id, store_id, qty, qty * price_iqd as total_iqd,
      "bankVolts" as bank_volts, "seriesCount", qty * energy_wh as battery_wh
    from kit_parts
    join jsonb_to_recordset(${toJsonb(wirings)}) as wirings (
      "batteryType" text, volts float8, "bankVolts" int, "seriesCount" int, "maxStringCount" int, "requiredWh" int
    ) on "batteryType" = battery_type and wirings.volts = kit_parts.volts
    cross join lateral (
      select "seriesCount" * ceil("requiredWh" / ("seriesCount" * energy_wh))::bigint as qty
    ) as bank
    where category = 'battery' and qty <= least(stock, "seriesCount" * "maxStringCount")
  `;
}

export function selectInverters({ inverterWatts, arrayWatts }: KitQuery) {
  return sql<InverterRow>`
    select product_id, store_id, 1 as qty, price_iqd as total_iqd, "bankVolts" as bank_volts, max_pv_watts
    from kit_parts
    join jsonb_to_recordset(${toJsonb(VOLTAGE_CLASSES)}) as classes (volts float8, "bankVolts" int) using (volts)
    where category = 'inverter' and stock > 0 and watts >= ${inverterWatts} and max_pv_watts >= ${arrayWatts}
  `;
}
