import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { useIsForeground } from '@/api/connectivity';
import { noteDrafts } from '@/storage/noteDrafts';
import { flushRows } from '@/storage/rowWriter';

import { commitNoteDraft, isNoteTooLong } from './noteActions';

const DEBOUNCE_MS = 1000;

export type NoteStatus = 'saving' | 'saved' | 'unsaved' | 'draft';

/** Commits the draft when typing pauses, when the user leaves, and when the app is backgrounded. */
export function useNoteAutosave(idiomId: string): { status: NoteStatus; saveNote: () => void } {
  const draft = noteDrafts.useRecords((records) => records.get(idiomId));
  const isFocused = useIsFocused();
  const isActive = useIsForeground() && isFocused;
  const [isOnDisk, setIsOnDisk] = useState(true);

  const saveNote = useCallback(() => {
    commitNoteDraft(idiomId);
    void flushRows().then(setIsOnDisk);
  }, [idiomId]);

  useEffect(() => {
    if (!draft) return;
    // Timers do not run in the background.
    if (!isActive) return saveNote();
    const timer = setTimeout(saveNote, DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [draft, isActive, saveNote]);
  useEffect(() => () => commitNoteDraft(idiomId), [idiomId]);

  if (!isOnDisk) return { status: 'unsaved', saveNote };
  if (!draft) return { status: 'saved', saveNote };
  return { status: isNoteTooLong(draft.text) ? 'draft' : 'saving', saveNote };
}
