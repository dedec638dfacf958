import type { IdiomSummary } from '@/api/generated/types.gen';

import { type Language, type LocalizedText, localizeMeaning } from '../languages';
import type { Story, StorySide } from '../stories';
import { countCodePoints } from '../text';

interface Cloze {
  /** Chinese that contains the idiom, which the screen blanks. */
  sentence: string;
  /** Shown only after the answer. */
  translation: LocalizedText | null;
}

/** `meaning` shows a meaning and offers idioms; `idiom` shows the idiom and offers meanings. */
export type Prompt =
  | (Cloze & { kind: 'story'; storyId: string; headline: LocalizedText | null })
  | (Cloze & { kind: 'example' })
  | { kind: 'meaning' }
  | { kind: 'idiom' };

/** Stands for the idiom in the segments of `splitCloze`. */
export const BLANK = '\ufffc';
// A line neither ends with an opening mark nor starts with a closing one.
const SEGMENT_PATTERN = /[「『（《〈]*(?:[\w.%]+|[^])[，。、；：！？…」』）》〉]*/gu;

/** Blanks every occurrence of `idiomText`, and splits `sentence` wherever a line may break. */
export function splitCloze(sentence: string, idiomText: string): string[] {
  return sentence.replaceAll(idiomText, BLANK).match(SEGMENT_PATTERN) ?? [];
}

/** True when `text` holds two consecutive characters of `idiomText`. */
export function quotesIdiom(text: string, idiomText: string): boolean {
  const characters = Array.from(idiomText);
  return characters
    .slice(1)
    .some((character, index) => text.includes(characters[index] + character));
}

export function buildStoryPrompt({ id, headline }: Story, side: StorySide): Prompt {
  return {
    kind: 'story',
    storyId: id,
    headline: quotesIdiom(headline.text, side.idiom.text) ? null : headline,
    sentence: side.text,
    translation: side.translation,
  };
}

/** The meaning in `language`, with the headword masked where the meaning quotes it. */
export function buildClue(idiom: IdiomSummary, language: Language): LocalizedText {
  const meaning = localizeMeaning(idiom, language);
  const mask = '○'.repeat(countCodePoints(idiom.text));
  return { ...meaning, text: meaning.text.replaceAll(idiom.text, mask) };
}

export function hasMeaningIn(idiom: IdiomSummary, language: Language): boolean {
  return language === 'zh-Hant' || Boolean(idiom.meaningByLang[language]);
}
