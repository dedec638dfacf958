import type { IdiomSummary } from '@/api/generated/types.gen';

import type { Language } from '../languages';
import { iterateShuffled, type Random, shuffleItems } from '../random';
import { listSides, type Story, type StorySide } from '../stories';
import { countCodePoints } from '../text';
import { areInterchangeable, type IdiomList, indexById, listMainEntries } from './idiomRelations';
import { buildStoryPrompt, hasMeaningIn, type Prompt } from './prompts';

export const OPTION_COUNT = 4;

export interface Question {
  prompt: Prompt;
  /** The answer, which is `options[answerIndex]`. */
  idiom: IdiomSummary;
  options: IdiomSummary[];
  answerIndex: number;
}

/** The stories and idioms that have passed the student filter. */
export interface VisibleContent {
  stories: readonly Story[];
  idioms: IdiomList;
}

export interface QuestionSource extends VisibleContent {
  language: Language;
}

export interface QuestionDraft {
  prompt: Prompt;
  idiom: IdiomSummary;
  /** Idioms that also suit the prompt, and so cannot be distractors. */
  excludedIdioms?: IdiomList;
  /** Lets distractors of other lengths fill in when too few have the answer's. */
  allowsOtherLengths?: boolean;
}

type IdiomFilter = (candidate: IdiomSummary) => boolean;

export function draftStoryQuestion(story: Story, side: StorySide): QuestionDraft {
  return {
    prompt: buildStoryPrompt(story, side),
    idiom: side.idiom,
    excludedIdioms: listSides(story).map(({ idiom }) => idiom),
  };
}

/** Returns null when `source` has too few distractors for `draft`. */
export function buildQuestion(
  draft: QuestionDraft,
  source: QuestionSource,
  random: Random,
): Question | null {
  const { prompt, idiom, excludedIdioms = [] } = draft;
  const idiomsById = indexById(source.idioms);
  const chosen = [idiom];

  const isDistractor: IdiomFilter = (candidate) =>
    !('sentence' in prompt && prompt.sentence.includes(candidate.text)) &&
    ![...chosen, ...excludedIdioms].some((other) =>
      areInterchangeable(candidate, other, idiomsById),
    );

  for (const isPreferred of listPreferences(draft, source.language)) {
    for (const candidate of iterateShuffled(listMainEntries(source.idioms), random)) {
      if (isPreferred(candidate) && isDistractor(candidate)) chosen.push(candidate);
      if (chosen.length === OPTION_COUNT) {
        const options = shuffleItems(chosen, random);
        return { prompt, idiom, options, answerIndex: options.indexOf(idiom) };
      }
    }
  }
  return null;
}

/** Filters for distractors, strictest first. An option that differs in kind stands out. */
function listPreferences(draft: QuestionDraft, language: Language): IdiomFilter[] {
  const answerLength = countCodePoints(draft.idiom.text);
  const isTranslated = hasMeaningIn(draft.idiom, language);
  const matchesLength: IdiomFilter = ({ text }) => countCodePoints(text) === answerLength;
  const matchesLanguage: IdiomFilter = (candidate) =>
    hasMeaningIn(candidate, language) === isTranslated && matchesLength(candidate);
  const matchesPolarity: IdiomFilter = (candidate) =>
    candidate.polarity === draft.idiom.polarity && matchesLanguage(candidate);
  const filters = [matchesPolarity, matchesLanguage, matchesLength];
  return draft.allowsOtherLengths ? [...filters, () => true] : filters;
}
