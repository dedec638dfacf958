import Fuse from 'fuse.js';

import type { FavoriteEntry } from '../favoriteEntries';
import { buildSearchIndex, searchIdioms } from './idiomSearch';

const FUZZY_OPTIONS = { keys: ['idiomId', 'note'], threshold: 0.25, ignoreLocation: true };

/**
 * Returns a search that matches idioms as the dictionary does, and notes by their text. When
 * nothing matches exactly, it tolerates typos.
 */
export function createFavoriteSearch(
  entries: readonly FavoriteEntry[],
): (query: string) => FavoriteEntry[] {
  const entriesById = new Map(entries.map((entry) => [entry.idiomId, entry]));
  const idiomIndex = buildSearchIndex(entries.flatMap((entry) => entry.idiom ?? []));
  const fuzzyIndex = new Fuse(entries, FUZZY_OPTIONS);

  return (query) => {
    const phrase = query.trim().toLowerCase();
    const matches = new Set([
      ...searchIdioms(idiomIndex, query).flatMap((idiom) => entriesById.get(idiom.id) ?? []),
      ...entries.filter((entry) => entry.note.toLowerCase().includes(phrase)),
    ]);
    return matches.size > 0 ? [...matches] : fuzzyIndex.search(phrase).map(({ item }) => item);
  };
}
