/** Returns a number in [0, 1), like `Math.random`. */
export type Random = () => number;

const UINT32_RANGE = 2 ** 32;

export function createSeed(): number {
  return pickIndex(UINT32_RANGE, Math.random);
}

/** A Weyl sequence passed through the MurmurHash3 finalizer, so adjacent seeds are unrelated. */
export function createRandom(seed: number): Random {
  let state = seed;
  return () => {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return ((bits ^ (bits >>> 16)) >>> 0) / UINT32_RANGE;
  };
}

export function pickIndex(length: number, random: Random): number {
  return Math.floor(random() * length);
}

export function pickItem<Item>(items: readonly Item[], random: Random): Item | undefined {
  return items[pickIndex(items.length, random)];
}

/** A lazy Fisher-Yates shuffle, for callers that take a few items of a long list. */
export function* iterateShuffled<Item>(items: readonly Item[], random: Random): Generator<Item> {
  const remaining = items.slice();
  for (let count = remaining.length; count > 0; count -= 1) {
    const index = pickIndex(count, random);
    yield remaining[index] as Item;
    remaining[index] = remaining[count - 1] as Item;
  }
}

export function shuffleItems<Item>(items: readonly Item[], random: Random): Item[] {
  return [...iterateShuffled(items, random)];
}
