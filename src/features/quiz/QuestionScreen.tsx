import { type ReactNode, useState } from 'react';

import { gradeAnswers } from '@/core/quiz/attempts';
import type { Question } from '@/core/quiz/questions';
import { ExerciseScreen } from '@/features/practice/ExerciseScreen';
import { playAnswerHaptic } from '@/features/practice/haptics';
import { useTranslate } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { useAnnouncement } from '@/ui/useAnnouncement';

import { QuestionBody } from './QuestionBody';
import { QuestionProgress } from './QuestionProgress';

export interface Answer {
  question: Question;
  questionIndex: number;
  optionIndex: number;
}

interface QuestionScreenProps {
  questions: readonly Question[];
  answers: readonly number[];
  onAnswer: (answer: Answer) => void;
  /** Returns what the answer to `question` did to the Wrong-Answer Book. */
  getNote: (question: Question, isCorrect: boolean) => string | null;
  /** Replaces this screen after the last question. */
  results: ReactNode;
}

/** Asks `questions` in turn, from the first unanswered one, for both the quiz and the review. */
export function QuestionScreen({
  questions,
  answers,
  onAnswer,
  getNote,
  results,
}: QuestionScreenProps): ReactNode {
  const translate = useTranslate();
  const [questionIndex, setQuestionIndex] = useState(answers.length);
  const question = questions[questionIndex];
  const total = questions.length;
  useAnnouncement(question && translate('quiz.progress', { count: questionIndex + 1, total }));
  if (!question) return results;

  const grades = gradeAnswers({ questions, answers });
  const isCorrect = grades[questionIndex];
  const isAnswered = isCorrect !== undefined;
  return (
    <ExerciseScreen
      header={
        <QuestionProgress grades={grades} questionIndex={questionIndex} questionCount={total} />
      }
      footer={
        isAnswered && (
          <Button
            testID="continue"
            label={translate(answers.length < total ? 'quiz.continue' : 'quiz.seeResults')}
            onPress={() => setQuestionIndex(questionIndex + 1)}
          />
        )
      }
    >
      <QuestionBody
        key={questionIndex}
        question={question}
        chosenIndex={answers[questionIndex]}
        note={isAnswered ? getNote(question, isCorrect) : null}
        onChoose={(optionIndex) => {
          playAnswerHaptic(optionIndex === question.answerIndex);
          onAnswer({ question, questionIndex, optionIndex });
        }}
      />
    </ExerciseScreen>
  );
}
