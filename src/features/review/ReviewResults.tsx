import type { ReactNode } from 'react';

import type { Question } from '@/core/quiz/questions';
import { getIdiomStreak, STREAK_TO_CLEAR } from '@/core/wrongItems';
import { ResultRow } from '@/features/practice/ResultRow';
import { ResultsScreen } from '@/features/practice/ResultsScreen';
import { useTranslate } from '@/i18n/translate';
import { wrongItems } from '@/storage/wrongItems';
import { navigateBack } from '@/ui/navigation';

interface ReviewResultsProps {
  questions: readonly Question[];
  remainingCount: number;
  onRestart: () => void;
}

export function ReviewResults({
  questions,
  remainingCount,
  onRestart,
}: ReviewResultsProps): ReactNode {
  const translate = useTranslate();
  const items = wrongItems.useRecords();
  const idioms = [...new Map(questions.map(({ idiom }) => [idiom.id, idiom])).values()];
  const results = idioms.map((idiom) => ({ idiom, streak: getIdiomStreak(items, idiom.id) }));
  const clearedCount = results.filter(({ streak }) => streak === STREAK_TO_CLEAR).length;
  const isBookEmpty = remainingCount === 0;
  return (
    <ResultsScreen
      exerciseName={translate('review.title')}
      title={translate('review.results.title', { count: clearedCount, total: results.length })}
      message={
        isBookEmpty
          ? translate('review.results.empty')
          : translate('review.pendingCount', { count: remainingCount })
      }
      isCelebration={clearedCount > 0}
      action={
        isBookEmpty
          ? { label: translate('common.done'), onPress: navigateBack }
          : { label: translate('review.results.again'), onPress: onRestart }
      }
    >
      {results.map(({ idiom, streak }) => {
        const isCleared = streak === STREAK_TO_CLEAR;
        const progress = { count: streak, total: STREAK_TO_CLEAR };
        const status = isCleared
          ? translate('review.cleared')
          : translate('review.streak', progress);
        return <ResultRow key={idiom.id} idiom={idiom} isSuccess={isCleared} status={status} />;
      })}
    </ResultsScreen>
  );
}
