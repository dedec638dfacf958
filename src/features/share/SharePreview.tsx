import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LAYOUT_WIDTH, type SideSelection } from '@/core/sharing';
import type { Story } from '@/core/stories';
import { useTranslate } from '@/i18n/translate';
import { layout } from '@/ui/layout';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { createStyles } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

import { ShareImage } from './image/ShareImage';
import { ImageViewer } from './ImageViewer';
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
        <ImageViewer image={image} layoutHeight={layoutHeight} message={message} />
        <ShareActions sourceUrl={story.sourceUrl} {...sharing} />
      </View>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  captureArea: { overflow: 'hidden' },
  image: { position: 'absolute', width: LAYOUT_WIDTH },
  content: { flex: 1, backgroundColor: palette.primaryDark },
  sidePicker: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
