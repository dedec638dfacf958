import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { IdiomSummary } from '@/api/generated/types.gen';
import { SpeakIdiomButton } from '@/features/speech/SpeakButton';
import { useTranslate } from '@/i18n/translate';
import { RubyIdiom } from '@/ui/idioms/RubyIdiom';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { usePalette } from '@/ui/theme';
import { idiomSize, MIN_TOUCH_SIZE, radius, spacing } from '@/ui/tokens';

interface FinishedWordProps {
  idiom: IdiomSummary;
  isSolved: boolean;
}

/** Replaces the tiles while the selected word is solved or revealed. */
export function FinishedWord({ idiom, isSolved }: FinishedWordProps): ReactNode {
  const translate = useTranslate();
  const backgroundColor = usePalette()[isSolved ? 'correctSurface' : 'incorrectSurface'];
  const maxWidth = useWindowDimensions().width - 4 * spacing.lg - MIN_TOUCH_SIZE;
  return (
    <View style={[styles.panel, { backgroundColor }]}>
      <View style={[layout.row, styles.wordRow]}>
        <RubyIdiom idiom={idiom} size={idiomSize.medium} maxWidth={maxWidth} />
        <SpeakIdiomButton idiom={idiom} variant="surface" />
      </View>
      {!isSolved && (
        <Text variant="label" color="incorrectText" allowFontScaling={false}>
          {translate('quiz.feedback.added')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.option,
  },
  wordRow: { justifyContent: 'space-between' },
});
