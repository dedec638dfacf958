import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LAYOUT_WIDTH, selectSides, type SideSelection } from '@/core/sharing';
import type { Story } from '@/core/stories';
import { StoryMarks } from '@/features/news/card/StoryMarks';
import { layout } from '@/ui/layout';
import { DEFAULT_THEME, type Theme, ThemeContext } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

import { DictionaryCredit } from './DictionaryCredit';
import { ImageHeader } from './ImageHeader';
import { IMAGE_GUTTER } from './metrics';
import { SidePanel } from './SidePanel';
import { SourcePanel } from './SourcePanel';

const IMAGE_THEME: Theme = { ...DEFAULT_THEME, allowFontScaling: false };

interface ShareImageProps {
  story: Story;
  selection: SideSelection;
}

/** The card laid out for sharing. Its width, colors and text size are the same on every phone. */
export const ShareImage = memo(function ShareImage({
  story,
  selection,
}: ShareImageProps): ReactNode {
  const sides = selectSides(story, selection);
  return (
    <ThemeContext value={IMAGE_THEME}>
      <View style={styles.image}>
        <ImageHeader story={story} />
        <View style={styles.body}>
          {sides.map((side) => (
            <SidePanel key={side.tone} side={side} />
          ))}
          <SourcePanel story={story} />
          <View style={[layout.wrappingRow, styles.credits]}>
            <StoryMarks story={story} color="textMuted" />
            <DictionaryCredit idioms={sides.map((side) => side.idiom)} />
          </View>
        </View>
      </View>
    </ThemeContext>
  );
});

const styles = StyleSheet.create({
  image: { width: LAYOUT_WIDTH, backgroundColor: IMAGE_THEME.palette.background },
  body: { gap: spacing.lg, paddingHorizontal: IMAGE_GUTTER, paddingVertical: spacing.lg },
  credits: { justifyContent: 'space-between', paddingHorizontal: spacing.xs },
});
