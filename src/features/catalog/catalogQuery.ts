import { queryOptions } from '@tanstack/react-query';

import { getErrorStatus } from '@/api/errors';
import { listIdioms } from '@/api/generated/sdk.gen';
import { queryClient } from '@/api/queryClient';
import { useSettings } from '@/storage/settings';

import { type Catalog, readCatalog, writeCatalog } from './catalogCache';

const QUERY_KEY = ['catalog'];
const NOT_MODIFIED = 304;
const DOWNLOAD_TIMEOUT_MS = 60_000;
const STALE_TIME_MS = 60 * 60_000;

export const catalogQuery = queryOptions({
  queryKey: QUERY_KEY,
  queryFn: async ({ signal }) => fetchCatalog(await restoreCatalog(), signal),
  staleTime: STALE_TIME_MS,
  gcTime: Infinity,
  structuralSharing: false,
});

/** Puts the stored catalog in the query cache, so that screens use it during the request. */
async function restoreCatalog(): Promise<Catalog | undefined> {
  const loaded = queryClient.getQueryData<Catalog>(QUERY_KEY);
  return (
    loaded ?? queryClient.setQueryData<Catalog>(QUERY_KEY, await readCatalog(), { updatedAt: 0 })
  );
}

async function fetchCatalog(cached: Catalog | undefined, signal: AbortSignal): Promise<Catalog> {
  try {
    const { data, headers } = await listIdioms({
      query: { lang: useSettings.getState().uiLang },
      headers: cached && { 'If-None-Match': cached.etag },
      timeout: DOWNLOAD_TIMEOUT_MS,
      signal,
    });
    const catalog = { ...data, etag: String(headers.etag) };
    void writeCatalog(catalog);
    return catalog;
  } catch (error) {
    if (cached && getErrorStatus(error) === NOT_MODIFIED) return cached;
    throw error;
  }
}
