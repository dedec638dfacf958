import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactNode } from 'react';

import { findBestScore, findResumableAttempt } from '@/core/quiz/attempts';
import { hasEnoughStories, QUESTION_COUNT } from '@/core/quiz/generator';
import { storiesQuery, useStories } from '@/features/news/storiesQuery';
import { ActivityCard, type ActivityStatus } from '@/features/practice/ActivityCard';
import type { PracticeIdioms } from '@/features/practice/usePracticeIdioms';
import { useTranslate } from '@/i18n/translate';
import { quizAttempts } from '@/storage/quizAttempts';
import { useToday } from '@/ui/clock';

export function QuizCard(practiceIdioms: PracticeIdioms): ReactNode {
  const translate = useTranslate();
  const status = useQuizStatus(practiceIdioms);
  return (
    <ActivityCard
      icon={Newspaper}
      tint="positive"
      title={translate('quiz.title')}
      description={translate('quiz.description')}
      status={status}
      onPress={() => router.navigate('/quiz')}
    />
  );
}

function useQuizStatus({ idioms, catalogStatus }: PracticeIdioms): ActivityStatus | null {
  const translate = useTranslate();
  const today = useToday();
  const stories = useStories();
  const { isError } = useQuery({ ...storiesQuery, enabled: false });
  const attempts = [...quizAttempts.useRecords().values()];
  const total = QUESTION_COUNT;

  if (!stories && isError)
    return { label: translate('practice.noDictionary.badge'), tint: 'neutral' };
  if (!stories || catalogStatus === 'loading') return null;
  const answerCount = findResumableAttempt(attempts, { stories, idioms })?.answers.length;
  if (answerCount) {
    return { label: translate('practice.resume', { count: answerCount, total }), tint: 'primary' };
  }
  const bestScore = findBestScore(attempts, today);
  if (bestScore !== null) {
    return { label: translate('quiz.bestScore', { count: bestScore, total }), tint: 'correct' };
  }
  return hasEnoughStories(stories)
    ? { label: translate('quiz.ready'), tint: 'positive' }
    : { label: translate('quiz.later.title'), tint: 'neutral' };
}
