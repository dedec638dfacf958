import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { StorySide } from '@/core/stories';
import { Icon } from '@/ui/Icon';
import { IdiomMeaning } from '@/ui/idioms/IdiomMeaning';
import { RubyIdiom } from '@/ui/idioms/RubyIdiom';
import { LabelledSeal } from '@/ui/idioms/Seal';
import { layout } from '@/ui/layout';
import { usePalette } from '@/ui/theme';
import { idiomSize, radius, spacing } from '@/ui/tokens';

import { FACE_COLORS } from './faceColors';
import { IdiomLink } from './IdiomLink';

const SEAL_COLUMN_WIDTH = 54;
// The gutter, the card's padding and the panel's padding, on both sides.
const HORIZONTAL_INSET = 2 * (spacing.lg + spacing.lg + spacing.md);

export function IdiomPanel({ side, storyId }: { side: StorySide; storyId: string }): ReactNode {
  const { width } = useWindowDimensions();
  const colors = FACE_COLORS[side.tone];
  const backgroundColor = usePalette()[colors.panel];
  return (
    <IdiomLink side={side} storyId={storyId} style={[styles.panel, { backgroundColor }]}>
      <View style={styles.headwordRow}>
        <RubyIdiom
          idiom={side.idiom}
          size={idiomSize.large}
          maxWidth={width - HORIZONTAL_INSET - SEAL_COLUMN_WIDTH}
          color={colors.text}
          readingColor={colors.textMuted}
        />
        <LabelledSeal polarity={side.tone} size={30} color={colors.emphasis} />
      </View>
      <View style={layout.row}>
        <IdiomMeaning idiom={side.idiom} color={colors.text} style={layout.fill} />
        <Icon icon={ChevronRight} color={colors.text} size={20} />
      </View>
    </IdiomLink>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, padding: spacing.md, borderRadius: radius.option },
  headwordRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
