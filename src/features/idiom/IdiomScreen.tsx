import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { useTranslate } from '@/i18n/translate';
import { recordLearnEvent } from '@/storage/learnDays';
import { Header } from '@/ui/Header';
import { Screen } from '@/ui/Screen';

import { markDetailViewed } from './detailCache';
import { EntryLayout } from './EntryLayout';
import { EntrySections } from './EntrySections';
import { MissingDetail, MissingEntry } from './IdiomStates';
import { useIdiomEntry } from './useIdiomEntry';

export function IdiomScreen(): ReactNode {
  const translate = useTranslate();
  const params = useLocalSearchParams<{ id: string; source?: string }>();
  const state = useIdiomEntry(params.id);
  const { entry } = state;
  const idiomId = entry?.id;
  const source = params.source === 'card' || params.source === 'park' ? params.source : 'detail';

  useEffect(() => {
    if (idiomId === undefined) return;
    recordLearnEvent({ idiomId, source });
    void markDetailViewed(idiomId);
  }, [idiomId, source]);

  if (!entry) {
    return (
      <Screen>
        <Header hasBackButton title={translate('idiom.title')} />
        <MissingEntry state={state} />
      </Screen>
    );
  }
  return (
    <Screen>
      <EntryLayout key={entry.id} idiom={entry}>
        <EntrySections entry={entry} placeholder={<MissingDetail state={state} />} />
      </EntryLayout>
    </Screen>
  );
}
