import type { ReactNode } from 'react';

import type { Board } from '@/core/crossword/board';
import { getEntryIdiom } from '@/core/crossword/savedBoards';
import type { IdiomList } from '@/core/quiz/idiomRelations';
import { ResultRow } from '@/features/practice/ResultRow';
import { ResultsScreen } from '@/features/practice/ResultsScreen';
import { useExamplePrefetch } from '@/features/review/examples';
import { useTranslate } from '@/i18n/translate';

interface BoardResultsProps {
  board: Board;
  idioms: IdiomList;
  onRestart: () => void;
}

export function BoardResults({ board, idioms, onRestart }: BoardResultsProps): ReactNode {
  const translate = useTranslate();
  const total = board.entries.length;
  const revealed = board.entries.filter(({ outcome }) => outcome === 'revealed');
  const missedIdiomIds = revealed.map(({ idiomId }) => idiomId);
  useExamplePrefetch(missedIdiomIds);
  return (
    <ResultsScreen
      isCelebration
      exerciseName={translate('crossword.title')}
      title={translate('crossword.results.title')}
      message={translate('crossword.results.message', { count: total - revealed.length, total })}
      missedIdiomIds={missedIdiomIds}
      action={{ label: translate('crossword.newBoard'), onPress: onRestart }}
    >
      {board.entries.map((entry) => {
        const isSolved = entry.outcome === 'solved';
        return (
          <ResultRow
            key={entry.idiomId}
            idiom={getEntryIdiom(entry, idioms)}
            isSuccess={isSolved}
            status={translate(isSolved ? 'crossword.status.solved' : 'crossword.status.revealed')}
          />
        );
      })}
    </ResultsScreen>
  );
}
