import type { ReactNode } from 'react';

import { gradeAnswers } from '@/core/quiz/attempts';
import type { Question } from '@/core/quiz/questions';
import { ResultRow } from '@/features/practice/ResultRow';
import { ResultsScreen } from '@/features/practice/ResultsScreen';
import { useTranslate } from '@/i18n/translate';

interface QuizResultsProps {
  questions: readonly Question[];
  answers: readonly number[];
  onRestart: () => void;
}

export function QuizResults({ questions, answers, onRestart }: QuizResultsProps): ReactNode {
  const translate = useTranslate();
  const grades = gradeAnswers({ questions, answers });
  const missed = questions.filter((_, index) => !grades[index]);
  const score = questions.length - missed.length;
  const isMostlyCorrect = score > missed.length;
  const resultMessageKey = missed.length === 0 ? 'quiz.results.perfect' : 'quiz.results.good';
  return (
    <ResultsScreen
      exerciseName={translate('quiz.title')}
      title={translate('quiz.results.score', { count: score, total: questions.length })}
      message={translate(isMostlyCorrect ? resultMessageKey : 'quiz.results.keepGoing')}
      isCelebration={isMostlyCorrect}
      missedIdiomIds={missed.map(({ idiom }) => idiom.id)}
      action={{ label: translate('quiz.results.again'), onPress: onRestart }}
    >
      {questions.map(({ idiom, prompt }, index) => (
        <ResultRow
          key={idiom.id}
          idiom={idiom}
          sentence={'sentence' in prompt ? prompt.sentence : undefined}
          isSuccess={grades[index] === true}
          status={translate(grades[index] ? 'practice.correct' : 'practice.missed')}
        />
      ))}
    </ResultsScreen>
  );
}
