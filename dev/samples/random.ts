import { sortBy } from 'es-toolkit';

/** The parameters of the Park–Miller generator. */
const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

export interface Random {
  /** In [0, 1). */
  getFraction(): number;
  /** Both bounds are inclusive. */
  getInteger(minimum: number, maximum: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
  shuffleItems<Item>(items: readonly Item[]): Item[];
}

/** Equal seeds give equal sequences. */
export function createRandom(seed: string): Random {
  let state = 1;
  for (const character of seed) state = ((state + character.charCodeAt(0)) * MULTIPLIER) % MODULUS || 1;

  function getFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  function getInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(getFraction() * (maximum - minimum + 1));
  }

  return {
    getFraction,
    getInteger,
    pickItem(items) {
      const item = items[getInteger(0, items.length - 1)];
      if (item === undefined) throw new RangeError('items must not be empty');
      return item;
    },
    shuffleItems(items) {
      const entries = items.map((item) => ({ item, sortKey: getFraction() }));
      return sortBy(entries, ['sortKey']).map(({ item }) => item);
    },
  };
}
