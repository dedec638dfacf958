import type { Favorite } from '@/core/favorites';
import { translateMessage } from '@/i18n/translate';
import { discardedNotes } from '@/storage/discardedNotes';
import { editFavorite, favorites, isFavorite } from '@/storage/favorites';
import { showToast } from '@/ui/toast';

export function toggleFavorite(idiomId: string): void {
  if (isFavorite(idiomId)) removeFavorite(idiomId);
  else void editFavorite({ idiomId, note: '', deleted: false });
}

/** Removes the star and its note, and offers to undo both. */
export function removeFavorite(idiomId: string): void {
  const removed = favorites.getRecord(idiomId);
  if (!removed || removed.deleted) return;
  void editFavorite({ idiomId, note: '', deleted: true });
  showToast({
    message: translateMessage(removed.note ? 'favorites.removedWithNote' : 'favorites.removed', {
      idiom: idiomId,
    }),
    action: {
      label: translateMessage('common.undo'),
      onPress: () => undoRemoval(removed),
    },
  });
}

/** A note written since the removal stays, and Idiom Detail offers the removed one beside it. */
function undoRemoval(removed: Favorite): void {
  const { idiomId, note, updatedAt } = removed;
  if (!favorites.getRecord(idiomId)?.note) void editFavorite(removed);
  else if (note) void discardedNotes.putRecords([{ idiomId, note, updatedAt }]);
}
