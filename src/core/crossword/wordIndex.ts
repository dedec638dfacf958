import type { IdiomSummary } from '@/api/generated/types.gen';

import { type IdiomsById, indexById, listMainEntries, memoizeByList } from '../quiz/idiomRelations';
import { WORD_OFFSETS, WORD_PATTERN } from './board';

interface Occurrence {
  idiom: IdiomSummary;
  offset: number;
}

export interface WordIndex {
  /** The idioms that a board may use: four-character main entries. */
  words: IdiomSummary[];
  occurrencesByCharacter: ReadonlyMap<string, Occurrence[]>;
  idiomsById: IdiomsById;
}

export const getWordIndex = memoizeByList((idioms): WordIndex => {
  const words = listMainEntries(idioms).filter(({ text }) => WORD_PATTERN.test(text));
  const occurrencesByCharacter = new Map<string, Occurrence[]>();
  for (const idiom of words) {
    for (const offset of WORD_OFFSETS) {
      const character = idiom.text.charAt(offset);
      const occurrences = occurrencesByCharacter.get(character) ?? [];
      occurrences.push({ idiom, offset });
      occurrencesByCharacter.set(character, occurrences);
    }
  }
  return { words, occurrencesByCharacter, idiomsById: indexById(idioms) };
});
