import { z } from 'zod';

import { getIdiom } from '@/api/generated/sdk.gen';
import type { IdiomDetail } from '@/api/generated/types.gen';
import { zIdiomDetail } from '@/api/generated/zod.gen';
import { deleteCache, listCacheNames, readCache, writeCache } from '@/storage/cache';
import { isFavorite } from '@/storage/favorites';

/** About 5 MB of entries. Starred entries are kept in addition to these. */
export const MAX_VIEWED_COUNT = 2000;

const ENTRY_PREFIX = 'idioms/';
/** The ids of viewed idioms, most recent first. */
const VIEWED_IDS_NAME = 'viewedIdiomIds';

export function readDetail(id: string): Promise<IdiomDetail | undefined> {
  return readCache(ENTRY_PREFIX + id, zIdiomDetail);
}

export async function downloadDetail(id: string, signal?: AbortSignal): Promise<IdiomDetail> {
  const { data } = await getIdiom({ path: { id }, signal });
  await writeCache({ [ENTRY_PREFIX + data.id]: data });
  return data;
}

export function deleteDetails(ids: readonly string[]): Promise<void> {
  return deleteCache(ids.map((id) => ENTRY_PREFIX + id));
}

export async function listStoredDetailIds(): Promise<string[]> {
  const names = await listCacheNames();
  return names
    .filter((name) => name.startsWith(ENTRY_PREFIX))
    .map((name) => name.slice(ENTRY_PREFIX.length));
}

async function readViewedIds(): Promise<string[]> {
  return (await readCache(VIEWED_IDS_NAME, z.array(z.string()))) ?? [];
}

export async function markDetailViewed(id: string): Promise<void> {
  const viewedIds = new Set([id, ...(await readViewedIds())]);
  await writeCache({ [VIEWED_IDS_NAME]: [...viewedIds].slice(0, MAX_VIEWED_COUNT) });
}

/** Deletes the entries that are neither starred nor recently viewed. */
export async function pruneDetails(): Promise<void> {
  // Listing first keeps an entry that is opened during the pruning out of the candidates.
  const storedIds = await listStoredDetailIds();
  const viewedIds = new Set(await readViewedIds());
  await deleteDetails(storedIds.filter((id) => !viewedIds.has(id) && !isFavorite(id)));
}
