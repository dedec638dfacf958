import { type ReactNode, useLayoutEffect, useRef, useState } from 'react';

import { useTranslate } from '@/i18n/translate';
import { TextField } from '@/ui/TextField';

import { getNoteText, subscribeToNotes, writeNoteDraft } from './noteActions';

/** An uncontrolled field. It is remounted when sync, an undo or a restore changes the note. */
export function NoteField({ idiomId }: { idiomId: string }): ReactNode {
  const translate = useTranslate();
  const [field, setField] = useState(() => ({ revision: 0, text: getNoteText(idiomId) }));
  const fieldText = useRef(field.text);

  useLayoutEffect(
    () =>
      subscribeToNotes(() => {
        const text = getNoteText(idiomId);
        // A blank note is saved as empty, which must not interrupt typing.
        if (text.trim() === fieldText.current.trim()) return;
        fieldText.current = text;
        setField(({ revision }) => ({ revision: revision + 1, text }));
      }),
    [idiomId],
  );

  return (
    <TextField
      key={field.revision}
      multiline
      label={translate('idiom.note.title')}
      placeholder={translate('idiom.note.placeholder')}
      text={field.text}
      onChangeText={(text) => {
        fieldText.current = text;
        setField(({ revision }) => ({ revision, text }));
        writeNoteDraft(idiomId, text);
      }}
    />
  );
}
