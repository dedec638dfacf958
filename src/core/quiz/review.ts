import type { IdiomDetail, IdiomSummary } from '@/api/generated/types.gen';

import type { Language } from '../languages';
import { createRandom, type Random, shuffleItems } from '../random';
import { listSides } from '../stories';
import { STREAK_TO_CLEAR, type WrongItem } from '../wrongItems';
import { type IdiomList, indexById } from './idiomRelations';
import {
  buildQuestion,
  draftStoryQuestion,
  type Question,
  type QuestionDraft,
  type QuestionSource,
} from './questions';

const MAX_IDIOMS_PER_REVIEW = 5;

export interface ReviewEntry {
  item: WrongItem;
  idiom: IdiomSummary;
}

type Examples = Pick<IdiomDetail, 'examples' | 'examplesByLang'>;

interface ReviewSource extends QuestionSource {
  findExamples: (idiomId: string) => Examples | undefined;
}

/** Returns the uncleared items whose idiom is in `idioms`, most recently seen first. */
export function listReviewEntries(items: Iterable<WrongItem>, idioms: IdiomList): ReviewEntry[] {
  const idiomsById = indexById(idioms);
  return [...items]
    .flatMap((item) => {
      const idiom = idiomsById.get(item.refId);
      return idiom && !item.cleared ? { item, idiom } : [];
    })
    .sort((first, second) => second.item.lastSeen - first.item.lastSeen);
}

/**
 * Returns one entry for each idiom of the next review, least recently seen first. While one of
 * `requestedIds` is uncleared, the review holds only those.
 */
export function selectReviewEntries(
  entries: readonly ReviewEntry[],
  requestedIds: readonly string[] = [],
): ReviewEntry[] {
  const requested = entries.filter(({ idiom }) => requestedIds.includes(idiom.id));
  const entriesById = new Map<string, ReviewEntry>();
  for (const entry of requested.length > 0 ? requested : entries) {
    const otherKind = entriesById.get(entry.idiom.id);
    if (!otherKind || entry.item.streak < otherKind.item.streak) {
      entriesById.set(entry.idiom.id, entry);
    }
  }
  return [...entriesById.values()].reverse().slice(0, MAX_IDIOMS_PER_REVIEW);
}

/** Asks about each entry as often as clearing it takes, in one pass after another. */
export function generateReview(
  entries: readonly ReviewEntry[],
  source: ReviewSource,
  seed: number,
): Question[] {
  const random = createRandom(seed);
  const questions: Question[] = [];
  for (let passIndex = 0; passIndex < STREAK_TO_CLEAR; passIndex += 1) {
    const pending = entries.filter(({ item }) => item.streak + passIndex < STREAK_TO_CLEAR);
    const order = shuffleItems(pending, random);
    // The previous question's feedback would still show the answer.
    if (order[0]?.idiom.id === questions.at(-1)?.idiom.id) order.reverse();
    for (const { item, idiom } of order) {
      // A correct answer adds 1 to this sum, so two in a row never answer the same kind of prompt.
      const usesContext = (item.missCount + item.streak + passIndex) % 2 === 1;
      const question = buildReviewQuestion(idiom, usesContext, source, random);
      if (question) questions.push(question);
    }
  }
  return questions;
}

function buildReviewQuestion(
  idiom: IdiomSummary,
  usesContext: boolean,
  source: ReviewSource,
  random: Random,
): Question | null {
  const [draft] = usesContext ? listContextDrafts(idiom, source, random) : [];
  const fallback: QuestionDraft = {
    prompt: { kind: usesContext ? 'idiom' : 'meaning' },
    idiom,
    allowsOtherLengths: true,
  };
  return (draft && buildQuestion(draft, source, random)) ?? buildQuestion(fallback, source, random);
}

/** Lists questions from the idiom's cached stories, and then from its examples. */
function listContextDrafts(
  idiom: IdiomSummary,
  { stories, language, findExamples }: ReviewSource,
  random: Random,
): QuestionDraft[] {
  const storyDrafts = stories.flatMap((story) =>
    listSides(story)
      .filter((side) => side.idiom.id === idiom.id)
      .map((side) => draftStoryQuestion(story, side)),
  );
  const examples = findExamples(idiom.id);
  const exampleDrafts = examples ? draftExampleQuestions(idiom, examples, language) : [];
  return [...storyDrafts, ...shuffleItems(exampleDrafts, random)];
}

function draftExampleQuestions(
  idiom: IdiomSummary,
  { examples, examplesByLang }: Examples,
  language: Language,
): QuestionDraft[] {
  return examples.flatMap((sentence, index) => {
    // A few of the ministry's examples omit or misspell the headword.
    if (!sentence.includes(idiom.text)) return [];
    const text = examplesByLang[language]?.[index];
    const translation = text ? { text, language } : null;
    return { prompt: { kind: 'example', sentence, translation }, idiom };
  });
}
