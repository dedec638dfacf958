import { z } from 'zod';

import { formatIsoDate } from '@/core/dates';
import { type QuizAttempt, serializeQuestion, sortOldestFirst } from '@/core/quiz/attempts';
import { OPTION_COUNT, type Question } from '@/core/quiz/questions';

import { createCollection } from './collection';
import { recordLearnEvent } from './learnDays';
import { recordMiss } from './wrongItems';

const MAX_ATTEMPT_COUNT = 50;

const questionSchema = z.object({
  id: z.string(),
  storyId: z.string().nullable(),
  options: z.array(z.string()).length(OPTION_COUNT),
  answerIndex: z.int().nonnegative().lt(OPTION_COUNT),
});

export const quizAttempts = createCollection<QuizAttempt>({
  name: 'quizAttempts',
  schema: z.object({
    id: z.string(),
    date: z.iso.date(),
    createdAt: z.number(),
    questions: z.array(questionSchema),
    answers: z.array(z.int()),
  }),
  getKey: (attempt) => attempt.id,
});

export function addAttempt(id: string, questions: readonly Question[]): void {
  const createdAt = Date.now();
  const date = formatIsoDate(createdAt);
  const attempts = sortOldestFirst(quizAttempts.listRecords());
  const retained = attempts
    .filter(({ answers }) => answers.length > 0)
    .slice(1 - MAX_ATTEMPT_COUNT);
  const expired = attempts.filter((attempt) => !retained.includes(attempt));
  void quizAttempts.deleteRecords(expired.map((attempt) => attempt.id));
  void quizAttempts.putRecords([
    { id, date, createdAt, questions: questions.map(serializeQuestion), answers: [] },
  ]);
}

/** Saves the first answer to a question, and counts its idiom as learned or as missed. */
export function saveAnswer(id: string, questionIndex: number, optionIndex: number): void {
  const attempt = quizAttempts.getRecord(id);
  const question = attempt?.questions[questionIndex];
  const idiomId = question?.options[question.answerIndex];
  if (!idiomId || attempt?.answers.length !== questionIndex) return;
  if (optionIndex === question.answerIndex) recordLearnEvent({ idiomId, source: 'quiz' });
  else recordMiss({ kind: 'quiz', refId: idiomId });
  const answers = [...attempt.answers, optionIndex];
  void quizAttempts.putRecords([{ ...attempt, answers, date: formatIsoDate(Date.now()) }]);
}
