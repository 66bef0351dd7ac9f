import type { Governorate } from '@nahar/shared/geography/governorates';
import type { KitQuery } from '@nahar/shared/planner/kit-query-schema';
import { sql, type RawBuilder } from 'kysely';
import { buildDeliversTo, buildDeliveryFee } from '../catalogue/product-json';
import type { ServerContext } from '../platform/context';
import { selectBatteries, selectInverters, selectPanels, type PartRow } from './select-parts';

/** A store's lowest price for one part, among its products with the same compatibility. */
export interface Candidate {
  storeId: string;
  deliveryFeeIqd: number;
  totalIqd: number;
}

export interface PanelCandidate extends Candidate {
  arrayWatts: number;
}

export interface BatteryCandidate extends Candidate {
  bankVolts: number;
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

/**
 * Selects the candidates that a cheapest kit can need. `window` orders a store's interchangeable candidates from
 * the most compatible to the least, and a candidate stays only if it is cheaper than all those before it.
 */
function selectUndominated<Row extends PartRow, Column extends keyof Row & string>(
  parts: RawBuilder<Row>,
  compatibilityColumns: Column[],
  window: RawBuilder<unknown>,
): RawBuilder<Pick<Row, 'storeId' | 'totalIqd' | Column>> {
  const columns = sql.join(['storeId', ...compatibilityColumns].map((column) => sql.ref(column)));
  return sql`
    select ${columns}, total_iqd from (
      select *, min(total_iqd) over preceding_candidates as lowest_preceding_iqd
      from (
        select ${columns}, min(total_iqd) as total_iqd from (${parts}) as parts group by ${columns}
      ) as candidates
      window preceding_candidates as (${window} rows between unbounded preceding and 1 preceding)
    ) as compared
    where lowest_preceding_iqd is null or total_iqd < lowest_preceding_iqd
  `;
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
    listDeliverable(
      selectUndominated(selectPanels(query), ['arrayWatts'], sql`partition by store_id order by array_watts`),
    ),
    listDeliverable(
      selectUndominated(selectBatteries(query), ['bankVolts'], sql`partition by store_id, bank_volts`),
    ),
    listDeliverable(
      selectUndominated(
        selectInverters(query),
        ['bankVolts', 'maxPvWatts'],
        sql`partition by store_id, bank_volts order by max_pv_watts desc`,
      ),
    ),
  ]);
  return { panels, batteries, inverters };
}
