import { z } from 'zod';

import { applyFavoriteEdit, type Favorite, type FavoriteEdit } from '@/core/favorites';

import { createCollection } from './collection';
import { enqueueWrites } from './writeQueue';

/** Includes tombstones, whose `deleted` is true. */
export const favorites = createCollection<Favorite>({
  name: 'favorites',
  schema: z.object({
    idiomId: z.string(),
    note: z.string(),
    createdAt: z.number(),
    updatedAt: z.number(),
    deleted: z.boolean(),
    seenNoteStamps: z.array(z.number()),
  }),
  getKey: (favorite) => favorite.idiomId,
});

export function isFavorite(idiomId: string): boolean {
  return favorites.getRecord(idiomId)?.deleted === false;
}

export function useIsFavorite(idiomId: string): boolean {
  return favorites.useRecords(() => isFavorite(idiomId));
}

export function editFavorite(edit: FavoriteEdit): Promise<boolean> {
  const favorite = applyFavoriteEdit(favorites.getRecord(edit.idiomId), edit, Date.now());
  enqueueWrites('favorite', [edit.idiomId]);
  return favorites.putRecords([favorite]);
}
