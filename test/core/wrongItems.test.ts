import { applyCorrectReview, applyMiss } from '@/core/wrongItems';

import { buildWrongItem } from '../practice/content';

it('keeps an item after one correct review', () => {
  expect(applyCorrectReview(buildWrongItem(), 2000)).toMatchObject({ streak: 1, cleared: false });
});

it('clears an item after two correct reviews in a row', () => {
  expect(applyCorrectReview(buildWrongItem({ streak: 1 }), 2000).cleared).toBe(true);
});

it('resets the streak on a miss', () => {
  const item = buildWrongItem({ streak: 1 });

  expect(applyMiss(item, item, 2000)).toMatchObject({ streak: 0, missCount: 2 });
});

it('brings a cleared item back on a later miss', () => {
  const item = buildWrongItem({ streak: 2, cleared: true });

  expect(applyMiss(item, item, 2000)).toMatchObject({ streak: 0, cleared: false });
});
