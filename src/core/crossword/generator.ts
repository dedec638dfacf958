import type { Language } from '../languages';
import type { IdiomList } from '../quiz/idiomRelations';
import { hasMeaningIn } from '../quiz/prompts';
import { createRandom, pickIndex, pickItem, type Random, shuffleItems } from '../random';
import {
  type Board,
  BOARD_SIZE,
  buildGrid,
  type CrosswordEntry,
  getCell,
  getLayoutKey,
  listCells,
  WORD_LENGTH,
  WORD_OFFSETS,
} from './board';
import { growLayout, type PlacedWord } from './layout';
import { getWordIndex } from './wordIndex';

const MIN_WORD_COUNT = 5;
const MAX_WORD_COUNT = 8;
const MAX_TRY_COUNT = 50;
/** The later tries start from any idiom, since the familiar ones may cross nothing. */
const FAMILIAR_TRY_COUNT = 30;
/** After this many tries, the largest layout so far is accepted in place of the target size. */
const TARGET_TRY_COUNT = 5;
const MAX_SEED_COUNT = 20;
const TILE_COUNT = 10;
const MAX_DECOY_DRAW_COUNT = 100;

/**
 * Returns the board of `seed`, or null when 50 tries place fewer than five words. The board grows
 * from one of `familiarIds` where it can.
 */
export function generateBoard(
  idioms: IdiomList,
  seed: number,
  familiarIds?: ReadonlySet<string>,
): Board | null {
  const index = getWordIndex(idioms);
  const random = createRandom(seed);
  const familiarWords = familiarIds ? index.words.filter(({ id }) => familiarIds.has(id)) : [];
  const targetCount = MIN_WORD_COUNT + pickIndex(MAX_WORD_COUNT - MIN_WORD_COUNT + 1, random);
  let largest: PlacedWord[] = [];
  for (let tryIndex = 0; tryIndex < MAX_TRY_COUNT; tryIndex += 1) {
    const startsFamiliar = familiarWords.length > 0 && tryIndex < FAMILIAR_TRY_COUNT;
    const firstIdiom = pickItem(startsFamiliar ? familiarWords : index.words, random);
    if (!firstIdiom) return null;
    const words = growLayout(index, firstIdiom, targetCount, random);
    if (words.length > largest.length) largest = words;
    const requiredCount = tryIndex < TARGET_TRY_COUNT ? targetCount : MIN_WORD_COUNT;
    if (largest.length >= requiredCount) return buildBoard(largest, index.words, seed, random);
  }
  return null;
}

interface BoardRequest {
  idioms: IdiomList;
  language: Language;
  familiarIds: ReadonlySet<string>;
  previousBoards: readonly Board[];
  createSeed: () => number;
}

/**
 * Takes new seeds until a board has a layout that `previousBoards` lack; returns null when the
 * idioms give none. Untranslated idioms are used only when the translated ones give no board.
 */
export function findNewBoard(request: BoardRequest): Board | null {
  const { idioms, language, familiarIds, previousBoards, createSeed } = request;
  const previousKeys = new Set(previousBoards.map(getLayoutKey));
  const translated = idioms.filter((idiom) => hasMeaningIn(idiom, language));
  for (const pool of translated.length < idioms.length ? [translated, idioms] : [idioms]) {
    for (let seedIndex = 0; seedIndex < MAX_SEED_COUNT; seedIndex += 1) {
      const board = generateBoard(pool, createSeed(), familiarIds);
      if (board && !previousKeys.has(getLayoutKey(board))) return board;
    }
  }
  return null;
}

function buildBoard(words: PlacedWord[], pool: IdiomList, seed: number, random: Random): Board {
  const entries = words.map(({ idiom, row, col, dir }): CrosswordEntry => {
    const tiles = buildTiles(idiom.text, pool, random);
    return { idiomId: idiom.id, row, col, dir, answer: idiom.text, tiles, outcome: null };
  });
  const givenCharacters = pickGivenCharacters(entries, random);
  return {
    seed,
    size: BOARD_SIZE,
    entries,
    filled: buildGrid((cell) => givenCharacters.get(cell) ?? ''),
    givenCells: [...givenCharacters.keys()],
    incorrectCells: [],
  };
}

function buildTiles(answer: string, pool: IdiomList, random: Random): string[] {
  const tiles = new Set(answer);
  for (let count = 0; count < MAX_DECOY_DRAW_COUNT && tiles.size < TILE_COUNT; count += 1) {
    const decoy = pickItem(pool, random)?.text[pickIndex(WORD_LENGTH, random)];
    if (decoy) tiles.add(decoy);
  }
  return shuffleItems([...tiles], random);
}

/** Returns characters by cell, exactly one of each word. */
function pickGivenCharacters(entries: CrosswordEntry[], random: Random): Map<number, string> {
  const givenCharacters = new Map<number, string>();
  const wordCells = entries.map(listCells);
  const coveredCells: number[] = [];
  for (const entry of entries) {
    if (listCells(entry).some((cell) => givenCharacters.has(cell))) continue;
    const freeOffsets = WORD_OFFSETS.filter((item) => !coveredCells.includes(getCell(entry, item)));
    const offset = pickItem(freeOffsets, random) ?? 0;
    const cell = getCell(entry, offset);
    givenCharacters.set(cell, entry.answer.charAt(offset));
    for (const cells of wordCells) if (cells.includes(cell)) coveredCells.push(...cells);
  }
  return givenCharacters;
}
