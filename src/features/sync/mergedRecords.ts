// Merges records into the current owner's collections.
import type { ChangePage } from '@/api/generated/types.gen';
import type { Favorite } from '@/core/favorites';
import { mergeFavorite, mergeFavorites, type MergeRule, mergeWrongItem } from '@/core/merge';
import { getWrongItemKey, type WrongItem } from '@/core/wrongItems';
import { translateMessage } from '@/i18n/translate';
import { type DiscardedNote, discardedNotes, getDiscardedNoteKey } from '@/storage/discardedNotes';
import { favorites } from '@/storage/favorites';
import { updateSyncState } from '@/storage/syncStates';
import { enqueueWrites } from '@/storage/writeQueue';
import { wrongItems } from '@/storage/wrongItems';
import { showToast } from '@/ui/toast';

export function keepDiscardedNotes(versions: readonly DiscardedNote[]): void {
  const newNotes = versions
    .filter((version) => !discardedNotes.getRecord(getDiscardedNoteKey(version)))
    .map(({ idiomId, note, updatedAt }) => ({ idiomId, note, updatedAt }));
  if (newNotes.length === 0) return;
  void discardedNotes.putRecords(newNotes);
  const values = { count: newNotes.length, tab: translateMessage('common.tabs.me') };
  showToast({ kind: 'warning', message: translateMessage('account.sync.notesKept', values) });
}

/** Returns the keys of the records that changed. */
export function storeFavorites(
  incoming: readonly Favorite[],
  mergeRule: MergeRule<Favorite>,
): string[] {
  const merge = mergeFavorites(favorites.useRecords.getState(), incoming, mergeRule);
  keepDiscardedNotes(merge.discarded);
  if (merge.changed.length > 0) void favorites.putRecords(merge.changed);
  return merge.changed.map((favorite) => favorite.idiomId);
}

/** Returns the keys of the records that changed. */
export function storeWrongItems(
  incoming: readonly WrongItem[],
  mergeRule: MergeRule<WrongItem>,
): string[] {
  const changed = incoming.flatMap((item) => {
    const current = wrongItems.getRecord(getWrongItemKey(item));
    const winner = mergeRule(current, item);
    return winner === current ? [] : winner;
  });
  if (changed.length > 0) void wrongItems.putRecords(changed);
  return changed.map(getWrongItemKey);
}

/** Stores the cursor in the same write as the records, so that it never passes an unsaved one. */
export function storeChangePage(page: ChangePage): void {
  storeFavorites(page.favorites, mergeFavorite);
  storeWrongItems(page.wrongItems, mergeWrongItem);
  updateSyncState({ cursor: page.cursor });
}

/** Queues what the whole account in `pages` lacks, as after its deletion on another phone. */
export function enqueueRecordsMissingFrom(pages: readonly ChangePage[]): void {
  const favoriteKeys = new Set(favorites.useRecords.getState().keys());
  const wrongItemKeys = new Set(wrongItems.useRecords.getState().keys());
  for (const page of pages) {
    page.favorites.forEach((favorite) => favoriteKeys.delete(favorite.idiomId));
    page.wrongItems.forEach((item) => wrongItemKeys.delete(getWrongItemKey(item)));
  }
  enqueueWrites('favorite', [...favoriteKeys]);
  enqueueWrites('wrongItem', [...wrongItemKeys]);
}
