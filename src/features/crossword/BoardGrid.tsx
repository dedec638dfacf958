import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { BOARD_SIZE, buildGrid, getEntry, listCells } from '@/core/crossword/board';
import type { PlayState } from '@/core/crossword/selection';
import { createStyles } from '@/ui/theme';
import { radius, spacing } from '@/ui/tokens';

import { BoardCell, CELL_RADIUS } from './BoardCell';

const CELL_GAP = 2;

export function useFullGridSize(): number {
  return useWindowDimensions().width - 2 * spacing.lg;
}

/** As wide as the screen allows. It shrinks where the clue and the tiles need the height. */
export function BoardGrid({
  board,
  selection,
  onPressCell,
}: PlayState & { onPressCell: (cell: number) => void }): ReactNode {
  const styles = useStyles();
  const fullSize = useFullGridSize();
  const [size, setSize] = useState(fullSize);
  const wordCells = new Set(board.entries.flatMap(listCells));
  const selectedCells = listCells(getEntry(board, selection.entryIndex));

  function renderCell(cell: number): ReactNode {
    if (!wordCells.has(cell)) return <View key={cell} style={styles.unusedCell} />;
    return (
      <BoardCell
        key={cell}
        board={board}
        cell={cell}
        size={size / BOARD_SIZE}
        isInSelectedWord={selectedCells.includes(cell)}
        isCursor={cell === selection.cell}
        onPress={() => onPressCell(cell)}
      />
    );
  }

  return (
    <View
      testID="board"
      style={[styles.grid, { height: fullSize, width: size }]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout.height)}
    >
      {buildGrid(renderCell).map((cells, row) => (
        <View key={row} style={styles.row}>
          {cells}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  grid: {
    flexShrink: 1,
    alignSelf: 'center',
    gap: CELL_GAP,
    padding: 6,
    borderRadius: radius.chip,
    backgroundColor: palette.surface,
  },
  row: { flex: 1, flexDirection: 'row', gap: CELL_GAP },
  unusedCell: { flex: 1, borderRadius: CELL_RADIUS, backgroundColor: palette.inset, opacity: 0.6 },
}));
