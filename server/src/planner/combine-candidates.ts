import type {
  BatteryCandidate,
  Candidate,
  CandidateLists,
  InverterCandidate,
  PanelCandidate,
} from './list-candidates';

export interface Combination {
  panel: PanelCandidate;
  battery: BatteryCandidate;
  inverter: InverterCandidate;
}

type Part = keyof Combination;
type StoreParts = Partial<Combination>;

const PARTS: Part[] = ['panel', 'battery', 'inverter'];

/** Every way to divide the three parts into orders, one order per store. */
const PARTITIONS: Part[][][] = [
  [PARTS],
  [['panel', 'battery'], ['inverter']],
  [['panel', 'inverter'], ['battery']],
  [['battery', 'inverter'], ['panel']],
  [['panel'], ['battery'], ['inverter']],
];

/** Returns the price of `parts` with one delivery fee per store, or Infinity when a part is missing. */
export function calculateDeliveredPrice(candidates: StoreParts, parts = PARTS): number {
  const storeIds: string[] = [];
  let priceIqd = 0;
  for (const part of parts) {
    const candidate = candidates[part];
    if (!candidate) return Infinity;
    priceIqd += candidate.totalIqd + (storeIds.includes(candidate.storeId) ? 0 : candidate.deliveryFeeIqd);
    storeIds.push(candidate.storeId);
  }
  return priceIqd;
}

/** Returns the first of the options with the lowest delivered price for `parts`. */
function findCheapest<Option extends StoreParts>(options: Option[], parts = PARTS): Option | null {
  let cheapest: Option | null = null;
  let lowestPriceIqd = Infinity;
  for (const option of options) {
    const priceIqd = calculateDeliveredPrice(option, parts);
    if (priceIqd < lowestPriceIqd) {
      cheapest = option;
      lowestPriceIqd = priceIqd;
    }
  }
  return cheapest;
}

/** Splits the candidates into groups in which any panel, battery and inverter work together. */
function groupByCompatibility({ panels, batteries, inverters }: CandidateLists): CandidateLists[] {
  const largestArrayWatts = panels.reduce((largest, panel) => Math.max(largest, panel.arrayWatts), 0);
  const groups = new Map<string, CandidateLists>();
  for (const inverter of inverters) {
    const maxArrayWatts = Math.min(inverter.maxPvWatts, largestArrayWatts);
    const key = `${inverter.bankVolts}:${maxArrayWatts}`;
    const group = groups.get(key) ?? {
      panels: panels.filter((panel) => panel.arrayWatts <= maxArrayWatts),
      batteries: batteries.filter((battery) => battery.bankVolts === inverter.bankVolts),
      inverters: [],
    };
    group.inverters.push(inverter);
    groups.set(key, group);
  }
  return [...groups.values()];
}

/** Returns each store's cheapest candidate for each part. */
function listStoreParts({ panels, batteries, inverters }: CandidateLists): StoreParts[] {
  const partsByStore = new Map<string, StoreParts>();

  function keepCheapest<Name extends Part>(part: Name, candidate: Combination[Name] & Candidate): void {
    const storeParts = partsByStore.get(candidate.storeId) ?? {};
    if (candidate.totalIqd < (storeParts[part]?.totalIqd ?? Infinity)) storeParts[part] = candidate;
    partsByStore.set(candidate.storeId, storeParts);
  }

  for (const panel of panels) keepCheapest('panel', panel);
  for (const battery of batteries) keepCheapest('battery', battery);
  for (const inverter of inverters) keepCheapest('inverter', inverter);
  return [...partsByStore.values()];
}

/** Gives each order of `partition` to its cheapest store. Returns null when no store can fill an order. */
function fillPartition(stores: StoreParts[], partition: Part[][]): Combination | null {
  const storeByPart: Partial<Record<Part, StoreParts | null>> = {};
  for (const parts of partition) {
    const store = findCheapest(stores, parts);
    for (const part of parts) storeByPart[part] = store;
  }
  const panel = storeByPart.panel?.panel;
  const battery = storeByPart.battery?.battery;
  const inverter = storeByPart.inverter?.inverter;
  return panel && battery && inverter ? { panel, battery, inverter } : null;
}

/** Returns the cheapest combination from one store, and the cheapest from several when that costs less. */
export function combineCandidates(candidates: CandidateLists) {
  const storesByGroup = groupByCompatibility(candidates).map(listStoreParts);

  function findCheapestCombination(partitions: Part[][][]): Combination | null {
    return findCheapest(
      partitions.flatMap((partition) =>
        storesByGroup.flatMap((stores) => fillPartition(stores, partition) ?? []),
      ),
    );
  }

  const singleStore = findCheapestCombination([[PARTS]]);
  const cheapest = findCheapestCombination(PARTITIONS);
  const isSplitCheaper = calculateDeliveredPrice(cheapest ?? {}) < calculateDeliveredPrice(singleStore ?? {});
  return { singleStore, multiStore: isSplitCheaper ? cheapest : null };
}
