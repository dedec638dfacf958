import { type ReactNode, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { LAYOUT_WIDTH, type SideSelection } from '@/core/sharing';
import type { Story } from '@/core/stories';
import { useTranslate } from '@/i18n/translate';
import { layout } from '@/ui/layout';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { SpeechBubble } from '@/ui/SpeechBubble';
import { Text } from '@/ui/Text';
import { createStyles } from '@/ui/theme';
import { radius, spacing } from '@/ui/tokens';

import { ShareImage } from './image/ShareImage';
import { ShareActions } from './ShareActions';
import { buildShareMessage } from './shareMessage';
import { useCardSharing } from './useCardSharing';

export function SharePreview({ story }: { story: Story }): ReactNode {
  const styles = useStyles();
  const translate = useTranslate();
  const [selection, setSelection] = useState<SideSelection>('both');
  const [layoutHeight, setLayoutHeight] = useState(0);
  const imageRef = useRef<View>(null);
  const message = buildShareMessage(story, selection, translate);
  const sharing = useCardSharing({ imageRef, layoutHeight, message });
  const scale = (useWindowDimensions().width - 2 * spacing.lg) / LAYOUT_WIDTH;
  const image = <ShareImage story={story} selection={selection} />;

  return (
    <View style={layout.fill}>
      {/* The captured copy is unscaled and outside the scroll view, behind the visible content. */}
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.captureArea]}>
        <View
          ref={imageRef}
          testID="captured-image"
          collapsable={false}
          style={styles.image}
          onLayout={({ nativeEvent }) => setLayoutHeight(nativeEvent.layout.height)}
        >
          {image}
        </View>
      </View>
      <View style={styles.content}>
        {story.negative && (
          <View style={styles.sidePicker}>
            <SegmentedControl
              backdrop="primaryDark"
              label={translate('share.sides')}
              options={[
                { value: 'both', label: translate('share.bothSides') },
                { value: 'positive', label: translate('common.polarity.positive') },
                { value: 'negative', label: translate('common.polarity.negative') },
              ]}
              value={selection}
              onChange={setSelection}
            />
          </View>
        )}
        <ScrollView testID="share-preview" contentContainerStyle={styles.scrollContent}>
          <View style={[styles.frame, { height: Math.floor(layoutHeight * scale) }]}>
            <View style={[styles.image, { transform: [{ scale }] }]}>{image}</View>
          </View>
          <SpeechBubble background="primary" style={styles.message}>
            <Text variant="label" color="onPrimaryMuted">
              {translate('share.messageLabel')}
            </Text>
            <Text variant="pinyin" color="onPrimary" style={styles.messageText}>
              {message}
            </Text>
          </SpeechBubble>
        </ScrollView>
        <ShareActions sourceUrl={story.sourceUrl} {...sharing} />
      </View>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  captureArea: { overflow: 'hidden', margin: spacing.xs },
  image: { position: 'absolute', width: LAYOUT_WIDTH, transformOrigin: 'left top' },
  content: { flex: 1, backgroundColor: palette.primaryDark },
  sidePicker: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  scrollContent: { gap: spacing.md, paddingHorizontal: spacing.lg },
  frame: { overflow: 'hidden', borderRadius: radius.button },
  message: { gap: spacing.xs, padding: spacing.lg },
  messageText: { lineHeight: 23 },
}));
