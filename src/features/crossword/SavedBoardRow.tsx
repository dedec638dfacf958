import { router } from 'expo-router';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import {
  type Board,
  BOARD_SIZE,
  countFinishedEntries,
  type CrosswordBoard,
  getCharacter,
  getPosition,
  listCells,
} from '@/core/crossword/board';
import { formatAge } from '@/i18n/dates';
import { useLanguage, useTranslate } from '@/i18n/translate';
import { useNow } from '@/ui/clock';
import { IconButton } from '@/ui/IconButton';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { createStyles, usePalette } from '@/ui/theme';
import { radius, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

import { deleteSavedBoards } from './savedBoardActions';

const THUMBNAIL_SIZE = 40;

export function SavedBoardRow({ board }: { board: CrosswordBoard }): ReactNode {
  const styles = useStyles();
  const translate = useTranslate();
  const age = formatAge(board.updatedAt, useNow(), useLanguage());
  const title = translate('practice.resume', {
    count: countFinishedEntries(board),
    total: board.entries.length,
  });
  return (
    <View style={styles.row}>
      <Touchable
        label={`${title}, ${age}`}
        onPress={() => router.navigate({ pathname: '/crossword', params: { boardId: board.id } })}
        style={styles.resumeAction}
      >
        <BoardThumbnail board={board} />
        <View style={layout.fill}>
          <Text variant="bodyBold" color="link">
            {title}
          </Text>
          <Text variant="caption" color="textMuted">
            {age}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon={Trash2}
        variant="muted"
        label={translate('crossword.saved.delete')}
        onPress={() => deleteSavedBoards([board], translate('crossword.saved.deleted'))}
      />
    </View>
  );
}

function BoardThumbnail({ board }: { board: Board }): ReactNode {
  const palette = usePalette();
  const cells = [...new Set(board.entries.flatMap(listCells))];
  return (
    <Svg width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} viewBox={`0 0 ${BOARD_SIZE} ${BOARD_SIZE}`}>
      {cells.map((cell) => {
        const { row, col } = getPosition(cell);
        const opacity = getCharacter(board, cell) ? 1 : 0.35;
        return (
          <Rect
            key={cell}
            x={col}
            y={row}
            width={0.86}
            height={0.86}
            rx={0.2}
            fill={palette.link}
            opacity={opacity}
          />
        );
      })}
    </Svg>
  );
}

const useStyles = createStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.button,
    backgroundColor: palette.primarySurface,
  },
  resumeAction: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
  },
}));
