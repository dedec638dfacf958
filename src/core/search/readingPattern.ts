// A reading key writes each syllable without marks and ends it with its tone number, so
// "wèi yǔ" becomes "0wei4yu3". Every syllable then starts after a digit.
import type { Reading } from '../readings';

const READING_START = '0';
const TONE_NUMBERS: Record<string, string> = {
  '\u0304': '1',
  '\u0301': '2',
  '\u030C': '3',
  '\u0300': '4',
  ˉ: '1',
  ˊ: '2',
  ˇ: '3',
  ˋ: '4',
};
const TONE_MARK = new RegExp(Object.keys(TONE_NUMBERS).join('|'), 'g');
// Separators and the ways to write the neutral tone.
const IGNORED_INPUT = /[\s'’,、\-\u030705]/g;
const READING_QUERY = /^([a-zㄅ-ㄩ][1-4]?)+$/;

const keysBySyllable = new Map<string, string>();

function normalizeReading(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/u\u0308|u:/g, 'v')
    .replace(TONE_MARK, (mark) => TONE_NUMBERS[mark] ?? '')
    .replace(IGNORED_INPUT, '');
}

function buildSyllableKey(syllable: string): string {
  const normalized = normalizeReading(syllable);
  // Zhuyin leaves the first tone unmarked, and pinyin the neutral one.
  const unmarkedTone = /^[ㄅ-ㄩ]/.test(syllable) ? '1' : '5';
  const key = normalized.replace(/\d/, '') + (/\d/.exec(normalized)?.[0] ?? unmarkedTone);
  keysBySyllable.set(syllable, key);
  return key;
}

export function buildReadingKey(readings: readonly Reading[], notation: keyof Reading): string {
  const parts = readings.flatMap((reading) => [
    READING_START,
    ...reading[notation]
      .split(' ')
      .map((syllable) => keysBySyllable.get(syllable) ?? buildSyllableKey(syllable)),
  ]);
  return parts.join('');
}

export interface ReadingPattern {
  notation: keyof Reading;
  /** Matches a reading key from the start of a syllable. Only the tones that were typed must agree. */
  pattern: RegExp;
}

/** Returns null when `query` is neither Zhuyin nor pinyin. */
export function buildReadingPattern(query: string): ReadingPattern | null {
  const normalized = normalizeReading(query);
  if (!READING_QUERY.test(normalized)) return null;
  const tokens = Array.from(normalized, (character, index) => {
    if (/\d/.test(character)) return `(?=\\D*${character})`;
    // People type "lue" for lüe, so "u" also matches ü.
    return (index === 0 ? '\\d' : '\\d?') + (character === 'u' ? '[uv]' : character);
  });
  return {
    notation: /^[a-z]/.test(normalized) ? 'pinyin' : 'zhuyin',
    pattern: new RegExp(tokens.join('')),
  };
}
