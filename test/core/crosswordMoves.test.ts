import { type Board, getCellNumber, getCharacter, hasProgress } from '@/core/crossword/board';
import { checkBoard, parseTypedWord, revealEntry, writeWord } from '@/core/crossword/moves';
import { listObsoleteBoards } from '@/core/crossword/savedBoards';
import {
  enterCharacter,
  eraseCharacter,
  selectAdjacentEntry,
  selectAfterCheck,
  selectCell,
} from '@/core/crossword/selection';

import { buildBoard } from '../crossword/fixedBoard';

const CROSSING_CELL = 2;

function buildState(cell: number, board = buildBoard()) {
  return { board, selection: { entryIndex: 0, cell } };
}

function writeFirstWord(word: string, board = buildBoard()) {
  return writeWord(board, board.entries[0], word);
}

function readFirstRow(board: Board) {
  return board.filled[0].join('');
}

it('numbers the words’ first cells in reading order', () => {
  expect([0, 1, 2, 17].map((cell) => getCellNumber(buildBoard(), cell))).toEqual([1, 0, 2, 3]);
});

it('does not count given characters as progress', () => {
  expect(hasProgress(buildBoard())).toBe(false);
});

describe('selection', () => {
  it('selects the word of a tapped cell', () => {
    expect(selectCell(buildState(0), 10)).toEqual({ entryIndex: 1, cell: 10 });
  });

  it('keeps the direction on the first tap of a crossing', () => {
    expect(selectCell(buildState(0), CROSSING_CELL).entryIndex).toBe(0);
  });

  it('switches direction on the second tap of a crossing', () => {
    expect(selectCell(buildState(CROSSING_CELL), CROSSING_CELL).entryIndex).toBe(1);
  });

  it('skips a finished word for the next clue', () => {
    expect(selectAdjacentEntry(buildState(0, revealEntry(buildBoard(), 1)), 1).entryIndex).toBe(2);
  });

  it('wraps from the first clue back to the last', () => {
    expect(selectAdjacentEntry(buildState(0), -1).entryIndex).toBe(2);
  });

  it('moves to the wrong character after a check', () => {
    expect(selectAfterCheck(buildState(0, checkBoard(writeFirstWord('別出心錯')))).cell).toBe(3);
  });
});

describe('input', () => {
  it('advances past a given character', () => {
    expect(enterCharacter(buildState(0), '別').selection.cell).toBe(2);
  });

  it('writes to the first empty cell when the cursor is on a given one', () => {
    expect(readFirstRow(enterCharacter(buildState(1), '別').board)).toBe('別出');
  });

  it('erases the character at the cursor', () => {
    expect(readFirstRow(eraseCharacter(buildState(2, writeFirstWord('別出錯裁'))).board)).toBe(
      '別出裁',
    );
  });

  it('erases the previous entered character from an empty cell', () => {
    expect(readFirstRow(eraseCharacter(enterCharacter(buildState(0), '錯')).board)).toBe('出');
  });

  it('does not change a solved word', () => {
    const solved = checkBoard(writeFirstWord('別出心裁'));

    expect(getCharacter(writeWord(solved, solved.entries[1], '錯錯錯錯'), CROSSING_CELL)).toBe(
      '心',
    );
  });
});

describe('parseTypedWord', () => {
  const board = buildBoard();

  it('ignores spaces', () => {
    expect(parseTypedWord(board, board.entries[0], ' 別出\u3000心裁')).toEqual({
      status: 'valid',
      word: '別出心裁',
    });
  });

  it.each(['', '別出心', '別出心裁了', 'biec', '別出ㄒㄧ', '別出😀'])('rejects "%s"', (text) => {
    expect(parseTypedWord(board, board.entries[0], text).status).toBe('malformed');
  });

  it('names the locked character that the word contradicts', () => {
    expect(parseTypedWord(board, board.entries[0], '別開生面')).toEqual({
      status: 'conflict',
      position: 2,
      character: '出',
    });
  });
});

describe('checkBoard', () => {
  it('solves a correct word and leaves incomplete ones', () => {
    const { entries } = checkBoard(writeFirstWord('別出心裁'));

    expect(entries.map(({ outcome }) => outcome)).toEqual(['solved', null, null]);
  });

  it('marks the wrong characters of a full word', () => {
    expect(checkBoard(writeFirstWord('錯出心錯')).incorrectCells).toEqual([0, 3]);
  });

  it('keeps a mark until that character changes', () => {
    const checked = checkBoard(writeFirstWord('錯出心錯'));

    expect(writeFirstWord('別出心錯', checked).incorrectCells).toEqual([3]);
  });
});

describe('revealEntry', () => {
  it('replaces wrong characters with the answer', () => {
    expect(readFirstRow(revealEntry(writeFirstWord('錯出錯錯'), 0))).toBe('別出心裁');
  });

  it('leaves a solved word solved', () => {
    expect(revealEntry(checkBoard(writeFirstWord('別出心裁')), 0).entries[0].outcome).toBe(
      'solved',
    );
  });
});

describe('listObsoleteBoards', () => {
  function buildRecords(count: number, board: Board, completedAt: number | null) {
    return Array.from({ length: count }, (_, index) => ({
      ...board,
      id: `board-${index}`,
      updatedAt: index,
      completedAt,
    }));
  }

  it('lists an untouched board', () => {
    expect(listObsoleteBoards(buildRecords(1, buildBoard(), null))).toHaveLength(1);
  });

  it('lists the completed boards older than the last ten', () => {
    expect(listObsoleteBoards(buildRecords(11, writeFirstWord('別出心裁'), 1))).toMatchObject([
      { id: 'board-0' },
    ]);
  });

  it('lists no unfinished board with progress', () => {
    expect(listObsoleteBoards(buildRecords(11, writeFirstWord('別出心裁'), null))).toEqual([]);
  });
});
