import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { IdiomSummary } from '@/api/generated/types.gen';
import { openIdiom } from '@/features/navigation';
import { SpeakIdiomButton } from '@/features/speech/SpeakButton';
import { useTranslate } from '@/i18n/translate';
import { RubyIdiom } from '@/ui/idioms/RubyIdiom';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { usePalette } from '@/ui/theme';
import { idiomSize, MIN_TOUCH_SIZE, radius, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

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
        <Touchable label={idiom.text} onPress={() => openIdiom(idiom.id)} style={styles.idiomLink}>
          <RubyIdiom idiom={idiom} size={idiomSize.medium} maxWidth={maxWidth} />
        </Touchable>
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
  idiomLink: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
