import type { Governorate } from '@nahar/shared/geography/governorates';
import type { Kit, KitSearchResult } from '@nahar/shared/planner/kit';
import type { KitQuery } from '@nahar/shared/planner/kit-query-schema';
import { listProductsByIds } from '../catalogue/get-products';
import type { ServerContext } from '../platform/context';
import { calculateDeliveredPrice, combineCandidates, type Combination } from './combine-candidates';
import { listCandidates } from './list-candidates';

/** Returns null when a product was unlisted after the candidates were read. */
async function buildKit(
  context: ServerContext,
  combination: Combination,
  governorate: Governorate,
): Promise<Kit | null> {
  const { panel, battery, inverter } = combination;
  const productIds = [panel.productId, battery.productId, inverter.productId];
  const [panelProduct, batteryProduct, inverterProduct] = await listProductsByIds(
    context,
    productIds,
    governorate,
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
  const { singleStore, multiStore } = combineCandidates(await listCandidates(context, query));
  return {
    singleStore: singleStore && (await buildKit(context, singleStore, query.governorate)),
    multiStore: multiStore && (await buildKit(context, multiStore, query.governorate)),
  };
}
