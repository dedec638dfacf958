import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useIsForeground, useIsOnline } from '@/api/connectivity';
import { isRefusal } from '@/api/errors';
import { type Favorite, listActiveFavorites } from '@/core/favorites';
import { favorites } from '@/storage/favorites';

import { downloadDetail, listStoredDetailIds, pruneDetails } from './detailCache';

const REQUEST_INTERVAL_MS = 300;
const RETRY_DELAY_MS = 60_000;

function listStarredIds(records: ReadonlyMap<string, Favorite>): string[] {
  return listActiveFavorites(records.values()).map((favorite) => favorite.idiomId);
}

/**
 * Downloads the entries of `ids` that are not stored, one at a time, and adds those that the server
 * refuses to `refusedIds`. Returns the function that stops it.
 */
function startPrefetch(ids: readonly string[], refusedIds: Set<string>): () => void {
  const controller = new AbortController();
  let timer = setTimeout(downloadNextDetail, REQUEST_INTERVAL_MS);
  let pendingIds: string[] | undefined;

  async function listMissingIds(): Promise<string[]> {
    const storedIds = new Set(await listStoredDetailIds());
    return ids.filter((id) => !storedIds.has(id) && !refusedIds.has(id));
  }

  async function downloadNextDetail(): Promise<void> {
    pendingIds ??= await listMissingIds().catch(() => []);
    const id = pendingIds.shift();
    if (id === undefined) return;
    let delayMs = REQUEST_INTERVAL_MS;
    try {
      await downloadDetail(id, controller.signal);
    } catch (error) {
      if (isRefusal(error)) {
        refusedIds.add(id);
      } else {
        pendingIds.push(id);
        delayMs = RETRY_DELAY_MS;
      }
    }
    if (!controller.signal.aborted) timer = setTimeout(downloadNextDetail, delayMs);
  }

  return () => {
    controller.abort();
    clearTimeout(timer);
  };
}

/** Keeps the whole entry of every starred idiom on the phone, newest star first. */
export function useFavoriteDetailPrefetch(): void {
  const starredIds = favorites.useRecords(useShallow(listStarredIds));
  const [refusedIds] = useState(() => new Set<string>());
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const isEnabled = isOnline && isForeground && starredIds.length > 0;

  // A failed pruning is repeated at the next launch.
  useEffect(() => void pruneDetails().catch(() => undefined), []);
  useEffect(
    () => (isEnabled ? startPrefetch(starredIds, refusedIds) : undefined),
    [isEnabled, starredIds, refusedIds],
  );
}
