import * as fc from 'fast-check';

import { createRandom, shuffleItems } from '@/core/random';

it('repeats its sequence for the same seed', () => {
  expect(Array.from({ length: 5 }, createRandom(7))).toEqual(
    Array.from({ length: 5 }, createRandom(7)),
  );
});

it('keeps every item in a shuffle, null included', () => {
  const property = fc.property(fc.array(fc.option(fc.nat())), fc.nat(), (items, seed) => {
    expect(shuffleItems(items, createRandom(seed)).sort()).toEqual([...items].sort());
  });

  fc.assert(property, { seed: 1 });
});

it('gives each permutation equally often over consecutive seeds', () => {
  const counts = new Map<string, number>();

  for (let seed = 0; seed < 6000; seed += 1) {
    const permutation = shuffleItems([1, 2, 3], createRandom(seed)).join();
    counts.set(permutation, (counts.get(permutation) ?? 0) + 1);
  }

  expect([...counts.values()].filter((count) => Math.abs(count - 1000) < 100)).toHaveLength(6);
});
