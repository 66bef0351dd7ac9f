import type { Kit, KitLine } from '@nahar/shared/planner/kit';

export function listKitLines({ panel, battery, inverter }: Kit): KitLine[] {
  return [panel, battery, inverter];
}

export function countKitStores(kit: Kit): number {
  return new Set(listKitLines(kit).map(({ product }) => product.storeId)).size;
}
