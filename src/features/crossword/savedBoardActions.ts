import { useEffect, useEffectEvent } from 'react';

import { type CrosswordBoard, hasProgress } from '@/core/crossword/board';
import { listResumableBoards } from '@/core/crossword/savedBoards';
import type { IdiomList } from '@/core/quiz/idiomRelations';
import { translateMessage } from '@/i18n/translate';
import { crosswordBoards } from '@/storage/crosswordBoards';
import { showToast } from '@/ui/toast';

const MAX_SAVED_BOARD_COUNT = 3;

export function deleteSavedBoards(boards: readonly CrosswordBoard[], message: string): void {
  void crosswordBoards.deleteRecords(boards.map(({ id }) => id));
  const restoreBoards = (): void => void crosswordBoards.putRecords(boards);
  showToast({
    message,
    action: { label: translateMessage('common.undo'), onPress: restoreBoards },
  });
}

/**
 * Deletes the boards over the limit when the screen closes after starting one. During play, the
 * toast with the undo would cover the tiles.
 */
export function useSavedBoardLimit(idioms: IdiomList): void {
  const enforceLimit = useEffectEvent((earlierIds: string[]) => {
    const boards = listResumableBoards(crosswordBoards.listRecords(), idioms);
    const excessBoards = boards.slice(MAX_SAVED_BOARD_COUNT);
    if (excessBoards.length === 0 || boards.every(({ id }) => earlierIds.includes(id))) return;
    deleteSavedBoards(
      excessBoards,
      translateMessage('crossword.saved.trimmed', { count: MAX_SAVED_BOARD_COUNT }),
    );
  });
  useEffect(() => {
    const earlierBoards = crosswordBoards.listRecords().filter(hasProgress);
    return () => enforceLimit(earlierBoards.map(({ id }) => id));
  }, []);
}
