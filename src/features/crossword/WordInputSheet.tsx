import { Redirect, useLocalSearchParams } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IdiomSummary } from '@/api/generated/types.gen';
import {
  type CrosswordBoard,
  type CrosswordEntry,
  getCharacter,
  isCellLocked,
  listCells,
} from '@/core/crossword/board';
import { parseTypedWord, writeWord } from '@/core/crossword/moves';
import { getEntryIdiom, isBoardVisible } from '@/core/crossword/savedBoards';
import { useVisibleIdioms } from '@/features/catalog/useCatalog';
import { ClueText } from '@/features/practice/ClueText';
import { useTranslate } from '@/i18n/translate';
import { crosswordBoards, saveMove } from '@/storage/crosswordBoards';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { layout } from '@/ui/layout';
import { navigateBack } from '@/ui/navigation';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';

import { formatEntryName } from './labels';

export function WordInputSheet(): ReactNode {
  const { boardId, entryIndex } = useLocalSearchParams<{ boardId: string; entryIndex: string }>();
  const board = crosswordBoards.useRecords((boards) => boards.get(boardId));
  const idioms = useVisibleIdioms();
  const entry = board?.entries[Number(entryIndex)];
  if (!board || !entry || !isBoardVisible(board, idioms)) return <Redirect href="/practice" />;
  return <WordForm board={board} entry={entry} idiom={getEntryIdiom(entry, idioms)} />;
}

interface WordFormProps {
  board: CrosswordBoard;
  entry: CrosswordEntry;
  idiom: IdiomSummary;
}

function WordForm({ board, entry, idiom }: WordFormProps): ReactNode {
  const translate = useTranslate();
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);
  const pattern = listCells(entry).map((cell) =>
    isCellLocked(board, cell) ? getCharacter(board, cell) : '○',
  );

  function submitWord(): void {
    const typed = parseTypedWord(board, entry, text);
    if (typed.status !== 'valid')
      return setError(translate(`crossword.typing.${typed.status}`, typed));
    saveMove(board.id, writeWord(board, entry, typed.word));
    navigateBack();
  }

  return (
    <Sheet
      title={formatEntryName(board, entry, translate)}
      footer={
        <>
          {error !== null && <Banner icon={CircleAlert} message={error} />}
          <View style={layout.row}>
            <TextField
              autoFocus
              autoCapitalize="none"
              returnKeyType="done"
              submitBehavior="submit"
              label={translate('crossword.typing.field')}
              placeholder={pattern.join(' ')}
              onChangeText={setText}
              onSubmitEditing={submitWord}
              style={styles.field}
            />
            <Button
              size="compact"
              label={translate('crossword.typing.submit')}
              onPress={submitWord}
              style={styles.button}
            />
          </View>
        </>
      }
    >
      <ClueText idiom={idiom} />
      <Text variant="caption" color="textMuted">
        {translate('crossword.typing.hint')}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, minWidth: 0 },
  button: { alignSelf: 'stretch' },
});
