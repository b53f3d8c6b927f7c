export interface Random {
  /** Returns an integer from `min` to `max`, inclusive. */
  getInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** Returns a repeatable generator (Park–Miller). `seed` must be a positive integer. */
export function createRandom(seed: number): Random {
  let state = seed;
  function getInteger(min: number, max: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return min + Math.floor((state / MODULUS) * (max - min + 1));
  }
  return {
    getInteger,
    pickItem: items => items[getInteger(0, items.length - 1)],
  };
}
