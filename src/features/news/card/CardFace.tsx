import Repeat2 from 'lucide-react-native/icons/repeat-2';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Story, StorySide } from '@/core/stories';
import { openSharePreview } from '@/features/navigation';
import { SpeakButton } from '@/features/speech/SpeakButton';
import { useTranslate } from '@/i18n/translate';
import { Card } from '@/ui/Card';
import { IconButton } from '@/ui/IconButton';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { usePalette } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

import { FACE_COLORS } from './faceColors';
import { IdiomChip } from './IdiomChip';
import { IdiomPanel } from './IdiomPanel';
import { RewriteBubble } from './RewriteBubble';
import { StoryByline } from './StoryByline';
import { StoryMarks } from './StoryMarks';
import { useMenuAction } from './useMenuAction';

interface CardFaceProps {
  story: Story;
  side: StorySide;
  /** Null in student mode, where the card has one face. */
  otherSide: StorySide | null;
  onFlip: () => void;
}

export function CardFace({ story, side, otherSide, onFlip }: CardFaceProps): ReactNode {
  const translate = useTranslate();
  const menuAction = useMenuAction(story.id);
  const colors = FACE_COLORS[side.tone];
  const backgroundColor = usePalette()[colors.surface];
  const { headline, summary } = story;
  const marks = <StoryMarks story={story} color={colors.textMuted} />;
  return (
    <Card style={[styles.face, { backgroundColor }]}>
      <View>
        <StoryByline story={story} tone={side.tone} />
        <Text
          role="heading"
          variant="title"
          color={colors.text}
          language={headline.language}
          {...menuAction}
        >
          {headline.text}
        </Text>
        <View style={styles.summary}>
          <Text color={colors.textMuted} language={summary.language} style={layout.fill}>
            {summary.text}
          </Text>
          <SpeakButton
            content={summary}
            variant={colors.plainButton}
            label={translate('news.card.playSummary')}
          />
        </View>
      </View>
      <IdiomPanel side={side} storyId={story.id} />
      <RewriteBubble side={side} />
      <View style={layout.row}>
        <View style={styles.footerStart}>
          {otherSide ? (
            <IdiomChip side={otherSide} faceTone={side.tone} storyId={story.id} />
          ) : (
            marks
          )}
        </View>
        {otherSide && (
          <IconButton
            icon={Repeat2}
            variant={colors.button}
            label={translate(
              side.tone === 'positive' ? 'news.card.flipToNegative' : 'news.card.flipToPositive',
            )}
            onPress={onFlip}
          />
        )}
        <IconButton
          icon={Share}
          variant={colors.button}
          label={translate('news.card.share')}
          onPress={() => openSharePreview(story.id)}
        />
      </View>
      {otherSide && marks}
    </Card>
  );
}

const styles = StyleSheet.create({
  face: { flexGrow: 1, paddingTop: spacing.xs, paddingBottom: spacing.md },
  summary: { flexDirection: 'row', marginTop: spacing.sm, marginRight: -spacing.md },
  footerStart: { flex: 1, alignItems: 'flex-start' },
});
