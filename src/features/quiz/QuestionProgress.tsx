import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslate } from '@/i18n/translate';
import { useSettings } from '@/storage/settings';
import { buildPalette } from '@/ui/palettes';
import { Text } from '@/ui/Text';
import { usePalette } from '@/ui/theme';
import { MAX_CHROME_FONT_SCALE, radius, spacing } from '@/ui/tokens';

interface QuestionProgressProps {
  /** Whether each answer so far is correct. */
  grades: readonly boolean[];
  questionIndex: number;
  questionCount: number;
}

export function QuestionProgress({
  grades,
  questionIndex,
  questionCount,
}: QuestionProgressProps): ReactNode {
  const translate = useTranslate();
  const palette = usePalette();
  const themeColor = useSettings((settings) => settings.themeColor);
  // The backdrop is dark in both color schemes.
  const { correctText, incorrectText } = buildPalette(themeColor, 'dark');

  function getSegmentColor(index: number): string {
    if (index < grades.length) return grades[index] ? correctText : incorrectText;
    return index === questionIndex ? palette.onPrimary : palette.primary;
  }

  return (
    <View
      accessible
      role="progressbar"
      aria-label={translate('quiz.progress', { count: questionIndex + 1, total: questionCount })}
      style={styles.bar}
    >
      {Array.from({ length: questionCount }, (_, index) => (
        <View key={index} style={[styles.segment, { backgroundColor: getSegmentColor(index) }]} />
      ))}
      <Text
        variant="heading"
        language="en"
        color="onPrimary"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.position}
      >
        {questionIndex + 1} / {questionCount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  segment: { flex: 1, height: spacing.sm, borderRadius: radius.round },
  position: { marginLeft: spacing.sm },
});
