export const BOARD_SIZE = 8;
export const WORD_LENGTH = 4;
export const WORD_OFFSETS = [0, 1, 2, 3];
/** Four Han characters of the BMP, so a word can be indexed by UTF-16 code unit. */
export const WORD_PATTERN = /^[\u3400-\u9fff]{4}$/;

export interface Placement {
  row: number;
  col: number;
  dir: 'across' | 'down';
}

export interface CrosswordEntry extends Placement {
  idiomId: string;
  answer: string;
  /** The answer's characters among decoys. */
  tiles: string[];
  outcome: 'solved' | 'revealed' | null;
}

/** A cell is named by its index in reading order: `row * BOARD_SIZE + col`. */
export interface Board {
  seed: number;
  size: number;
  /** The first entry is the one that the board was grown from. */
  entries: CrosswordEntry[];
  /** The character in each cell by row and column, or an empty string. */
  filled: string[][];
  /** Cells that are filled in from the start. */
  givenCells: number[];
  /** Cells that a check found wrong, and that have not changed since. */
  incorrectCells: number[];
}

export interface CrosswordBoard extends Board {
  id: string;
  updatedAt: number;
  completedAt: number | null;
}

export function getCell({ row, col, dir }: Placement, offset: number): number {
  return row * BOARD_SIZE + col + offset * (dir === 'across' ? 1 : BOARD_SIZE);
}

export function getPosition(cell: number): { row: number; col: number } {
  return { row: Math.floor(cell / BOARD_SIZE), col: cell % BOARD_SIZE };
}

export function listCells(placement: Placement): number[] {
  return WORD_OFFSETS.map((offset) => getCell(placement, offset));
}

export function getCharacter(board: Board, cell: number): string {
  const { row, col } = getPosition(cell);
  return board.filled[row]?.[col] ?? '';
}

const AXIS_INDEXES = Array.from({ length: BOARD_SIZE }, (_, index) => index);

export function buildGrid<Value>(getValue: (cell: number) => Value): Value[][] {
  return AXIS_INDEXES.map((row) => AXIS_INDEXES.map((col) => getValue(row * BOARD_SIZE + col)));
}

export function getEntry(board: Board, entryIndex: number): CrosswordEntry {
  const entry = board.entries[entryIndex];
  if (!entry) throw new RangeError(`entryIndex ${entryIndex} is not on the board`);
  return entry;
}

export function listEntriesAt(board: Board, cell: number): CrosswordEntry[] {
  return board.entries.filter((entry) => listCells(entry).includes(cell));
}

/** Returns the clue number of the entries that start at `cell`, or 0 when none does. */
export function getCellNumber(board: Board, cell: number): number {
  const startCells = new Set(board.entries.map((entry) => getCell(entry, 0)));
  return [...startCells].sort((first, second) => first - second).indexOf(cell) + 1;
}

export function isCellLocked(board: Board, cell: number): boolean {
  return (
    board.givenCells.includes(cell) || listEntriesAt(board, cell).some(({ outcome }) => outcome)
  );
}

type CellStatus = CrosswordEntry['outcome'] | 'given' | 'incorrect';

export function getCellStatus(board: Board, cell: number): CellStatus {
  const outcomes = listEntriesAt(board, cell).map(({ outcome }) => outcome);
  if (outcomes.includes('solved')) return 'solved';
  if (outcomes.includes('revealed')) return 'revealed';
  if (board.incorrectCells.includes(cell)) return 'incorrect';
  return board.givenCells.includes(cell) ? 'given' : null;
}

export function isEntryFull(board: Board, entry: CrosswordEntry): boolean {
  return listCells(entry).every((cell) => getCharacter(board, cell) !== '');
}

export function isEntryIncorrect(board: Board, entry: CrosswordEntry): boolean {
  const hasIncorrectCell = listCells(entry).some((cell) => board.incorrectCells.includes(cell));
  return hasIncorrectCell && isEntryFull(board, entry);
}

export function countFinishedEntries(board: Board): number {
  return board.entries.filter(({ outcome }) => outcome).length;
}

export function isBoardComplete(board: Board): boolean {
  return countFinishedEntries(board) === board.entries.length;
}

export function hasProgress(board: Board): boolean {
  return board.filled.flat().filter(Boolean).length > board.givenCells.length;
}

/** Equal for boards whose words occupy the same cells, whatever the words. */
export function getLayoutKey(board: Board): string {
  return board.entries
    .map(({ row, col, dir }) => `${row},${col},${dir}`)
    .sort()
    .join(' ');
}
