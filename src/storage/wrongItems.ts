import { z } from 'zod';

import {
  applyCorrectReview,
  applyMiss,
  getWrongItemKey,
  type WrongItem,
  type WrongItemIdentity,
} from '@/core/wrongItems';

import { createCollection } from './collection';
import { enqueueWrites } from './writeQueue';

export const wrongItems = createCollection<WrongItem>({
  name: 'wrongItems',
  schema: z.object({
    kind: z.enum(['quiz', 'crossword']),
    refId: z.string(),
    missCount: z.int(),
    streak: z.int(),
    lastSeen: z.number(),
    cleared: z.boolean(),
    updatedAt: z.number(),
  }),
  getKey: getWrongItemKey,
});

export function recordMiss(identity: WrongItemIdentity): void {
  saveWrongItem(applyMiss(wrongItems.getRecord(getWrongItemKey(identity)), identity, Date.now()));
}

export function recordCorrectReview(identity: WrongItemIdentity): void {
  const item = wrongItems.getRecord(getWrongItemKey(identity));
  if (item) saveWrongItem(applyCorrectReview(item, Date.now()));
}

function saveWrongItem(item: WrongItem): void {
  enqueueWrites('wrongItem', [getWrongItemKey(item)]);
  void wrongItems.putRecords([item]);
}
