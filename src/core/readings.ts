export interface Reading {
  zhuyin: string;
  pinyin: string;
}

export interface Headword extends Reading {
  text: string;
}

export interface AnnotatedCharacter {
  character: string;
  /** Null for the comma inside a two-clause idiom. */
  reading: Reading | null;
}

export interface ZhuyinSyllable {
  symbols: string[];
  /** Null for the first and the neutral tone. */
  toneMark: string | null;
  isNeutral: boolean;
}

const CLAUSE_SEPARATOR = /[，、]/;
const MAX_CHARACTERS_PER_LINE = 5;

export function alignReading({ text, zhuyin, pinyin }: Headword): AnnotatedCharacter[] {
  const zhuyinSyllables = zhuyin.split(' ');
  const pinyinSyllables = pinyin.split(' ');
  return Array.from(text, (character) => ({
    character,
    reading: CLAUSE_SEPARATOR.test(character)
      ? null
      : { zhuyin: zhuyinSyllables.shift() ?? '', pinyin: pinyinSyllables.shift() ?? '' },
  }));
}

export function parseZhuyin(syllable: string): ZhuyinSyllable {
  return {
    symbols: Array.from(syllable.replace(/[ˊˇˋ˙]/g, '')),
    toneMark: /[ˊˇˋ]/.exec(syllable)?.[0] ?? null,
    isNeutral: syllable.includes('˙'),
  };
}

/** Breaks a long idiom into two lines: after its comma, or else in the middle. */
export function breakIntoLines(characters: AnnotatedCharacter[]): AnnotatedCharacter[][] {
  if (characters.length <= MAX_CHARACTERS_PER_LINE) return [characters];
  const commaIndex = characters.findIndex(({ reading }) => reading === null);
  const breakIndex = commaIndex >= 0 ? commaIndex + 1 : Math.ceil(characters.length / 2);
  return [characters.slice(0, breakIndex), characters.slice(breakIndex)];
}
