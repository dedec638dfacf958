import { pushChanges } from '@/api/generated/sdk.gen';
import type { ChangeBatch, PushResult } from '@/api/generated/types.gen';
import type { Favorite } from '@/core/favorites';
import { isNoteDiscarded, mergePushedFavorite, mergeWrongItem } from '@/core/merge';
import { requireOwnerSession, sendAuthorizedRequest } from '@/features/account/authorizedRequest';
import { translateMessage } from '@/i18n/translate';
import { favorites } from '@/storage/favorites';
import { wrongItems } from '@/storage/wrongItems';
import { showToast } from '@/ui/toast';

import { keepDiscardedNotes, storeFavorites, storeWrongItems } from './mergedRecords';
import { requestPull } from './pull';
import { runSyncRequest } from './syncMutex';

interface RecordKeys {
  favoriteKeys?: readonly string[];
  wrongItemKeys?: readonly string[];
}

export async function pushRecords({
  favoriteKeys = [],
  wrongItemKeys = [],
}: RecordKeys): Promise<void> {
  const session = requireOwnerSession();
  await runSyncRequest(() => {
    const batch = {
      favorites: favoriteKeys.flatMap((key) => favorites.getRecord(key) ?? []),
      wrongItems: wrongItemKeys.flatMap((key) => wrongItems.getRecord(key) ?? []),
    };
    return sendAuthorizedRequest(
      session,
      (auth) => pushChanges({ auth, body: batch }),
      ({ data }) => storePushResult(batch, data),
    );
  });
  requestPull();
}

export function reportRefusedRecords(recordCount: number): void {
  const message = translateMessage('account.sync.refused', { count: recordCount });
  showToast({ kind: 'warning', message });
}

function indexByIdiomId(records: readonly Favorite[]): Map<string, Favorite> {
  return new Map(records.map((favorite) => [favorite.idiomId, favorite]));
}

function storePushResult(batch: ChangeBatch, result: PushResult): void {
  const sentFavorites = indexByIdiomId(batch.favorites);
  storeFavorites(result.favorites, (current, stored) =>
    mergePushedFavorite(current, stored, sentFavorites.get(stored.idiomId)),
  );

  const storedFavorites = indexByIdiomId(result.favorites);
  keepDiscardedNotes(
    result.overwrittenFavorites.filter((loser) => {
      const winner = storedFavorites.get(loser.idiomId);
      return !winner || isNoteDiscarded(loser, winner);
    }),
  );

  // A stored version with a clamped stamp would lose a merge against the one that was sent.
  const sentWrongItems = new Set(batch.wrongItems);
  storeWrongItems(result.wrongItems, (current, stored) =>
    current && sentWrongItems.has(current) ? stored : mergeWrongItem(current, stored),
  );

  if (result.rejected.length > 0) reportRefusedRecords(result.rejected.length);
}
