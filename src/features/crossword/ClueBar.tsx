import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import type { IdiomSummary } from '@/api/generated/types.gen';
import { type Board, type CrosswordEntry, isEntryIncorrect } from '@/core/crossword/board';
import { ClueText } from '@/features/practice/ClueText';
import { useTranslate } from '@/i18n/translate';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { createStyles } from '@/ui/theme';
import { MAX_CHROME_FONT_SCALE, radius, spacing } from '@/ui/tokens';

/** The name and two lines. The height ignores the clue's length, so the board never moves. */
const BASE_HEIGHT = 76;
const MAX_HEIGHT_SCALE = 1.6;

interface ClueBarProps {
  board: Board;
  entry: CrosswordEntry;
  entryName: string;
  idiom: IdiomSummary;
  onStep: (step: 1 | -1) => void;
}

export function ClueBar({ board, entry, entryName, idiom, onStep }: ClueBarProps): ReactNode {
  const styles = useStyles();
  const translate = useTranslate();
  const height = BASE_HEIGHT * Math.min(useWindowDimensions().fontScale, MAX_HEIGHT_SCALE);
  const status = isEntryIncorrect(board, entry) ? 'incorrect' : entry.outcome;
  const statusColor = status === 'solved' ? 'correctText' : 'incorrectText';
  return (
    <View testID="clue" style={[styles.bar, { height }]}>
      <IconButton
        icon={ChevronLeft}
        variant="plain"
        label={translate('crossword.previousClue')}
        onPress={() => onStep(-1)}
      />
      <ScrollView
        key={idiom.id}
        persistentScrollbar
        style={styles.scroller}
        contentContainerStyle={styles.clue}
      >
        <Text
          variant="label"
          color={status ? statusColor : 'textMuted'}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {status ? `${entryName} · ${translate(`crossword.status.${status}`)}` : entryName}
        </Text>
        <ClueText idiom={idiom} />
      </ScrollView>
      <IconButton
        icon={ChevronRight}
        variant="plain"
        label={translate('crossword.nextClue')}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  bar: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.option,
    backgroundColor: palette.surface,
  },
  scroller: { flex: 1, alignSelf: 'stretch' },
  clue: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.xs },
}));
