import {
  type Board,
  buildGrid,
  type CrosswordEntry,
  getCharacter,
  getEntry,
  isCellLocked,
  isEntryFull,
  listCells,
  WORD_PATTERN,
} from './board';

/** Writes characters by cell, skipping locked cells. An empty string erases. */
export function writeCells(board: Board, charactersByCell: ReadonlyMap<number, string>): Board {
  function getNextCharacter(cell: number): string {
    const character = charactersByCell.get(cell);
    const isUnchanged = character === undefined || isCellLocked(board, cell);
    return isUnchanged ? getCharacter(board, cell) : character;
  }
  const incorrectCells = board.incorrectCells.filter(
    (cell) => getNextCharacter(cell) === getCharacter(board, cell),
  );
  return { ...board, filled: buildGrid(getNextCharacter), incorrectCells };
}

export function writeWord(board: Board, entry: CrosswordEntry, word: string): Board {
  const cells = listCells(entry);
  return writeCells(board, new Map(cells.map((cell, offset) => [cell, word.charAt(offset)])));
}

type TypedWord =
  | { status: 'valid'; word: string }
  | { status: 'malformed' }
  | { status: 'conflict'; position: number; character: string };

/** Checks keyboard input for `entry`. A conflict names a locked character, counting from 1. */
export function parseTypedWord(board: Board, entry: CrosswordEntry, text: string): TypedWord {
  const word = text.normalize('NFC').replace(/\s/g, '');
  if (!WORD_PATTERN.test(word)) return { status: 'malformed' };
  const offset = listCells(entry).findIndex(
    (cell, index) => isCellLocked(board, cell) && getCharacter(board, cell) !== word[index],
  );
  if (offset < 0) return { status: 'valid', word };
  return { status: 'conflict', position: offset + 1, character: entry.answer.charAt(offset) };
}

export function listCheckableEntries(board: Board): CrosswordEntry[] {
  return board.entries.filter((entry) => !entry.outcome && isEntryFull(board, entry));
}

/** Marks each full word as solved, or marks its wrong characters. */
export function checkBoard(board: Board): Board {
  const checkable = listCheckableEntries(board);
  const listMismatches = (entry: CrosswordEntry): number[] =>
    listCells(entry).filter((cell, offset) => getCharacter(board, cell) !== entry.answer[offset]);
  const solved = checkable.filter((entry) => listMismatches(entry).length === 0);
  const incorrectCells = new Set([...board.incorrectCells, ...checkable.flatMap(listMismatches)]);
  return { ...setOutcome(board, solved, 'solved'), incorrectCells: [...incorrectCells] };
}

export function revealEntry(board: Board, entryIndex: number): Board {
  const entry = getEntry(board, entryIndex);
  if (entry.outcome) return board;
  return setOutcome(writeWord(board, entry, entry.answer), [entry], 'revealed');
}

function setOutcome(
  board: Board,
  targets: readonly CrosswordEntry[],
  outcome: CrosswordEntry['outcome'],
): Board {
  const entries = board.entries.map((entry) =>
    targets.includes(entry) ? { ...entry, outcome } : entry,
  );
  return { ...board, entries };
}

export function listNewlyFinishedEntries(previous: Board, next: Board): CrosswordEntry[] {
  return next.entries.filter(({ outcome }, index) => outcome && !getEntry(previous, index).outcome);
}
