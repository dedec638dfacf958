import { type Board, type CrosswordEntry, getCell, getCellNumber } from '@/core/crossword/board';
import type { Translate } from '@/i18n/translate';

export function formatEntryName(board: Board, entry: CrosswordEntry, translate: Translate): string {
  return translate(`crossword.${entry.dir}`, { number: getCellNumber(board, getCell(entry, 0)) });
}
