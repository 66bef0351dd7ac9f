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

export interface CandidateLists {
  panels: PanelCandidate[];
  batteries: BatteryCandidate[];
  inverters: InverterCandidate[];
}

type CandidateRow<Part extends Candidate> = Omit<Part, 'deliveryFeeIqd'>;

/**
 * Drops the candidates that no cheapest kit needs. `window` orders a store's interchangeable candidates from
 * the most compatible to the least, and a candidate stays only if it is cheaper than all those before it.
 */
function selectUndominated<Row>(candidates: RawBuilder<Row>, window: RawBuilder<unknown>): RawBuilder<Row> {
  return sql`
    select * from (
      select *, min(total_iqd) over preceding_candidates as lowest_preceding_iqd
      from (${candidates}) as candidates
      window preceding_candidates as (${window}, product_id rows between unbounded preceding and 1 preceding)
    ) as compared
    where lowest_preceding_iqd is null or total_iqd < lowest_preceding_iqd
  `;
}

function selectPanels({ arrayWatts }: KitQuery) {
  const candidates = sql<CandidateRow<PanelCandidate>>`
    select product_id, store_id, qty, qty * price_iqd as total_iqd, qty * watts as array_watts
    from kit_parts
    cross join lateral (select ceil(${arrayWatts}::float8 / watts)::bigint as qty) as panel_array
    where category = 'panel' and qty <= least(stock, ${sql.lit(LIMITS.lineQuantity)})
  `;
  return selectUndominated(candidates, sql`partition by store_id order by array_watts, total_iqd`);
}

function selectBatteries({ lithiumWh, leadAcidWh }: KitQuery) {
  const wirings = BATTERY_WIRINGS.flatMap((wiring) => {
    const requiredWh = wiring.batteryType === 'lithium' ? lithiumWh : leadAcidWh;
    return requiredWh ? [{ ...wiring, requiredWh }] : [];
  });
  const candidates = sql<CandidateRow<BatteryCandidate>>`
    select
      product_id, store_id, qty, qty * price_iqd as total_iqd,
      "bankVolts", "seriesCount", qty * energy_wh as battery_wh
    from kit_parts
    join jsonb_to_recordset(${toJsonb(wirings)}) as wirings (
      "batteryType" text, volts float8, "bankVolts" int, "seriesCount" int, "maxStringCount" int, "requiredWh" int
    ) on "batteryType" = battery_type and wirings.volts = kit_parts.volts
    cross join lateral (
      select "seriesCount" * ceil("requiredWh" / ("seriesCount" * energy_wh))::bigint as qty
    ) as bank
    where category = 'battery' and qty <= least(stock, "seriesCount" * "maxStringCount")
  `;
  return selectUndominated(candidates, sql`partition by store_id, "bankVolts" order by total_iqd`);
}

function selectInverters({ inverterWatts, arrayWatts }: KitQuery) {
  const candidates = sql<CandidateRow<InverterCandidate>>`
    select product_id, store_id, 1 as qty, price_iqd as total_iqd, "bankVolts", max_pv_watts
    from kit_parts
    join jsonb_to_recordset(${toJsonb(VOLTAGE_CLASSES)}) as classes (volts float8, "bankVolts" int) using (volts)
    where category = 'inverter' and stock > 0 and watts >= ${inverterWatts} and max_pv_watts >= ${arrayWatts}
  `;
  return selectUndominated(
    candidates,
    sql`partition by store_id, "bankVolts" order by max_pv_watts desc, total_iqd`,
  );
}

/** Returns the fee of each approved store that delivers to `governorate`, by store id. */
async function getDeliveryFees(
  { database }: ServerContext,
  governorate: Governorate,
): Promise<Map<string, number>> {
  const stores = await database
    .selectFrom('stores')
    .select(['id', buildDeliveryFee(governorate).as('feeIqd')])
    .where('status', '=', 'approved')
    .where(buildDeliversTo(governorate))
    .execute();
  return new Map(stores.map(({ id, feeIqd }) => [id, feeIqd]));
}

export async function listCandidates(context: ServerContext, query: KitQuery): Promise<CandidateLists> {
  const deliveryFees = await getDeliveryFees(context, query.governorate);

  // Stores are matched here, because PostgreSQL underestimates the candidates and would join in a nested loop.
  async function listDeliverable<Row extends { storeId: string }>(statement: RawBuilder<Row>) {
    const { rows } = await statement.execute(context.database);
    return rows.flatMap((row) => {
      const deliveryFeeIqd = deliveryFees.get(row.storeId);
      return deliveryFeeIqd === undefined ? [] : [{ ...row, deliveryFeeIqd }];
    });
  }

  const [panels, batteries, inverters] = await Promise.all([
    listDeliverable(selectPanels(query)),
    listDeliverable(selectBatteries(query)),
    listDeliverable(selectInverters(query)),
  ]);
  return { panels, batteries, inverters };
}
