import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useSyncExternalStore } from 'react';

import { MAX_NOTE_LENGTH } from '@/core/favorites';
import { countCodePoints } from '@/core/text';
import { useTranslate } from '@/i18n/translate';
import { useOwner } from '@/storage/owner';
import { Banner } from '@/ui/Banner';
import { RetryButton } from '@/ui/EmptyState';
import type { ColorName } from '@/ui/palettes';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { LengthCounter } from '@/ui/TextField';

import { getNoteText, isNoteTooLong, subscribeToNotes } from './noteActions';
import { NoteField } from './NoteField';
import { type NoteStatus, useNoteAutosave } from './useNoteAutosave';

const STATUS_COLORS: Record<NoteStatus, ColorName> = {
  saving: 'textMuted',
  saved: 'correctText',
  unsaved: 'incorrectText',
  draft: 'incorrectText',
};

export function NoteSection({ idiomId }: { idiomId: string }): ReactNode {
  const translate = useTranslate();
  const ownerId = useOwner((owner) => owner.ownerId);
  const text = useSyncExternalStore(subscribeToNotes, () => getNoteText(idiomId));
  const { status, saveNote } = useNoteAutosave(idiomId);
  return (
    <Section
      title={translate('idiom.note.title')}
      accessory={
        text !== '' && (
          <Text variant="label" color={STATUS_COLORS[status]}>
            {translate(`idiom.note.${status}`)}
          </Text>
        )
      }
    >
      {/* The key drops the field's undo history, which holds the previous owner's text. */}
      <NoteField key={ownerId} idiomId={idiomId} />
      <LengthCounter length={countCodePoints(text)} limit={MAX_NOTE_LENGTH} />
      {isNoteTooLong(text) && (
        <Banner
          icon={CircleAlert}
          message={translate('idiom.note.tooLong', { limit: MAX_NOTE_LENGTH })}
        />
      )}
      {status === 'unsaved' && <RetryButton variant="soft" size="compact" onPress={saveNote} />}
    </Section>
  );
}
