import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { countFinishedEntries, type CrosswordBoard, getEntry } from '@/core/crossword/board';
import { listCheckableEntries } from '@/core/crossword/moves';
import { getEntryIdiom } from '@/core/crossword/savedBoards';
import type { IdiomList } from '@/core/quiz/idiomRelations';
import { buildClue } from '@/core/quiz/prompts';
import { HeaderCounter } from '@/features/practice/HeaderCounter';
import { useIsShortScreen } from '@/features/practice/useIsShortScreen';
import { useLanguage, useTranslate } from '@/i18n/translate';
import { Header } from '@/ui/Header';
import { Screen } from '@/ui/Screen';
import { MIN_TOUCH_SIZE, spacing } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/useAnnouncement';

import { BoardActions } from './BoardActions';
import { BoardGrid } from './BoardGrid';
import { ClueBar } from './ClueBar';
import { FinishedWord } from './FinishedWord';
import { formatEntryName } from './labels';
import { KEY_GAP, TilePad } from './TilePad';
import { useBoardControls } from './useBoardControls';

const REGULAR_METRICS = { gap: spacing.md, keyHeight: 54 };
const SHORT_METRICS = { gap: 6, keyHeight: MIN_TOUCH_SIZE };

export function BoardScreen({
  board,
  idioms,
}: {
  board: CrosswordBoard;
  idioms: IdiomList;
}): ReactNode {
  const translate = useTranslate();
  const isShortScreen = useIsShortScreen();
  const { gap, keyHeight } = isShortScreen ? SHORT_METRICS : REGULAR_METRICS;
  const paddingBottom = useSafeAreaInsets().bottom + gap;
  const controls = useBoardControls(board);
  const { entryIndex } = controls.selection;
  const entry = getEntry(board, entryIndex);
  const entryName = formatEntryName(board, entry, translate);
  const idiom = getEntryIdiom(entry, idioms);
  const progress = { count: countFinishedEntries(board), total: board.entries.length };
  const progressText = `${progress.count} / ${progress.total}`;

  const clue = buildClue(idiom, useLanguage());
  // A check moves the selection, and a second announcement would cut off its result.
  useAnnouncement([controls.checkResult, entryName, clue.text].filter(Boolean).join(' '));

  function openKeyboard(): void {
    router.navigate({
      pathname: '/sheets/crossword-word',
      params: { boardId: board.id, entryIndex },
    });
  }

  const actions = (
    <BoardActions
      isInHeader={isShortScreen}
      isWordFinished={entry.outcome !== null}
      canCheck={listCheckableEntries(board).length > 0}
      onReveal={controls.revealWord}
      onCheck={controls.checkWords}
      onNext={() => controls.stepClue(1)}
    />
  );
  return (
    <Screen>
      {isShortScreen ? (
        <Header
          hasBackButton
          title={progressText}
          titleLanguage="en"
          actions={actions}
          style={styles.shortHeader}
        />
      ) : (
        <Header
          hasBackButton
          title={translate('crossword.title')}
          actions={
            <HeaderCounter value={progressText} label={translate('crossword.progress', progress)} />
          }
        />
      )}
      <View style={[styles.body, { gap, paddingTop: gap, paddingBottom }]}>
        <BoardGrid board={board} selection={controls.selection} onPressCell={controls.pressCell} />
        <ClueBar
          board={board}
          entry={entry}
          entryName={entryName}
          idiom={idiom}
          onStep={controls.stepClue}
        />
        <View style={{ height: 2 * keyHeight + KEY_GAP }}>
          {entry.outcome ? (
            <FinishedWord key={idiom.id} idiom={idiom} isSolved={entry.outcome === 'solved'} />
          ) : (
            <TilePad
              tiles={entry.tiles}
              onEnter={controls.pressTile}
              onErase={controls.pressErase}
              onOpenKeyboard={openKeyboard}
            />
          )}
        </View>
        {!isShortScreen && actions}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  shortHeader: { paddingBottom: spacing.sm },
  body: { flex: 1, paddingHorizontal: spacing.lg },
});
