import { type Board, buildGrid, type CrosswordEntry } from '@/core/crossword/board';

function buildEntry(
  answer: string,
  row: number,
  col: number,
  dir: CrosswordEntry['dir'],
): CrosswordEntry {
  return { idiomId: answer, answer, row, col, dir, tiles: [...answer, '錯'], outcome: null };
}

/**
 * Three words in the top left corner. Only 出, in cell 1, is given.
 *
 *     別出心裁．
 *     ．．平．．
 *     ．一氣呵成
 *     ．．和．．
 */
export function buildBoard(overrides: Partial<Board> = {}): Board {
  return {
    seed: 1,
    size: 8,
    entries: [
      buildEntry('別出心裁', 0, 0, 'across'),
      buildEntry('心平氣和', 0, 2, 'down'),
      buildEntry('一氣呵成', 2, 1, 'across'),
    ],
    filled: buildGrid((cell) => (cell === 1 ? '出' : '')),
    givenCells: [1],
    incorrectCells: [],
    ...overrides,
  };
}
