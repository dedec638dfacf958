import {
  type Board,
  type CrosswordEntry,
  getCell,
  getCharacter,
  getEntry,
  isCellLocked,
  isEntryIncorrect,
  listCells,
  listEntriesAt,
} from './board';
import { writeCells } from './moves';

export interface Selection {
  entryIndex: number;
  /** The cursor, which is a cell of that entry. */
  cell: number;
}

export interface PlayState {
  board: Board;
  selection: Selection;
}

function listEditableCells(board: Board, entryIndex: number): number[] {
  return listCells(getEntry(board, entryIndex)).filter((cell) => !isCellLocked(board, cell));
}

function needsInput(board: Board, cell: number): boolean {
  return getCharacter(board, cell) === '' || board.incorrectCells.includes(cell);
}

/** Selects the entry at its first empty or incorrect cell. */
export function selectEntry(board: Board, entryIndex: number): Selection {
  const cells = listEditableCells(board, entryIndex);
  const cell = cells.find((item) => needsInput(board, item)) ?? cells[0];
  return { entryIndex, cell: cell ?? getCell(getEntry(board, entryIndex), 0) };
}

/** Selects the word at `cell`. A tap on the cursor's crossing switches direction. */
export function selectCell({ board, selection }: PlayState, cell: number): Selection {
  const current = getEntry(board, selection.entryIndex);
  const entries = listEntriesAt(board, cell);
  const unfinished = entries.filter(({ outcome }) => !outcome);
  const preferred =
    cell === selection.cell
      ? entries.find((entry) => entry !== current)
      : (unfinished.find((entry) => entry === current) ?? unfinished[0]);
  const entry = preferred ?? entries[0];
  return entry ? { entryIndex: board.entries.indexOf(entry), cell } : selection;
}

/** Selects the next or the previous unfinished word in clue order, wrapping around. */
export function selectAdjacentEntry({ board, selection }: PlayState, step: 1 | -1): Selection {
  const getRank = (entry: CrosswordEntry): number =>
    step * (2 * getCell(entry, 0) + Number(entry.dir === 'down'));
  const currentRank = getRank(getEntry(board, selection.entryIndex));
  const unfinished = board.entries
    .filter(({ outcome }) => !outcome)
    .sort((first, second) => getRank(first) - getRank(second));
  const entry = unfinished.find((item) => getRank(item) > currentRank) ?? unfinished[0];
  return entry ? selectEntry(board, board.entries.indexOf(entry)) : selection;
}

/** After a check: selects a mistake, or else leaves a solved word for the next one. */
export function selectAfterCheck(state: PlayState): Selection {
  const { board, selection } = state;
  const current = getEntry(board, selection.entryIndex);
  const incorrect = [current, ...board.entries].find((entry) => isEntryIncorrect(board, entry));
  if (incorrect) return selectEntry(board, board.entries.indexOf(incorrect));
  return current.outcome ? selectAdjacentEntry(state, 1) : selection;
}

/** Writes at the cursor, or at the word's first open cell if the cursor's is locked, and advances. */
export function enterCharacter({ board, selection }: PlayState, character: string): PlayState {
  const { entryIndex } = selection;
  const { cell } = isCellLocked(board, selection.cell) ? selectEntry(board, entryIndex) : selection;
  const nextBoard = writeCells(board, new Map([[cell, character]]));
  const openCells = listEditableCells(board, entryIndex).filter((item) =>
    needsInput(nextBoard, item),
  );
  const nextCell = openCells.find((item) => item > cell) ?? openCells[0] ?? cell;
  return { board: nextBoard, selection: { entryIndex, cell: nextCell } };
}

/** Erases the character at the cursor, or else the nearest one before it, wrapping in the word. */
export function eraseCharacter(state: PlayState): PlayState {
  const { board, selection } = state;
  const filledCells = listEditableCells(board, selection.entryIndex).filter((item) =>
    getCharacter(board, item),
  );
  const cell = filledCells.findLast((item) => item <= selection.cell) ?? filledCells.at(-1);
  if (cell === undefined) return state;
  return { board: writeCells(board, new Map([[cell, '']])), selection: { ...selection, cell } };
}
