import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { computeQrCodeSize } from '@/core/sharing';
import { formatSource, type Story } from '@/core/stories';
import { useTranslate } from '@/i18n/translate';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { usePalette } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

import { PANEL_CONTENT_WIDTH, PANEL_PADDING } from './metrics';

const MAX_INLINE_URL_LENGTH = 120;

/** The source's name and link. A long link moves under the QR code, and a large code under both. */
export function SourcePanel({ story }: { story: Story }): ReactNode {
  const palette = usePalette();
  const translate = useTranslate();
  const { sourceUrl } = story;
  const qrCodeSize = computeQrCodeSize(sourceUrl);
  // False only for hundreds of non-ASCII characters, which can exceed a QR code's capacity.
  const hasQrCode = qrCodeSize <= PANEL_CONTENT_WIDTH;
  const isQrCodeInline = qrCodeSize <= PANEL_CONTENT_WIDTH / 2;
  const isUrlInline = sourceUrl.length <= MAX_INLINE_URL_LENGTH;
  const printedUrl = (
    <Text variant={isUrlInline ? 'body' : 'caption'} color="link" language="en">
      {sourceUrl}
    </Text>
  );
  return (
    <Card style={styles.panel}>
      <View style={[styles.content, isQrCodeInline && styles.inlineContent]}>
        <View style={[styles.text, isQrCodeInline ? styles.inlineText : styles.stackedText]}>
          <Text variant="heading">
            {translate('share.source', { source: formatSource(story) })}
          </Text>
          {isUrlInline && printedUrl}
          {hasQrCode && <Text color="textMuted">{translate('share.scanHint')}</Text>}
        </View>
        {hasQrCode && (
          <View aria-hidden>
            <QRCode
              value={sourceUrl}
              size={qrCodeSize}
              color={palette.text}
              backgroundColor={palette.surface}
            />
          </View>
        )}
      </View>
      {!isUrlInline && printedUrl}
    </Card>
  );
}

// The padding and the gaps are the QR code's quiet zone.
const styles = StyleSheet.create({
  panel: { gap: spacing.lg, padding: PANEL_PADDING },
  content: { alignItems: 'center', gap: PANEL_PADDING },
  inlineContent: { flexDirection: 'row' },
  text: { gap: spacing.xs },
  inlineText: { flex: 1 },
  stackedText: { alignSelf: 'stretch' },
});
