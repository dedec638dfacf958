import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { alignReading, breakIntoLines, type Headword, type Reading } from '@/core/readings';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

const COLUMN_GAP = spacing.xs;
const COMMA_WIDTH = 23;
// The gutter and the card's padding, on both sides.
const HORIZONTAL_INSET = 4 * spacing.lg;

export interface CharacterCell {
  character: string;
  reading: Reading;
  /** The character's index in the headword. */
  index: number;
  width: number;
}

interface CharacterGridProps {
  headword: Headword;
  /** What a screen reader says. */
  label: string;
  renderCell: (cell: CharacterCell) => ReactNode;
}

/** Equal columns across a card, so that every reading of an idiom lines up with its characters. */
export function CharacterGrid({ headword, label, renderCell }: CharacterGridProps): ReactNode {
  const characters = alignReading(headword);
  const lines = breakIntoLines(characters);
  const columnCount = Math.max(...lines.map((line) => line.filter((item) => item.reading).length));
  const commaWidth = characters.every((item) => item.reading) ? 0 : COMMA_WIDTH / 2;
  const gridWidth = useWindowDimensions().width - HORIZONTAL_INSET - commaWidth;
  const width = (gridWidth - COLUMN_GAP * (columnCount - 1)) / columnCount;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      accessibilityLanguage="zh-TW"
      style={styles.grid}
    >
      {lines.map((line, lineIndex) => (
        <View key={lineIndex} style={styles.line}>
          {line.map((item) => {
            const { character, reading } = item;
            const index = characters.indexOf(item);
            return reading ? (
              <View key={index} style={{ width }}>
                {renderCell({ character, reading, index, width })}
              </View>
            ) : (
              <Text
                key={index}
                variant="idiom"
                color="textMuted"
                allowFontScaling={false}
                style={styles.comma}
              >
                {character}
              </Text>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.sm },
  line: { flexDirection: 'row', gap: COLUMN_GAP },
  // The comma hangs halfway into the card's padding.
  comma: { width: COMMA_WIDTH, marginLeft: -COLUMN_GAP, alignSelf: 'center' },
});
