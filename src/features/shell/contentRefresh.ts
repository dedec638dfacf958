import type { QueryKey } from '@tanstack/react-query';

import { queryClient } from '@/api/queryClient';
import { catalogQuery } from '@/features/catalog/catalogQuery';
import { storiesQuery } from '@/features/news/storiesQuery';
import { useSettings } from '@/storage/settings';

async function restartQuery(queryKey: QueryKey): Promise<void> {
  // Invalidation alone would let a first fetch, made with the old settings, run to its end.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/**
 * Fetches stories and the catalog again when the settings that they depend on change. Their query
 * keys leave those settings out, so the cached data stays on screen if the request fails.
 */
export function watchContentSettings(): () => void {
  return useSettings.subscribe((settings, previous) => {
    const hasNewLanguage = settings.uiLang !== previous.uiLang;
    if (hasNewLanguage) void restartQuery(catalogQuery.queryKey);
    if (hasNewLanguage || settings.studentMode !== previous.studentMode) {
      void restartQuery(storiesQuery.queryKey);
    }
  });
}
