import type { Category } from '@nahar/shared/catalogue/types';
import type { Governorate } from '@nahar/shared/geography/governorates';
import { LIMITS } from '@nahar/shared/limits';
import type { KitQuery } from '@nahar/shared/planner/kit-query-schema';
import { sql, type RawBuilder } from 'kysely';
import { buildDeliversTo, buildDeliveryFee } from '../catalogue/product-json';
import type { ServerContext } from '../platform/context';
import { toJsonb } from '../platform/database/expressions';
import { BATTERY_WIRINGS, VOLTAGE_CLASSES } from './battery-wirings';

/** A product in the smallest quantity that meets its part of the need. */
export interface Candidate {
  productId: string;
  storeId: string;
  deliveryFeeIqd: number;
  qty: number;
  totalIqd: number;
}

export interface PanelCandidate extends Candidate {
  arrayWatts: number;
}

export interface BatteryCandidate extends Candidate {
  bankVolts: number;
  seriesCount: number;
  batteryWh: number;
}

export interface InverterCandidate extends Candidate {
  bankVolts: number;
  maxPvWatts: number;
}

function selectOrderableProducts(category: Category, governorate: Governorate): RawBuilder<unknown> {
  return sql`(
    select
      products.id as product_id, store_id, stock, watts, battery_type, capacity_ah, specs,
      least(price_iqd, offer_price_iqd) as price_iqd, sellers.delivery_fee_iqd
    from products
    join (
      -- "offset 0" keeps the subquery from being inlined, so each fee is computed once.
      select id, ${buildDeliveryFee(governorate)} as delivery_fee_iqd
      from stores where status = 'approved' and ${buildDeliversTo(governorate)} offset 0
    ) as sellers on sellers.id = products.store_id
    where category = ${sql.lit(category)} and sale_unit = 'piece' and active and hidden_reason is null
  ) as orderable`;
}

/**
 * Drops the candidates that no cheapest kit needs. `window` orders a store's interchangeable candidates from
 * the most compatible to the least, and a candidate stays only if it is cheaper than all those before it.
 */
async function selectUndominated<Row extends Candidate>(
  { database }: ServerContext,
  candidates: RawBuilder<Row>,
  window: RawBuilder<unknown>,
): Promise<Row[]> {
  const { rows } = await sql<Row>`
    select * from (
      select *, min(total_iqd) over (${window}, product_id rows between unbounded preceding and 1 preceding) as rival_iqd
      from (${candidates}) as candidates
    ) as compared
    where rival_iqd is null or total_iqd < rival_iqd
  `.execute(database);
  return rows;
}

export function listPanelCandidates(context: ServerContext, query: KitQuery): Promise<PanelCandidate[]> {
  const candidates = sql<PanelCandidate>`
    select product_id, store_id, delivery_fee_iqd, qty, qty * price_iqd as total_iqd, qty * watts as array_watts
    from ${selectOrderableProducts('panel', query.governorate)}
    cross join lateral (select ceil(${query.arrayWatts}::float8 / watts)::bigint as qty) as panel_array
    where qty <= least(stock, ${sql.lit(LIMITS.lineQuantity)})
  `;
  return selectUndominated(context, candidates, sql`partition by store_id order by array_watts, total_iqd`);
}

/** A battery counts for the lower of its stated kWh and volts × Ah, so that an inflated figure never wins. */
export function listBatteryCandidates(context: ServerContext, query: KitQuery): Promise<BatteryCandidate[]> {
  const wirings = BATTERY_WIRINGS.map((wiring) => ({
    ...wiring,
    requiredWh: wiring.batteryType === 'lithium' ? query.lithiumWh : query.leadAcidWh,
  }));
  const candidates = sql<BatteryCandidate>`
    select
      product_id, store_id, delivery_fee_iqd, qty, qty * price_iqd as total_iqd,
      "bankVolts", "seriesCount", qty * unit_wh as battery_wh
    from ${selectOrderableProducts('battery', query.governorate)}
    join jsonb_to_recordset(${toJsonb(wirings)}) as wirings (
      "batteryType" text, volts float8, "bankVolts" int, "seriesCount" int, "maxStringCount" int, "requiredWh" int
    ) on "batteryType" = battery_type and volts = (specs -> 'volts')::float8
    cross join lateral (
      select round(least(volts * capacity_ah, (specs -> 'kwh')::float8 * 1000)) as unit_wh
    ) as unit
    cross join lateral (
      select "seriesCount" * ceil("requiredWh" / ("seriesCount" * unit_wh))::bigint as qty
    ) as bank
    where qty <= least(stock, "seriesCount" * "maxStringCount")
  `;
  return selectUndominated(context, candidates, sql`partition by store_id, "bankVolts" order by total_iqd`);
}

/** Three-phase inverters are left out: the need is single-phase, and one phase carries a third of the rating. */
export function listInverterCandidates(
  context: ServerContext,
  query: KitQuery,
): Promise<InverterCandidate[]> {
  const candidates = sql<InverterCandidate>`
    select
      product_id, store_id, delivery_fee_iqd, 1 as qty, price_iqd as total_iqd,
      "bankVolts", (specs -> 'maxPvWatts')::int as max_pv_watts
    from ${selectOrderableProducts('inverter', query.governorate)}
    join jsonb_to_recordset(${toJsonb(VOLTAGE_CLASSES)}) as classes (volts jsonb, "bankVolts" int)
      on volts = specs -> 'batteryVolts'
    where stock > 0
      and watts >= ${query.inverterWatts}
      and specs -> 'solarCharger' = 'true'
      and (specs -> 'maxPvWatts')::int >= ${query.arrayWatts}
      and specs ->> 'inverterKind' is distinct from 'on_grid'
      and coalesce(specs -> 'phases', '1') = '1'
  `;
  const window = sql`partition by store_id, "bankVolts" order by max_pv_watts desc, total_iqd`;
  return selectUndominated(context, candidates, window);
}
