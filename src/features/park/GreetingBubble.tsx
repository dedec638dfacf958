import BookOpen from 'lucide-react-native/icons/book-open';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { openIdiom } from '@/features/navigation';
import { SpeakIdiomButton } from '@/features/speech/SpeakButton';
import { useTranslate } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { IdiomMeaning } from '@/ui/idioms/IdiomMeaning';
import { RubyIdiom } from '@/ui/idioms/RubyIdiom';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { createStyles } from '@/ui/theme';
import { durationMs, idiomSize, MAX_CHROME_FONT_SCALE, radius, spacing } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/useAnnouncement';

import type { Greeting } from './useGreeting';

const TAIL_SIZE = 24;
/** In a shorter window, the bubble omits the greeting line and sets the idiom smaller. */
const MIN_REGULAR_HEIGHT = 660;
// The gutter and the bubble's padding, on both sides.
const HORIZONTAL_INSET = 4 * spacing.lg;

interface GreetingBubbleProps {
  greeting: Greeting;
  onNext: () => void;
  onClose: () => void;
}

export function GreetingBubble({
  greeting: { characterId, idiom },
  onNext,
  onClose,
}: GreetingBubbleProps): ReactNode {
  const styles = useStyles();
  const translate = useTranslate();
  const { width, height } = useWindowDimensions();
  const isCompact = height < MIN_REGULAR_HEIGHT;
  const name = translate(`park.characters.${characterId}.name`);
  useAnnouncement(translate('park.announcement', { name, idiom: idiom.text }));
  return (
    <Animated.View entering={FadeInDown.duration(durationMs.normal)} style={styles.bubble}>
      <View style={styles.tail} />
      <View style={styles.speaker}>
        <Text
          role="heading"
          variant="heading"
          color="link"
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {name}
        </Text>
        {!isCompact && (
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
            {translate(`park.characters.${characterId}.greeting`)}
          </Text>
        )}
      </View>
      <ScrollView
        key={idiom.id}
        tabIndex={0}
        alwaysBounceVertical={false}
        persistentScrollbar
        contentContainerStyle={styles.idiom}
      >
        <RubyIdiom
          idiom={idiom}
          size={isCompact ? idiomSize.medium : idiomSize.large}
          maxWidth={width - HORIZONTAL_INSET}
        />
        <IdiomMeaning idiom={idiom} align="center" />
      </ScrollView>
      <View style={layout.row}>
        <SpeakIdiomButton key={idiom.id} idiom={idiom} />
        <IconButton icon={RefreshCw} label={translate('park.nextIdiom')} onPress={onNext} />
        <Button
          size="compact"
          icon={BookOpen}
          label={translate('park.openDetail')}
          onPress={() => openIdiom(idiom.id, 'park')}
          style={layout.fill}
        />
      </View>
      <IconButton
        icon={X}
        variant="muted"
        label={translate('common.close')}
        onPress={onClose}
        style={styles.closeButton}
      />
    </Animated.View>
  );
}

const useStyles = createStyles((palette) => ({
  bubble: {
    flexShrink: 1,
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: palette.surface,
  },
  tail: {
    position: 'absolute',
    bottom: -TAIL_SIZE / 2 + 2,
    alignSelf: 'center',
    width: TAIL_SIZE,
    height: TAIL_SIZE,
    borderRadius: spacing.xs,
    backgroundColor: palette.surface,
    transform: [{ rotate: '45deg' }],
  },
  speaker: { paddingRight: spacing.xxl },
  idiom: { alignItems: 'center', gap: spacing.xs },
  closeButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
}));
