import { insertProducts } from '../../src/catalogue/save-products';

export const NEED = {
  governorate: 'basra',
  arrayWatts: 3000,
  inverterWatts: 3000,
  lithiumWh: 5000,
  leadAcidWh: 8000,
};

export function buildPanel(overrides = {}) {
  return { category: 'panel', title: 'لوح', watts: 600, priceIqd: 150_000, stock: 100, ...overrides };
}

export function buildBattery({ specs = {}, ...overrides } = {}) {
  const defaults = { batteryType: 'lithium', capacityAh: 100, priceIqd: 1_000_000, stock: 100 };
  return {
    category: 'battery',
    title: 'بطارية',
    ...defaults,
    ...overrides,
    specs: { volts: 51.2, ...specs },
  };
}

export function buildInverter({ specs = {}, ...overrides } = {}) {
  const defaults = { watts: 5000, priceIqd: 800_000, stock: 100 };
  const defaultSpecs = { inverterKind: 'hybrid', solarCharger: true, maxPvWatts: 6000, batteryVolts: 48 };
  return {
    category: 'inverter',
    title: 'إنفرتر',
    ...defaults,
    ...overrides,
    specs: { ...defaultSpecs, ...specs },
  };
}

/** Archives every existing product, then creates each of `stores` with its `products`. */
export async function replaceMarket(server, stores) {
  await server.database.updateTable('products').set({ active: false }).where('active', '=', true).execute();
  for (const { products, ...settings } of stores) {
    const store = await server.createStore(settings);
    await insertProducts(
      server.context,
      { storeId: store.id, userId: store.owner.id, cause: 'imported' },
      products,
    );
  }
}

export function requestKits(server, need = NEED) {
  return server.guest.get(`/planner/kits?${new URLSearchParams(need)}`);
}
