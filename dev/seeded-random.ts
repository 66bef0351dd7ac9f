export interface Random {
  /** Both bounds are inclusive. */
  getInteger(min: number, max: number): number;
  getBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
  /** Returns up to `count` distinct items in random order. */
  pickItems<Item>(items: readonly Item[], count: number): Item[];
}

/** The Park–Miller generator's constants. */
const MULTIPLIER = 48_271;
const MODULUS = 2 ** 31 - 1;

/** Returns a generator that gives the same sequence for the same positive `seed`. */
export function createSeededRandom(seed: number): Random {
  let state = seed;

  function getFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  function getInteger(min: number, max: number): number {
    return min + Math.floor(getFraction() * (max - min + 1));
  }

  return {
    getInteger,
    getBoolean: (probability) => getFraction() < probability,
    pickItem<Item>(items: readonly Item[]) {
      if (items.length === 0) throw new Error('items is empty');
      return items[getInteger(0, items.length - 1)] as Item;
    },
    pickItems: (items, count) =>
      items
        .map((item) => ({ item, sortKey: getFraction() }))
        .sort((first, second) => first.sortKey - second.sortKey)
        .slice(0, count)
        .map(({ item }) => item),
  };
}
