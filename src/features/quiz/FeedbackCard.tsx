import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { IdiomSummary } from '@/api/generated/types.gen';
import { localizeMeaning } from '@/core/languages';
import { openIdiom } from '@/features/navigation';
import { SpeakIdiomButton } from '@/features/speech/SpeakButton';
import { useLanguage, useTranslate } from '@/i18n/translate';
import { TINTS } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { IdiomMeaning } from '@/ui/idioms/IdiomMeaning';
import { RubyIdiom } from '@/ui/idioms/RubyIdiom';
import { layout } from '@/ui/layout';
import { MagpieAvatar } from '@/ui/mascots/MagpieAvatar';
import { Text } from '@/ui/Text';
import { usePalette } from '@/ui/theme';
import { idiomSize, MAX_CHROME_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { useAnnouncement } from '@/ui/useAnnouncement';

const MASCOT_WIDTH_SHARE = 0.17;
/** The gutters, the card's padding, the play button and the gaps beside the idiom. */
const RESERVED_WIDTH = 2 * (spacing.lg + spacing.md + spacing.sm) + MIN_TOUCH_SIZE;

interface FeedbackCardProps {
  idiom: IdiomSummary;
  isCorrect: boolean;
  /** What the answer did to the Wrong-Answer Book. */
  note: string | null;
}

export function FeedbackCard({ idiom, isCorrect, note }: FeedbackCardProps): ReactNode {
  const translate = useTranslate();
  const meaning = localizeMeaning(idiom, useLanguage());
  const { width } = useWindowDimensions();
  const mascotSize = Math.round(width * MASCOT_WIDTH_SHARE);
  const result = isCorrect ? 'correct' : 'incorrect';
  const { background, foreground } = TINTS[result];
  const backgroundColor = usePalette()[background];
  const title = translate(`quiz.feedback.${result}`);
  useAnnouncement([title, idiom.text, meaning.text, note].filter(Boolean).join(' '));
  return (
    <Card testID="feedback" style={[styles.card, { backgroundColor }]}>
      <View style={layout.row}>
        <MagpieAvatar size={mascotSize} pose={isCorrect ? 'cheering' : 'thinking'} />
        <View style={layout.fill}>
          <Text variant="heading" color={foreground} maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
            {title}
          </Text>
          <Touchable
            label={idiom.text}
            onPress={() => openIdiom(idiom.id)}
            style={styles.idiomLink}
          >
            <RubyIdiom
              idiom={idiom}
              size={idiomSize.medium}
              maxWidth={width - mascotSize - RESERVED_WIDTH}
            />
          </Touchable>
        </View>
        <SpeakIdiomButton idiom={idiom} variant="surface" />
      </View>
      <View style={styles.text}>
        <IdiomMeaning idiom={idiom} />
        {note !== null && (
          <Text variant="label" color={foreground}>
            {note}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.md },
  text: { gap: 2, paddingHorizontal: spacing.xs },
  idiomLink: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
