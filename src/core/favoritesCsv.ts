import type { FavoriteEntry } from './favoriteEntries';
import { findTranslation, type Language } from './languages';

// Excel reads a CSV file as UTF-8 only when it starts with this mark.
const BYTE_ORDER_MARK = '\uFEFF';
// Without these, Anki guesses the separator, reads notes as HTML and imports the header as a card.
const ANKI_HEADERS = [
  '#separator:Comma',
  '#html:false',
  '#columns:Idiom,Zhuyin,Pinyin,Meaning,Translation,Note',
];
const FORMULA_START = /^\s*[=+\-@＝＋－＠]/;

function formatCell(text = ''): string {
  const literalText = FORMULA_START.test(text) ? `'${text}` : text;
  return `"${literalText.replaceAll('"', '""')}"`;
}

export function formatFavoritesCsv(entries: readonly FavoriteEntry[], language: Language): string {
  const rows = entries.map(({ idiomId, idiom, note }) => {
    const translation = idiom && findTranslation(idiom.meaningByLang, language)?.text;
    return [idiomId, idiom?.zhuyin, idiom?.pinyin, idiom?.meaning, translation, note]
      .map(formatCell)
      .join(',');
  });
  return `${BYTE_ORDER_MARK}${[...ANKI_HEADERS, ...rows].join('\r\n')}\r\n`;
}
