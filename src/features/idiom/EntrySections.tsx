import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import type { IdiomEntry } from '@/core/idiomEntries';
import { useKnownIdioms } from '@/features/catalog/useCatalog';
import { useTranslate } from '@/i18n/translate';
import { Section } from '@/ui/Section';

import { DiscardedNoteOffers } from './note/DiscardedNoteOffers';
import { NoteSection } from './note/NoteSection';
import { EntryText } from './sections/EntryText';
import { ExamplesSection } from './sections/ExamplesSection';
import { HeadwordCard } from './sections/HeadwordCard';
import { MeaningSection } from './sections/MeaningSection';
import { OriginSection } from './sections/OriginSection';
import { RelatedWords } from './sections/RelatedWords';
import { StoriesSection } from './sections/StoriesSection';
import { WarningCard } from './WarningCard';

interface EntrySectionsProps {
  entry: IdiomEntry;
  /** Shown after the meaning while `entry` is only a summary. */
  placeholder: ReactNode;
}

export function EntrySections({ entry, placeholder }: EntrySectionsProps): ReactNode {
  const translate = useTranslate();
  const knownIdioms = useKnownIdioms();
  const { mainEntryId, otherMainEntryIds = [], antonyms = [], commonErrorNote, definition } = entry;
  return (
    <>
      <HeadwordCard idiom={entry} />
      <DiscardedNoteOffers idiomId={entry.id} />
      <MeaningSection entry={entry} />
      <RelatedWords
        title={translate('idiom.meaning.mainEntry')}
        words={mainEntryId ? [mainEntryId, ...otherMainEntryIds] : otherMainEntryIds}
        knownIdioms={knownIdioms}
      />
      {placeholder}
      {commonErrorNote ? (
        <WarningCard icon={TriangleAlert} title={translate('idiom.commonError')}>
          <EntryText text={commonErrorNote} headword={entry.text} />
        </WarningCard>
      ) : null}
      <ExamplesSection entry={entry} />
      <NoteSection idiomId={entry.id} />
      {definition ? (
        <Section title={translate('idiom.definition')}>
          <EntryText text={definition} headword={entry.text} />
        </Section>
      ) : null}
      <OriginSection entry={entry} />
      <RelatedWords
        title={translate('idiom.synonyms')}
        words={entry.synonyms}
        knownIdioms={knownIdioms}
      />
      <RelatedWords
        title={translate('idiom.antonyms')}
        words={antonyms}
        knownIdioms={knownIdioms}
      />
      <StoriesSection idiomId={entry.id} />
    </>
  );
}
