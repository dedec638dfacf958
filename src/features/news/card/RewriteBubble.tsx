import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { StorySide } from '@/core/stories';
import { buildSpeechText } from '@/core/voices';
import { SpeakButton } from '@/features/speech/SpeakButton';
import { useTranslate } from '@/i18n/translate';
import { IdiomSentence } from '@/ui/idioms/IdiomSentence';
import { layout } from '@/ui/layout';
import { Crow } from '@/ui/mascots/Crow';
import { MagpieAvatar } from '@/ui/mascots/MagpieAvatar';
import { SpeechBubble } from '@/ui/SpeechBubble';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import { FACE_COLORS } from './faceColors';

const MASCOT_WIDTH_SHARE = 0.15;

export function RewriteBubble({ side }: { side: StorySide }): ReactNode {
  const translate = useTranslate();
  const mascotSize = Math.round(useWindowDimensions().width * MASCOT_WIDTH_SHARE);
  const colors = FACE_COLORS[side.tone];
  const Mascot = side.tone === 'positive' ? MagpieAvatar : Crow;
  const { translation } = side;
  return (
    <View style={styles.container}>
      <Mascot size={mascotSize} />
      <SpeechBubble background={colors.inset} style={styles.bubble}>
        <View style={styles.line}>
          <IdiomSentence
            sentence={side.text}
            idiomText={side.idiom.text}
            color={colors.text}
            idiomColor={colors.emphasis}
            style={layout.fill}
          />
          <SpeakButton
            content={{ text: buildSpeechText(side.text, side.idiom), language: 'zh-Hant' }}
            variant={colors.plainButton}
            label={translate('news.card.playRewrite')}
          />
        </View>
        {translation && (
          <View style={styles.line}>
            <Text
              variant="caption"
              color={colors.textMuted}
              language={translation.language}
              style={layout.fill}
            >
              {translation.text}
            </Text>
            <SpeakButton
              content={translation}
              variant={colors.plainButton}
              label={translate('news.card.playTranslation')}
            />
          </View>
        )}
      </SpeechBubble>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', flexGrow: 1, alignItems: 'flex-end', gap: spacing.xs },
  bubble: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    paddingRight: 0,
  },
  line: { flexDirection: 'row', alignItems: 'center' },
});
