import type { IdiomSummary } from '@/api/generated/types.gen';

import { type IdiomList, indexById } from '../quiz/idiomRelations';
import { type Board, type CrosswordBoard, type CrosswordEntry, hasProgress } from './board';

const MAX_COMPLETED_COUNT = 10;

export function isBoardVisible(board: Board, visibleIdioms: IdiomList): boolean {
  const idiomsById = indexById(visibleIdioms);
  return board.entries.every(({ idiomId }) => idiomsById.has(idiomId));
}

/** For an entry of a board that has passed `isBoardVisible`. */
export function getEntryIdiom({ idiomId }: CrosswordEntry, visibleIdioms: IdiomList): IdiomSummary {
  const idiom = indexById(visibleIdioms).get(idiomId);
  if (!idiom) throw new RangeError(`idiomId ${idiomId} is not in visibleIdioms`);
  return idiom;
}

function sortLatestFirst(boards: Iterable<CrosswordBoard>): CrosswordBoard[] {
  return [...boards].sort((first, second) => second.updatedAt - first.updatedAt);
}

/** Returns the unfinished boards that have progress and can be shown, last played first. */
export function listResumableBoards(
  boards: Iterable<CrosswordBoard>,
  visibleIdioms: IdiomList,
): CrosswordBoard[] {
  return sortLatestFirst(boards).filter(
    (board) =>
      board.completedAt === null && hasProgress(board) && isBoardVisible(board, visibleIdioms),
  );
}

/** Returns the boards whose deletion loses no progress: untouched ones and old completed ones. */
export function listObsoleteBoards(boards: readonly CrosswordBoard[]): CrosswordBoard[] {
  const completed = sortLatestFirst(boards).filter(({ completedAt }) => completedAt !== null);
  return [
    ...boards.filter((board) => !hasProgress(board)),
    ...completed.slice(MAX_COMPLETED_COUNT),
  ];
}
