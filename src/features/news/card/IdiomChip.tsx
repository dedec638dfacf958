import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StorySide, Tone } from '@/core/stories';
import { useLanguage } from '@/i18n/translate';
import { LabelledSeal } from '@/ui/idioms/Seal';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { usePalette } from '@/ui/theme';
import { MAX_CHROME_FONT_SCALE, MIN_TOUCH_SIZE, radius, spacing } from '@/ui/tokens';

import { FACE_COLORS } from './faceColors';
import { IdiomLink } from './IdiomLink';

interface IdiomChipProps {
  side: StorySide;
  /** The tone of the face that the chip lies on. */
  faceTone: Tone;
  storyId: string;
}

export function IdiomChip({ side, faceTone, storyId }: IdiomChipProps): ReactNode {
  const hasPinyin = useLanguage() !== 'zh-Hant';
  const colors = FACE_COLORS[faceTone];
  const backgroundColor = usePalette()[side.tone === faceTone ? colors.panel : colors.inset];
  return (
    <IdiomLink side={side} storyId={storyId} style={[layout.row, styles.chip, { backgroundColor }]}>
      <LabelledSeal polarity={side.tone} color={colors.textMuted} />
      <View style={layout.shrink}>
        <Text variant="idiom" color={colors.text} maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {side.idiom.text}
        </Text>
        {hasPinyin && (
          <Text
            variant="pinyin"
            color={colors.textMuted}
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            style={styles.pinyin}
          >
            {side.idiom.pinyin}
          </Text>
        )}
      </View>
    </IdiomLink>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.chip,
  },
  pinyin: { fontSize: 11, lineHeight: 15, marginTop: -2, marginBottom: 2 },
});
