import type { IdiomSummary } from '@/api/generated/types.gen';

import { isMainEntry } from '../variants';
import { buildReadingKey, buildReadingPattern } from './readingPattern';

interface SearchEntry {
  idiom: IdiomSummary;
  characters: string;
  zhuyin: string;
  pinyin: string;
  meanings: string;
}

export type SearchIndex = readonly SearchEntry[];

function removeSeparators(text: string): string {
  return text.replace(/[\s,，、]/g, '');
}

/** Lowercases `text` and puts one space before each Latin word, so matches start at a word. */
function normalizeWords(text: string): string {
  return text.toLowerCase().replace(/\s*([a-z]+)/g, ' $1');
}

export function buildSearchIndex(idioms: readonly IdiomSummary[]): SearchIndex {
  const mainEntries = idioms.filter(isMainEntry);
  const variants = idioms.filter((idiom) => !isMainEntry(idiom));
  return [...mainEntries, ...variants].map((idiom) => {
    const readings = [idiom, ...idiom.alternateReadings];
    return {
      idiom,
      characters: removeSeparators(idiom.text),
      zhuyin: buildReadingKey(readings, 'zhuyin'),
      pinyin: buildReadingKey(readings, 'pinyin'),
      meanings: normalizeWords([idiom.meaning, ...Object.values(idiom.meaningByLang)].join('\n')),
    };
  });
}

/** Ranks idioms that start with `query`, then those that contain it, then matches by meaning. */
export function searchIdioms(index: SearchIndex, query: string): IdiomSummary[] {
  const characters = removeSeparators(query.normalize('NFC'));
  if (characters === '') return [];
  const phrase = normalizeWords(query.normalize('NFC').trim());
  const reading = buildReadingPattern(query);

  const prefixMatches: IdiomSummary[] = [];
  const innerMatches: IdiomSummary[] = [];
  const meaningMatches: IdiomSummary[] = [];
  for (const entry of index) {
    const position = reading
      ? entry[reading.notation].search(reading.pattern)
      : entry.characters.indexOf(characters);
    if (position === 0) prefixMatches.push(entry.idiom);
    else if (position > 0) innerMatches.push(entry.idiom);
    else if (entry.meanings.includes(phrase)) meaningMatches.push(entry.idiom);
  }
  return prefixMatches.concat(innerMatches, meaningMatches);
}
