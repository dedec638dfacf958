import { useMemo } from 'react';

import { type FavoriteEntry, listFavoriteEntries } from '@/core/favoriteEntries';
import { createFavoriteSearch } from '@/core/search/favoriteSearch';
import { isIdiomVisible } from '@/core/studentFilter';
import { useKnownIdioms } from '@/features/catalog/useCatalog';
import { favorites } from '@/storage/favorites';
import { useSettings } from '@/storage/settings';

interface FavoriteEntries {
  /** Every favorite that the user may see. */
  entries: FavoriteEntry[];
  matches: FavoriteEntry[];
  hiddenMatchCount: number;
}

export function useFavoriteEntries(query: string): FavoriteEntries {
  const records = favorites.useRecords();
  const knownIdioms = useKnownIdioms();
  const studentMode = useSettings((settings) => settings.studentMode);
  const isSearching = query !== '';

  const allEntries = useMemo(
    () => listFavoriteEntries(records.values(), knownIdioms),
    [records, knownIdioms],
  );
  const searchFavorites = useMemo(
    () => (isSearching ? createFavoriteSearch(allEntries) : () => allEntries),
    [allEntries, isSearching],
  );
  const allMatches = useMemo(() => searchFavorites(query), [searchFavorites, query]);

  const isVisible = (entry: FavoriteEntry): boolean => isIdiomVisible(entry.idiom, studentMode);
  const matches = allMatches.filter(isVisible);
  return {
    entries: allEntries.filter(isVisible),
    matches,
    hiddenMatchCount: allMatches.length - matches.length,
  };
}
