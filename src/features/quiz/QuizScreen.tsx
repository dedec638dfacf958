import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';

import { findResumableAttempt, resolveQuestions } from '@/core/quiz/attempts';
import type { VisibleContent } from '@/core/quiz/questions';
import { StoriesPlaceholder } from '@/features/news/NewsStates';
import { storiesQuery, useStories } from '@/features/news/storiesQuery';
import { TitledScreen } from '@/features/practice/TitledScreen';
import { usePracticeIdioms } from '@/features/practice/usePracticeIdioms';
import { useTranslate } from '@/i18n/translate';
import { quizAttempts, saveAnswer } from '@/storage/quizAttempts';

import { NewAttempt } from './NewAttempt';
import { QuestionScreen } from './QuestionScreen';
import { QuestionSkeleton } from './QuestionSkeleton';
import { QuizResults } from './QuizResults';

export function QuizScreen(): ReactNode {
  const stories = useStories();
  const { isError } = useQuery({ ...storiesQuery, enabled: false });
  const { idioms, catalogStatus } = usePracticeIdioms();
  if (!stories && isError) {
    return (
      <TitledScreen titleKey="quiz.title">
        <StoriesPlaceholder />
      </TitledScreen>
    );
  }
  if (!stories || catalogStatus === 'loading') return <QuestionSkeleton />;
  return <Quiz stories={stories} idioms={idioms} />;
}

function Quiz(content: VisibleContent): ReactNode {
  const translate = useTranslate();
  const [attemptId, setAttemptId] = useState(
    () => findResumableAttempt(quizAttempts.listRecords(), content)?.id ?? randomUUID(),
  );
  const attempt = quizAttempts.useRecords((attempts) => attempts.get(attemptId));
  const startAttempt = (): void => setAttemptId(randomUUID());
  if (!attempt) return <NewAttempt attemptId={attemptId} {...content} />;

  const questions = resolveQuestions(attempt, content);
  if (!questions) {
    // One of its idioms became hidden while the attempt was open.
    startAttempt();
    return null;
  }
  return (
    <QuestionScreen
      questions={questions}
      answers={attempt.answers}
      onAnswer={({ questionIndex, optionIndex }) =>
        saveAnswer(attemptId, questionIndex, optionIndex)
      }
      getNote={(_, isCorrect) => (isCorrect ? null : translate('quiz.feedback.added'))}
      results={
        <QuizResults questions={questions} answers={attempt.answers} onRestart={startAttempt} />
      }
    />
  );
}
