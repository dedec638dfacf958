import { getNextStamp } from './dates';

export const MAX_NOTE_LENGTH = 1000;
const MAX_SEEN_STAMP_COUNT = 20;

export interface Favorite {
  idiomId: string;
  note: string;
  createdAt: number;
  updatedAt: number;
  deleted: boolean;
  /** The `updatedAt` of the latest versions that this one descends from. */
  seenNoteStamps: number[];
}

export type FavoriteEdit = Pick<Favorite, 'idiomId' | 'note' | 'deleted'> & { createdAt?: number };

export function applyFavoriteEdit(
  previous: Favorite | undefined,
  { idiomId, note, deleted, createdAt }: FavoriteEdit,
  now: number,
): Favorite {
  const seenNoteStamps = previous ? [...previous.seenNoteStamps, previous.updatedAt] : [];
  return {
    idiomId,
    note,
    deleted,
    createdAt: createdAt ?? (previous && !previous.deleted ? previous.createdAt : now),
    updatedAt: getNextStamp(previous, now),
    seenNoteStamps: seenNoteStamps.slice(-MAX_SEEN_STAMP_COUNT),
  };
}

export function getVisibleNote(favorite: Favorite | undefined): string {
  return favorite && !favorite.deleted ? favorite.note : '';
}

/** Leaves out tombstones, and puts the most recently starred first. */
export function listActiveFavorites(favorites: Iterable<Favorite>): Favorite[] {
  return [...favorites]
    .filter((favorite) => !favorite.deleted)
    .sort((first, second) => second.createdAt - first.createdAt);
}
