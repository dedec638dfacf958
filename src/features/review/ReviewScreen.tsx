import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import type { IdiomList } from '@/core/quiz/idiomRelations';
import type { Question } from '@/core/quiz/questions';
import { generateReview, type ReviewEntry, selectReviewEntries } from '@/core/quiz/review';
import { createSeed } from '@/core/random';
import { getIdiomStreak, STREAK_TO_CLEAR } from '@/core/wrongItems';
import { useStories } from '@/features/news/storiesQuery';
import { TitledScreen } from '@/features/practice/TitledScreen';
import { TooFewIdioms } from '@/features/practice/TooFewIdioms';
import { usePracticeIdioms } from '@/features/practice/usePracticeIdioms';
import { type Answer, QuestionScreen } from '@/features/quiz/QuestionScreen';
import { QuestionSkeleton } from '@/features/quiz/QuestionSkeleton';
import { useLanguage, useTranslate } from '@/i18n/translate';
import { useOwner } from '@/storage/owner';
import { useSettings } from '@/storage/settings';
import { wrongItems } from '@/storage/wrongItems';

import { EmptyBook } from './EmptyBook';
import { findExamples } from './examples';
import { recordReviewAnswer } from './reviewAnswers';
import { ReviewResults } from './ReviewResults';
import { useReviewEntries } from './useReviewEntries';

/** Reviews the idioms of the comma-separated `idiomIds` parameter, or else the next in the book. */
export function ReviewScreen(): ReactNode {
  const practiceIdioms = usePracticeIdioms();
  const entries = useReviewEntries(practiceIdioms);
  const ownerId = useOwner((owner) => owner.ownerId);
  const studentMode = useSettings((settings) => settings.studentMode);
  const [seed, setSeed] = useState(createSeed);
  if (practiceIdioms.catalogStatus === 'loading') return <QuestionSkeleton />;
  return (
    <ReviewSession
      // A session holds its questions, which suit one owner and one student filter.
      key={`${ownerId} ${studentMode} ${seed}`}
      entries={entries}
      idioms={practiceIdioms.idioms}
      seed={seed}
      onRestart={() => setSeed(createSeed())}
    />
  );
}

interface ReviewSessionProps {
  entries: ReviewEntry[] | null;
  idioms: IdiomList;
  seed: number;
  onRestart: () => void;
}

/** Builds the questions as soon as it can, and then keeps them while answers change `entries`. */
function useReviewQuestions({ entries, idioms, seed }: ReviewSessionProps): Question[] {
  const requestedIds = useLocalSearchParams().idiomIds?.toString().split(',');
  const source = { stories: useStories() ?? [], idioms, language: useLanguage(), findExamples };
  const [questions, setQuestions] = useState<Question[]>([]);
  if (questions.length > 0 || !entries) return questions;
  const generated = generateReview(selectReviewEntries(entries, requestedIds), source, seed);
  if (generated.length > 0) setQuestions(generated);
  return generated;
}

function ReviewSession(props: ReviewSessionProps): ReactNode {
  const { entries, onRestart } = props;
  const translate = useTranslate();
  const items = wrongItems.useRecords();
  const questions = useReviewQuestions(props);
  const [answers, setAnswers] = useState<number[]>([]);

  function saveAnswer({ question, optionIndex }: Answer): void {
    recordReviewAnswer(question.idiom.id, optionIndex === question.answerIndex);
    setAnswers([...answers, optionIndex]);
  }

  function getNote({ idiom }: Question, isCorrect: boolean): string {
    if (!isCorrect) return translate('review.feedback.reset');
    const isCleared = getIdiomStreak(items, idiom.id) === STREAK_TO_CLEAR;
    return translate(isCleared ? 'review.feedback.cleared' : 'review.feedback.oneMore');
  }

  if (questions.length === 0) {
    return (
      <TitledScreen titleKey="review.title">
        {entries?.length === 0 ? <EmptyBook /> : <TooFewIdioms />}
      </TitledScreen>
    );
  }
  return (
    <QuestionScreen
      questions={questions}
      answers={answers}
      onAnswer={saveAnswer}
      getNote={getNote}
      results={
        <ReviewResults
          questions={questions}
          remainingCount={entries?.length ?? 0}
          onRestart={onRestart}
        />
      }
    />
  );
}
