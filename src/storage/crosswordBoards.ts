import { z } from 'zod';

import {
  type Board,
  BOARD_SIZE,
  type CrosswordBoard,
  isBoardComplete,
} from '@/core/crossword/board';
import { listNewlyFinishedEntries } from '@/core/crossword/moves';
import { listObsoleteBoards } from '@/core/crossword/savedBoards';

import { createCollection } from './collection';
import { recordLearnEvent } from './learnDays';
import { recordMiss } from './wrongItems';

const entrySchema = z.object({
  idiomId: z.string(),
  row: z.int(),
  col: z.int(),
  dir: z.enum(['across', 'down']),
  answer: z.string(),
  tiles: z.array(z.string()),
  outcome: z.enum(['solved', 'revealed']).nullable(),
});

export const crosswordBoards = createCollection<CrosswordBoard>({
  name: 'crosswordBoards',
  schema: z.object({
    id: z.string(),
    seed: z.int(),
    size: z.literal(BOARD_SIZE),
    entries: z.array(entrySchema).nonempty(),
    filled: z.array(z.array(z.string())),
    givenCells: z.array(z.int()),
    incorrectCells: z.array(z.int()),
    updatedAt: z.number(),
    completedAt: z.number().nullable(),
  }),
  getKey: (board) => board.id,
});

/** An untouched board is stored too, so that the next one differs from it after a restart. */
export function addBoard(id: string, board: Board): void {
  const now = Date.now();
  const obsolete = listObsoleteBoards(crosswordBoards.listRecords());
  void crosswordBoards.deleteRecords(obsolete.map((item) => item.id));
  void crosswordBoards.putRecords([{ ...board, id, updatedAt: now, completedAt: null }]);
}

/** Saves a move. A word that it solved counts as learned, and one that it revealed as missed. */
export function saveMove(id: string, board: Board): void {
  const previous = crosswordBoards.getRecord(id);
  if (!previous) return;
  for (const { idiomId, outcome } of listNewlyFinishedEntries(previous, board)) {
    if (outcome === 'solved') recordLearnEvent({ idiomId, source: 'crossword' });
    else recordMiss({ kind: 'crossword', refId: idiomId });
  }
  const now = Date.now();
  const completedAt = isBoardComplete(board) ? now : null;
  void crosswordBoards.putRecords([{ ...board, id, updatedAt: now, completedAt }]);
}
