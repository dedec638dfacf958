import type { IdiomSummary } from '@/api/generated/types.gen';

import { type Favorite, listActiveFavorites } from './favorites';

export interface FavoriteEntry {
  idiomId: string;
  note: string;
  /** Undefined when a favorite was synced before the catalog was downloaded. */
  idiom: IdiomSummary | undefined;
}

/** Returns the starred idioms, most recently starred first. */
export function listFavoriteEntries(
  favorites: Iterable<Favorite>,
  idiomsById: ReadonlyMap<string, IdiomSummary>,
): FavoriteEntry[] {
  return listActiveFavorites(favorites).map(({ idiomId, note }) => ({
    idiomId,
    note,
    idiom: idiomsById.get(idiomId),
  }));
}
