import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  type Board,
  getCellNumber,
  getCellStatus,
  getCharacter,
  getPosition,
  listEntriesAt,
} from '@/core/crossword/board';
import { useTranslate } from '@/i18n/translate';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { createStyles } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { formatEntryName } from './labels';

export const CELL_RADIUS = 8;

interface BoardCellProps {
  board: Board;
  cell: number;
  size: number;
  isInSelectedWord: boolean;
  isCursor: boolean;
  onPress: () => void;
}

export function BoardCell({
  board,
  cell,
  size,
  isInSelectedWord,
  isCursor,
  onPress,
}: BoardCellProps): ReactNode {
  const styles = useStyles();
  const translate = useTranslate();
  const { row, col } = getPosition(cell);
  const character = getCharacter(board, cell);
  const status = getCellStatus(board, cell);
  const number = getCellNumber(board, cell);
  const labelParts = [
    translate('crossword.cell.position', { row: row + 1, col: col + 1 }),
    character || translate('crossword.cell.empty'),
    status && translate(`crossword.status.${status}`),
    ...listEntriesAt(board, cell).map((entry) => formatEntryName(board, entry, translate)),
  ];
  return (
    <Touchable
      testID="cell"
      label={labelParts.filter(Boolean).join(', ')}
      accessibilityState={{ selected: isCursor }}
      onPress={onPress}
      style={styles.cell}
    >
      <View
        style={[
          styles.frame,
          isInSelectedWord && styles.selectedFill,
          status && styles[status],
          isInSelectedWord && styles.selectedBorder,
          isCursor && styles.cursor,
        ]}
      />
      <Text
        variant="idiom"
        allowFontScaling={false}
        style={{ fontSize: size * 0.6, lineHeight: size * 0.8 }}
      >
        {character}
      </Text>
      {number > 0 && (
        <Text
          variant="label"
          language="en"
          color="textMuted"
          allowFontScaling={false}
          style={styles.number}
        >
          {number}
        </Text>
      )}
      {status === 'incorrect' && (
        <View style={styles.mark}>
          <Icon icon={X} color="incorrectSurface" size={10} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  frame: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1.5,
    borderRadius: CELL_RADIUS,
    borderColor: palette.outline,
  },
  selectedFill: { backgroundColor: palette.primarySurface },
  selectedBorder: { borderColor: palette.link },
  cursor: { borderWidth: 3 },
  given: { backgroundColor: palette.divider },
  solved: { backgroundColor: palette.correctSurface, borderColor: palette.correctSurface },
  revealed: { backgroundColor: palette.incorrectSurface, borderColor: palette.incorrectSurface },
  incorrect: { backgroundColor: palette.incorrectSurface, borderColor: palette.incorrectText },
  number: { position: 'absolute', top: 2, left: 4, fontSize: 9, lineHeight: 11 },
  mark: {
    position: 'absolute',
    top: -1,
    right: -1,
    padding: 2,
    borderRadius: 7,
    backgroundColor: palette.incorrectText,
  },
}));
