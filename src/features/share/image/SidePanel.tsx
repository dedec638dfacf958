import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StorySide } from '@/core/stories';
import { FACE_COLORS } from '@/features/news/card/faceColors';
import { Card } from '@/ui/Card';
import { IdiomMeaning } from '@/ui/idioms/IdiomMeaning';
import { IdiomSentence } from '@/ui/idioms/IdiomSentence';
import { RubyIdiom } from '@/ui/idioms/RubyIdiom';
import { LabelledSeal } from '@/ui/idioms/Seal';
import { Crow } from '@/ui/mascots/Crow';
import { Magpie } from '@/ui/mascots/Magpie';
import { SpeechBubble } from '@/ui/SpeechBubble';
import { Text } from '@/ui/Text';
import { usePalette } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

import { PANEL_CONTENT_WIDTH, PANEL_PADDING } from './metrics';

const IDIOM_SIZE = 58;
const MASCOT_SIZE = 68;
const SEAL_COLUMN_WIDTH = 60;

export function SidePanel({ side }: { side: StorySide }): ReactNode {
  const { tone, idiom, translation } = side;
  const colors = FACE_COLORS[tone];
  const backgroundColor = usePalette()[colors.surface];
  return (
    <Card style={{ paddingHorizontal: PANEL_PADDING, backgroundColor }}>
      <View style={styles.headwordRow}>
        <RubyIdiom
          idiom={idiom}
          size={IDIOM_SIZE}
          maxWidth={PANEL_CONTENT_WIDTH - SEAL_COLUMN_WIDTH}
          color={colors.text}
          readingColor={colors.textMuted}
        />
        <LabelledSeal polarity={tone} size={46} color={colors.emphasis} />
      </View>
      <IdiomMeaning idiom={idiom} color={colors.text} style={styles.meaning} />
      <View style={styles.rewriteRow}>
        {tone === 'positive' ? (
          <Magpie size={MASCOT_SIZE} pose="cheering" />
        ) : (
          <Crow size={MASCOT_SIZE} />
        )}
        <SpeechBubble background={colors.panel} style={styles.bubble}>
          <IdiomSentence
            sentence={side.text}
            idiomText={idiom.text}
            color={colors.text}
            idiomColor={colors.emphasis}
          />
          {translation && (
            <Text color={colors.textMuted} language={translation.language}>
              {translation.text}
            </Text>
          )}
        </SpeechBubble>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  headwordRow: { flexDirection: 'row', justifyContent: 'space-between' },
  sealColumn: {
    minWidth: SEAL_COLUMN_WIDTH,
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.md,
  },
  meaning: { fontSize: 18, lineHeight: 26 },
  rewriteRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  bubble: { flex: 1, gap: spacing.xs },
});
