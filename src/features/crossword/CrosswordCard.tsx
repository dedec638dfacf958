import { router } from 'expo-router';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import type { ReactNode } from 'react';

import { listResumableBoards } from '@/core/crossword/savedBoards';
import { ActivityCard, type ActivityStatus } from '@/features/practice/ActivityCard';
import type { PracticeIdioms } from '@/features/practice/usePracticeIdioms';
import { useTranslate } from '@/i18n/translate';
import { crosswordBoards } from '@/storage/crosswordBoards';

import { SavedBoardRow } from './SavedBoardRow';

export function CrosswordCard({ idioms, catalogStatus }: PracticeIdioms): ReactNode {
  const translate = useTranslate();
  const savedBoards = listResumableBoards(crosswordBoards.useRecords().values(), idioms);
  const statuses: Record<typeof catalogStatus, ActivityStatus | null> = {
    loading: null,
    missing: { label: translate('practice.noDictionary.badge'), tint: 'neutral' },
    ready: { label: translate('crossword.wordRange'), tint: 'primary' },
  };
  return (
    <ActivityCard
      icon={Grid3x3}
      tint="primary"
      title={translate('crossword.title')}
      description={translate('crossword.description')}
      status={statuses[catalogStatus]}
      onPress={() => router.navigate('/crossword')}
    >
      {savedBoards.map((board) => (
        <SavedBoardRow key={board.id} board={board} />
      ))}
    </ActivityCard>
  );
}
