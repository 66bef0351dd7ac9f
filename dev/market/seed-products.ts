import { insertProducts } from '@nahar/server/catalogue/save-products';
import type { ServerContext } from '@nahar/server/platform/context';
import { LOW_STOCK_THRESHOLD } from '@nahar/shared/catalogue/product-limits';
import type { CreateProductInput } from '@nahar/shared/catalogue/product-schemas';
import type { Random } from '../seeded-random';
import { ACCESSORY_MODELS } from './models/accessories';
import { BATTERY_MODELS } from './models/batteries';
import { CABLE_MODELS } from './models/cables';
import { CONTROLLER_MODELS } from './models/controllers';
import type { DemoModel } from './models/demo-model';
import { INVERTER_MODELS } from './models/inverters';
import { PANEL_MODELS } from './models/panels';
import { storeProductPictures } from './pictures/product-pictures';
import type { DemoStore } from './seed-stores';

export const DEMO_MODELS = [
  ...PANEL_MODELS,
  ...BATTERY_MODELS,
  ...INVERTER_MODELS,
  ...CONTROLLER_MODELS,
  ...CABLE_MODELS,
  ...ACCESSORY_MODELS,
];

/** Most stores list these, so that there are offers to compare and kits from one store. */
const POPULAR_MODEL_KEYS = [
  'JKM585N-72HL4-BDV',
  'LR5-72HPH-550M',
  'SUN-6K-SG03LP1-EU',
  'SPF 6000 ES Plus',
  'M90 PRO',
  'DG12-200',
];

/** Rounds as sellers do: the higher the price, the larger the step. */
function roundPrice(priceIqd: number): number {
  const stepIqd = [5000, 1000].find((step) => priceIqd >= step * 50) ?? 250;
  return Math.round(priceIqd / stepIqd) * stepIqd;
}

function generateStock(random: Random, { category, saleUnit }: DemoModel): number {
  if (random.getBoolean(0.12)) return random.getBoolean(0.4) ? 0 : random.getInteger(1, LOW_STOCK_THRESHOLD);
  if (saleUnit === 'metre') return random.getInteger(5, 30) * 100;
  return category === 'panel' ? random.getInteger(30, 400) : random.getInteger(8, 60);
}

/** Returns one store's offer for `model`, without photos. */
export function generateOffer(random: Random, model: DemoModel): CreateProductInput {
  const { titles, picture, ...fields } = model;
  const priceIqd = roundPrice((model.priceIqd * random.getInteger(93, 109)) / 100);
  const discountedPriceIqd = roundPrice((priceIqd * random.getInteger(87, 95)) / 100);
  const isOnOffer = random.getBoolean(0.18) && priceIqd >= 50_000;
  return {
    ...fields,
    title: random.pickItem(titles),
    priceIqd,
    offerPriceIqd: isOnOffer ? discountedPriceIqd : null,
    stock: generateStock(random, model),
  };
}

function getListingProbability(store: DemoStore, model: DemoModel): number {
  if (store.categories && !store.categories.includes(model.category)) return 0;
  if (POPULAR_MODEL_KEYS.includes(model.modelKey ?? '')) return store.isTestStore ? 1 : 0.5;
  if (store.isTestStore) return 0.45;
  if (store.categories) return 0.35;
  return store.verified ? 0.2 : 0.1;
}

export async function seedProducts(
  context: ServerContext,
  random: Random,
  stores: DemoStore[],
): Promise<void> {
  const photoUrls = await storeProductPictures(context);
  const listings = stores.flatMap((store) =>
    DEMO_MODELS.filter((model) => random.getBoolean(getListingProbability(store, model))).map((model) => ({
      store,
      model,
    })),
  );
  // Inserted in random order, so that the newest products come from many stores.
  for (const { store, model } of random.pickItems(listings, listings.length)) {
    const input = { ...generateOffer(random, model), photos: photoUrls[model.picture] };
    await insertProducts(context, { storeId: store.id, userId: store.owner.id, cause: 'created' }, [input]);
  }
}
