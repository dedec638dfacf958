import type { IdiomSummary } from '@/api/generated/types.gen';

import { localizeMeaning, type Language } from '../languages';
import { createRandom, iterateShuffled, type Random, shuffleItems } from '../random';
import { listSides, listTodayStories, type Story } from '../stories';
import { getMainEntryId } from '../variants';
import { listMainEntries } from './idiomRelations';
import { BLANK, hasMeaningIn, type Prompt, quotesIdiom } from './prompts';
import {
  buildQuestion,
  draftStoryQuestion,
  type Question,
  type QuestionDraft,
  type QuestionSource,
} from './questions';

export const QUESTION_COUNT = 5;
const MIN_STORY_COUNT = 3;

export function hasEnoughStories(stories: readonly Story[]): boolean {
  return listTodayStories(stories).length >= MIN_STORY_COUNT;
}

export function getStoryId(prompt: Prompt): string | null {
  return prompt.kind === 'story' ? prompt.storyId : null;
}

/** Identifies what is asked, whatever the options. */
export function getQuestionId({ prompt, idiom }: QuestionDraft): string {
  return `${getStoryId(prompt) ?? prompt.kind}:${idiom.id}`;
}

/**
 * Returns one question for each of five of today's stories, padded with meaning questions, or null
 * when there are too few stories or idioms. `askedIds` holds the ids of earlier questions, oldest
 * first; the questions that were asked least recently are taken.
 */
export function generateQuiz(
  source: QuestionSource,
  seed: number,
  askedIds: readonly string[] = [],
): Question[] | null {
  if (!hasEnoughStories(source.stories)) return null;
  const random = createRandom(seed);
  const questions: Question[] = [];
  for (const draft of iterateDrafts(source, askedIds, random)) {
    if (questions.some((question) => haveSameSubject(question, draft))) continue;
    const question = buildQuestion(draft, source, random);
    if (question) questions.push(question);
    if (questions.length === QUESTION_COUNT) return questions;
  }
  return null;
}

function haveSameSubject(first: QuestionDraft, second: QuestionDraft): boolean {
  const storyId = getStoryId(first.prompt);
  return (
    getMainEntryId(first.idiom) === getMainEntryId(second.idiom) ||
    (storyId !== null && storyId === getStoryId(second.prompt))
  );
}

/** Yields every possible question, best first. */
function* iterateDrafts(
  { stories, idioms, language }: QuestionSource,
  askedIds: readonly string[],
  random: Random,
): Generator<QuestionDraft> {
  const getRecency = (draft: QuestionDraft): number => askedIds.lastIndexOf(getQuestionId(draft));
  const rankDrafts = (drafts: QuestionDraft[]): QuestionDraft[] =>
    shuffleItems(drafts, random)
      .map((draft) => ({ draft, recency: getRecency(draft), hint: hasHint(draft, language) }))
      .sort(
        (first, second) =>
          Number(first.hint) - Number(second.hint) || first.recency - second.recency,
      )
      .map(({ draft }) => draft);

  const storyDrafts = listTodayStories(stories).flatMap((story) =>
    listSides(story).map((side) => draftStoryQuestion(story, side)),
  );
  yield* rankDrafts(storyDrafts);
  const meaningDrafts = storyDrafts.map(({ idiom }) => draftMeaningQuestion(idiom));
  yield* rankDrafts(meaningDrafts.filter((draft) => !hasHint(draft, language)));

  for (const isTranslated of [true, false]) {
    for (const idiom of iterateShuffled(listMainEntries(idioms), random)) {
      if (hasMeaningIn(idiom, language) !== isTranslated) continue;
      const draft = draftMeaningQuestion(idiom);
      if (!hasHint(draft, language)) yield draft;
    }
  }
}

function draftMeaningQuestion(idiom: IdiomSummary): QuestionDraft {
  return { prompt: { kind: 'meaning' }, idiom };
}

/** True when the prompt shows a part of the answer outside the blank. */
function hasHint({ prompt, idiom }: QuestionDraft, language: Language): boolean {
  const text =
    'sentence' in prompt
      ? prompt.sentence.replaceAll(idiom.text, BLANK)
      : localizeMeaning(idiom, language).text;
  return quotesIdiom(text, idiom.text);
}
