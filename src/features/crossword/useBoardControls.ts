import { useState } from 'react';

import { type CrosswordBoard, isEntryIncorrect } from '@/core/crossword/board';
import { checkBoard, listNewlyFinishedEntries, revealEntry } from '@/core/crossword/moves';
import {
  enterCharacter,
  eraseCharacter,
  type PlayState,
  selectAdjacentEntry,
  selectAfterCheck,
  selectCell,
  selectEntry,
  type Selection,
} from '@/core/crossword/selection';
import { playAnswerHaptic } from '@/features/practice/haptics';
import { translateMessage } from '@/i18n/translate';
import { saveMove } from '@/storage/crosswordBoards';

interface BoardControls {
  selection: Selection;
  /** The outcome of a check in words, until the next move. */
  checkResult: string | null;
  pressCell: (cell: number) => void;
  stepClue: (step: 1 | -1) => void;
  pressTile: (character: string) => void;
  pressErase: () => void;
  checkWords: () => void;
  revealWord: () => void;
}

/** The moves on an unfinished `board`. Each one is saved as it is made. */
export function useBoardControls(board: CrosswordBoard): BoardControls {
  const firstOpenIndex = board.entries.findIndex(({ outcome }) => !outcome);
  const [selection, setSelection] = useState(() => selectEntry(board, firstOpenIndex));
  const [checkResult, setCheckResult] = useState<string | null>(null);
  const state = { board, selection };

  function moveSelection(nextSelection: Selection): void {
    setSelection(nextSelection);
    setCheckResult(null);
  }

  function applyState(nextState: PlayState): void {
    saveMove(board.id, nextState.board);
    moveSelection(nextState.selection);
  }

  function checkWords(): void {
    const checked = checkBoard(board);
    const solvedCount = listNewlyFinishedEntries(board, checked).length;
    const incorrectCount = checked.entries.filter((item) => isEntryIncorrect(checked, item)).length;
    playAnswerHaptic(incorrectCount === 0);
    applyState({ board: checked, selection: selectAfterCheck({ board: checked, selection }) });
    setCheckResult(translateMessage('crossword.checkResult', { solvedCount, incorrectCount }));
  }

  return {
    selection,
    checkResult,
    pressCell: (cell) => moveSelection(selectCell(state, cell)),
    stepClue: (step) => moveSelection(selectAdjacentEntry(state, step)),
    pressTile: (character) => applyState(enterCharacter(state, character)),
    pressErase: () => applyState(eraseCharacter(state)),
    checkWords,
    revealWord: () => saveMove(board.id, revealEntry(board, selection.entryIndex)),
  };
}
