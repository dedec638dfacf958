import { type ReactNode, useEffect, useMemo } from 'react';

import { queryClient } from '@/api/queryClient';
import { findNewBoard } from '@/core/crossword/generator';
import { collectLearnedIdiomIds } from '@/core/progress';
import type { IdiomList } from '@/core/quiz/idiomRelations';
import { createSeed } from '@/core/random';
import { storiesQuery } from '@/features/news/storiesQuery';
import { TooFewIdioms } from '@/features/practice/TooFewIdioms';
import { useLanguage } from '@/i18n/translate';
import { addBoard, crosswordBoards } from '@/storage/crosswordBoards';
import { favorites } from '@/storage/favorites';
import { learnDays } from '@/storage/learnDays';
import { wrongItems } from '@/storage/wrongItems';

import { BoardSkeleton } from './BoardSkeleton';

function collectFamiliarIds(): Set<string> {
  const storyIdioms = queryClient.getQueryData(storiesQuery.queryKey)?.idioms ?? [];
  return new Set([
    ...collectLearnedIdiomIds(learnDays.useRecords.getState()),
    ...favorites.listRecords().map(({ idiomId }) => idiomId),
    ...wrongItems.listRecords().map(({ refId }) => refId),
    ...storyIdioms.map(({ id }) => id),
  ]);
}

/** Stores a new board as `boardId`, or shows why there can be none. */
export function NewBoard({ boardId, idioms }: { boardId: string; idioms: IdiomList }): ReactNode {
  const language = useLanguage();
  const board = useMemo(
    () =>
      findNewBoard({
        idioms,
        language,
        familiarIds: collectFamiliarIds(),
        previousBoards: crosswordBoards.listRecords(),
        createSeed,
      }),
    [idioms, language],
  );
  useEffect(() => {
    if (board) addBoard(boardId, board);
  }, [boardId, board]);
  return board ? <BoardSkeleton /> : <TooFewIdioms />;
}
