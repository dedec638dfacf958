import type { IdiomSummary } from '@/api/generated/types.gen';

import { areInterchangeable } from '../quiz/idiomRelations';
import { iterateShuffled, pickIndex, type Random } from '../random';
import { BOARD_SIZE, type Placement, WORD_LENGTH, WORD_OFFSETS } from './board';
import type { WordIndex } from './wordIndex';

interface Bounds {
  row: number;
  col: number;
  lastRow: number;
  lastCol: number;
}

export interface PlacedWord extends Placement, Bounds {
  idiom: IdiomSummary;
}

/** A character of a placed word, which another word may cross. */
interface Anchor {
  word: PlacedWord;
  offset: number;
}

/**
 * Adds crossing words to `firstIdiom` until there are `targetCount` or none fits. Words are placed
 * on an unbounded plane, with only their extent limited, and centered on the board at the end.
 */
export function growLayout(
  index: WordIndex,
  firstIdiom: IdiomSummary,
  targetCount: number,
  random: Random,
): PlacedWord[] {
  const firstWord = placeWord(firstIdiom, 0, 0, random() < 0.5 ? 'across' : 'down');
  const words = [firstWord];
  const anchors = WORD_OFFSETS.map((offset): Anchor => ({ word: firstWord, offset }));
  while (words.length < targetCount) {
    // Adding words never frees an anchor, so each one is tried once.
    const [anchor] = anchors.splice(pickIndex(anchors.length, random), 1);
    if (!anchor) break;
    const crossing = findCrossing(index, words, anchor, random);
    if (!crossing) continue;
    words.push(crossing.word);
    for (const offset of WORD_OFFSETS) {
      // A word through a neighboring character would touch the anchor's word.
      if (Math.abs(offset - crossing.offset) > 1) anchors.push({ word: crossing.word, offset });
    }
  }
  return centerWords(words);
}

function placeWord(
  idiom: IdiomSummary,
  row: number,
  col: number,
  dir: Placement['dir'],
): PlacedWord {
  const lastRow = dir === 'down' ? row + WORD_LENGTH - 1 : row;
  const lastCol = dir === 'across' ? col + WORD_LENGTH - 1 : col;
  return { idiom, dir, row, col, lastRow, lastCol };
}

/** Returns a new word through `anchor`, with the offset of the shared character in that word. */
function findCrossing(
  { occurrencesByCharacter, idiomsById }: WordIndex,
  words: readonly PlacedWord[],
  anchor: Anchor,
  random: Random,
): Anchor | null {
  const { row, col, dir } = anchor.word;
  const occurrences =
    occurrencesByCharacter.get(anchor.word.idiom.text.charAt(anchor.offset)) ?? [];
  for (const { idiom, offset } of iterateShuffled(occurrences, random)) {
    if (idiom === anchor.word.idiom) continue;
    const word =
      dir === 'across'
        ? placeWord(idiom, row - offset, col + anchor.offset, 'down')
        : placeWord(idiom, row + anchor.offset, col - offset, 'across');
    const isValid =
      words.every((other) => areCompatible(word, other)) &&
      fitsBoard(getBounds([word, ...words])) &&
      !words.some((other) => areInterchangeable(idiom, other.idiom, idiomsById));
    if (isValid) return { word, offset };
  }
  return null;
}

/** True when the two words share no cell edge, or cross at the same character. */
function areCompatible(first: PlacedWord, second: PlacedWord): boolean {
  const rowDistance = Math.max(0, first.row - second.lastRow, second.row - first.lastRow);
  const colDistance = Math.max(0, first.col - second.lastCol, second.col - first.lastCol);
  const distance = rowDistance + colDistance;
  if (distance > 0) return distance > 1;
  if (first.dir === second.dir) return false;
  const [across, down] = first.dir === 'across' ? [first, second] : [second, first];
  return across.idiom.text[down.col - across.col] === down.idiom.text[across.row - down.row];
}

function getBounds(words: readonly Bounds[]): Bounds {
  return words.reduce((bounds, word) => ({
    row: Math.min(bounds.row, word.row),
    col: Math.min(bounds.col, word.col),
    lastRow: Math.max(bounds.lastRow, word.lastRow),
    lastCol: Math.max(bounds.lastCol, word.lastCol),
  }));
}

function fitsBoard({ row, col, lastRow, lastCol }: Bounds): boolean {
  return lastRow - row < BOARD_SIZE && lastCol - col < BOARD_SIZE;
}

function centerWords(words: readonly PlacedWord[]): PlacedWord[] {
  const bounds = getBounds(words);
  const rowShift = Math.floor((BOARD_SIZE - 1 - bounds.row - bounds.lastRow) / 2);
  const colShift = Math.floor((BOARD_SIZE - 1 - bounds.col - bounds.lastCol) / 2);
  return words.map(({ idiom, row, col, dir }) =>
    placeWord(idiom, row + rowShift, col + colShift, dir),
  );
}
