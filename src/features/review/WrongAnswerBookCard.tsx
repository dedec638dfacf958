import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';

import { ActivityCard, type ActivityStatus } from '@/features/practice/ActivityCard';
import type { PracticeIdioms } from '@/features/practice/usePracticeIdioms';
import { useTranslate } from '@/i18n/translate';

import { useReviewEntries } from './useReviewEntries';

export function WrongAnswerBookCard(practiceIdioms: PracticeIdioms): ReactNode {
  const translate = useTranslate();
  const count = useReviewEntries(practiceIdioms)?.length;

  function getStatus(): ActivityStatus | null {
    if (count) return { label: translate('review.pendingCount', { count }), tint: 'incorrect' };
    if (count === 0) return { label: translate('review.nothingPending'), tint: 'neutral' };
    if (practiceIdioms.catalogStatus === 'loading') return null;
    return { label: translate('practice.noDictionary.badge'), tint: 'neutral' };
  }

  return (
    <ActivityCard
      icon={NotebookPen}
      tint="incorrect"
      title={translate('review.title')}
      description={translate('review.description')}
      status={getStatus()}
      onPress={() => router.navigate('/wrong-answers')}
    />
  );
}
