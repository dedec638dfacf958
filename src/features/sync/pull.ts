import { skipToken, type UseQueryOptions } from '@tanstack/react-query';

import { pullChanges } from '@/api/generated/sdk.gen';
import type { ChangePage } from '@/api/generated/types.gen';
import { queryClient } from '@/api/queryClient';
import type { Session } from '@/api/session';
import { sendAuthorizedRequest } from '@/features/account/authorizedRequest';
import { favorites } from '@/storage/favorites';
import { getSyncState } from '@/storage/syncStates';
import { enqueueWrites } from '@/storage/writeQueue';
import { wrongItems } from '@/storage/wrongItems';

import { storeChangePage } from './mergedRecords';
import { runSyncRequest } from './syncMutex';

const QUERY_NAME = 'sync';
const RETRY_INTERVAL_MS = 30_000;

/** Returns the whole account without storing it. */
export async function fetchAllPages(auth: string, signal: AbortSignal): Promise<ChangePage[]> {
  const pages: ChangePage[] = [];
  let page: ChangePage | undefined;
  do {
    page = (await pullChanges({ auth, signal, query: { since: page?.cursor ?? 0 } })).data;
    pages.push(page);
  } while (page.hasMore);
  return pages;
}

/** Stores the page after the stored cursor, and resolves to whether another one follows. */
function pullNextPage(session: Session): Promise<boolean> {
  const since = getSyncState()?.cursor ?? 0;
  return sendAuthorizedRequest(
    session,
    (auth) => pullChanges({ auth, query: { since } }),
    ({ data: page }) => {
      storeChangePage(page);
      // The cursor goes back when the server was restored from a backup, which lacks later pushes.
      if (page.cursor < since) {
        enqueueWrites('favorite', [...favorites.useRecords.getState().keys()]);
        enqueueWrites('wrongItem', [...wrongItems.useRecords.getState().keys()]);
      }
      return page.hasMore;
    },
  );
}

async function pullRemainingPages(session: Session): Promise<null> {
  let hasMore = true;
  while (hasMore) hasMore = await runSyncRequest(() => pullNextPage(session));
  return null;
}

/** The records go to their collections; the query holds only whether the last pull succeeded. */
export function buildPullQuery(session: Session | null): UseQueryOptions<null> {
  return {
    queryKey: [QUERY_NAME, session?.userId],
    queryFn: session ? () => pullRemainingPages(session) : skipToken,
    refetchInterval: (query) => query.state.status === 'error' && RETRY_INTERVAL_MS,
  };
}

export function requestPull(): void {
  void queryClient.invalidateQueries({ queryKey: [QUERY_NAME] }, { cancelRefetch: false });
}
