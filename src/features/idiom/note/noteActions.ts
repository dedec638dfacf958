// These functions read the current owner's records when called, so a commit that runs after the
// owner has changed cannot carry one owner's text to the next.
import { getVisibleNote, MAX_NOTE_LENGTH } from '@/core/favorites';
import { countCodePoints } from '@/core/text';
import { translateMessage } from '@/i18n/translate';
import { type DiscardedNote, discardedNotes, getDiscardedNoteKey } from '@/storage/discardedNotes';
import { editFavorite, favorites, isFavorite } from '@/storage/favorites';
import { noteDrafts } from '@/storage/noteDrafts';
import { showToast } from '@/ui/toast';

function getSavedNote(idiomId: string): string {
  return getVisibleNote(favorites.getRecord(idiomId));
}

export function getNoteText(idiomId: string): string {
  return noteDrafts.getRecord(idiomId)?.text ?? getSavedNote(idiomId);
}

export function subscribeToNotes(listener: () => void): () => void {
  const unsubscribeFromFavorites = favorites.useRecords.subscribe(listener);
  const unsubscribeFromDrafts = noteDrafts.useRecords.subscribe(listener);
  return () => {
    unsubscribeFromFavorites();
    unsubscribeFromDrafts();
  };
}

export function isNoteTooLong(text: string): boolean {
  return countCodePoints(text) > MAX_NOTE_LENGTH;
}

/** Stores `text` on this phone and stars the idiom. `commitNoteDraft` makes it the synced note. */
export function writeNoteDraft(idiomId: string, text: string): void {
  const draft = noteDrafts.getRecord(idiomId) ?? { idiomId, baseNote: getSavedNote(idiomId) };
  void noteDrafts.putRecords([{ ...draft, text }]);
  if (!isFavorite(idiomId) && text.trim()) void editFavorite({ idiomId, note: '', deleted: false });
}

/** Moves the draft into the favorite, unless it is over the length limit. */
export function commitNoteDraft(idiomId: string): void {
  const draft = noteDrafts.getRecord(idiomId);
  if (!draft || isNoteTooLong(draft.text)) return;
  const note = draft.text.trim() ? draft.text : '';
  if (note !== getSavedNote(idiomId)) {
    const replaced = favorites.getRecord(idiomId);
    // Sync or an undo changed the note while the draft covered it, so the user has not seen it.
    if (replaced?.note && replaced.note !== draft.baseNote) {
      void discardedNotes.putRecords([
        { idiomId, note: replaced.note, updatedAt: replaced.updatedAt },
      ]);
    }
    void editFavorite({ idiomId, note, deleted: false });
  }
  void noteDrafts.deleteRecords([idiomId]);
}

/** Saves the drafts that a killed app left behind. */
export function commitAllNoteDrafts(): void {
  noteDrafts.listRecords().forEach((draft) => commitNoteDraft(draft.idiomId));
}

/** Appends `discarded` to the current note, so that neither is lost. */
export function restoreDiscardedNote(discarded: DiscardedNote): void {
  const { idiomId, note } = discarded;
  const currentText = getNoteText(idiomId).trimEnd();
  const isRedundant = currentText === '' || currentText === note.trimEnd();
  writeNoteDraft(idiomId, isRedundant ? note : `${currentText}\n\n${note}`);
  commitNoteDraft(idiomId);
  void discardedNotes.deleteRecords([getDiscardedNoteKey(discarded)]);
  showToast({ message: translateMessage('idiom.discardedNote.restored') });
}

export function deleteDiscardedNote(discarded: DiscardedNote): void {
  void discardedNotes.deleteRecords([getDiscardedNoteKey(discarded)]);
  showToast({
    message: translateMessage('idiom.discardedNote.deleted'),
    action: {
      label: translateMessage('common.undo'),
      onPress: () => discardedNotes.putRecords([discarded]),
    },
  });
}
