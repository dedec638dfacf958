import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { isBoardComplete } from '@/core/crossword/board';
import { isBoardVisible } from '@/core/crossword/savedBoards';
import { TitledScreen } from '@/features/practice/TitledScreen';
import { usePracticeIdioms } from '@/features/practice/usePracticeIdioms';
import { useTranslate } from '@/i18n/translate';
import { crosswordBoards } from '@/storage/crosswordBoards';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';

import { BoardResults } from './BoardResults';
import { BoardScreen } from './BoardScreen';
import { BoardSkeleton } from './BoardSkeleton';
import { NewBoard } from './NewBoard';
import { useSavedBoardLimit } from './savedBoardActions';

/** Starts a new board, or resumes the one that the `boardId` parameter names. */
export function CrosswordScreen(): ReactNode {
  const translate = useTranslate();
  const params = useLocalSearchParams<{ boardId?: string }>();
  const [boardId, setBoardId] = useState(
    () => crosswordBoards.getRecord(params.boardId ?? '')?.id ?? randomUUID(),
  );
  const board = crosswordBoards.useRecords((boards) => boards.get(boardId));
  const { idioms, catalogStatus } = usePracticeIdioms();
  const startBoard = (): void => setBoardId(randomUUID());
  useSavedBoardLimit(idioms);

  if (board && isBoardVisible(board, idioms)) {
    return isBoardComplete(board) ? (
      <BoardResults board={board} idioms={idioms} onRestart={startBoard} />
    ) : (
      <BoardScreen board={board} idioms={idioms} />
    );
  }

  function renderPlaceholder(): ReactNode {
    if (catalogStatus === 'loading') return <BoardSkeleton />;
    if (!board) return <NewBoard boardId={boardId} idioms={idioms} />;
    return (
      <EmptyState
        pose="asleep"
        title={translate('crossword.hidden.title')}
        message={translate('crossword.hidden.message')}
      >
        <Button label={translate('crossword.newBoard')} onPress={startBoard} />
      </EmptyState>
    );
  }
  return <TitledScreen titleKey="crossword.title">{renderPlaceholder()}</TitledScreen>;
}
