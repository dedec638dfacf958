import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactNode, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { LAYOUT_WIDTH } from '@/core/sharing';
import { useTranslate } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { layout } from '@/ui/layout';
import { SpeechBubble } from '@/ui/SpeechBubble';
import { Text } from '@/ui/Text';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/ui/tokens';

const MIN_SCALE = 0.2;
const MIN_ZOOM_FACTOR = 1.08;
/** Leaves the zoom button in view under the fitted image. */
const RESERVED_HEIGHT = MIN_TOUCH_SIZE;

interface ImageViewerProps {
  image: ReactNode;
  layoutHeight: number;
  message: string;
}

/** Shows the whole image at once, or zoomed to the screen's width, above its message. */
export function ImageViewer({ image, layoutHeight, message }: ImageViewerProps): ReactNode {
  const translate = useTranslate();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);
  const zoomedScale = (useWindowDimensions().width - 2 * spacing.lg) / LAYOUT_WIDTH;
  const fittedScale = Math.max(MIN_SCALE, (viewportHeight - RESERVED_HEIGHT) / layoutHeight);
  const canZoom = fittedScale * MIN_ZOOM_FACTOR < zoomedScale;
  const scale = canZoom && !isZoomed ? fittedScale : zoomedScale;
  const frameSize = { width: LAYOUT_WIDTH * scale, height: layoutHeight * scale };
  const toggleZoom = (): void => setIsZoomed(canZoom && !isZoomed);

  return (
    <View
      style={layout.fill}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
    >
      <ScrollView testID="share-preview" contentContainerStyle={styles.content}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={toggleZoom}
          style={[styles.frame, frameSize]}
        >
          <View style={[styles.image, { transform: [{ scale }] }]}>{image}</View>
        </Pressable>
        {canZoom && (
          <Button
            icon={isZoomed ? ZoomOut : ZoomIn}
            variant="plainLight"
            size="compact"
            label={translate(isZoomed ? 'share.zoomOut' : 'share.zoomIn')}
            onPress={toggleZoom}
            style={styles.zoomButton}
          />
        )}
        <SpeechBubble background="primary" style={styles.message}>
          <Text variant="label" color="onPrimaryMuted">
            {translate('share.messageLabel')}
          </Text>
          <Text variant="pinyin" color="onPrimary" style={styles.messageText}>
            {message}
          </Text>
        </SpeechBubble>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
  frame: { alignSelf: 'center', overflow: 'hidden', borderRadius: radius.chip },
  image: { position: 'absolute', width: LAYOUT_WIDTH, transformOrigin: 'left top' },
  message: { gap: spacing.xs, padding: spacing.lg },
  messageText: { lineHeight: 23 },
  zoomButton: { alignSelf: 'center', marginVertical: -spacing.md },
});
