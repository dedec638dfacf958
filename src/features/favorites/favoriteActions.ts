import { translateMessage } from '@/i18n/translate';
import { editFavorite, favorites } from '@/storage/favorites';
import { showToast } from '@/ui/toast';

export function toggleFavorite(idiomId: string): void {
  if (favorites.getRecord(idiomId)?.deleted === false) removeFavorite(idiomId);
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
      onPress: () => {
        // A note written since the removal is newer than the one that the undo would restore.
        if (!favorites.getRecord(idiomId)?.note) void editFavorite(removed);
      },
    },
  });
}
