import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';

import { useVisibleIdioms } from '@/features/catalog/useCatalog';
import { openIdiom } from '@/features/navigation';
import { useTranslate } from '@/i18n/translate';
import { discardedNotes } from '@/storage/discardedNotes';
import { Card } from '@/ui/Card';
import { LinkRow } from '@/ui/ListRow';

const MAX_LINK_COUNT = 3;

/** Leads to the idioms with a discarded note, which may no longer be among the favorites. */
export function DiscardedNoteLinks(): ReactNode {
  const translate = useTranslate();
  const notes = discardedNotes.useRecords();
  const idiomIds = new Set(Array.from(notes.values(), (note) => note.idiomId));
  const idioms = useVisibleIdioms().filter((idiom) => idiomIds.has(idiom.id));
  if (idioms.length === 0) return null;
  return (
    <Card>
      {idioms.slice(0, MAX_LINK_COUNT).map((idiom) => (
        <LinkRow
          key={idiom.id}
          icon={History}
          tint="incorrect"
          title={idiom.text}
          description={translate('account.sync.reviewNote')}
          onPress={() => openIdiom(idiom.id)}
        />
      ))}
    </Card>
  );
}
