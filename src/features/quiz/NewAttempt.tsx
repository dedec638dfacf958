import { router } from 'expo-router';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import { type ReactNode, useEffect, useMemo, useState } from 'react';

import { listAskedIds } from '@/core/quiz/attempts';
import { generateQuiz, hasEnoughStories } from '@/core/quiz/generator';
import type { VisibleContent } from '@/core/quiz/questions';
import { createSeed } from '@/core/random';
import { TitledScreen } from '@/features/practice/TitledScreen';
import { TooFewIdioms } from '@/features/practice/TooFewIdioms';
import { useLanguage, useTranslate } from '@/i18n/translate';
import { addAttempt, quizAttempts } from '@/storage/quizAttempts';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';

import { QuestionSkeleton } from './QuestionSkeleton';

/** Stores a new attempt as `attemptId`, or shows why there can be none. */
export function NewAttempt({
  attemptId,
  stories,
  idioms,
}: VisibleContent & { attemptId: string }): ReactNode {
  const language = useLanguage();
  const [seed] = useState(createSeed);
  const questions = useMemo(
    () =>
      generateQuiz({ stories, idioms, language }, seed, listAskedIds(quizAttempts.listRecords())),
    [stories, idioms, language, seed],
  );
  useEffect(() => {
    if (questions) addAttempt(attemptId, questions);
  }, [attemptId, questions]);

  if (questions) return <QuestionSkeleton />;
  return (
    <TitledScreen titleKey="quiz.title">
      {hasEnoughStories(stories) ? <TooFewIdioms /> : <TooFewStories />}
    </TitledScreen>
  );
}

function TooFewStories(): ReactNode {
  const translate = useTranslate();
  return (
    <EmptyState
      pose="asleep"
      title={translate('quiz.later.title')}
      message={translate('quiz.later.message')}
    >
      <Button
        icon={Grid3x3}
        label={translate('quiz.later.action')}
        onPress={() => router.replace('/crossword')}
      />
    </EmptyState>
  );
}
