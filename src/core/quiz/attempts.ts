import { findSide, type Story } from '../stories';
import { getQuestionId, getStoryId } from './generator';
import { indexById } from './idiomRelations';
import { buildStoryPrompt, type Prompt } from './prompts';
import type { Question, VisibleContent } from './questions';

/** Holds ids only, so its text follows the language, student mode and a moderator's corrections. */
interface QuizQuestion {
  id: string;
  /** Null for a meaning question. */
  storyId: string | null;
  options: string[];
  answerIndex: number;
}

export interface QuizAttempt {
  id: string;
  /** The phone's calendar date at the latest answer. */
  date: string;
  createdAt: number;
  questions: QuizQuestion[];
  /** The chosen option of each question that has been answered. */
  answers: number[];
}

interface AnsweredQuestions {
  questions: readonly { answerIndex: number }[];
  answers: readonly number[];
}

export function serializeQuestion(question: Question): QuizQuestion {
  return {
    id: getQuestionId(question),
    storyId: getStoryId(question.prompt),
    options: question.options.map(({ id }) => id),
    answerIndex: question.answerIndex,
  };
}

/** Returns null when an option is not among the visible idioms. */
export function resolveQuestions(attempt: QuizAttempt, content: VisibleContent): Question[] | null {
  const idiomsById = indexById(content.idioms);
  const questions: Question[] = [];
  for (const { storyId, options: optionIds, answerIndex } of attempt.questions) {
    const options = optionIds.flatMap((id) => idiomsById.get(id) ?? []);
    const idiom = options[answerIndex];
    if (!idiom || options.length < optionIds.length) return null;
    const story = content.stories.find(({ id }) => id === storyId);
    questions.push({ prompt: resolvePrompt(story, idiom.id), idiom, options, answerIndex });
  }
  return questions;
}

/** Asks for the meaning when the story is hidden, has expired, or now has another idiom. */
function resolvePrompt(story: Story | undefined, idiomId: string): Prompt {
  const side = story && findSide(story, idiomId);
  return side ? buildStoryPrompt(story, side) : { kind: 'meaning' };
}

/** Returns whether each answer so far is correct. */
export function gradeAnswers({ questions, answers }: AnsweredQuestions): boolean[] {
  return answers.map((answer, index) => answer === questions[index]?.answerIndex);
}

function getScore(answeredQuestions: AnsweredQuestions): number {
  return gradeAnswers(answeredQuestions).filter(Boolean).length;
}

function isFinished({ questions, answers }: QuizAttempt): boolean {
  return answers.length === questions.length;
}

export function sortOldestFirst(attempts: Iterable<QuizAttempt>): QuizAttempt[] {
  return [...attempts].sort((first, second) => first.createdAt - second.createdAt);
}

/** Returns the ids of the answered questions, oldest first. */
export function listAskedIds(attempts: Iterable<QuizAttempt>): string[] {
  return sortOldestFirst(attempts).flatMap(({ questions, answers }) =>
    questions.slice(0, answers.length).map(({ id }) => id),
  );
}

/** Returns the newest interrupted attempt that can be shown, until its last story expires. */
export function findResumableAttempt(
  attempts: Iterable<QuizAttempt>,
  content: VisibleContent,
): QuizAttempt | undefined {
  const hasStory = ({ storyId }: QuizQuestion): boolean =>
    content.stories.some(({ id }) => id === storyId);
  return sortOldestFirst(attempts).findLast(
    (attempt) =>
      attempt.answers.length > 0 &&
      !isFinished(attempt) &&
      attempt.questions.some(hasStory) &&
      resolveQuestions(attempt, content),
  );
}

export function findBestScore(attempts: Iterable<QuizAttempt>, date: string): number | null {
  const finished = [...attempts].filter((attempt) => attempt.date === date && isFinished(attempt));
  return finished.length > 0 ? Math.max(...finished.map(getScore)) : null;
}
