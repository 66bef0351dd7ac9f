import type { Kit, KitSearchResult } from '@nahar/shared/planner/kit';
import type { KitQuery } from '@nahar/shared/planner/kit-query-schema';
import { sql, type RawBuilder } from 'kysely';
import { listProductsByIds } from '../catalogue/get-products';
import type { ServerContext } from '../platform/context';
import { calculateDeliveredPrice, combineCandidates, type Combination } from './combine-candidates';
import { listCandidates, type Candidate } from './list-candidates';
import { selectBatteries, selectInverters, selectPanels, type PartRow } from './select-parts';

/** Finds the product behind a candidate: the row of `parts` with the same values in every column. */
async function findPart<Row extends PartRow>(
  { database }: ServerContext,
  parts: RawBuilder<Row>,
  { deliveryFeeIqd, ...columns }: Candidate,
): Promise<Row | undefined> {
  const conditions = Object.entries(columns).map(([column, value]) => sql`${sql.ref(column)} = ${value}`);
  const { rows } = await sql<Row>`
    select * from (${parts}) as parts where ${sql.join(conditions, sql` and `)} order by product_id limit 1
  `.execute(database);
  return rows[0];
}

/** Returns null when a product was sold out, repriced or unlisted after the candidates were read. */
async function buildKit(
  context: ServerContext,
  combination: Combination,
  query: KitQuery,
): Promise<Kit | null> {
  const [panel, battery, inverter] = await Promise.all([
    findPart(context, selectPanels(query), combination.panel),
    findPart(context, selectBatteries(query), combination.battery),
    findPart(context, selectInverters(query), combination.inverter),
  ]);
  if (!panel || !battery || !inverter) return null;
  const productIds = [panel.productId, battery.productId, inverter.productId];
  const [panelProduct, batteryProduct, inverterProduct] = await listProductsByIds(
    context,
    productIds,
    query.governorate,
  );
  if (!panelProduct || !batteryProduct || !inverterProduct) return null;

  const totalIqd = calculateDeliveredPrice(combination);
  return {
    panel: { product: panelProduct, qty: panel.qty, totalIqd: panel.totalIqd },
    battery: { product: batteryProduct, qty: battery.qty, totalIqd: battery.totalIqd },
    inverter: { product: inverterProduct, qty: inverter.qty, totalIqd: inverter.totalIqd },
    arrayWatts: panel.arrayWatts,
    batteryWh: battery.batteryWh,
    bankVolts: battery.bankVolts,
    seriesCount: battery.seriesCount,
    deliveryFeeIqd: totalIqd - panel.totalIqd - battery.totalIqd - inverter.totalIqd,
    totalIqd,
  };
}

export async function findKits(context: ServerContext, query: KitQuery): Promise<KitSearchResult> {
  const combinations = combineCandidates(await listCandidates(context, query));
  const [singleStore, multiStore] = await Promise.all([
    combinations.singleStore && buildKit(context, combinations.singleStore, query),
    combinations.multiStore && buildKit(context, combinations.multiStore, query),
  ]);
  return { singleStore, multiStore };
}
